import {
  cancelJobCard,
  saveJobCard,
  saveWorkOrder,
  setRecordArchived,
  setWorkOrderStatus,
} from '../../../functions/setup/index.js';
import { createAdministeredPlant, expectRefusal } from '../../../test-utils/setupFixtures.js';

async function createPlantWithCard(cardFields) {
  const { plant, call } = await createAdministeredPlant();
  const workOrder = await plant.addRecord('workOrders');
  const card = await plant.addRecord('jobCards', { work_order_id: workOrder.id, ...cardFields });
  const newCard = { work_order_id: workOrder.id, operation: 'Grinding', seq: 30, qty_planned: 600 };
  const fetchCard = (id = card.id) => plant.fetchRecord('jobCards', id);
  return { plant, call, workOrder, card, newCard, fetchCard };
}

describe('job cards', () => {
  test('a new card is pending and carries its work order’s fields', async () => {
    const { call, workOrder, newCard, fetchCard } = await createPlantWithCard();
    const { id } = await call(saveJobCard, newCard);
    expect(await fetchCard(id)).toMatchObject({
      status: 'pending',
      work_order_number: workOrder.number,
      product: workOrder.product,
      due_date: workOrder.due_date,
    });
  });

  test('editing a card keeps its progress', async () => {
    const { call, card, fetchCard } = await createPlantWithCard({ status: 'paused', qty_good: 80 });
    await call(saveJobCard, { ...card, qty_planned: 700, qty_good: 0 });
    expect(await fetchCard()).toMatchObject({ qty_planned: 700, qty_good: 80, status: 'paused' });
  });

  test('refuses a second card with the same work order, step and operation', async () => {
    const { call, newCard } = await createPlantWithCard();
    await call(saveJobCard, newCard);
    await expectRefusal(call(saveJobCard, newCard), { key: 'setup:duplicate.jobCard' });
  });

  test('refuses an archived machine', async () => {
    const { plant, call, newCard } = await createPlantWithCard();
    const machine = await plant.addRecord('machines', { archived: true });
    await expectRefusal(call(saveJobCard, { ...newCard, machine_id: machine.id }), {
      field: 'machine_id',
    });
  });

  test('refuses a new card on a closed work order', async () => {
    const { plant, call, workOrder, newCard } = await createPlantWithCard();
    await plant.updateRecord('workOrders', workOrder.id, { status: 'closed' });
    await expectRefusal(call(saveJobCard, newCard), { key: 'setup:refusals.workOrderNotOpen' });
  });

  test('refuses to move a card to another work order', async () => {
    const { plant, call, card } = await createPlantWithCard();
    const otherOrder = await plant.addRecord('workOrders', { number: 'WO-2' });
    await expectRefusal(call(saveJobCard, { ...card, work_order_id: otherOrder.id }), {
      key: 'setup:refusals.workOrderFixed',
    });
  });

  test('cancels an open card and records when', async () => {
    const { call, card, fetchCard } = await createPlantWithCard();
    await call(cancelJobCard, { id: card.id });
    expect(await fetchCard()).toMatchObject({
      status: 'cancelled',
      cancelled_at: expect.any(Number),
    });
  });

  test('refuses to cancel a completed card', async () => {
    const { call, card } = await createPlantWithCard({ status: 'completed' });
    await expectRefusal(call(cancelJobCard, { id: card.id }), {
      key: 'setup:refusals.jobCardCompleted',
    });
  });

  test('refuses to archive an open card', async () => {
    const { call, card } = await createPlantWithCard();
    const request = { collection: 'jobCards', id: card.id, archived: true };
    await expectRefusal(call(setRecordArchived, request), { key: 'setup:refusals.jobCardOpen' });
  });
});

describe('work orders', () => {
  test('editing one updates the fields copied onto its cards', async () => {
    const { call, workOrder, fetchCard } = await createPlantWithCard();
    await call(saveWorkOrder, { ...workOrder, number: 'WO-9', product: 'Flange', due_date: null });
    expect(await fetchCard()).toMatchObject({
      work_order_number: 'WO-9',
      product: 'Flange',
      due_date: null,
    });
  });

  test('closing one marks its cards and keeps their status', async () => {
    const { call, workOrder, fetchCard } = await createPlantWithCard({ status: 'paused' });
    await call(setWorkOrderStatus, { id: workOrder.id, status: 'closed' });
    expect(await fetchCard()).toMatchObject({ work_order_status: 'closed', status: 'paused' });
  });

  test('reopening one brings its cards back', async () => {
    const { call, workOrder, fetchCard } = await createPlantWithCard();
    await call(setWorkOrderStatus, { id: workOrder.id, status: 'closed' });
    await call(setWorkOrderStatus, { id: workOrder.id, status: 'open' });
    expect(await fetchCard()).toMatchObject({ work_order_status: 'open' });
  });

  test('refuses to close one while an operator has its card open', async () => {
    const { call, workOrder } = await createPlantWithCard({ status: 'active' });
    await expectRefusal(call(setWorkOrderStatus, { id: workOrder.id, status: 'closed' }), {
      key: 'setup:refusals.workOrderInProgress',
    });
  });

  test('refuses to archive an open one', async () => {
    const { call, workOrder } = await createPlantWithCard();
    const request = { collection: 'workOrders', id: workOrder.id, archived: true };
    await expectRefusal(call(setRecordArchived, request), { key: 'setup:refusals.workOrderOpen' });
  });
});
