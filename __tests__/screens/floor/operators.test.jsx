import { waitFor } from '@testing-library/react-native';
import { WORK_HISTORY_PAGE_SIZE } from '../../../services/api/workHistory.js';
import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import { disconnectUntilStale, pickPlantTime } from '../../../test-utils/floorScreens.js';
import { renderStaffApp } from '../../../test-utils/renderApp.jsx';

const DAY_MINUTES = 24 * 60;

async function renderOperators(plant, role = 'supervisor') {
  const app = await renderStaffApp(plant, role);
  await app.press('Operators', 'tab');
  return app;
}

async function renderWorkHistory(plant, role) {
  const app = await renderOperators(plant, role);
  await app.press(/^Priya Nair/);
  return app;
}

describe('Operators', () => {
  test('shows who is checked in where', async () => {
    const plant = await createFloorPlant();
    await plant.addSession();
    await plant.addRecord('operators', { full_name: 'Anna Kowalska' });
    const app = await renderOperators(plant);

    expect(await app.findByLabelText(/^Priya Nair, CNC-04, Since \d\d:\d\d$/)).toBeOnTheScreen();
    expect(app.getByText('1 checked in · 1 off')).toBeOnTheScreen();
  });

  test('finds an operator by badge', async () => {
    const plant = await createFloorPlant();
    await plant.addRecord('operators', { full_name: 'Anna Kowalska', badge_no: '2231' });
    const app = await renderOperators(plant);
    await app.type('Search by name or badge', '2231');

    expect(await app.findByText('Anna Kowalska')).toBeOnTheScreen();
    expect(app.queryByText('Priya Nair')).not.toBeOnTheScreen();
  });

  test('says when it was last updated while there is no connection', async () => {
    const app = await renderOperators(await createFloorPlant());
    await app.findByText('Priya Nair');
    await disconnectUntilStale(app);
    expect(app.getByText(/^Last updated/)).toBeOnTheScreen();
  });
});

describe('work history', () => {
  test('a session shows its match score, cards, quantities and downtime', async () => {
    const plant = await createFloorPlant();
    const session = await plant.addSession({ startedAgo: 120, endedAgo: 10 });
    await plant.addEntry(session, { good: 50, scrap: 2 });
    await plant.addEntry(session, { good: 30 });
    await plant.addDowntime({ session, startedAgo: 60, endedAgo: 45 });
    const app = await renderWorkHistory(plant);

    const label =
      /^Session on CNC-04, .*Face match 87%, WO-1042 · Turning 80 good · 2 scrap, Logged downtime 15 min, 1 h 50 min$/;
    expect(await app.findByLabelText(label)).toBeOnTheScreen();
  });

  test('an override names its approver', async () => {
    const plant = await createFloorPlant();
    await plant.addSession({
      method: 'supervisor_override',
      match_score: null,
      approved_by_name: 'Alex Novak',
    });
    const app = await renderWorkHistory(plant);
    expect(await app.findByText(/Approved by Alex Novak$/)).toBeOnTheScreen();
  });

  test('after midnight, "Today" has the session of the night shift in progress', async () => {
    const plant = await createFloorPlant({ localHour: 1 });
    await plant.addSession({ startedAgo: 180 });
    const app = await renderWorkHistory(plant);
    await app.press('Today', 'tab');
    await app.findByRole('tab', { name: 'Today', selected: true });

    expect(await app.findByLabelText(/^Session on CNC-04/)).toBeOnTheScreen();
  });

  test('a custom range reaches earlier sessions', async () => {
    const plant = await createFloorPlant();
    const startedAgo = 40 * DAY_MINUTES;
    await plant.addSession({ startedAgo, endedAgo: startedAgo - 60 });
    const app = await renderWorkHistory(plant);
    await app.findByText('No check-ins in this period');
    await app.press('Custom', 'tab');
    await pickPlantTime(app, plant, 'From', plant.getTimeAgo(startedAgo));

    expect(await app.findByLabelText(/^Session on CNC-04/)).toBeOnTheScreen();
  });

  test('pages hold each session once, also when check-in times are equal', async () => {
    const plant = await createFloorPlant();
    const sessionCount = WORK_HISTORY_PAGE_SIZE + 2;
    await Promise.all(
      Array.from({ length: sessionCount }, () =>
        plant.addSession({ startedAgo: 60, endedAgo: 60 }),
      ),
    );
    const app = await renderWorkHistory(plant);

    // A failed matcher prints its argument, which for elements blocks the app for seconds.
    const countSessions = () => app.queryAllByLabelText(/^Session on/).length;
    await waitFor(() => expect(countSessions()).toBe(sessionCount));
  });

  test('it loads again after a lost connection', async () => {
    const plant = await createFloorPlant();
    await plant.addSession();
    const app = await renderWorkHistory(plant);
    await app.findByLabelText(/^Session on/);
    app.device.setOnline(false);
    await app.press('30 days', 'tab');
    await app.findByText('No connection');
    app.device.setOnline(true);

    expect(await app.findByLabelText(/^Session on/)).toBeOnTheScreen();
  });

  test('a supervisor goes on to face enrolment', async () => {
    const app = await renderWorkHistory(await createFloorPlant());
    await app.press(/^Enrol face/);
    expect(await app.findByText('Tell the operator')).toBeOnTheScreen();
  });

  test('a manager is not offered face enrolment', async () => {
    const app = await renderWorkHistory(await createFloorPlant(), 'manager');
    await app.findByText('No check-ins in this period');
    expect(app.queryByText('Enrol face')).not.toBeOnTheScreen();
  });
});
