import { deleteDoc, doc } from 'firebase/firestore';
import { createRecordScenario } from '../../test-utils/recordScenario.js';
import { getTestTime } from '../../test-utils/operationSender.js';
import {
  expectAllowed,
  expectDenied,
  setUpRulesProject,
} from '../../test-utils/rulesEnvironment.js';

const connectAs = setUpRulesProject();
let scenario, plant, kiosk, build;

beforeEach(async () => {
  scenario = await createRecordScenario(connectAs);
  ({ plant, kiosk, build } = scenario);
});

const withoutLock = (writes) => writes.filter(({ path }) => !path.startsWith('machineLocks/'));

function planLock(fields) {
  const lock = { owner_uid: kiosk.account.uid, open_session_id: null, open_downtime_id: null };
  return [
    { path: `machineLocks/${plant.machine.id}`, method: 'set', fields: { ...lock, ...fields } },
  ];
}

describe('check-in', () => {
  test('takes the machine lock', async () => {
    const session = await kiosk.send(build.checkIn());
    expect(await scenario.fetchLock()).toMatchObject({ open_session_id: session.id });
  });

  test('accepts a match score of exactly 0.60', async () => {
    await expectAllowed(kiosk.send(build.checkIn({ matchScore: 0.6 })));
  });

  test('refuses a match score under 0.60', async () => {
    await expectDenied(kiosk.send(build.checkIn({ matchScore: 0.599 })));
  });

  test('accepts a supervisor override without a score', async () => {
    const approver = { uid: scenario.supervisor.uid, display_name: 'Dana Morris' };
    await expectAllowed(kiosk.send(build.checkIn({ approver })));
  });

  test('is refused while another session is open on the machine', async () => {
    await kiosk.send(build.checkIn());
    await expectDenied(kiosk.send(build.checkIn()));
  });

  test('is refused without taking the lock', async () => {
    await expectDenied(kiosk.commit(withoutLock(await kiosk.planWrites(build.checkIn()))));
  });

  test('lets only one of two concurrent plans take the lock', async () => {
    const plans = [
      await kiosk.planWrites(build.checkIn()),
      await kiosk.planWrites(build.checkIn()),
    ];
    await kiosk.commit(plans[0]);
    await expectDenied(kiosk.commit(plans[1]));
  });

  test('is allowed again after check-out', async () => {
    const session = await kiosk.send(build.checkIn());
    await kiosk.send(build.checkOut({ session }));
    await expectAllowed(kiosk.send(build.checkIn({ minute: 2 })));
  });
});

describe('check-out', () => {
  test('releases the lock', async () => {
    const session = await kiosk.send(build.checkIn());
    await kiosk.send(build.checkOut({ session }));
    expect(await scenario.fetchLock()).toMatchObject({ open_session_id: null });
  });

  test('is refused without releasing the lock', async () => {
    const session = await kiosk.send(build.checkIn());
    const writes = await kiosk.planWrites(build.checkOut({ session }));
    await expectDenied(kiosk.commit(withoutLock(writes)));
  });

  test('is refused with a reason that only the server gives', async () => {
    const session = await kiosk.send(build.checkIn());
    await expectDenied(kiosk.send(build.checkOut({ session, closeReason: 'supervisor' })));
  });

  test('cannot be rewritten once stored', async () => {
    const session = await kiosk.send(build.checkIn());
    await kiosk.send(build.checkOut({ session }));
    const fields = { check_out_at: getTestTime(90) };
    await expectDenied(
      kiosk.commit([{ path: `checkSessions/${session.id}`, method: 'update', fields }]),
    );
  });

  test('is refused for a session that was never stored', async () => {
    const session = { id: 'unknown', operator_id: plant.operator.id };
    await expectDenied(kiosk.send(build.checkOut({ session })));
  });
});

describe('downtime', () => {
  test('is refused while the operator has another open', async () => {
    const session = await kiosk.send(build.checkIn());
    await kiosk.send(build.startDowntime({ session }));
    await expectDenied(kiosk.send(build.startDowntime({ session })));
  });

  test('is accepted while a signal has one open', async () => {
    await scenario.addSignalDowntime(0);
    const session = await kiosk.send(build.checkIn());
    await expectAllowed(kiosk.send(build.startDowntime({ session })));
  });

  test('may follow on from a check-out without a session', async () => {
    await expectAllowed(kiosk.send(build.startDowntime({ session: null })));
  });

  test('is refused without taking the lock', async () => {
    const writes = await kiosk.planWrites(build.startDowntime({ session: null }));
    await expectDenied(kiosk.commit(withoutLock(writes)));
  });

  test('that a signal opened cannot be ended by a direct write', async () => {
    const { id } = await scenario.addSignalDowntime(0);
    const fields = { end_at: getTestTime(5) };
    await expectDenied(kiosk.commit([{ path: `downtimeEvents/${id}`, method: 'update', fields }]));
  });

  test('of another machine cannot be classified', async () => {
    const downtime = await scenario.addSignalDowntime(0, { machine_id: 'other' });
    const session = await kiosk.send(build.checkIn());
    await expectDenied(kiosk.send(build.classifyDowntime({ session, downtime })));
  });
});

describe('the machine lock', () => {
  test('cannot be released while its session is open', async () => {
    await kiosk.send(build.checkIn());
    await expectDenied(kiosk.commit(planLock({ open_session_id: null })));
  });

  test('cannot name a session that does not exist', async () => {
    await expectDenied(kiosk.commit(planLock({ open_session_id: 'unknown' })));
  });

  test('cannot be deleted', async () => {
    await kiosk.send(build.checkIn());
    const lockRef = doc(kiosk.firestore, `plants/${plant.id}/machineLocks/${plant.machine.id}`);
    await expectDenied(deleteDoc(lockRef));
  });

  test('cannot be written by a second kiosk of the machine', async () => {
    await kiosk.commit(planLock());
    const secondKiosk = await scenario.pairKiosk(plant.machine);
    await expectDenied(secondKiosk.send(build.checkIn()));
  });
});
