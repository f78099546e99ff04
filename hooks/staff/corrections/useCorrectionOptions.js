import { sortJobCards } from '@shiftmark/domain';
import { useMemo } from 'react';
import { OPEN_JOB_CARDS_QUERY } from '../../../services/api/queries/floorQueries.js';
import { getJobCardTitle } from '../../../utils/textParts.js';
import { sortByText } from '../../../utils/textSorting.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { usePlantData } from '../usePlantData.js';

/** Returns select options for the active reasons of `kind`, and for `selectedId` even if inactive. */
export function useReasonOptions(kind, selectedId) {
  const reasons = usePlantData().reasons.filter(
    (reason) => reason.kind === kind && (reason.active || reason.id === selectedId),
  );
  return sortByText(reasons, 'label').map(({ id, label, icon }) => ({ value: id, label, icon }));
}

/**
 * Returns the `query` state and select `options` of the open job cards, those of `machineId` first.
 * A plant can have thousands, so they are read only while `isEnabled`.
 */
export function useJobCardOptions({ machineId, isEnabled }) {
  const query = useLiveQuery(isEnabled ? OPEN_JOB_CARDS_QUERY : null);
  const options = useMemo(() => {
    const jobCards = sortJobCards(query.records);
    return [
      ...jobCards.filter((card) => card.machine_id === machineId),
      ...jobCards.filter((card) => card.machine_id !== machineId),
    ].map((card) => ({ value: card.id, label: getJobCardTitle(card), description: card.product }));
  }, [query.records, machineId]);
  return { query, options };
}
