import {
  checkInByFace,
  expectStoredRecords,
  logGoodParts,
  openJobCard,
  OPERATOR_FACE,
} from '../../test-utils/kioskDriver.js';
import {
  renderSetup,
  submitJobCardForm,
  submitMachineForm,
  submitOperatorForm,
  submitShiftForm,
} from '../../test-utils/setupScreens.js';
import { createTestPlant } from '../../test-utils/testPlant.js';

async function enrolFace(app) {
  app.services.camera.showFace(OPERATOR_FACE);
  await app.press('The operator agrees', 'switch');
  await app.press('Start captures');
  await app.press('Done');
}

async function followGuide(app) {
  await app.press('Add first machine');
  await submitMachineForm(app);
  await app.press('Add first shift');
  await submitShiftForm(app);
  await app.press('Add first operator');
  await submitOperatorForm(app);
  await app.press('Enrol Priya Nair');
  await enrolFace(app);
  await app.press('Add the usual reasons');
  await app.press('Add first job card');
  await submitJobCardForm(app);
  await app.press('Add first kiosk');
  await app.press('Use this device as a kiosk');
  await app.press('Start the kiosk');
}

test('the guide leads from an empty plant to an operator’s first entry, through screens alone', async () => {
  const plant = await createTestPlant();
  const app = await renderSetup(plant);
  await followGuide(app);

  await checkInByFace(app);
  await openJobCard(app);
  await logGoodParts(app, 50);

  const [operator] = await plant.fetchRecords('operators');
  await expectStoredRecords(plant, 'productionEntries', [{ good: 50, operator_id: operator.id }]);
}, 400_000);
