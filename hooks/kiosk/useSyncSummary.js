import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSyncStatus } from '../../redux/kiosk/index.js';
import { joinTextParts } from '../../utils/textParts.js';

function getAppearance({ connection, pendingCount, reviewCount, storage }) {
  if (storage !== 'ok' || reviewCount > 0) return { tone: 'down', icon: 'alert-circle-outline' };
  if (connection === 'offline') return { tone: 'idle', icon: 'cloud-offline-outline' };
  if (pendingCount > 0) return { tone: 'brand', icon: 'cloud-upload-outline' };
  return { tone: 'neutral', icon: 'cloud-done-outline' };
}

/** Returns the sync status with the `label`, `tone` and `icon` that present it. */
export function useSyncSummary() {
  const { t } = useTranslation('kiosk');
  const status = useSelector(selectSyncStatus);
  const { connection, pendingCount, reviewCount } = status;
  const label = joinTextParts([
    connection === 'offline' && t('sync.offline'),
    pendingCount > 0 && t('sync.pending', { quantity: pendingCount }),
    reviewCount > 0 && t('sync.toReview', { quantity: reviewCount }),
  ]);
  return { ...status, ...getAppearance(status), label: label || t('sync.allSaved') };
}
