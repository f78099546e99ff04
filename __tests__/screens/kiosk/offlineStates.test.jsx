import { buildSupervisorCallOperation, HOUR_MS } from '@shiftmark/domain';
import { itemsEnqueued } from '../../../redux/kiosk/slices/outboxSlice.js';
import { INITIAL_CLOCK } from '../../../services/kiosk/correctedClock.js';
import {
  createOutboxItem,
  OUTBOX_CAPACITY,
  OUTBOX_WARNING_COUNT,
} from '../../../services/outbox/outboxItems.js';
import {
  checkInByFace,
  checkOut,
  createEnrolledPlant,
  expectStoredRecords,
  logGoodParts,
  openJobCard,
  renderCheckedInKiosk,
  renderEntryForm,
} from '../../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../../test-utils/renderApp.jsx';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';

/** Renders a kiosk that has cached its plant and templates, and is then cut off. */
async function renderOfflineKiosk(plant) {
  const app = await renderCheckedInKiosk(plant);
  await checkOut(app);
  await app.findByText('All saved');
  app.device.setOnline(false);
  return app;
}

function enqueueCalls(app, count) {
  const items = Array.from({ length: count }, (_, index) => {
    const fields = { id: `call-${index}`, now: Date.now(), session: null, cause: 'assistance' };
    return createOutboxItem({
      operation: buildSupervisorCallOperation(fields),
      sequence: Date.now() + index,
      pairing: app.account.pairing,
      clock: INITIAL_CLOCK,
    });
  });
  app.store.dispatch(itemsEnqueued(items));
}

test('a cold start with no network checks in by face and lists the cached cards', async () => {
  const firstRun = await renderOfflineKiosk(await createEnrolledPlant());

  const app = await firstRun.restart();
  await checkInByFace(app);

  expect(await app.findByLabelText(/^Turning, WO-1042/)).toBeEnabled();
});

test('the banner opens the pending items in plain words', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  app.device.setOnline(false);
  await logGoodParts(app, 50);

  await app.press('Offline · 1 pending');

  expect(await app.findByText('Production entry · 50 good')).toBeOnTheScreen();
  expect(app.getByText(/Priya Nair · Turning, WO-1042$/)).toBeOnTheScreen();
});

test('a refused entry is listed as needing review, with its cause', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderEntryForm(plant);
  app.device.setOnline(false);
  const completion = { status: 'completed', completed_at: Date.now() - HOUR_MS };
  await plant.updateRecord('jobCards', plant.jobCard.id, completion);
  await logGoodParts(app, 50);

  app.device.setOnline(true);
  await app.press('1 to review');

  expect(await app.findByText(/already finished or cancelled/)).toBeOnTheScreen();
});

test('a call made offline says that no supervisor has seen it', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  app.device.setOnline(false);
  await app.findByText('Offline');

  await app.press('Call supervisor');

  expect(await app.findByLabelText('Call waiting')).toBeOnTheScreen();
});

test('a revoked kiosk says so and leads to the pairing screen', async () => {
  const plant = await createWorkingPlant();
  const app = await renderKioskApp(plant);
  await app.findByText('Tap to check in');

  await plant.updateRecord('kiosks', app.account.uid, { active: false });

  await app.findByText('This tablet is no longer paired');
  await app.press('Pair again');
  expect(await app.findByLabelText('Pairing code')).toBeOnTheScreen();
});

test('Idle warns long before the outbox is full', async () => {
  const app = await renderKioskApp(await createWorkingPlant());
  await app.findByText('Tap to check in');
  app.device.setOnline(false);

  enqueueCalls(app, OUTBOX_WARNING_COUNT);

  expect(await app.findByText('This tablet is filling up')).toBeOnTheScreen();
});

test('a full outbox has a screen, past which the operator can still check out', async () => {
  const app = await renderEntryForm(await createEnrolledPlant());
  app.device.setOnline(false);

  enqueueCalls(app, OUTBOX_CAPACITY);

  await app.findByText('This tablet is full');
  await app.press('Continue to check out');
  await checkOut(app);
  expect(app.getByText('You are checked out. Thank you, Priya.')).toBeOnTheScreen();
});

test('a tablet that boots in the year 2000 warns, and stores no record in 2000', async () => {
  const plant = await createEnrolledPlant();
  const firstRun = await renderOfflineKiosk(plant);
  firstRun.services.clock.set(Date.UTC(2000, 0, 1));

  const app = await firstRun.restart();
  await app.press('Keep working');
  await checkInByFace(app);
  await openJobCard(app);
  await logGoodParts(app, 5);
  app.device.setOnline(true);

  const [entry] = await expectStoredRecords(plant, 'productionEntries', [{ good: 5 }]);
  expect(Math.abs(entry.recorded_at - Date.now())).toBeLessThan(HOUR_MS);
});
