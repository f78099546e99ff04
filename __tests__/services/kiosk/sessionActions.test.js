import { HOUR_MS, MINUTE_MS } from '@shiftmark/domain';
import {
  callSupervisor,
  checkOutOperator,
  chooseDowntimeReason,
  selectCheckInPlan,
  selectDowntimeEvents,
  selectIsSupervisorCalled,
  selectJobCard,
  selectOpenDowntime,
  selectOpenSession,
  selectPendingOperations,
  selectSessions,
  selectSessionSummary,
} from '../../../redux/kiosk/index.js';
import { checkIn, startWork, submitEntry } from '../../../test-utils/outbox/kioskSteps.js';
import {
  createOfflineKiosk,
  createRecord,
  START_TIME,
} from '../../../test-utils/outbox/kioskStore.js';

let kiosk;
beforeEach(async () => {
  kiosk = await createOfflineKiosk();
});

describe('check-in', () => {
  test('opens a session with the face score and the shift', async () => {
    await checkIn(kiosk, 'priya');
    expect(kiosk.select(selectOpenSession)).toMatchObject({
      operator_id: 'priya',
      method: 'face',
      match_score: 0.8,
      shift_id: 'morning',
      check_in_at: START_TIME,
    });
  });

  test('records who approved an override', async () => {
    await checkIn(kiosk, 'priya', { approver: { uid: 'dana', display_name: 'Dana Morris' } });
    expect(kiosk.select(selectOpenSession)).toMatchObject({
      method: 'supervisor_override',
      approved_by: 'dana',
      approved_by_name: 'Dana Morris',
    });
  });

  test('opens one session for three rapid taps', async () => {
    const results = await Promise.all([1, 2, 3].map(() => checkIn(kiosk, 'priya')));
    expect(results.map(({ outcome }) => outcome)).toEqual(['saved', 'unchanged', 'unchanged']);
    expect(kiosk.select(selectSessions)).toHaveLength(1);
  });

  test('refuses an inactive operator', async () => {
    kiosk.receive({ operators: [createRecord('operators', 'priya', { active: false })] });
    expect(await checkIn(kiosk, 'priya')).toMatchObject({ cause: 'inactiveOperator' });
  });

  test('names the other machine where the operator is checked in', () => {
    const session = { id: 's', operator_id: 'priya', machine_id: 'mill', check_out_at: null };
    kiosk.receive({ openSessions: [session] });
    expect(kiosk.select(selectCheckInPlan, 'priya', START_TIME).otherMachineId).toBe('mill');
  });

  test('closes a timed-out session at its last activity and opens a new one', async () => {
    await startWork(kiosk, 'priya', 'turning');
    kiosk.clock.time += HOUR_MS;
    await submitEntry(kiosk, { good: 5 });
    kiosk.clock.time += 13 * HOUR_MS;
    await checkIn(kiosk, 'priya');
    expect(kiosk.select(selectSessions)).toMatchObject([
      { check_out_at: START_TIME + HOUR_MS, close_reason: 'inactivity_timeout' },
      { check_out_at: null },
    ]);
  });
});

describe('handover', () => {
  beforeEach(() => startWork(kiosk, 'priya', 'turning'));

  test('needs confirmation', async () => {
    expect(await checkIn(kiosk, 'omar')).toMatchObject({ cause: 'handoverRequired' });
    expect(kiosk.select(selectOpenSession).operator_id).toBe('priya');
  });

  test('checks the previous operator out', async () => {
    await checkIn(kiosk, 'omar', { isHandoverConfirmed: true });
    expect(kiosk.select(selectSessions)).toMatchObject([
      { operator_id: 'priya', close_reason: 'handover' },
      { operator_id: 'omar', check_out_at: null },
    ]);
  });

  test('keeps a stopped machine down', async () => {
    await kiosk.dispatch(chooseDowntimeReason('toolChange'));
    await checkIn(kiosk, 'omar', { isHandoverConfirmed: true });
    expect(kiosk.select(selectOpenDowntime)).toMatchObject({ reason_id: 'toolChange' });
  });
});

describe('check-out', () => {
  beforeEach(() => startWork(kiosk, 'priya', 'turning'));

  test('pauses the card', async () => {
    await kiosk.dispatch(checkOutOperator());
    expect(kiosk.select(selectJobCard, 'turning').status).toBe('paused');
  });

  test('ends the open stop at the check-out time', async () => {
    await kiosk.dispatch(chooseDowntimeReason('toolChange'));
    kiosk.clock.time += MINUTE_MS;
    await kiosk.dispatch(checkOutOperator({ isMachineStillDown: false }));
    expect(kiosk.select(selectDowntimeEvents)).toMatchObject([{ end_at: kiosk.clock.time }]);
  });

  test('opens a follow-on stop with no session when the machine is still down', async () => {
    await kiosk.dispatch(chooseDowntimeReason('maintenance'));
    await kiosk.dispatch(checkOutOperator({ isMachineStillDown: true }));
    expect(kiosk.select(selectDowntimeEvents)).toMatchObject([
      { operator_id: 'priya', end_at: START_TIME },
      { session_id: null, reason_id: 'maintenance', planned: true, end_at: null },
    ]);
  });

  test('changes nothing on a second tap', async () => {
    await kiosk.dispatch(checkOutOperator());
    expect(await kiosk.dispatch(checkOutOperator())).toEqual({ outcome: 'unchanged' });
  });

  test('sums the time, quantities and downtime of the session', async () => {
    await submitEntry(kiosk, { good: 50, scrap: 2, reasonIds: { scrap: 'tolerance' } });
    kiosk.clock.time += 20 * MINUTE_MS;
    await kiosk.dispatch(chooseDowntimeReason('toolChange'));
    expect(kiosk.select(selectSessionSummary, START_TIME + 24 * MINUTE_MS)).toEqual({
      durationMs: 24 * MINUTE_MS,
      downtimeMs: 4 * MINUTE_MS,
      good: 50,
      rejected: 0,
      rework: 0,
      scrap: 2,
    });
  });
});

describe('calling a supervisor', () => {
  const call = () => kiosk.dispatch(callSupervisor({ cause: 'not_recognised' }));

  test('makes one call for two taps, with nobody checked in', async () => {
    await Promise.all([call(), call()]);
    expect(kiosk.select(selectPendingOperations)).toMatchObject([{ type: 'supervisor_requested' }]);
  });

  test('is over once a supervisor acknowledges it', async () => {
    await call();
    const [{ client_id: id }] = kiosk.select(selectPendingOperations);
    kiosk.receive({
      supervisorCalls: [{ id, occurred_at: START_TIME, acknowledged_at: START_TIME }],
    });
    expect(kiosk.select(selectIsSupervisorCalled, START_TIME)).toBe(false);
  });
});
