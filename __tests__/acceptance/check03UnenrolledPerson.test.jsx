import {
  createEnrolledPlant,
  expectStoredRecords,
  presentFace,
  STRANGER_FACE,
} from '../../test-utils/kioskDriver.js';
import { renderKioskApp } from '../../test-utils/renderApp.jsx';

test('an unenrolled person sees "Call supervisor" after three tries, and gets no session', async () => {
  const plant = await createEnrolledPlant();
  const app = await renderKioskApp(plant);

  await presentFace(app, STRANGER_FACE);
  await app.findByText('2 tries left');
  await app.press('Try again');
  await app.findByText('1 try left');
  expect(app.queryByText('Call supervisor')).toBeNull();
  await app.press('Try again');

  expect(await app.findByText('Call supervisor')).toBeOnTheScreen();
  // The outbox sends in order, so a session would be stored before this call.
  await app.press('Call supervisor');
  await expectStoredRecords(plant, 'kioskEvents', [
    { type: 'supervisor_requested', cause: 'not_recognised' },
  ]);
  expect(await plant.fetchRecords('checkSessions')).toEqual([]);
});
