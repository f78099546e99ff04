import {
  addDeactivationTime,
  buildMachineRecord,
  buildOperatorRecord,
  getUniqueKey,
} from '@shiftmark/domain';
import { fetchRecords } from '../../lib/firestoreReads.js';
import {
  createRowResult,
  createSkipResult,
  createUpdateResult,
  hasChanges,
  selectChanges,
} from './rowResults.js';

const COLLECTION_RULES = {
  machines: {
    buildRecord: buildMachineRecord,
    selectEditable: ({ code, ...editable }) => editable,
    completeChanges: (machine, changes) => changes,
  },
  operators: {
    buildRecord: (values) => buildOperatorRecord({ active: true, language: null, ...values }),
    selectEditable: ({ badge_no, ...editable }) => editable,
    completeChanges: addDeactivationTime,
  },
};

/** Plans the import of valid machine or operator `rows`. */
export async function planMasterData({ plantRef, collectionName, rows, now }) {
  const { buildRecord, selectEditable, completeChanges } = COLLECTION_RULES[collectionName];
  const collectionRef = plantRef.collection(collectionName);
  const records = await fetchRecords(collectionRef);
  const recordsByKey = new Map(
    records.map((record) => [getUniqueKey(collectionName, record), record]),
  );

  const writes = [];
  const results = rows.map((row) => {
    const record = recordsByKey.get(getUniqueKey(collectionName, row.values));
    if (!record) {
      const { id } = collectionRef.doc();
      writes.push({ collectionName, id, record: buildRecord(row.values, now) });
      return createRowResult(row, 'create');
    }
    if (record.archived) return createSkipResult(row, 'archived');

    const changes = selectChanges(record, selectEditable(row.values));
    if (hasChanges(changes)) {
      writes.push({
        collectionName,
        id: record.id,
        changes: completeChanges(record, changes, now),
      });
    }
    return createUpdateResult(row, Object.keys(changes));
  });
  return { results, writeStages: [writes], workOrderCounts: null };
}
