import { MINUTE_MS, SECOND_MS } from '@shiftmark/domain';
import {
  checkOutOperator,
  chooseDowntimeReason,
  endDowntime,
  explainDowntime,
  selectDowntimeEvents,
  selectDowntimeRemarks,
  selectMachineStatus,
  selectOpenDowntime,
  selectUnexplainedDowntime,
  updateDowntimeRemarks,
} from '../../../redux/kiosk/index.js';
import { checkIn } from '../../../test-utils/outbox/kioskSteps.js';
import { createOfflineKiosk, START_TIME } from '../../../test-utils/outbox/kioskStore.js';

const SIGNAL_STOP = {
  id: 'stop',
  source: 'signal',
  status: 'valid',
  session_id: null,
  reason_id: null,
  start_at: START_TIME - 5 * MINUTE_MS,
  end_at: null,
};

let kiosk;
beforeEach(async () => {
  kiosk = await createOfflineKiosk();
  await checkIn(kiosk, 'priya');
});

test('a stop needs no card, and sets the machine down until it ends', async () => {
  await kiosk.dispatch(chooseDowntimeReason('toolChange'));
  expect(kiosk.select(selectMachineStatus, START_TIME)).toBe('down');
  await kiosk.dispatch(endDowntime());
  expect(kiosk.select(selectMachineStatus, START_TIME)).toBe('idle');
});

test('a stop needs a session', async () => {
  await kiosk.dispatch(checkOutOperator());
  const result = await kiosk.dispatch(chooseDowntimeReason('toolChange'));
  expect(result).toMatchObject({ cause: 'noSession' });
});

test('two rapid taps on a reason start one stop', async () => {
  await Promise.all([1, 2].map(() => kiosk.dispatch(chooseDowntimeReason('toolChange'))));
  expect(kiosk.select(selectDowntimeEvents)).toHaveLength(1);
});

test('another reason changes the running stop and keeps its start', async () => {
  await kiosk.dispatch(chooseDowntimeReason('toolChange'));
  kiosk.clock.time += MINUTE_MS;
  await kiosk.dispatch(chooseDowntimeReason('maintenance'));
  expect(kiosk.select(selectDowntimeEvents)).toMatchObject([
    { reason_id: 'maintenance', planned: true, start_at: START_TIME },
  ]);
});

test('a running stop keeps its start across a restart', async () => {
  await kiosk.dispatch(chooseDowntimeReason('toolChange'));
  kiosk.clock.time += 65 * MINUTE_MS;
  await kiosk.restart();
  expect(kiosk.select(selectOpenDowntime).start_at).toBe(START_TIME);
});

test("a reason classifies a signal's whole open stop", async () => {
  kiosk.receive({ openDowntime: [SIGNAL_STOP] });
  await kiosk.dispatch(chooseDowntimeReason('toolChange'));
  expect(kiosk.select(selectDowntimeEvents)).toMatchObject([
    { id: 'stop', reason_id: 'toolChange' },
  ]);
});

test('an ended signal stop asks for a reason until it is explained', async () => {
  kiosk.receive({ endedDowntime: [{ ...SIGNAL_STOP, end_at: START_TIME }] });
  expect(kiosk.select(selectUnexplainedDowntime, START_TIME).id).toBe('stop');
  await kiosk.dispatch(explainDowntime({ downtimeId: 'stop', reasonId: 'toolChange' }));
  expect(kiosk.select(selectUnexplainedDowntime, START_TIME)).toBeNull();
});

test('a signal stop under 60 seconds asks for no reason', () => {
  const endAt = SIGNAL_STOP.start_at + 59 * SECOND_MS;
  kiosk.receive({ endedDowntime: [{ ...SIGNAL_STOP, end_at: endAt }] });
  expect(kiosk.select(selectUnexplainedDowntime, START_TIME)).toBeNull();
});

describe("a running stop's remark", () => {
  beforeEach(async () => {
    await kiosk.dispatch(chooseDowntimeReason('toolChange'));
    kiosk.dispatch(updateDowntimeRemarks('Insert chipped'));
  });

  test('survives a restart', async () => {
    await kiosk.flush();
    await kiosk.restart();
    expect(kiosk.select(selectDowntimeRemarks)).toBe('Insert chipped');
  });

  test('is saved when a check-out ends the stop', async () => {
    await kiosk.dispatch(checkOutOperator({ isMachineStillDown: false }));
    expect(kiosk.select(selectDowntimeEvents)).toMatchObject([{ remarks: 'Insert chipped' }]);
  });

  test('does not pass to the next stop', async () => {
    await kiosk.dispatch(endDowntime());
    await kiosk.dispatch(chooseDowntimeReason('maintenance'));
    expect(kiosk.select(selectDowntimeRemarks)).toBe('');
  });
});
