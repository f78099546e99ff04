import { MINUTE_MS } from '@shiftmark/domain';
import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import {
  expectStoredFields,
  pickPlantTime,
  pressButtons,
  selectOption,
  submitCorrection,
} from '../../../test-utils/floorScreens.js';
import { renderStaffApp } from '../../../test-utils/renderApp.jsx';

async function renderReviewList(plant, role = 'supervisor') {
  const app = await renderStaffApp(plant, role);
  await app.press('1 item to review');
  return app;
}

async function renderRefusedEntry({ role, ...fields } = {}) {
  const plant = await createFloorPlant();
  const item = await plant.addRefusedEntry(await plant.addSession(), fields);
  return { plant, item, app: await renderReviewList(plant, role) };
}

test('an item says in plain words what it is and why it is there', async () => {
  const { app } = await renderRefusedEntry();
  expect(
    await app.findByLabelText(
      /^50 good, Priya Nair · CNC-04 · \d\d:\d\d\sThe job card was already finished or cancelled\.$/,
    ),
  ).toBeOnTheScreen();
});

test('an entry is accepted onto another card', async () => {
  const { app, plant, item } = await renderRefusedEntry();
  const otherCard = await plant.addRecord('jobCards', { operation: 'Facing' });
  await pressButtons(app, [/^50 good/, 'Accept']);
  await selectOption(app, 'Job card', /^WO-1042 · Facing/);
  await app.press('Accept this item');
  await expectStoredFields(plant, 'productionEntries', item, {
    good: 50,
    job_card_id: otherCard.id,
  });
});

test('an entry from the year 2000 is accepted with a corrected time', async () => {
  const { app, plant, item } = await renderRefusedEntry({
    cause: 'impossible_time',
    now: Date.UTC(2000, 0, 1),
  });
  const recordedAt = plant.getTimeAgo(40);
  await pressButtons(app, [/^50 good/, 'Accept']);
  await pickPlantTime(app, plant, 'Time', recordedAt);
  await app.press('Accept this item');
  await expectStoredFields(plant, 'productionEntries', item, {
    recorded_at: recordedAt - (recordedAt % MINUTE_MS),
  });
});

test('a discarded item says who discarded it and why', async () => {
  const { app } = await renderRefusedEntry();
  await pressButtons(app, [/^50 good/, 'Discard']);
  await submitCorrection(app, 'Discard this item', 'Logged again by hand');
  expect(
    await app.findByText(/^Discarded · Dana Morris · .* · Logged again by hand$/),
  ).toBeOnTheScreen();
});

test("discarding the server's flag voids the entry", async () => {
  const plant = await createFloorPlant();
  const record = await plant.addEntry(await plant.addSession(), { good: 70 });
  await plant.addRecord('reviewItems', {
    source: 'server',
    cause: 'over_plan',
    status: 'open',
    machine_id: record.machine_id,
    created_at: Date.now(),
    record_collection: 'productionEntries',
    record_id: record.id,
    record,
  });
  const app = await renderReviewList(plant);
  await pressButtons(app, [/^70 good/, 'Discard']);
  await submitCorrection(app, 'Discard this item');
  await expectStoredFields(plant, 'productionEntries', record, { status: 'voided' });
});

test('an unreadable item can only be discarded', async () => {
  const { app, plant, item } = await renderRefusedEntry();
  await plant.updateRecord('reviewItems', item.id, { cause: 'damaged', operation_json: '{"cli' });
  await app.press(/^Unreadable record/);
  await app.findByText('Discard');
  expect(app.queryByText('Accept')).not.toBeOnTheScreen();
});

test('a manager can neither accept nor discard', async () => {
  const { app } = await renderRefusedEntry({ role: 'manager' });
  await app.press(/^50 good/);
  await app.findByLabelText('Machine, CNC-04');
  expect(app.queryByText(/^(Accept|Discard)$/)).not.toBeOnTheScreen();
});
