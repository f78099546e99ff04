import { waitFor } from '@testing-library/react-native';
import { renderStaffApp } from './renderApp.jsx';

/** Renders the app as an admin of `plant`, on the Setup tab or on its list `listTitle`. */
export async function renderSetup(plant, listTitle) {
  const app = await renderStaffApp(plant, 'admin');
  await app.press('Setup', 'tab');
  if (listTitle) await openSetupList(app, listTitle);
  return app;
}

export function openSetupList(app, listTitle) {
  return app.press(new RegExp(`^${listTitle},`));
}

/** Types each value of `textsByLabel` into the field with that label. */
export async function fillFields(app, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await app.type(label, text);
}

export async function chooseOption(app, fieldLabel, optionName) {
  await app.press(fieldLabel);
  await app.press(optionName, 'radio');
}

export function pickHour(app, fieldLabel, hour) {
  return app.pickDateTime(fieldLabel, new Date(2027, 0, 10, hour));
}

/** Saves the form on screen, and waits until its screen has closed. */
export async function saveForm(app) {
  const saveButton = app.getByLabelText('Save');
  await app.press('Save');
  // The assertion is on a boolean, since Jest takes seconds to print an element on each retry.
  await waitFor(() => expect(app.queryAllByLabelText('Save').includes(saveButton)).toBe(false));
}

export async function submitMachineForm(app) {
  await fillFields(app, { Code: 'CNC-04', Name: 'Lathe', 'Ideal cycle time (seconds)': '30' });
  await saveForm(app);
}

export async function submitShiftForm(app) {
  await app.type('Name', 'Morning');
  await pickHour(app, 'Starts', 6);
  await pickHour(app, 'Ends', 14);
  await saveForm(app);
}

export async function submitOperatorForm(app) {
  await fillFields(app, { 'Full name': 'Priya Nair', 'Badge number': '00417' });
  await saveForm(app);
}

/** Adds a card for CNC-04 to a work order that it creates on the way. */
export async function submitJobCardForm(app) {
  await app.press('New work order');
  await fillFields(app, {
    'Work order number': 'WO-1042',
    Product: 'Drive shaft 32 mm',
    'Quantity ordered': '600',
  });
  await saveForm(app);
  await app.type('Operation', 'Turning');
  await chooseOption(app, 'Machine', /^CNC-04/);
  await saveForm(app);
}
