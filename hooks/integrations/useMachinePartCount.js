import { sumMachineParts } from '@shiftmark/domain';
import { createMachineCountsQuery } from '../../services/api/queries/signalQueries.js';
import { useLiveQuery } from '../staff/useLiveQuery.js';

/** Returns the parts that a machine counted in [startAt, endAt), or null without signals then. */
export function useMachinePartCount({ machineId, startAt, endAt }) {
  const { records } = useLiveQuery(createMachineCountsQuery({ machineId, startAt, endAt }));
  return records.length > 0 ? sumMachineParts(records, { startAt, endAt }) : null;
}
