import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { NoticeBanner } from '../common/NoticeBanner.jsx';

/** Warns that revoking `kiosk` leaves items on it, known or possible. Renders nothing otherwise. */
export function UnsentItemsNotice({ kiosk }) {
  const { t } = useTranslation('setup');
  const { formatDateTime } = useFormatters();
  if (kiosk.isOnline && kiosk.pending_count === 0) return null;

  const title =
    kiosk.pending_count > 0
      ? t('kiosks.unsentTitle', { count: kiosk.pending_count })
      : t('kiosks.silentTitle', { time: formatDateTime(kiosk.last_seen ?? kiosk.paired_at) });
  return <NoticeBanner tone="idle" title={title} message={t('kiosks.unsentMessage')} />;
}
