import { DAY_MS, HOUR_MS, MINUTE_MS, getCountHourStart } from '@shiftmark/domain';
import { rebuildPlantRollups } from '../../../../functions/performance/rebuildPlantRollups.js';
import { runWithoutTriggers } from '../../../../scripts/lib/emulators.js';
import { createFloorPlant } from '../../../../test-utils/floorPlant.js';

const DAY_MINUTES = DAY_MS / MINUTE_MS;

// A heartbeat in the future keeps a machine online for as long as the scenes take.
const ONLINE_SEEN_AGO = -60;

// Code, operator, operation, good and planned quantity, and state.
const OTHER_MACHINES = [
  ['PRS-01', 'Omar Haddad', 'Pressing', 880, 2000, 'unexplained'],
  ['MILL-02', null, null, 0, 0, 'idle'],
  ['ASM-03', 'Lena Fischer', 'Packing', 54, 120, 'offline'],
  ['CNC-01', 'Mateo Ruiz', 'Turning', 311, 400, 'running'],
  ['CNC-02', 'Grace Okafor', 'Drilling', 396, 500, 'running'],
  ['CNC-03', 'Sam Carter', 'Boring', 420, 450, 'running'],
  ['GRD-01', 'Ines Duarte', 'Grinding', 402, 900, 'running'],
  ['MILL-01', 'Kofi Mensah', 'Milling', 388, 700, 'running'],
  ['PRS-02', 'Hana Sato', 'Blanking', 440, 3000, 'running'],
  ['ASM-01', 'Luca Bianchi', 'Assembly', 375, 480, 'running'],
  ['ASM-02', null, null, 0, 0, 'idle'],
];

async function addOtherMachine(
  plant,
  [code, operatorName, operation, good, planned, state],
  index,
) {
  const status = state === 'idle' ? 'idle' : 'running';
  const statusAt = plant.getTimeAgo(9 + index * 7);
  const machine = await plant.addRecord('machines', { code, status, status_at: statusAt });
  await plant.addHeartbeat(machine.id, state === 'offline' ? 13 : ONLINE_SEEN_AGO);
  if (code === 'MILL-02') await plant.addSupervisorCall({ machine_id: machine.id });
  if (!operatorName) return;

  const operator = await plant.addRecord('operators', {
    full_name: operatorName,
    enrolled_at: statusAt,
  });
  const jobCard = await plant.addRecord('jobCards', {
    machine_id: machine.id,
    work_order_number: `WO-${1030 + index}`,
    operation,
    status: 'active',
    qty_good: good,
    qty_planned: planned,
  });
  const session = await plant.addSession({
    machine_id: machine.id,
    operator_id: operator.id,
    job_card_id: jobCard.id,
    startedAgo: 238 - index,
  });
  await plant.addEntry(session, { good });
  if (state === 'unexplained') await plant.addDowntime({ machine_id: machine.id });
}

