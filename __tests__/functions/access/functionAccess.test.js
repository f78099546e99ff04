import { randomUUID } from 'node:crypto';
import { FACE_MODEL_ID, toLocalDate } from '@shiftmark/domain';
import { getTestTime } from '../../../test-utils/operationSender.js';
import { fetchPlantDocuments } from '../../../test-utils/plantDocuments.js';
import { createRecordScenario } from '../../../test-utils/recordScenario.js';
import { setUpRulesProject } from '../../../test-utils/rulesEnvironment.js';
import { createKioskAccount, runCallableAs } from '../../../test-utils/testAccounts.js';
import {
  createTestIdentities,
  KIOSK_IDENTITIES,
  STAFF_IDENTITIES,
} from '../../../test-utils/testIdentities.js';

const connectAs = setUpRulesProject();
// Loading the functions initializes the Admin SDK, which must follow the change of project.
const deployedFunctions = jest.requireActual('../../../functions/index.js');

const ADMIN = ['admin'];
const SUPERVISING = ['supervisor', 'admin'];
const DENIAL_CODES = ['unauthenticated', 'permission-denied'];
const WRONG_TYPE_VALUES = [{ nested: 1 }, [[1, 2]], [null]];
const EMBEDDING = Buffer.alloc(192, 9).toString('base64');
const IMPORT_FILE = {
  kind: 'operators',
  file_base64: Buffer.from('Badge,Name\n2001,Sam Okafor\n').toString('base64'),
};

const correctionOf = (id, fields) => ({
  id,
  revision_count: 0,
  edit_reason: 'Miscounted',
  ...fields,
});

