import { act, waitFor } from '@testing-library/react-native';
import { enrolSampleFace } from '../../../test-utils/faceEnrolment.js';
import { renderStaffApp } from '../../../test-utils/renderApp.jsx';
import { createTestPlant } from '../../../test-utils/testPlant.js';

let plant;
let operator;

beforeEach(async () => {
  plant = await createTestPlant();
  operator = await plant.addRecord('operators');
});

async function openEnrolment(rowName = /Enrol face/) {
  const app = await renderStaffApp(plant, 'supervisor');
  await app.press('Operators', 'tab');
  await app.press(/Priya Nair/);
  await app.press(rowName);
  return { ...app, camera: app.services.camera };
}

async function startCaptures(app) {
  await app.press('The operator agrees', 'switch');
  await app.press('Start captures');
}

const showFace = (app, ...faceArguments) => act(() => app.camera.showFace(...faceArguments));
const setForeground = (app, isActive) => act(() => app.services.appState.emit(isActive));
const fetchTemplates = () => plant.fetchRecords('faceTemplates');

describe('enrolling', () => {
  test('cannot start without consent', async () => {
    const app = await openEnrolment();
    expect(await app.findByRole('button', { name: 'Start captures' })).toBeDisabled();
  });

  test('stores a template after three captures', async () => {
    const app = await openEnrolment();
    showFace(app, 'face1');
    await startCaptures(app);
    await app.findByText('Ready to check in');
    expect(await fetchTemplates()).toMatchObject([{ id: operator.id }]);
  });

  test('refuses captures of two people', async () => {
    const app = await openEnrolment();
    showFace(app, 'face1');
    await startCaptures(app);
    await app.findByText('Capture 2 of 3');
    showFace(app, 'face2');
    expect(await app.findByText(/don’t show the same person/)).toBeOnTheScreen();
  });

  test('names the operator who already has the face', async () => {
    const other = await plant.addRecord('operators', { full_name: 'Omar Haddad', badge_no: '7' });
    await enrolSampleFace(plant, other.id, 'face1');
    const app = await openEnrolment();
    showFace(app, 'face1');
    await startCaptures(app);
    expect(await app.findByText(/already belongs to Omar Haddad, badge 7/)).toBeOnTheScreen();
  });

  test('keeps the captures for a retry when the connection fails', async () => {
    const app = await openEnrolment();
    showFace(app, 'face1');
    await startCaptures(app);
    app.device.setOnline(false);
    await app.findByText(/Can’t reach the server/);
    showFace(app, null);
    app.device.setOnline(true);
    await app.press('Try again');
    expect(await app.findByText('Ready to check in')).toBeOnTheScreen();
  });

  test('says what is wrong with a frame, and does not count it', async () => {
    const app = await openEnrolment();
    showFace(app, 'face1', { defect: 'too_small' });
    await startCaptures(app);
    await app.findByText('Step closer');
    expect(app.getByText('Capture 1 of 3')).toBeOnTheScreen();
  });

  test('lights the face after a dark frame', async () => {
    const app = await openEnrolment();
    showFace(app, 'face1', { defect: 'too_dark' });
    await startCaptures(app);
    expect(await app.findByLabelText(/screen lighting your face/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('starts once permission is given', async () => {
    const app = await openEnrolment();
    app.camera.setPermission('undetermined');
    await startCaptures(app);
    await app.press('Allow camera');
    expect(await app.findByText('No face in view')).toBeOnTheScreen();
  });

  test("leads to the device's settings when blocked", async () => {
    const app = await openEnrolment();
    app.camera.setPermission('blocked');
    await startCaptures(app);
    await app.press('Open settings');
    expect(app.services.openSettings).toHaveBeenCalledTimes(1);
  });

  test('starts on return from the settings', async () => {
    const app = await openEnrolment();
    app.camera.setPermission('blocked');
    await startCaptures(app);
    await app.findByText('The camera is locked');
    app.camera.setPermission('granted');
    setForeground(app, true);
    expect(await app.findByText('No face in view')).toBeOnTheScreen();
  });

  test('is released in the background and resumes in the foreground', async () => {
    const app = await openEnrolment();
    await startCaptures(app);
    await app.findByText('No face in view');
    setForeground(app, false);
    await waitFor(() => expect(app.queryByTestId('face-preview')).toBeNull());
    setForeground(app, true);
    expect(await app.findByText('No face in view')).toBeOnTheScreen();
  });

  test('can be tried again after it fails', async () => {
    const app = await openEnrolment();
    await startCaptures(app);
    await app.findByText('No face in view');
    act(() => app.camera.setFailing(true));
    await app.findByText('The camera isn’t working');
    app.camera.setFailing(false);
    await app.press('Try again');
    expect(await app.findByText('No face in view')).toBeOnTheScreen();
  });

  test('can be tried again after the models fail to load', async () => {
    const app = await openEnrolment();
    jest.spyOn(app.services.faceEngine, 'load').mockRejectedValueOnce(new Error('Out of memory'));
    await startCaptures(app);
    await app.findByText('Face check isn’t working');
    await app.press('Try again');
    expect(await app.findByText('No face in view')).toBeOnTheScreen();
  });
});

describe('an enrolled operator', () => {
  beforeEach(() => enrolSampleFace(plant, operator.id, 'face1'));

  test('can be enrolled again', async () => {
    const [previousTemplate] = await fetchTemplates();
    const app = await openEnrolment(/Face data/);
    showFace(app, 'face1');
    await app.press('Enrol again');
    await startCaptures(app);
    await app.findByText('Ready to check in');
    expect((await fetchTemplates())[0].ciphertext).not.toBe(previousTemplate.ciphertext);
  });

  test('has their face data deleted after a confirmation', async () => {
    const app = await openEnrolment(/Face data/);
    await app.press('Delete face data');
    await app.press('Delete');
    await app.findByText('Face data deleted');
    expect(await fetchTemplates()).toEqual([]);
  });
});
