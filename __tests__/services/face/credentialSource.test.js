import { createCredentialSource } from '../../../services/api/createCredentialSource.js';
import { callFunction } from '../../../services/api/callFunction.js';
import { createCredentialStore } from '../../../services/face/createCredentialStore.js';
import { addTestCleanup } from '../../../test-utils/cleanups.js';
import { enrolSampleFace } from '../../../test-utils/faceEnrolment.js';
import { createMemorySecureStorage } from '../../../test-utils/memoryStorage.js';
import { createKioskAccount, createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestFirebase } from '../../../test-utils/testFirebase.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { waitUntil } from '../../../test-utils/waitUntil.js';

let plant;
let operator;
let kiosk;
let secureStorage;
let store;

const expectSnapshot = (fields) =>
  waitUntil(() => expect(store.getSnapshot()).toMatchObject(fields));
const expectNoStoredTemplate = () =>
  waitUntil(() => expect([...secureStorage.rows.values()].join('')).not.toContain(operator.id));

async function callAsSupervisor(name, data) {
  const account = await createStaffAccount(plant, 'supervisor');
  return callFunction(await createTestFirebase({ account }), name, data);
}

beforeEach(async () => {
  plant = await createTestPlant();
  operator = await plant.addRecord('operators');
  await enrolSampleFace(plant, operator.id, 'face1');
  kiosk = await createKioskAccount(plant, 'machine');
  secureStorage = createMemorySecureStorage();
  const source = createCredentialSource(
    await createTestFirebase({ account: kiosk }),
    kiosk.pairing,
  );
  store = createCredentialStore({ kioskUid: kiosk.uid, source, secureStorage, clock: Date });
  addTestCleanup(store.start());
  await expectSnapshot({ status: 'ready', templates: [{ operator_id: operator.id }] });
});

test('deleting face data reaches a running kiosk', async () => {
  await callAsSupervisor('deleteFaceData', { operator_id: operator.id });
  await expectSnapshot({ status: 'ready', templates: [] });
  await expectNoStoredTemplate();
});

test('a new approval PIN reaches a running kiosk', async () => {
  await callAsSupervisor('setApprovalPin', { pin: '246810' });
  await expectSnapshot({ approvers: [{ display_name: 'Dana Morris' }] });
});

test('a running kiosk erases its templates when revoked', async () => {
  await plant.updateRecord('kiosks', kiosk.uid, { active: false });
  await expectSnapshot({ status: 'revoked', templates: [] });
  await expectNoStoredTemplate();
});
