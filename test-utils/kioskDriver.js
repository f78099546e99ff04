import { enrolSampleFace, setTestApprovalPin } from './faceEnrolment.js';
import { renderKioskApp } from './renderApp.jsx';
import { createStaffAccount } from './testAccounts.js';
import { createWorkingPlant } from './testPlant.js';
import { getTimezoneAtHour } from './timezones.js';
import { waitUntil } from './waitUntil.js';

export const OPERATOR_FACE = 'face1';
export const COLLEAGUE_FACE = 'face2';
export const STRANGER_FACE = 'face7';
export const APPROVAL_PIN = '246810';

/** Creates a working plant in its morning shift, with its operator's face enrolled. */
export async function createEnrolledPlant({ jobCardFields } = {}) {
  const plant = await createWorkingPlant({ timezone: getTimezoneAtHour(10) });
  await enrolSampleFace(plant, plant.operator.id, OPERATOR_FACE);
  if (jobCardFields) await plant.updateRecord('jobCards', plant.jobCard.id, jobCardFields);
  return plant;
}

export async function addEnrolledColleague(plant) {
  const fields = { full_name: 'Omar Haddad', badge_no: '1002' };
  const colleague = await plant.addRecord('operators', fields);
  await enrolSampleFace(plant, colleague.id, COLLEAGUE_FACE);
  return colleague;
}

export async function addApprover(plant) {
  const supervisor = await createStaffAccount(plant, 'supervisor');
  await setTestApprovalPin(plant, supervisor.uid, APPROVAL_PIN);
  return supervisor;
}

export async function presentFace(app, faceName = OPERATOR_FACE, options) {
  app.services.camera.showFace(faceName, options);
  await app.press(/^Tap to (check in|continue)$/);
}

export async function checkInByFace(app, faceName) {
  await presentFace(app, faceName);
  await app.findByText('Pick a job card');
}

export async function openJobCard(app, label = /^Turning, WO-1042/) {
  await app.press(label);
  await app.findByText('Submit');
}

/** Renders a kiosk of `plant` with its operator checked in, on the job card list. */
export async function renderCheckedInKiosk(plant) {
  const app = await renderKioskApp(plant);
  await checkInByFace(app);
  return app;
}

/** Renders a kiosk of `plant` with its operator checked in, on the entry form of its card. */
export async function renderEntryForm(plant) {
  const app = await renderCheckedInKiosk(plant);
  await openJobCard(app);
  await app.findByText('All saved');
  return app;
}

export async function typeDigits(app, digits) {
  for (const digit of String(digits)) await app.press(digit);
}

/** `label` is 'Good', 'Rejected', 'Rework' or 'Scrap'. */
export async function typeQuantity(app, label, quantity) {
  await app.press(new RegExp(`^${label} \\d`), 'radio');
  await typeDigits(app, quantity);
}

export async function typeRemark(app, text) {
  await app.press('Add a remark');
  await app.type('What should the supervisor know?', text);
  await app.press('Done');
}

export async function logGoodParts(app, quantity) {
  await typeQuantity(app, 'Good', quantity);
  await app.press('Submit');
  await app.findByLabelText('Good 0');
}

export async function startDowntime(app, reasonLabel = 'Tool change') {
  await app.press('Downtime');
  await app.press(reasonLabel, 'radio');
  await app.findByText(/^Started /);
}

export async function checkOut(app) {
  await app.press('Check out');
  await app.press('Confirm');
  await app.findByText('Tap to check in');
}

/** Resolves to the records of `collectionName` once they match `expectedRecords`, in any order. */
export function expectStoredRecords(plant, collectionName, expectedRecords) {
  return waitUntil(async () => {
    const records = await plant.fetchRecords(collectionName);
    expect(records).toHaveLength(expectedRecords.length);
    expect(records).toEqual(
      expect.arrayContaining(expectedRecords.map((fields) => expect.objectContaining(fields))),
    );
    return records;
  });
}
