import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSyncStatus } from '../../../redux/kiosk/index.js';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';

/** Warns from the time that the outbox nears its capacity. */
export function StorageNotice() {
  const { t } = useTranslation('kiosk');
  const { storage, pendingCount, heldCount, capacity } = useSelector(selectSyncStatus);
  if (storage !== 'nearlyFull' && storage !== 'full') return null;
  return (
    <NoticeBanner
      tone="down"
      icon="server-outline"
      title={storage === 'full' ? t('conditions.storageFull.title') : t('sync.nearlyFullTitle')}
      message={t('sync.nearlyFullMessage', { used: pendingCount + heldCount, capacity })}
    />
  );
}
