// These tests go through the emulated HTTP endpoints, so that the server's log is the real one.
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { FACE_MODEL_ID } from '@shiftmark/domain';
import { callFunction } from '../../../services/api/callFunction.js';
import { getAdminSdk } from '../../../test-utils/adminSdk.js';
import { fetchPlantDocuments } from '../../../test-utils/plantDocuments.js';
import { createKioskAccount, createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestFirebase } from '../../../test-utils/testFirebase.js';
import { createTestIdentities } from '../../../test-utils/testIdentities.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';
import { postSignalBody } from '../../../test-utils/testSignals.js';

const EMULATOR_LOG_PATH = 'emulators-test.log';
const SERVER_ONLY_PATH_PATTERN = /\/(faceTemplates|approvalPins)\//;
const PIN = '739184';

let plant, secrets, pinDigest;

beforeAll(async () => {
  plant = await createWorkingPlant();
  const machineId = plant.machine.id;
  const adminFirebase = await createTestFirebase({
    account: await createStaffAccount(plant, 'admin'),
  });
  const kioskFirebase = await createTestFirebase({
    account: await createKioskAccount(plant, machineId),
  });
  const call = (name, data) => callFunction(adminFirebase, name, data, { timeoutMs: 100_000 });

  const capture = randomBytes(192).toString('base64');
  const embeddings = [capture, capture, capture];
  const enrolment = { operator_id: plant.operator.id, model_id: FACE_MODEL_ID, embeddings };
  await call('enrolFace', { ...enrolment, has_consent: true });
  await call('setApprovalPin', { pin: PIN });
  const { key } = await call('createSignalKey', { machine_id: machineId });
  const { code } = await call('createPairingCode', { machine_id: machineId, device_label: 'A' });
  const { templates, approvers } = await callFunction(kioskFirebase, 'getKioskCredentials');
  await postSignalBody(key, { machineId, state: 'run', partCount: 1, ts: Date.now() });

  // Refused requests carry the same secrets.
  await Promise.allSettled([
    call('enrolFace', { ...enrolment, has_consent: false }),
    call('setApprovalPin', { pin: `${PIN}x` }),
    postSignalBody(key, { machineId, state: 'unknown' }),
  ]);

  pinDigest = approvers[0].pin_hash.digest;
  secrets = { capture, template: templates[0].template, key, code };
});

/** Returns the names of the secrets that occur in `text`. */
function findSecretsIn(text) {
  const names = Object.keys(secrets).filter((name) => text.includes(secrets[name]));
  // Six digits also occur by chance inside a timestamp or an id.
  return new RegExp(`(?<![\\w.])${PIN}(?!\\d)`).test(text) ? [...names, 'pin'] : names;
}

async function fetchIdToken({ uid, claims }) {
  const customToken = await getAdminSdk().auth.createCustomToken(uid, claims);
  const { auth } = await createTestFirebase({ account: { uid, customToken } });
  return auth.currentUser.getIdToken();
}

test('the search finds each secret where it is present', () => {
  expect(findSecretsIn(JSON.stringify({ ...secrets, PIN }))).toEqual([
    'capture',
    'template',
    'key',
    'code',
    'pin',
  ]);
});

test('no stored document holds a capture, template, key, code or PIN in the clear', async () => {
  const { firestore } = plant.ref;
  const grants = await Promise.all(
    ['signalKeys', 'pairingCodes'].map((name) =>
      firestore.collection(name).where('plant_id', '==', plant.id).get(),
    ),
  );
  const grantDocuments = grants.flatMap(({ docs }) =>
    docs.map((grant) => [grant.id, grant.data()]),
  );
  expect(findSecretsIn(JSON.stringify([await fetchPlantDocuments(plant), grantDocuments]))).toEqual(
    [],
  );
});

test("no client-readable document holds a template's ciphertext or a PIN's hash", async () => {
  const documents = Object.entries(await fetchPlantDocuments(plant));
  const readableText = JSON.stringify(
    documents.filter(([path]) => !SERVER_ONLY_PATH_PATTERN.test(path)),
  );
  const { ciphertext } = await plant.fetchRecord('faceTemplates', plant.operator.id);
  expect([ciphertext, pinDigest].filter((value) => readableText.includes(value))).toEqual([]);
});

test("the server's log of these requests holds no secret", () => {
  const log = readFileSync(EMULATOR_LOG_PATH, 'utf8');
  expect(log).toContain('setApprovalPin');
  expect(findSecretsIn(log)).toEqual([]);
});

test("postSignal takes no identity's ID token for a key", async () => {
  const { identities } = await createTestIdentities(plant, plant.machine.id);
  const signal = { machineId: plant.machine.id, state: 'down', partCount: 1, ts: Date.now() };
  const statuses = new Set();
  for (const account of Object.values(identities)) {
    statuses.add((await postSignalBody(account && (await fetchIdToken(account)), signal)).status);
  }
  expect([...statuses]).toEqual([401]);
});
