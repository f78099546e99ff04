import { toLocalDateTime } from '@shiftmark/domain';
import { fireEvent } from '@testing-library/react-native';
import { renderStaffApp } from './renderApp.jsx';
import { waitUntil } from './waitUntil.js';

/** Presses the control on screen with this accessible `label`. */
export async function pressLabel(app, label) {
  fireEvent.press(await app.findByLabelText(label));
}

export async function pressLabels(app, labels) {
  for (const label of labels) await pressLabel(app, label);
}

/** Renders the app on the Machine Detail of the plant's machine. */
export async function renderMachineDetail(plant, role = 'supervisor', options) {
  const app = await renderStaffApp(plant, role, options);
  await pressLabel(app, /^CNC-04, /);
  await app.findByLabelText(/^Entries · \d/);
  return app;
}

/** Picks `timestamp` in the date or time field `label`. Pickers show the plant's wall clock. */
export function pickPlantTime(app, plant, label, timestamp) {
  const wallClock = toLocalDateTime(timestamp, plant.timezone).replace(' ', 'T');
  return app.pickDateTime(label, new Date(wallClock));
}

/** Types a reason into the open correction form, and presses its `submitLabel` button. */
export async function submitCorrection(app, submitLabel, reason = 'Checked with the operator') {
  await app.type('Reason for the change', reason);
  await pressLabel(app, submitLabel);
}

export function expectStoredFields(plant, collectionName, { id }, fields) {
  return waitUntil(async () =>
    expect(await plant.fetchRecord(collectionName, id)).toMatchObject(fields),
  );
}
