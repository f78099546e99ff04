import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { commitWrites } from '../../test-utils/operationSender.js';
import { createRecordScenario } from '../../test-utils/recordScenario.js';
import { setUpRulesProject } from '../../test-utils/rulesEnvironment.js';
import {
  createTestIdentities,
  KIOSK_IDENTITIES,
  STAFF_IDENTITIES,
} from '../../test-utils/testIdentities.js';

const MEMBERS = [...STAFF_IDENTITIES, ...KIOSK_IDENTITIES];
const STAFF_AND_OWNER = [...STAFF_IDENTITIES, 'owningKiosk'];

// `{plant}` and `{machine}` stand for the ids of the test's plant and machine.
const READERS = {
  'plants/{plant}/machines': MEMBERS,
  'plants/{plant}/shifts': MEMBERS,
  'plants/{plant}/operators': MEMBERS,
  'plants/{plant}/workOrders': MEMBERS,
  'plants/{plant}/jobCards': MEMBERS,
  'plants/{plant}/reasons': MEMBERS,
  'plants/{plant}/checkSessions': MEMBERS,
  'plants/{plant}/downtimeEvents': MEMBERS,
  'plants/{plant}/productionEntries': STAFF_AND_OWNER,
  'plants/{plant}/kioskEvents': STAFF_AND_OWNER,
  'plants/{plant}/kioskHeartbeats': STAFF_AND_OWNER,
  'plants/{plant}/reviewItems': STAFF_AND_OWNER,
  'plants/{plant}/machineSignals': STAFF_AND_OWNER,
  'plants/{plant}/machineCounts': STAFF_AND_OWNER,
  'plants/{plant}/runIntervals': STAFF_AND_OWNER,
  'plants/{plant}/rollups': STAFF_AND_OWNER,
  'plants/{plant}/rollupUpdates': STAFF_AND_OWNER,
  'plants/{plant}/machines/{machine}/idempotencyKeys': STAFF_AND_OWNER,
  'plants/{plant}/staffUsers': ['admin'],
  'plants/{plant}/kiosks': ['admin'],
  'plants/{plant}/imports': ['admin'],
  'plants/{plant}/faceTemplates': [],
  'plants/{plant}/approvalPins': [],
  'plants/{plant}/uniqueKeys': [],
  'plants/{plant}/unknownCollection': [],
  plants: [],
  signalKeys: [],
  pairingCodes: [],
};

const connectAs = setUpRulesProject();
let scenario, plant, identities, clients, ownedFields;

beforeAll(async () => {
  scenario = await createRecordScenario(connectAs);
  plant = scenario.plant;
  ({ identities } = await createTestIdentities(plant, plant.machine.id));
  identities.owningKiosk = scenario.kiosk.account;
  clients = Object.entries(identities).map(([name, account]) => [name, connectAs(account)]);
  ownedFields = { machine_id: plant.machine.id, owner_uid: identities.owningKiosk.uid };
});

/** Returns the names of the identities for which `request(firestore, account)` succeeds. */
async function findAllowedIdentities(request) {
  const results = await Promise.all(
    clients.map(([name, firestore]) =>
      request(firestore, identities[name]).then(
        () => [name],
        (error) => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
      ),
    ),
  );
  return results.flat();
}

const findReaders = (path) =>
  findAllowedIdentities((client) => getDocFromServer(doc(client, path)));

async function findWriters(path, fields) {
  const writers = [];
  for (const write of [
    (client) => setDoc(doc(client, `${path}-new`), fields),
    (client) => updateDoc(doc(client, path), { name: 'Changed' }),
    (client) => deleteDoc(doc(client, path)),
  ]) {
    writers.push(...(await findAllowedIdentities(write)));
  }
  return writers;
}

describe.each(Object.entries(READERS))('%s', (pathPattern, expectedReaders) => {
  let collectionPath, documentPath;

  beforeAll(async () => {
    collectionPath = pathPattern
      .replace('{plant}', plant.id)
      .replace('{machine}', plant.machine.id);
    documentPath = (await plant.ref.firestore.collection(collectionPath).add(ownedFields)).path;
  });

  test(`gives a document to: ${expectedReaders.join(', ') || 'nobody'}`, async () => {
    expect(await findReaders(documentPath)).toEqual(expectedReaders);
  });

  test('gives a query to the same identities', async () => {
    const filters = Object.entries(ownedFields).map(([field, value]) => where(field, '==', value));
    const readers = await findAllowedIdentities((client) =>
      getDocsFromServer(query(collection(client, collectionPath), ...filters)),
    );
    expect(readers).toEqual(expectedReaders);
  });

  test('lets nobody create, update or delete an arbitrary document', async () => {
    expect(await findWriters(documentPath, ownedFields)).toEqual([]);
  });
});

