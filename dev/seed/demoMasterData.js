import {
  addDaysToDate,
  buildJobCardRecord,
  buildMachineRecord,
  buildOperatorRecord,
  buildReasonRecord,
  buildShiftRecord,
  buildWorkOrderRecord,
  USUAL_REASONS,
} from '@shiftmark/domain';
import { readFileSync } from 'node:fs';
import { DEMO_KIOSK_MACHINE_ID } from '../demoAccounts.js';

// Code, name, ideal cycle in seconds, and the operation and product of its current job.
const MACHINES = [
  ['CNC-04', 'Lathe', 30, 'Turning', 'Drive shaft 32 mm'],
  ['CNC-01', 'Lathe', 36, 'Turning', 'Valve stem M16'],
  ['CNC-02', 'Machining centre', 48, 'Drilling', 'Bearing flange'],
  ['CNC-03', 'Machining centre', 55, 'Boring', 'Pump housing'],
  ['MILL-01', 'Vertical mill', 60, 'Milling', 'Gearbox cover'],
  ['MILL-02', 'Horizontal mill', 72, 'Slotting', 'Guide rail 400 mm'],
  ['PRS-01', '200 t press', 12, 'Pressing', 'Mounting bracket'],
  ['PRS-02', '80 t press', 15, 'Blanking', 'Washer plate'],
  ['GRD-01', 'Cylindrical grinder', 45, 'Grinding', 'Piston rod 20 mm'],
  ['ASM-01', 'Assembly cell', 90, 'Assembly', 'Pump unit P40'],
  ['ASM-02', 'Assembly cell', 90, 'Assembly', 'Valve block V12'],
  ['ASM-03', 'Assembly cell', 80, 'Packing', 'Spares kit'],
];

// Operation, product and planned quantity of the jobs that wait at the demo kiosk.
const WAITING_JOBS = [
  ['Facing', 'Pump flange DN50', 250],
  ['Threading', 'Valve stem M20', 1200],
  ['Boring', 'Bearing housing 6205', 80],
];

const SHIFTS = [
  ['Morning', '06:00', '14:00'],
  ['Evening', '14:00', '22:00'],
  ['Night', '22:00', '06:00'],
];

const OPERATOR_NAMES = `Priya Nair, Tom Becker, Anna Kowalska, Yusuf Aydin, Mei Lin, Lucía Ortega,
  Omar Haddad, Mateo Ruiz, Grace Okafor, Lena Fischer, Sam Carter, Ines Duarte, Kofi Mensah,
  Hana Sato, Piotr Zielinski, Aisha Rahman, Luca Bianchi, Nora Lindqvist, Diego Flores, Sara Cohen,
  Ivan Petrov, Amara Diallo, Ben Walsh, Leila Karimi, Jonas Weber, Maya Singh, Tariq Aziz,
  Elena Popescu, Chris Doyle, Thuy Tran, Rafael Costa, Zofia Nowak, Femi Adeyemi, Clara Moreau,
  Arjun Mehta, Ruth Alemu`.split(/,\s+/);

const SECONDS_OF_WORK_PER_JOB = 12 * 3600;

function buildReasons() {
  const textsUrl = new URL('../../localization/locales/en/setup.json', import.meta.url);
  const labels = JSON.parse(readFileSync(textsUrl)).usualReasons;
  return USUAL_REASONS.map(({ name, ...fields }) => ({
    id: name,
    ...buildReasonRecord({ ...fields, label: labels[name] }),
  }));
}

function buildJobs({ machines, operators, today }) {
  const currentJobs = MACHINES.map(([, , cycleSec, operation, product], index) => {
    const quantity = Math.round(SECONDS_OF_WORK_PER_JOB / cycleSec / 50) * 50;
    return { machineId: machines[index].id, operation, product, quantity };
  });
  const waitingJobs = WAITING_JOBS.map(([operation, product, quantity]) => ({
    machineId: DEMO_KIOSK_MACHINE_ID,
    operation,
    product,
    quantity,
  }));

  return [...currentJobs, ...waitingJobs].map(
    ({ machineId, operation, product, quantity }, index) => {
      const number = `WO-${1042 + index}`;
      const orderFields = {
        number,
        product,
        qty_ordered: quantity,
        due_date: addDaysToDate(today, index % 6),
      };
      const workOrder = { id: number.toLowerCase(), ...buildWorkOrderRecord(orderFields) };
      const cardFields = {
        work_order_id: workOrder.id,
        operation,
        seq: 10 * (1 + ((index + 1) % 3)),
        machine_id: machineId,
        shift_id: null,
        assigned_operator_id: index === 0 ? operators[0].id : null,
        qty_planned: quantity,
        ideal_cycle_sec: null,
      };
      return {
        workOrder,
        jobCard: { id: `${workOrder.id}-card`, ...buildJobCardRecord(cardFields, workOrder) },
      };
    },
  );
}

/** Returns the demo plant's master data by collection. `jobCards[i]` is the job of `machines[i]`. */
export function buildDemoMasterData({ now, today }) {
  const machines = MACHINES.map(([code, name, cycleSec]) => ({
    id: code.toLowerCase(),
    ...buildMachineRecord({ code, name, ideal_cycle_sec: cycleSec }, now),
  }));
  const shifts = SHIFTS.map(([name, startTime, endTime]) => ({
    id: name.toLowerCase(),
    ...buildShiftRecord({
      name,
      start_time: startTime,
      end_time: endTime,
      planned_break_min: 30,
      break_start_time: null,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
    }),
  }));
  const operators = OPERATOR_NAMES.map((name, index) => ({
    id: `operator-${index + 1}`,
    ...buildOperatorRecord({
      badge_no: String(2201 + index),
      full_name: name,
      active: true,
      language: name === 'Lucía Ortega' ? 'es' : null,
    }),
  }));
  const jobs = buildJobs({ machines, operators, today });

  return {
    machines,
    shifts,
    operators,
    reasons: buildReasons(),
    workOrders: jobs.map(({ workOrder }) => workOrder),
    jobCards: jobs.map(({ jobCard }) => jobCard),
  };
}
