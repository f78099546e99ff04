import {
  openSetupList,
  renderSetup,
  submitJobCardForm,
  submitMachineForm,
  submitOperatorForm,
  submitShiftForm,
} from '../../test-utils/setupScreens.js';
import { createTestPlant } from '../../test-utils/testPlant.js';

const ADDITIONS = [
  ['Machines', 'Add first machine', submitMachineForm, 'CNC-04'],
  ['Shifts', 'Add first shift', submitShiftForm, '06:00 – 14:00 · Every day'],
  ['Operators', 'Add first operator', submitOperatorForm, 'Priya Nair'],
  ['Job cards', 'Add first job card', submitJobCardForm, 'WO-1042 · Turning'],
];

test('a machine, shift, operator and job card each replace the empty prompt of their list', async () => {
  const app = await renderSetup(await createTestPlant());

  for (const [listTitle, prompt, submitForm, expectedRowText] of ADDITIONS) {
    await openSetupList(app, listTitle);
    await app.press(prompt);
    await submitForm(app);

    expect(await app.findByText(expectedRowText)).toBeOnTheScreen();
    expect(app.queryByText(prompt)).toBeNull();
    await app.press('Back');
  }
}, 300_000);