async function addLatheShift(plant) {
  const { reasons, getTimeAgo, machine } = plant;
  const session = await plant.addSession({ startedAgo: 236 });
  const createRevision = (action, previous, editReason) => ({
    action,
    previous,
    edited_by_name: 'Dana Morris',
    edit_reason: editReason,
    edited_at: getTimeAgo(10),
  });
  const entries = [
    { loggedAgo: 5, good: 50, scrap: 2, reason_ids: [reasons.scrap.id], remarks: 'Bore oversize' },
    {
      loggedAgo: 32,
      good: 48,
      revisions: [createRevision('edit', { good: 480 }, 'Typing mistake')],
    },
    {
      loggedAgo: 63,
      good: 60,
      status: 'voided',
      edit_reason: 'Entered twice',
      revisions: [createRevision('void', { status: 'valid' }, 'Entered twice')],
    },
    { loggedAgo: 64, good: 60, rework: 5, reason_ids: [reasons.rework.id] },
    { loggedAgo: 110, good: 104 },
    { loggedAgo: 170, good: 118 },
    { loggedAgo: 215, good: 82 },
  ];
  for (const fields of entries) await plant.addEntry(session, fields);

  const maintenance = { reason_id: reasons.maintenance.id, planned: true };
  await plant.addDowntime({ session, startedAgo: 4 });
  await plant.addDowntime({ session, startedAgo: 95, endedAgo: 70, ...maintenance });
  await plant.addDowntime({ startedAgo: 160, endedAgo: 146 });
  await plant.addHeartbeat(machine.id, ONLINE_SEEN_AGO);
  await plant.updateRecord('jobCards', plant.jobCard.id, {
    status: 'active',
    qty_good: 462,
    qty_scrap: 2,
    qty_rework: 5,
  });
  await plant.addRecord('machineCounts', {
    machine_id: machine.id,
    start_at: getCountHourStart(Date.now() - HOUR_MS),
    parts_by_minute: { 0: 472 },
  });
  await plant.addRefusedEntry(session);
  await plant.addRefusedEntry(session, {
    cause: 'impossible_time',
    loggedAgo: 9000 * DAY_MINUTES,
    values: { good: 36 },
  });
}

async function addEarlierWork(plant) {
  const finishedCard = await plant.addRecord('jobCards', {
    work_order_number: 'WO-1027',
    operation: 'Facing',
    product: 'Pump flange DN50',
    status: 'completed',
    qty_good: 1590,
    qty_planned: 1600,
    completed_at: plant.getTimeAgo(DAY_MINUTES),
  });
  const override = {
    method: 'supervisor_override',
    match_score: null,
    approved_by_name: 'Dana Morris',
  };
  for (const dayCount of [1, 2]) {
    const startedAgo = dayCount * DAY_MINUTES + 235;
    const session = await plant.addSession({
      startedAgo,
      endedAgo: startedAgo - 410,
      job_card_id: finishedCard.id,
      ...(dayCount === 1 && override),
    });
    await plant.addEntry(session, { loggedAgo: startedAgo - 400, good: 795 });
  }

  const lastShift = {
    enrolled_at: plant.getTimeAgo(40 * DAY_MINUTES),
    last_check_in_at: plant.getTimeAgo(DAY_MINUTES),
  };
  await plant.updateRecord('operators', plant.operator.id, lastShift);
  await plant.addRecord('operators', { full_name: 'Anna Kowalska', badge_no: '2231' });
  await plant.addRecord('operators', { full_name: 'Tom Becker', ...lastShift });
}

/** A morning shift on 12 machines, with every status, a call, corrections and items to review. */
export function createBusyPlant() {
  return runWithoutTriggers(async () => {
    const plant = await createFloorPlant();
    await Promise.all([
      ...OTHER_MACHINES.map((row, index) => addOtherMachine(plant, row, index)),
      addLatheShift(plant),
      addEarlierWork(plant),
    ]);
    await rebuildPlantRollups({ plantRef: plant.ref, now: Date.now() });
    return plant;
  });
}

/** The busy plant, with the longest names and largest figures that Setup allows. */
export async function createLongNamePlant() {
  const plant = await createBusyPlant();
  const { machine, operator, jobCard, reasons, updateRecord } = plant;
  await updateRecord('machines', machine.id, {
    code: 'INJECTION-MOULD-1200',
    name: 'Two-shot injection moulding cell',
  });
  await updateRecord('operators', operator.id, {
    full_name: 'María de los Ángeles Fernández de Córdoba y Villanueva',
  });
  await updateRecord('reasons', reasons.toolChange.id, {
    label: 'Waiting for the overhead crane to bring the next mould',
  });
  await updateRecord('jobCards', jobCard.id, {
    work_order_number: 'MFG-WO-2027-000184-B',
    operation: 'Overmoulding and final visual inspection',
    qty_good: 99_999,
    qty_planned: 250_000,
  });
  return plant;
}
