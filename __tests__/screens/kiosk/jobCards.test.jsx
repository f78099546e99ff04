import { HOUR_MS } from '@shiftmark/domain';
import { fireEvent } from '@testing-library/react-native';
import { getCacheScope, sourcesReceived } from '../../../redux/kiosk/slices/kioskCacheSlice.js';
import {
  createEnrolledPlant,
  expectStoredRecords,
  logGoodParts,
  openJobCard,
  renderCheckedInKiosk,
  renderEntryForm,
  typeQuantity,
} from '../../../test-utils/kioskDriver.js';
import { waitUntil } from '../../../test-utils/waitUntil.js';

const SEARCH_LABEL = 'Search by work order, operation or product';

async function renderThreeCards() {
  const plant = await createEnrolledPlant();
  await plant.addRecord('jobCards', {
    operation: 'Facing',
    assigned_operator_id: plant.operator.id,
  });
  await plant.addRecord('jobCards', { operation: 'Boring', product: 'Pump flange' });
  return { plant, app: await renderCheckedInKiosk(plant) };
}

function expectListedOperations(app, expectedOperations) {
  return waitUntil(() => {
    const labels = app
      .queryAllByLabelText(/, WO-1042, /)
      .map((tile) => tile.props.accessibilityLabel);
    expect(labels.map((label) => label.split(',')[0]).sort()).toEqual(expectedOperations);
  });
}

async function renderDraftOf42() {
  const plant = await createEnrolledPlant();
  await plant.addRecord('jobCards', { operation: 'Facing', machine_id: plant.machine.id });
  const app = await renderEntryForm(plant);
  await typeQuantity(app, 'Good', 42);
  const updateCard = (changes) => plant.updateRecord('jobCards', plant.jobCard.id, changes);
  return { plant, app, updateCard };
}

test("turning Machine off leaves the operator's own cards", async () => {
  const { app } = await renderThreeCards();

  await app.press('Machine · 1', 'checkbox');

  await expectListedOperations(app, ['Facing']);
});

test('All open lists every open card of the plant', async () => {
  const { app } = await renderThreeCards();

  await app.press('All open · 3', 'checkbox');

  await expectListedOperations(app, ['Boring', 'Facing', 'Turning']);
});

test('a search finds a card outside the filters by its product', async () => {
  const { app } = await renderThreeCards();

  await app.press('Search');
  await app.type(SEARCH_LABEL, 'flange');

  await expectListedOperations(app, ['Boring']);
});

test('with 2,000 open cards, only the rows in view are mounted', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderCheckedInKiosk(plant);
  app.device.setOnline(false);
  const openJobCards = Array.from({ length: 2000 }, (_, seq) => ({
    ...plant.jobCard,
    id: `card-${seq}`,
    seq,
  }));

  // The cache is filled directly: the tests' XMLHttpRequest cannot stream a download of this size.
  const scope = getCacheScope(app.account.pairing);
  app.store.dispatch(sourcesReceived({ scope, sources: { openJobCards } }));

  await app.findByText('Machine · 2,000');
  expect((await app.findAllByLabelText(/^Turning, /)).length).toBeLessThan(200);
});

test('opening another card pauses the first', async () => {
  const { plant, app } = await renderThreeCards();
  await openJobCard(app);
  await app.press('Job cards');

  await openJobCard(app, /^Facing/);

  await expectStoredRecords(plant, 'jobCards', [
    { operation: 'Turning', status: 'paused' },
    { operation: 'Facing', status: 'active' },
    { operation: 'Boring', status: 'pending' },
  ]);
});

test('"Finish card" shows the shortfall before it completes the card', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);
  await logGoodParts(app, 100);

  await app.press('Finish card');
  await app.findByText('500 short of the plan');
  await app.press('Finish anyway');

  await expectStoredRecords(plant, 'jobCards', [{ status: 'completed', qty_good: 100 }]);
});

test.each([
  ['cancelled', 'cancelled_at', 'was cancelled'],
  ['completed', 'completed_at', 'was finished'],
])('a card %s while open passes its draft to the next card', async (status, timeField, text) => {
  const { app, updateCard } = await renderDraftOf42();

  await updateCard({ status, [timeField]: Date.now() });

  await app.findByText(`Turning, WO-1042 ${text}`);
  expect(app.getByLabelText('Submit')).toBeDisabled();
  await app.press('Pick a card');
  await openJobCard(app, /^Facing/);
  expect(app.getByLabelText('Good 42')).toBeOnTheScreen();
});

test('a card reassigned while open says so and still takes the draft', async () => {
  const { plant, app, updateCard } = await renderDraftOf42();
  const colleague = await plant.addRecord('operators', { full_name: 'Omar Haddad' });

  await updateCard({ assigned_operator_id: colleague.id });

  await app.findByText('Turning, WO-1042 moved to Omar Haddad');
  await app.press('Submit');
  await expectStoredRecords(plant, 'productionEntries', [{ good: 42 }]);
});

test('a shift change in mid-session is announced and keeps the draft', async () => {
  const { app } = await renderDraftOf42();
  app.device.setOnline(false);
  await app.findByText('Offline');

  app.services.clock.advance(5 * HOUR_MS);
  fireEvent(app.getByLabelText('Good 42'), 'touchStart');

  await app.findByText('Evening shift began at 14:00');
  expect(app.getByLabelText('Good 42')).toBeOnTheScreen();
});
