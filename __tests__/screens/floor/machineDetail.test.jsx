import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import { pickPlantTime, renderMachineDetail } from '../../../test-utils/floorScreens.js';
import { postTestSignals } from '../../../test-utils/testSignals.js';

const DAY_MINUTES = 24 * 60;

test('the timeline adds up the stops of the shift', async () => {
  const plant = await createFloorPlant();
  const session = await plant.addSession({ startedAgo: 120, endedAgo: 20 });
  await plant.addDowntime({ session, startedAgo: 100, endedAgo: 85 });
  await plant.addDowntime({ session, startedAgo: 60, endedAgo: 35, planned: true });
  const app = await renderMachineDetail(plant);

  expect(
    await app.findByLabelText(/^Timeline, .*Running 1 h, Down 15 min, Planned stop 25 min$/),
  ).toBeOnTheScreen();
});

test('output is charted by hour', async () => {
  const plant = await createFloorPlant();
  const session = await plant.addSession({ startedAgo: 200 });
  await plant.addEntry(session, { loggedAgo: 180, good: 82 });
  await plant.addEntry(session, { loggedAgo: 120, good: 108 });
  const app = await renderMachineDetail(plant);

  expect(
    await app.findByLabelText(/^Output by hour, .*0\d:00 82 good, 0\d:00 108 good/),
  ).toBeOnTheScreen();
});

test("the machine's count stands beside the logged count", async () => {
  const plant = await createFloorPlant();
  await plant.addEntry(await plant.addSession(), { good: 50, scrap: 2 });
  await postTestSignals(plant, plant.machine.id, [
    { state: 'run', ts: plant.getTimeAgo(60), partCount: 1000 },
    { state: 'idle', ts: plant.getTimeAgo(30), partCount: 1060 },
  ]);
  const app = await renderMachineDetail(plant);

  expect(await app.findByLabelText('Machine count 60')).toBeOnTheScreen();
  expect(app.getByLabelText('Logged 52')).toBeOnTheScreen();
  expect(app.getByLabelText('Not logged 8')).toBeOnTheScreen();
});

test("a stop that began on an earlier day is in today's downtime", async () => {
  const plant = await createFloorPlant();
  await plant.addDowntime({ startedAgo: 2 * DAY_MINUTES, endedAgo: 60 });
  const app = await renderMachineDetail(plant);
  await app.press('Downtime · 1', 'tab');

  expect(
    await app.findByLabelText(
      /^Unexplained, No operator · CNC-04 · Morning, .*Machine signal, 47 h$/,
    ),
  ).toBeOnTheScreen();
});

test('a stop of more than a day shows the dates of its start and end', async () => {
  const plant = await createFloorPlant();
  await plant.addDowntime({ startedAgo: 2 * DAY_MINUTES, endedAgo: 60 });
  const app = await renderMachineDetail(plant);
  await app.press('Downtime · 1', 'tab');

  const dateTime = /\w{3},? \d+ \w+ \d\d:\d\d/.source;
  expect(await app.findByText(new RegExp(`^${dateTime}–${dateTime} · `))).toBeOnTheScreen();
});

test('the calendar opens an earlier day', async () => {
  const plant = await createFloorPlant();
  const loggedAgo = 3 * DAY_MINUTES;
  const session = await plant.addSession({ startedAgo: loggedAgo + 60, endedAgo: loggedAgo - 5 });
  await plant.addEntry(session, { loggedAgo, good: 77 });
  const app = await renderMachineDetail(plant);
  await app.findByText('No entries this day');
  await pickPlantTime(app, plant, 'Choose a day', plant.getTimeAgo(loggedAgo));

  expect(await app.findByLabelText(/^77 good, Priya Nair/)).toBeOnTheScreen();
});

test('the arrow steps back to the night shift', async () => {
  const app = await renderMachineDetail(await createFloorPlant());
  await app.press('Previous shift');
  expect(await app.findByText('Night shift')).toBeOnTheScreen();
});
