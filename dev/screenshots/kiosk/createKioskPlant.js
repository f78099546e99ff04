import { addDaysToDate, MINUTE_MS, toLocalDate, USUAL_REASONS } from '@shiftmark/domain';
import { createKioskAccount, createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { getTimezoneAtHour } from '../../../test-utils/timezones.js';
import { DEMO_APPROVAL_PIN } from '../../demoAccounts.js';
import { seedApprovalPin, seedFaces } from '../../seed/seedFaces.js';

const OPERATOR_NAMES = ['Priya Nair', 'Omar Haddad', 'Mateo Ruiz'];
const SUPERVISOR_NAMES = ['Dana Morris', 'Samir Patel'];
const JOB_CARDS = [
  { number: 1042, operation: 'Turning', product: 'Drive shaft 32 mm', seq: 20, days: 0, qty: 600 },
  { number: 1047, operation: 'Facing', product: 'Pump flange DN50', seq: 10, days: 2, qty: 250 },
  { number: 1051, operation: 'Threading', product: 'Valve stem M16', seq: 30, days: 3, qty: 1200 },
  { number: 1038, operation: 'Boring', product: 'Bearing housing', seq: 20, days: -1, qty: 80 },
];
// Minutes before now.
const EARLIER_STOPS = [
  { reasonId: 'toolChange', from: 140, to: 126, planned: false },
  { reasonId: 'maintenance', from: 80, to: 51, planned: true },
];

const toLabel = (name) =>
  name[0].toUpperCase() + name.slice(1).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

export const toMinutesAgo = (minutes) => Date.now() - minutes * MINUTE_MS;

async function addMasterData({ addRecord }, today) {
  await addRecord('machines', { id: 'lathe', status: 'idle', status_at: toMinutesAgo(6) });
  await addRecord('machines', { id: 'press', code: 'PRS-01', name: 'Press' });
  await addRecord('shifts', { id: 'morning' });
  for (const { name, ...fields } of USUAL_REASONS) {
    const active = !['cleaning', 'meeting'].includes(name);
    await addRecord('reasons', { id: name, label: toLabel(name), active, ...fields });
  }
  for (const { number, days, qty, ...fields } of JOB_CARDS) {
    await addRecord('jobCards', {
      id: fields.operation.toLowerCase(),
      work_order_number: `WO-${number}`,
      due_date: addDaysToDate(today, days),
      qty_planned: qty,
      machine_id: 'lathe',
      ...fields,
    });
  }
}

async function addEarlierWork({ addRecord, updateRecord }, { today, isCheckedIn }) {
  const common = {
    machine_id: 'lathe',
    operator_id: 'priya',
    job_card_id: 'turning',
    shift_id: 'morning',
    shift_date: today,
    revisions: [],
  };
  await updateRecord('jobCards', 'turning', { status: 'paused', assigned_operator_id: 'priya' });
  await addRecord('checkSessions', {
    ...common,
    id: 'earlier',
    check_in_at: toMinutesAgo(232),
    check_out_at: isCheckedIn ? null : toMinutesAgo(6),
  });
  const child = { ...common, session_id: 'earlier', status: 'valid', remarks: '' };
  for (const { reasonId, from, to, planned } of EARLIER_STOPS) {
    const times = { start_at: toMinutesAgo(from), end_at: toMinutesAgo(to) };
    const cause = { reason_id: reasonId, planned, source: 'operator' };
    await addRecord('downtimeEvents', { ...child, ...times, ...cause });
  }
  const quantities = { rejected: 0, rework: 0, scrap: 0, reason_ids: [], ideal_cycle_sec: 30 };
  for (const [good, minutes] of [
    [364, 90],
    [48, 32],
  ]) {
    const times = { recorded_at: toMinutesAgo(minutes), received_at: new Date() };
    await addRecord('productionEntries', { ...child, ...quantities, ...times, good });
  }
}

/** Creates a plant in mid-morning, and a kiosk `account` for its lathe. Ids are lower-case names. */
export async function createKioskPlant({ isCheckedIn = false, isEmpty = false } = {}) {
  const timezone = getTimezoneAtHour(10);
  const today = toLocalDate(Date.now(), timezone);
  const plant = await createTestPlant({ timezone });
  const operators = await Promise.all(
    OPERATOR_NAMES.map((name, index) =>
      plant.addRecord('operators', {
        id: name.split(' ')[0].toLowerCase(),
        full_name: name,
        badge_no: String(1001 + index),
      }),
    ),
  );

  if (isEmpty) {
    await plant.addRecord('machines', { id: 'lathe' });
  } else {
    await addMasterData(plant, today);
    await addEarlierWork(plant, { today, isCheckedIn });
    await seedFaces({ plantRef: plant.ref, operators });
    for (const name of SUPERVISOR_NAMES) {
      const { uid } = await createStaffAccount(plant, 'supervisor', { display_name: name });
      await seedApprovalPin({ plantRef: plant.ref, uid, pin: DEMO_APPROVAL_PIN });
    }
  }
  return { ...plant, account: await createKioskAccount(plant, 'lathe') };
}
