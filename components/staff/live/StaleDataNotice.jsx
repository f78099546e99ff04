import { useTranslation } from 'react-i18next';
import { useRecentTimeFormatter } from '../../../hooks/staff/records/useRecentTimeFormatter.js';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

/** Shows nothing while `lastUpdatedAt` is null. */
export function StaleDataNotice({ lastUpdatedAt }) {
  const { t } = useTranslation('floor');
  const formatRecentTime = useRecentTimeFormatter();
  if (lastUpdatedAt === null) return null;
  return (
    <NoticeBanner
      tone="idle"
      icon="cloud-offline-outline"
      title={t('live.lastUpdated', { time: formatRecentTime(lastUpdatedAt) })}
      message={t('live.lastUpdatedMessage')}
    />
  );
}
