import { MINUTE_MS } from '@shiftmark/domain';
import { waitFor } from '@testing-library/react-native';
import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import { disconnectUntilStale, expectStoredFields } from '../../../test-utils/floorScreens.js';
import { renderStaffApp } from '../../../test-utils/renderApp.jsx';
import { createTestPlant } from '../../../test-utils/testPlant.js';

const TABLET_WINDOW = { width: 1280, height: 800, scale: 1, fontScale: 1 };
const TILE_LABEL = /^[A-Z]+-\d+, (Running|Idle|Down|Offline), /;

const listTileCodes = (app) =>
  app
    .queryAllByLabelText(TILE_LABEL)
    .map((tile) => tile.props['aria-label'] ?? tile.props.accessibilityLabel)
    .map((label) => label.split(',')[0]);

async function renderTwoMachines() {
  const plant = await createFloorPlant();
  await plant.addRecord('machines', { code: 'PRS-01', name: 'Press' });
  await plant.addDowntime();
  const app = await renderStaffApp(plant, 'manager');
  await app.findByLabelText(/^CNC-04, Down/);
  return app;
}

test('a tile shows the stop, its duration, the operator, the card and its progress', async () => {
  const plant = await createFloorPlant();
  const session = await plant.addSession();
  await plant.addEntry(session, { good: 462 });
  await plant.addDowntime({ session, startedAgo: 4 });
  const app = await renderStaffApp(plant, 'supervisor');

  expect(
    await app.findByLabelText(
      /^CNC-04, Down, Tool change · [45] min, Priya Nair, 462 of 600 · WO-1042$/,
    ),
  ).toBeOnTheScreen();
});

test('a status count filters the tiles', async () => {
  const app = await renderTwoMachines();
  await app.press('1 offline', 'checkbox');
  expect(listTileCodes(app)).toEqual(['PRS-01']);
});

test("search finds a tile by its machine's name", async () => {
  const app = await renderTwoMachines();
  await app.type('Search', 'press');
  expect(listTileCodes(app)).toEqual(['PRS-01']);
});

test('an unused plant says "No activity this shift"', async () => {
  const app = await renderStaffApp(await createFloorPlant(), 'manager');
  expect(await app.findByText('No activity this shift')).toBeOnTheScreen();
});

test('an admin of a plant without machines is asked to add one', async () => {
  const app = await renderStaffApp(await createTestPlant(), 'admin');
  expect(await app.findByText('Add first machine')).toBeOnTheScreen();
});

test('the job card list says where each active card is worked on', async () => {
  const plant = await createFloorPlant();
  await plant.addSession();
  const app = await renderStaffApp(plant, 'manager');
  await app.press('Job cards · 1');
  expect(
    await app.findByLabelText(
      'WO-1042 · Turning, Drive shaft 32 mm, 0 of 600, CNC-04 · Priya Nair',
    ),
  ).toBeOnTheScreen();
});

test('a wall board keeps the tablet awake', async () => {
  const app = await renderStaffApp(await createFloorPlant(), 'manager', {
    windowSize: TABLET_WINDOW,
  });
  await app.press('Wall board', 'switch');
  expect(app.services.display.keepAwake).toHaveBeenCalledTimes(1);
});

describe('a call for a supervisor', () => {
  test('is acknowledged, with its repeats, by one tap', async () => {
    const plant = await createFloorPlant();
    const calls = [await plant.addSupervisorCall(), await plant.addSupervisorCall()];
    const app = await renderStaffApp(plant, 'supervisor');
    await app.press('Acknowledge');

    for (const call of calls) {
      await expectStoredFields(plant, 'kioskEvents', call, { acknowledged_by: app.account.uid });
    }
    await waitFor(() => expect(app.queryByText(/is calling/)).not.toBeOnTheScreen());
  });

  test('is shown to a manager without the button', async () => {
    const plant = await createFloorPlant();
    await plant.addSupervisorCall();
    const app = await renderStaffApp(plant, 'manager');
    await app.findByText('CNC-04 is calling a supervisor');
    expect(app.queryByLabelText('Acknowledge')).not.toBeOnTheScreen();
  });
});

describe('"Last updated"', () => {
  async function renderIdleMachine() {
    const plant = await createFloorPlant();
    await plant.addHeartbeat();
    const app = await renderStaffApp(plant, 'manager');
    await app.findByLabelText(/^CNC-04, Idle/);
    return app;
  }

  test('never shows on a quiet but connected board', async () => {
    const app = await renderIdleMachine();
    app.services.clock.advance(30 * MINUTE_MS);
    await app.findByLabelText(/^CNC-04, Offline/);
    expect(app.queryByText(/^Last updated/)).not.toBeOnTheScreen();
  });

  test('shows without a connection, and goes when it returns', async () => {
    const app = await renderIdleMachine();
    await disconnectUntilStale(app);
    app.device.setOnline(true);
    await waitFor(() => expect(app.queryByText(/^Last updated/)).not.toBeOnTheScreen());
  });
});
