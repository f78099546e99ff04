import { expectAccessibleControls } from '../../test-utils/accessibilityAudit.js';
import {
  addApprover,
  createEnrolledPlant,
  logGoodParts,
  presentFace,
  renderCheckedInKiosk,
  renderEntryForm,
  STRANGER_FACE,
} from '../../test-utils/kioskDriver.js';
import { renderApp, renderKioskApp, renderStaffApp } from '../../test-utils/renderApp.jsx';

const KIOSK_TARGET_SIZE = 56;
const PHONE_TARGET_SIZE = 44;

describe('each kiosk control has a role, a label and a 56-point target', () => {
  let plant;

  beforeEach(async () => {
    plant = await createEnrolledPlant();
    await addApprover(plant);
  });

  test('on Idle and face capture', async () => {
    const app = await renderKioskApp(plant);
    await presentFace(app, STRANGER_FACE);
    await app.findByText('Not recognised');
    expectAccessibleControls(app, KIOSK_TARGET_SIZE);
  });

  test('on the job card list', async () => {
    expectAccessibleControls(await renderCheckedInKiosk(plant), KIOSK_TARGET_SIZE);
  });

  test.each([
    ['Scrap: one more', 'Out of tolerance'],
    ['Downtime', 'Why is the machine stopped?'],
    ['Finish card', 'Finish anyway'],
    ['Check out', 'Time on machine'],
  ])('on the entry form, after "%s"', async (label, expectedText) => {
    const app = await renderEntryForm(plant);
    await logGoodParts(app, 5);
    await app.press(label);
    await app.findByText(expectedText);
    expectAccessibleControls(app, KIOSK_TARGET_SIZE);
  });
});

describe('each staff control has a role, a label and a 44-point target', () => {
  let plant;

  beforeAll(async () => {
    plant = await createEnrolledPlant();
    const kiosk = await renderEntryForm(plant);
    await logGoodParts(kiosk, 50);
    await kiosk.findByText('All saved');
    kiosk.unmount();
  });

  test('on the sign-in and pairing screens', async () => {
    const app = await renderApp();
    await app.press(/Set up a kiosk/);
    await app.findByText('Pair this tablet');
    expectAccessibleControls(app, PHONE_TARGET_SIZE);
  });

  // A stack keeps its earlier screens mounted, so each path checks every screen along it.
  test.each([
    ['an entry', [/^CNC-04, /, /^50 good, /], /^Void/],
    ['a work history', ['Operators', /^Priya Nair/], /^Session on CNC-04/],
    ['the report', ['Performance'], /^How this is calculated/],
    ['the machine form', ['Setup', /^Machines,/, /^CNC-04.*Lathe/], 'Save'],
    ['the shift form', ['Setup', /^Shifts,/, /^Morning/], 'Save'],
    ['the job card form', ['Setup', /^Job cards,/, /^WO-1042/], 'Save'],
    ['the approval PIN', ['Account', /^Approval PIN/], 'Save PIN'],
  ])('on the way to %s', async (_name, labels, expectedLabel) => {
    const app = await renderStaffApp(plant, 'admin');
    for (const label of labels) await app.press(label, /^(button|tab)$/);
    await app.findAllByLabelText(expectedLabel);
    expectAccessibleControls(app, PHONE_TARGET_SIZE);
  });
});
