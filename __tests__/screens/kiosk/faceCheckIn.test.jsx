import { DAY_MS } from '@shiftmark/domain';
import { fireEvent } from '@testing-library/react-native';
import { createFaceEngine } from '../../../services/face/createFaceEngine.js';
import {
  addEnrolledColleague,
  createEnrolledPlant,
  expectStoredRecords,
  OPERATOR_FACE,
  presentFace,
} from '../../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../../test-utils/renderApp.jsx';
import { createTestDevice } from '../../../test-utils/testDevice.jsx';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';
import { waitUntil } from '../../../test-utils/waitUntil.js';

test('a match shows the name before the job card list', async () => {
  const app = await renderKioskApp(await createEnrolledPlant());

  await presentFace(app);

  expect(await app.findByText('Welcome, Priya. Checking you in…')).toBeOnTheScreen();
  expect(app.getByText('Priya Nair')).toBeOnTheScreen();
});

test('"Not me" counts as a failed try and opens no session', async () => {
  const app = await renderKioskApp(await createEnrolledPlant());
  await presentFace(app);

  await app.press('Not me');

  await app.findByText('2 tries left');
  await app.press('Cancel');
  expect(await app.findByText('Tap to check in')).toBeOnTheScreen();
});

test('three rapid taps on check-in open one session', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderKioskApp(plant);
  app.services.camera.showFace(OPERATOR_FACE);
  const button = await app.findByLabelText('Tap to check in');

  fireEvent.press(button);
  fireEvent.press(button);
  fireEvent.press(button);

  await app.findByText('Pick a job card');
  await app.findByText('All saved');
  await expectStoredRecords(plant, 'checkSessions', [{ check_out_at: null }]);
});

test("an inactive operator's face is not recognised", async () => {
  const plant = await createEnrolledPlant();
  await addEnrolledColleague(plant);
  await plant.updateRecord('operators', plant.operator.id, { active: false });
  const app = await renderKioskApp(plant);

  await presentFace(app);

  expect(await app.findByText('Not recognised')).toBeOnTheScreen();
});

test('a dark frame gets a hint, and the capture continues without a tap', async () => {
  const app = await renderKioskApp(await createEnrolledPlant());
  await presentFace(app, OPERATOR_FACE, { defect: 'too_dark' });
  await app.findByText('Too dark');

  app.services.camera.showFace(OPERATOR_FACE);

  expect(await app.findByText('Pick a job card')).toBeOnTheScreen();
});

test('a blocked camera leads to the settings', async () => {
  const app = await renderKioskApp(await createEnrolledPlant());
  app.services.camera.setPermission('blocked');
  await presentFace(app);

  await app.press('Open settings');

  expect(app.services.openSettings).toHaveBeenCalledTimes(1);
});

test('a camera enabled in the settings is used when the app returns to the foreground', async () => {
  const app = await renderKioskApp(await createEnrolledPlant());
  app.services.camera.setPermission('blocked');
  await presentFace(app);
  await app.findByText('The camera is locked');

  app.services.appState.emit(false);
  app.services.camera.setPermission('granted');
  await waitUntil(() => expect(app.queryByTestId('face-preview')).toBeNull());
  app.services.appState.emit(true);

  expect(await app.findByText('Pick a job card')).toBeOnTheScreen();
});

test('a failed camera offers a supervisor check-in', async () => {
  const app = await renderKioskApp(await createEnrolledPlant());
  app.services.camera.setFailing(true);

  await presentFace(app);

  await app.findByText('The camera isn’t working');
  expect(app.getByLabelText('Supervisor check-in')).toBeEnabled();
});

test('a plant without templates says that nobody is enrolled', async () => {
  const app = await renderKioskApp(await createWorkingPlant());

  await presentFace(app);

  expect(await app.findByText('Nobody is enrolled yet')).toBeOnTheScreen();
});

test('models that fail to load offer a retry and a supervisor check-in', async () => {
  const faceEngine = createFaceEngine(() => Promise.reject(new Error('Model file is unreadable.')));
  const device = await createTestDevice({ faceEngine });
  const app = await renderKioskApp(await createEnrolledPlant(), { device });

  await presentFace(app);

  await app.findByText('Face check isn’t working');
  expect(app.getByLabelText('Supervisor check-in')).toBeEnabled();
});

test('after 30 days offline the kiosk says why it has no faces', async () => {
  const app = await renderKioskApp(await createEnrolledPlant());
  await presentFace(app, null);
  await app.findByText('No face in view');
  await app.press('Cancel');

  app.device.setOnline(false);
  app.services.clock.advance(31 * DAY_MS);
  app.services.appState.emit(true);
  await presentFace(app);

  expect(await app.findByText('Offline for too long')).toBeOnTheScreen();
});