test("the plant's document is read by its staff and kiosks", async () => {
  expect(await findReaders(`plants/${plant.id}`)).toEqual(MEMBERS);
});

test("the plant's document is written by nobody", async () => {
  expect(await findWriters(`plants/${plant.id}`, { name: 'Changed' })).toEqual([]);
});

test("a machine's lock is read by staff and its kiosk", async () => {
  const path = `plants/${plant.id}/machineLocks/${plant.machine.id}`;
  expect(await findReaders(path)).toEqual(STAFF_AND_OWNER);
});

test('a kiosk cannot list the entries of the whole plant', async () => {
  const readers = await findAllowedIdentities((client) =>
    getDocsFromServer(collection(client, `plants/${plant.id}/productionEntries`)),
  );
  expect(readers).toEqual(STAFF_IDENTITIES);
});

test.each(['operators', 'faceTemplates'])('nobody queries %s across plants', async (name) => {
  const readers = await findAllowedIdentities((client) =>
    getDocsFromServer(collectionGroup(client, name)),
  );
  expect(readers).toEqual([]);
});

describe.each([
  ['staffUsers', 'deactivatedAdmin', { active: true }],
  ['staffUsers', 'manager', { role: 'admin' }],
  ['kiosks', 'revokedKiosk', { active: true }],
])('the %s document of the %s', (collectionName, name, escalation) => {
  const getPath = () => `plants/${plant.id}/${collectionName}/${identities[name].uid}`;

  test('is read by that identity and admins', async () => {
    expect((await findReaders(getPath())).sort()).toEqual(['admin', name]);
  });

  test(`lets nobody set ${JSON.stringify(escalation)}`, async () => {
    const writers = await findAllowedIdentities((client) =>
      updateDoc(doc(client, getPath()), escalation),
    );
    expect(writers).toEqual([]);
  });
});

describe("a kiosk's valid write is accepted from the owning kiosk alone", () => {
  /** Gives `writes` the caller's own uid, so that only its role, machine and plant can refuse them. */
  function asCaller(writes, account) {
    const uid = account?.uid ?? 'anonymous';
    const ownerUid = ownedFields.owner_uid;
    const replaceUid = (value) => (value === ownerUid ? uid : value);
    return writes.map(({ path, method, fields }) => ({
      path: path.replace(ownerUid, uid),
      method,
      fields: Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [name, replaceUid(value)]),
      ),
    }));
  }

  /** The owning kiosk goes last, since its commit makes the same plan fail for any later caller. */
  async function findPlanWriters(writes) {
    const owner = identities.owningKiosk;
    const commitWhen = (isSelected) =>
      findAllowedIdentities((client, account) =>
        isSelected(account)
          ? commitWrites(client, plant, asCaller(writes, account))
          : Promise.reject({ code: 'permission-denied' }),
      );
    const otherWriters = await commitWhen((account) => account !== owner);
    return [...otherWriters, ...(await commitWhen((account) => account === owner))];
  }

  let session;

  test('a check-in', async () => {
    const operation = scenario.build.checkIn();
    session = { id: operation.client_id, operator_id: plant.operator.id };
    expect(await findPlanWriters(await scenario.kiosk.planWrites(operation))).toEqual([
      'owningKiosk',
    ]);
  });

  test.each(['entry', 'startDowntime', 'startCard', 'callSupervisor', 'checkOut'])(
    '%s',
    async (name) => {
      const writes = await scenario.kiosk.planWrites(scenario.build[name]({ session }));
      expect(await findPlanWriters(writes)).toEqual(['owningKiosk']);
    },
  );

  test('a review item', async () => {
    const writes = await scenario.kiosk.planReview(scenario.build.checkIn());
    expect(await findPlanWriters(writes)).toEqual(['owningKiosk']);
  });

  test('a heartbeat', async () => {
    expect(await findPlanWriters(scenario.kiosk.planHeartbeat())).toEqual(['owningKiosk']);
  });
});
