import { MINUTE_MS } from '@shiftmark/domain';
import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchQuery } from '../../../services/api/firestoreReads.js';
import { createJobCardQuery } from '../../../services/api/queries/floorQueries.js';
import { getJobCardTitle } from '../../../utils/textParts.js';
import { useServices } from '../../common/useServices.js';
import { getOfflineRetryInterval } from '../fetchStates.js';
import { useStaffUser } from '../useStaffUser.js';

const TITLE_STALE_TIME_MS = 10 * MINUTE_MS;
const PENDING_TITLE = '…';

/** Returns "WO-1042 · Turning" for each id. Each card is read once, whatever its age or status. */
export function useJobCardTitles(jobCardIds) {
  const { t } = useTranslation('floor');
  const { firebase } = useServices();
  const { plant_id: plantId } = useStaffUser();
  const results = useQueries({
    queries: jobCardIds.map((jobCardId) => ({
      queryKey: ['jobCardTitle', plantId, jobCardId],
      queryFn: () => fetchQuery(firebase, plantId, createJobCardQuery(jobCardId)),
      staleTime: TITLE_STALE_TIME_MS,
      refetchInterval: getOfflineRetryInterval,
    })),
  });

  return results.map(({ data: jobCards }) => {
    if (!jobCards) return PENDING_TITLE;
    return jobCards.length > 0 ? getJobCardTitle(jobCards[0]) : t('unknownJobCard');
  });
}

/** As `useJobCardTitles`, for one id. Returns null when `jobCardId` is null. */
export function useJobCardTitle(jobCardId) {
  return useJobCardTitles(jobCardId ? [jobCardId] : [])[0] ?? null;
}
