const whereMachine = (machineId) => (machineId ? [['machine_id', '==', machineId]] : []);

/** The latest change to the rollups of one machine, or of any when `machineId` is absent. */
export function createRollupUpdateQuery(machineId) {
  if (machineId) return { collection: 'rollupUpdates', where: whereMachine(machineId) };
  return { collection: 'rollupUpdates', orderBy: [['updated_at', 'desc']], limit: 1 };
}

/** Entries from `startAt` to `endAt`, of one machine, else of one operator, else of the plant. */
export function createEntryExportQuery({ machineId, operatorId, startAt, endAt }) {
  const whereOperator = operatorId && !machineId ? [['operator_id', '==', operatorId]] : [];
  return {
    collection: 'productionEntries',
    where: [
      ...whereMachine(machineId),
      ...whereOperator,
      ['recorded_at', '>=', startAt],
      ['recorded_at', '<', endAt],
    ],
    orderBy: [['recorded_at', 'asc']],
  };
}

export function createClosedDowntimeExportQuery({ machineId, startAt, endAt }) {
  return {
    collection: 'downtimeEvents',
    where: [...whereMachine(machineId), ['end_at', '>', startAt], ['start_at', '<', endAt]],
    orderBy: [
      ['end_at', 'asc'],
      ['start_at', 'asc'],
    ],
  };
}

export function createOpenDowntimeExportQuery({ machineId, endAt }) {
  return {
    collection: 'downtimeEvents',
    where: [...whereMachine(machineId), ['end_at', '==', null], ['start_at', '<', endAt]],
    orderBy: [['start_at', 'asc']],
  };
}

/** Firestore allows up to 30 `jobCardIds`. */
export function createJobCardsByIdQuery(jobCardIds) {
  return { collection: 'jobCards', where: [['__name__', 'in', jobCardIds]] };
}
