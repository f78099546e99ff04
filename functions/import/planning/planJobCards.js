import {
  buildJobCardRecord,
  buildWorkOrderRecord,
  getCopiedWorkOrderFields,
  getUniqueKey,
  groupByKey,
  OPEN_CARD_STATUSES,
} from '@shiftmark/domain';
import { createImportMessage } from '../parsing/importErrors.js';
import { getWorkOrderKey, summarizeWorkOrder } from '../parsing/jobCardRows.js';
import { createReferenceResolver, toImportField } from './cardReferences.js';
import { fetchExistingWorkOrders } from './existingWorkOrders.js';
import {
  createErrorResult,
  createRowResult,
  createSkipResult,
  createUpdateResult,
  hasChanges,
  selectChanges,
} from './rowResults.js';

const NO_ASSIGNMENT = { machine_id: null, shift_id: null, assigned_operator_id: null };

function createCardWrite(plantRef, workOrder, { values, ids }) {
  const fields = {
    work_order_id: workOrder.id,
    operation: values.operation,
    seq: values.seq,
    qty_planned: values.qty_planned,
    ideal_cycle_sec: values.ideal_cycle_sec ?? null,
    ...NO_ASSIGNMENT,
    ...ids,
  };
  const { id } = plantRef.collection('jobCards').doc();
  return { collectionName: 'jobCards', id, record: buildJobCardRecord(fields, workOrder) };
}

function planNewWorkOrder(plantRef, rows) {
  const summary = summarizeWorkOrder(rows);
  if (!summary.product) {
    const problem = { field: 'product', ...createImportMessage('problems.productNeeded') };
    return { results: rows.map((row) => createErrorResult(row, [problem])) };
  }

  const record = buildWorkOrderRecord({
    ...summary,
    qty_ordered: summary.qty_ordered ?? Math.max(...rows.map(({ values }) => values.qty_planned)),
    due_date: summary.due_date ?? null,
  });
  const { id } = plantRef.collection('workOrders').doc();
  return {
    results: rows.map((row) => createRowResult(row, 'create')),
    workOrderWrite: { collectionName: 'workOrders', id, record },
    cardWrites: rows.map((row) => createCardWrite(plantRef, { id, ...record }, row)),
  };
}

/** Status and quantities made are never among the changes, so a card keeps its progress. */
function planExistingWorkOrder(plantRef, rows, { workOrder, cards }) {
  if (workOrder.status !== 'open' || workOrder.archived) {
    return { results: rows.map((row) => createSkipResult(row, 'workOrderClosed')) };
  }

  const { number, ...summary } = summarizeWorkOrder(rows);
  const changes = selectChanges(workOrder, summary);
  const updatedWorkOrder = { ...workOrder, ...changes };
  const copiedFields = getCopiedWorkOrderFields(updatedWorkOrder);
  const cardsByKey = new Map(cards.map((card) => [getUniqueKey('jobCards', card), card]));
  const changesByCard = new Map(cards.map((card) => [card, selectChanges(card, copiedFields)]));

  const newCardWrites = [];
  const results = rows.map((row) => {
    const key = getUniqueKey('jobCards', { ...row.values, work_order_id: workOrder.id });
    const card = cardsByKey.get(key);
    if (!card) {
      newCardWrites.push(createCardWrite(plantRef, updatedWorkOrder, row));
      return createRowResult(row, 'create');
    }
    if (!OPEN_CARD_STATUSES.includes(card.status)) return createSkipResult(row, 'cardClosed');

    const { qty_planned, ideal_cycle_sec } = row.values;
    const cardChanges = changesByCard.get(card);
    Object.assign(cardChanges, selectChanges(card, { qty_planned, ideal_cycle_sec, ...row.ids }));
    return createUpdateResult(row, Object.keys({ ...changes, ...cardChanges }).map(toImportField));
  });

  const cardUpdates = [...changesByCard]
    .filter(([, cardChanges]) => hasChanges(cardChanges))
    .map(([{ id }, cardChanges]) => ({ collectionName: 'jobCards', id, changes: cardChanges }));
  return {
    results,
    workOrderWrite: hasChanges(changes) && {
      collectionName: 'workOrders',
      id: workOrder.id,
      changes,
    },
    cardWrites: [...cardUpdates, ...newCardWrites],
  };
}

/** Plans the import of valid job card `rows`, and of the work orders that they name. */
export async function planJobCards({ plantRef, rows }) {
  const resolveReferences = await createReferenceResolver(plantRef, rows);
  const resolvedRows = rows.map((row) => ({ ...row, ...resolveReferences(row.values) }));
  const rowsByWorkOrder = groupByKey(
    resolvedRows.filter(({ problems }) => problems.length === 0),
    getWorkOrderKey,
  );
  const existing = await fetchExistingWorkOrders(plantRef, [...rowsByWorkOrder.keys()]);

  const plans = [...rowsByWorkOrder].map(([key, workOrderRows]) =>
    existing.has(key)
      ? planExistingWorkOrder(plantRef, workOrderRows, existing.get(key))
      : planNewWorkOrder(plantRef, workOrderRows),
  );
  const workOrderWrites = plans.map((plan) => plan.workOrderWrite).filter(Boolean);
  const errorResults = resolvedRows
    .filter(({ problems }) => problems.length > 0)
    .map((row) => createErrorResult(row, row.problems));
  return {
    results: [...errorResults, ...plans.flatMap((plan) => plan.results)],
    writeStages: [workOrderWrites, plans.flatMap((plan) => plan.cardWrites ?? [])],
    workOrderCounts: {
      create: workOrderWrites.filter((write) => write.record).length,
      update: workOrderWrites.filter((write) => write.changes).length,
    },
  };
}
