import { getCountHourStart } from '@shiftmark/domain';

/** The hourly part counts of a machine that overlap [startAt, endAt), for `sumMachineParts`. */
export function createMachineCountsQuery({ machineId, startAt, endAt }) {
  return {
    collection: 'machineCounts',
    where: [
      ['machine_id', '==', machineId],
      ['start_at', '>=', getCountHourStart(startAt)],
      ['start_at', '<', endAt],
    ],
    orderBy: [['start_at', 'desc']],
  };
}