// For each callable: who may call it, and a valid request that names the plant's own records.
const CALLABLES = {
  acceptReviewItem: [SUPERVISING, (ids) => ({ id: ids.reviewItem })],
  acknowledgeSupervisorCall: [SUPERVISING, (ids) => ({ id: ids.call })],
  addReasons: [ADMIN, () => ({ reasons: [{ kind: 'scrap', label: 'Cracked' }] })],
  cancelJobCard: [ADMIN, (ids) => ({ id: ids.jobCard })],
  checkOutOperator: [SUPERVISING, (ids) => correctionOf(ids.session)],
  commitImport: [ADMIN, () => ({ ...IMPORT_FILE, import_id: randomUUID() })],
  createPairingCode: [ADMIN, (ids) => ({ machine_id: ids.machine, device_label: 'Tablet' })],
  createSignalKey: [ADMIN, (ids) => ({ machine_id: ids.machine })],
  deleteFaceData: [SUPERVISING, (ids) => ({ operator_id: ids.operator })],
  discardReviewItem: [SUPERVISING, (ids) => ({ id: ids.reviewItem, edit_reason: 'Duplicate' })],
  editEntry: [SUPERVISING, (ids) => correctionOf(ids.entry, { good: 5 })],
  endDowntime: [SUPERVISING, (ids) => correctionOf(ids.downtime)],
  enrolFace: [
    SUPERVISING,
    (ids) => ({
      operator_id: ids.operator,
      has_consent: true,
      model_id: FACE_MODEL_ID,
      embeddings: [EMBEDDING, EMBEDDING, EMBEDDING],
    }),
  ],
  explainDowntime: [SUPERVISING, (ids) => correctionOf(ids.downtime, { reason_id: ids.reason })],
  getKioskCredentials: [KIOSK_IDENTITIES, () => ({})],
  inviteStaffUser: [
    ADMIN,
    () => ({ email: `${randomUUID()}@plant.example`, display_name: 'Lee', role: 'admin' }),
  ],
  performance: [
    STAFF_IDENTITIES,
    (ids) => ({ from_date: ids.date, to_date: ids.date, group_by: 'machine' }),
  ],
  previewImport: [ADMIN, () => IMPORT_FILE],
  renameKiosk: [ADMIN, (ids) => ({ id: ids.spareKiosk, device_label: 'Renamed' })],
  reopenJobCard: [SUPERVISING, (ids) => correctionOf(ids.jobCard)],
  retimeDowntime: [SUPERVISING, (ids) => correctionOf(ids.downtime, { start_at: getTestTime(0) })],
  retimeSession: [SUPERVISING, (ids) => correctionOf(ids.session, { check_in_at: getTestTime(1) })],
  revokeSignalKey: [ADMIN, (ids) => ({ machine_id: ids.machine })],
  saveJobCard: [
    ADMIN,
    (ids) => ({
      id: ids.jobCard,
      work_order_id: ids.workOrder,
      operation: 'Milling',
      seq: 1,
      qty_planned: 5,
    }),
  ],
  saveMachine: [ADMIN, () => ({ id: randomUUID(), code: 'M-1', name: 'Mill', ideal_cycle_sec: 9 })],
  saveOperator: [ADMIN, () => ({ id: randomUUID(), badge_no: '7', full_name: 'Sam Okafor' })],
  savePlantSettings: [ADMIN, () => ({ name: 'Renamed', timezone: 'UTC', match_threshold: 0.7 })],
  saveReason: [ADMIN, () => ({ id: randomUUID(), kind: 'downtime', label: 'Power cut' })],
  saveShift: [
    ADMIN,
    (ids) => ({
      id: ids.shift,
      name: 'Early',
      start_time: '06:00',
      end_time: '14:00',
      planned_break_min: 0,
    }),
  ],
  saveWorkOrder: [
    ADMIN,
    () => ({ id: randomUUID(), number: 'WO-2', product: 'Flange', qty_ordered: 5 }),
  ],
  setApprovalPin: [SUPERVISING, () => ({ pin: '482913' })],
  setRecordArchived: [ADMIN, (ids) => ({ id: ids.reason, collection: 'reasons', archived: true })],
  setStaffUserActive: [ADMIN, (ids) => ({ uid: ids.spareStaffUser, active: false })],
  setWorkOrderStatus: [ADMIN, (ids) => ({ id: ids.workOrder, status: 'closed' })],
  unpairKiosk: [ADMIN, (ids) => ({ kiosk_uid: ids.spareKiosk })],
  updateStaffUser: [
    ADMIN,
    (ids) => ({ uid: ids.spareStaffUser, display_name: 'Lee', role: 'admin' }),
  ],
  voidDowntime: [SUPERVISING, (ids) => correctionOf(ids.downtime)],
  voidEntry: [SUPERVISING, (ids) => correctionOf(ids.entry)],
};

// These take a secret in place of an identity.
const SECRET_AUTHENTICATED_FUNCTIONS = ['pairKiosk', 'postSignal'];

// No client can call these.
const TRIGGERS = [
  'onDowntimeWritten',
  'onEntryWritten',
  'onKioskEventCreated',
  'onSessionWritten',
  'rollUpDowntime',
  'rollUpEntry',
  'rollUpRunInterval',
  'rollUpSession',
  'rollUpShiftChange',
  'rollUpTimezoneChange',
];

let plant, identities, ids;

beforeAll(async () => {
  const scenario = await createRecordScenario(connectAs, deployedFunctions);
  const { kiosk, build } = scenario;
  plant = scenario.plant;
  ({ identities } = await createTestIdentities(plant, plant.machine.id));
  const session = await kiosk.send(build.checkIn());
  ids = {
    session: session.id,
    entry: (await kiosk.send(build.entry({ session }))).id,
    downtime: (await kiosk.send(build.startDowntime({ session }))).id,
    call: (await kiosk.send(build.callSupervisor({ session }))).id,
    reviewItem: (await kiosk.sendToReview(build.entry({ session }))).id,
    spareKiosk: (await createKioskAccount(plant, 'spare')).uid,
    spareStaffUser: scenario.supervisor.uid,
    machine: plant.machine.id,
    operator: plant.operator.id,
    jobCard: plant.jobCard.id,
    workOrder: plant.workOrder.id,
    shift: plant.shifts[0].id,
    reason: plant.reasons.breakdown.id,
    date: toLocalDate(getTestTime(0), 'UTC'),
  };
  await scenario.triggers.deliverAll();
});

