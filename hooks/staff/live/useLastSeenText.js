import { useTranslation } from 'react-i18next';
import { useRecentTimeFormatter } from '../records/useRecentTimeFormatter.js';

/** Returns the "Last seen" text of an offline machine. `lastSeenAt` is null if it never connected. */
export function useLastSeenText(lastSeenAt) {
  const { t } = useTranslation('floor');
  const formatRecentTime = useRecentTimeFormatter();
  return lastSeenAt
    ? t('live.lastSeen', { time: formatRecentTime(lastSeenAt) })
    : t('live.neverSeen');
}
