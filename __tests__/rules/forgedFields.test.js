import { Timestamp } from 'firebase/firestore';
import { createRecordScenario } from '../../test-utils/recordScenario.js';
import { expectAllowed, setUpRulesProject } from '../../test-utils/rulesEnvironment.js';

const connectAs = setUpRulesProject();

// Each returns a valid plan. Its `writeIndex` selects the document under test.
const VALID_WRITES = [
  ['a session', 0, ({ kiosk, build }) => kiosk.planWrites(build.checkIn())],
  ['a lock', 1, ({ kiosk, build }) => kiosk.planWrites(build.checkIn())],
  ['an idempotency key', 2, ({ kiosk, build }) => kiosk.planWrites(build.checkIn())],
  ['a heartbeat', 0, ({ kiosk }) => kiosk.planHeartbeat()],
  ['a review item', 0, ({ kiosk, build }) => kiosk.planReview(build.checkIn())],
  ['a check-out', 0, planInSession(({ build }, session) => build.checkOut({ session }))],
  ['an entry', 0, planInSession(({ build }, session) => build.entry({ session }))],
  ['a downtime', 0, planInSession(({ build }, session) => build.startDowntime({ session }))],
  ['a card event', 0, planInSession(({ build }, session) => build.startCard({ session }))],
  ['a call', 0, planInSession(({ build }, session) => build.callSupervisor({ session }))],
  [
    'the end of an own downtime',
    0,
    planInSession(async ({ kiosk, build }, session) =>
      build.endDowntime({ session, downtime: await kiosk.send(build.startDowntime({ session })) }),
    ),
  ],
  [
    "the end of a signal's downtime",
    0,
    planInSession(async ({ addSignalDowntime, build }, session) =>
      build.endDowntime({ session, downtime: await addSignalDowntime(0) }),
    ),
  ],
  [
    'a classification',
    0,
    planInSession(async ({ addSignalDowntime, build }, session) =>
      build.classifyDowntime({ session, downtime: await addSignalDowntime(0) }),
    ),
  ],
  [
    'an undo',
    0,
    planInSession(async ({ kiosk, build }, session) =>
      build.undo({ session, entry: await kiosk.send(build.entry({ session })) }),
    ),
  ],
  [
    'a late check-out',
    0,
    planInSession(async ({ kiosk, build }, session) => {
      await kiosk.send(build.checkOut({ session }));
      return build.checkOut({ session });
    }),
  ],
];

function planInSession(buildOperation) {
  return async (scenario) => {
    const session = await scenario.kiosk.send(scenario.build.checkIn());
    return scenario.kiosk.planWrites(await buildOperation(scenario, session));
  };
}

describe.each(VALID_WRITES)('%s', (_, writeIndex, planValidWrites) => {
  let kiosk, writes, fields;

  beforeAll(async () => {
    const scenario = await createRecordScenario(connectAs);
    kiosk = scenario.kiosk;
    writes = await planValidWrites(scenario);
    fields = writes[writeIndex].fields;
  });

  const isAccepted = (forgedFields) =>
    kiosk.commit(writes.with(writeIndex, { ...writes[writeIndex], fields: forgedFields })).then(
      () => true,
      (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );

  /** Returns those of `names` for which the rules accept the fields from `forge(name)`. */
  async function findAcceptedFields(names, forge) {
    const acceptedNames = [];
    for (const name of names) if (await isAccepted(forge(name))) acceptedNames.push(name);
    return acceptedNames;
  }

  const findFieldsAccepting = (value, names = Object.keys(fields)) =>
    findAcceptedFields(names, (name) => ({ ...fields, [name]: value }));

  test('is refused with a forged identity or an unknown field', async () => {
    const names = ['owner_uid', 'machine_id', 'client_id', 'kiosk_id', 'role', 'plant_id', 'extra'];
    expect(await findFieldsAccepting('forged', names)).toEqual([]);
  });

  test("is refused with a server time of the client's choice", async () => {
    const names = ['received_at', 'last_seen', 'applied_at'];
    expect(await findFieldsAccepting(Timestamp.fromMillis(Date.now() - 60_000), names)).toEqual([]);
  });

  test('is refused with a map in any field', async () => {
    expect(await findFieldsAccepting({ nested: true })).toEqual([]);
  });

  test('is refused with a list in any field', async () => {
    expect(await findFieldsAccepting(['item'])).toEqual([]);
  });

  test('is refused with oversized text in any field', async () => {
    expect(await findFieldsAccepting('x'.repeat(4001))).toEqual([]);
  });

  test('is refused with a fraction below 0 in any field', async () => {
    expect(await findFieldsAccepting(-0.5)).toEqual([]);
  });

  // It runs last, and shows that the forgeries above were the only cause of their refusal.
  test('is accepted unchanged', async () => {
    await expectAllowed(kiosk.commit(writes));
  });
});
