import { MINUTE_MS, toLocalDateTime } from '@shiftmark/domain';
import { waitFor } from '@testing-library/react-native';
import { renderStaffApp } from './renderApp.jsx';
import { waitUntil } from './waitUntil.js';

/** Presses the buttons with these accessible `names`, in order. */
export async function pressButtons(app, names) {
  for (const name of names) await app.press(name);
}

/** Opens the select field `label`, and picks the option named `optionName`. */
export async function selectOption(app, label, optionName) {
  await app.press(label);
  await app.press(optionName, 'radio');
}

/** Renders the app on the Machine Detail of the plant's machine. */
export async function renderMachineDetail(plant, role = 'supervisor', options) {
  const app = await renderStaffApp(plant, role, options);
  await app.press(/^CNC-04, /);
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
  await app.press(submitLabel);
}

/** Advances the clock until "Last updated" shows, since listeners report an outage asynchronously. */
export async function disconnectUntilStale(app) {
  app.device.setOnline(false);
  await waitFor(
    () => {
      app.services.clock.advance(4 * MINUTE_MS);
      app.getByText(/^Last updated/);
    },
    { interval: 1000 },
  );
}

export function expectStoredFields(plant, collectionName, { id }, fields) {
  return waitUntil(async () =>
    expect(await plant.fetchRecord(collectionName, id)).toMatchObject(fields),
  );
}
