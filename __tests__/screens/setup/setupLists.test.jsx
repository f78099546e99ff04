import { splitIntoChunks } from '@shiftmark/domain';
import { RECORD_DEFAULTS } from '../../../test-utils/recordDefaults.js';
import { renderSetup } from '../../../test-utils/setupScreens.js';
import { createTestPlant, createWorkingPlant } from '../../../test-utils/testPlant.js';

async function addJobCards(plant, cardCount) {
  const numbers = Array.from({ length: cardCount }, (_, index) => 10_000 + index);
  for (const chunk of splitIntoChunks(numbers, 500)) {
    const batch = plant.ref.firestore.batch();
    for (const number of chunk) {
      const card = { ...RECORD_DEFAULTS.jobCards, work_order_number: `WO-${number}` };
      batch.create(plant.ref.collection('jobCards').doc(), card);
    }
    await batch.commit();
  }
}

async function renderCloseOrderDialog() {
  const app = await renderSetup(await createWorkingPlant(), 'Work orders');
  await app.press(/^WO-1042, Drive shaft/);
  await app.press('Close work order');
  return app;
}

test('the guide offers the first step that is missing', async () => {
  const plant = await createTestPlant();
  await Promise.all([plant.addRecord('machines'), plant.addRecord('operators')]);
  const app = await renderSetup(plant);
  expect(await app.findByText('2 of 7')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Add first shift' })).toBeOnTheScreen();
});

test('one tap adds the usual reasons, with the five standard downtime reasons', async () => {
  const plant = await createTestPlant();
  const app = await renderSetup(plant, 'Reasons');
  await app.press('Add the usual reasons');
  await app.findByText('Tool change');

  const labels = (await plant.fetchRecords('reasons')).map((reason) => reason.label);
  expect(labels).toEqual(
    expect.arrayContaining([
      'Machine breakdown',
      'Tool change',
      'Material shortage',
      'Maintenance',
      'Quality issue',
    ]),
  );
});

test('a screen reader is told the status in a row’s pill', async () => {
  const plant = await createTestPlant();
  await plant.addRecord('operators');
  const app = await renderSetup(plant, 'Operators');
  expect(await app.findByLabelText(/^Priya Nair, .*, Not enrolled$/)).toBeOnTheScreen();
});

test('an archived machine moves to the Archived tab', async () => {
  const plant = await createTestPlant();
  await plant.addRecord('machines');
  const app = await renderSetup(plant, 'Machines');
  await app.press(/^CNC-04, Lathe/);
  await app.press('Archive machine');
  await app.press('Archive');
  await app.findByText('Restore machine');
  await app.press('Back');

  await app.findByText('Nothing in this list');
  await app.press('Archived', 'tab');
  expect(await app.findByText('CNC-04')).toBeOnTheScreen();
});

test('closing a work order first says what happens to its open cards', async () => {
  const app = await renderCloseOrderDialog();
  expect(await app.findByText(/Its open job card leaves the kiosks/)).toBeOnTheScreen();
});

test('a work order that is closed offers to reopen', async () => {
  const app = await renderCloseOrderDialog();
  await app.press('Close it');
  expect(await app.findByText('Reopen work order')).toBeOnTheScreen();
});

test('cancels a job card after asking', async () => {
  const plant = await createWorkingPlant();
  const app = await renderSetup(plant, 'Job cards');
  await app.press(/^WO-1042 · Turning/);
  await app.press('Cancel job card');
  await app.press('Cancel the card');
  expect(await app.findByText('Cancelled')).toBeOnTheScreen();
});

describe('with 2,000 open job cards', () => {
  let plant;
  beforeAll(async () => {
    plant = await createTestPlant();
    await addJobCards(plant, 2000);
  });

  test('renders only the rows near the screen', async () => {
    const app = await renderSetup(plant, 'Job cards');
    expect((await app.findAllByText(/^WO-\d+ · Turning/)).length).toBeLessThan(50);
  });

  test('search finds the last card', async () => {
    const app = await renderSetup(plant, 'Job cards');
    await app.findByText('WO-10000 · Turning');
    await app.type('Search by order, product or machine', '11999');
    expect(await app.findByText('WO-11999 · Turning')).toBeOnTheScreen();
  });
});