/** Resolves to `{ code, result }`, where `code` is that of the refusal, or 'ok'. */
function callAs(identityName, functionName, data) {
  return runCallableAs(identities[identityName], deployedFunctions[functionName], data).then(
    (result) => ({ code: 'ok', result }),
    (error) =>
      error.httpErrorCode ? { code: error.code, result: error.details } : Promise.reject(error),
  );
}

const callAsEach = (identityNames, functionName, data) =>
  Promise.all(
    identityNames.map(async (name) => ({ name, ...(await callAs(name, functionName, data)) })),
  );

test('each deployed function is listed in this file', () => {
  const listedNames = [...Object.keys(CALLABLES), ...SECRET_AUTHENTICATED_FUNCTIONS, ...TRIGGERS];
  expect(Object.keys(deployedFunctions).sort()).toEqual(listedNames.sort());
});

test('the listed triggers have no HTTP endpoint for clients', () => {
  expect(TRIGGERS.filter((name) => !deployedFunctions[name].__endpoint.eventTrigger)).toEqual([]);
});

describe.each(Object.entries(CALLABLES))('%s', (functionName, [allowedNames, buildRequest]) => {
  const foreignNames = allowedNames.map((name) => `foreign:${name}`);
  const buildForgedRequest = () => ({ plant_id: plant.id, role: 'admin', ...buildRequest(ids) });

  test('denies every other identity', async () => {
    const otherNames = Object.keys(identities).filter(
      (name) => ![...allowedNames, ...foreignNames].includes(name),
    );
    const outcomes = await callAsEach(otherNames, functionName, buildForgedRequest());
    expect(outcomes.filter(({ code }) => !DENIAL_CODES.includes(code))).toEqual([]);
  });

  test("neither changes nor reveals the plant's records for the same role of another plant", async () => {
    const documents = await fetchPlantDocuments(plant);
    const outcomes = await callAsEach(foreignNames, functionName, buildForgedRequest());
    expect(await fetchPlantDocuments(plant)).toEqual(documents);
    expect(JSON.stringify(outcomes)).not.toMatch(
      new RegExp(`${ids.machine}|${ids.operator}|Priya`),
    );
  });

  test('refuses a request or a field of the wrong type', async () => {
    const request = buildRequest(ids);
    const invalidRequests = [
      'text',
      ...Object.keys(request).flatMap((field) =>
        WRONG_TYPE_VALUES.map((value) => ({ ...request, [field]: value })),
      ),
    ];
    const codes = new Set();
    for (const data of invalidRequests) {
      codes.add((await callAs(allowedNames[0], functionName, data)).code);
    }
    expect([...codes]).toEqual(['invalid-argument']);
  });

  // An earlier call may have changed the record, so a refusal over its state still counts.
  test.each(allowedNames)('admits the %s', async (name) => {
    const { code } = await callAs(name, functionName, buildRequest(ids));
    expect(['ok', 'aborted', 'failed-precondition']).toContain(code);
  });
});

test('pairKiosk gives no identity a token without a valid code', async () => {
  const codes = new Set();
  for (const name of Object.keys(identities)) {
    const request = { code: '0000-0000-0000', plant_id: plant.id, machine_id: ids.machine };
    codes.add((await callAs(name, 'pairKiosk', request)).code);
  }
  expect([...codes]).toEqual(['not-found']);
});

test('pairKiosk pairs the machine of its code, whatever plant and machine the request names', async () => {
  const grant = { machine_id: ids.machine, device_label: 'Tablet' };
  const { result } = await callAs('admin', 'createPairingCode', grant);
  const request = { code: result.code, plant_id: 'other', machine_id: 'other', role: 'admin' };
  expect((await callAs('signedOut', 'pairKiosk', request)).result.pairing).toMatchObject({
    plant_id: plant.id,
    machine_id: ids.machine,
  });
});
