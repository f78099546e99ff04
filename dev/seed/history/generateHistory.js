import {
  addDaysToDate,
  buildJobCardRecord,
  buildWorkOrderRecord,
  getIsoWeekday,
  groupByKey,
  sumEntryQuantities,
} from '@shiftmark/domain';
import { createSeededRandom } from '../seededRandom.js';
import { simulateShift } from './simulateShift.js';

const OCCURRENCES_PER_JOB_CARD = 18;
const JOBS = [
  { product: 'Drive shaft 28 mm', operation: 'Turning' },
  { product: 'Pump housing', operation: 'Milling' },
  { product: 'Mounting bracket', operation: 'Pressing' },
  { product: 'Bearing flange', operation: 'Drilling' },
  { product: 'Valve stem', operation: 'Grinding' },
  { product: 'Gearbox cover', operation: 'Assembly' },
];

function drawMachineProfile(random) {
  return {
    speed: random.drawBetween(0.82, 0.95),
    stopProbability: random.drawBetween(0.3, 0.75),
    defectRate: random.drawBetween(0.015, 0.055),
  };
}

/** Each shift has its own crew, so that nobody works twice a day or on two machines at once. */
function listAssignments({ machines, operators, occurrences }) {
  const shiftIds = [...new Set(occurrences.map((occurrence) => occurrence.shift_id))];
  return occurrences.flatMap((occurrence, occurrenceIndex) => {
    const shiftIndex = shiftIds.indexOf(occurrence.shift_id);
    const crew = operators.filter((_, index) => index % shiftIds.length === shiftIndex);
    const jobIndex = Math.floor(occurrenceIndex / OCCURRENCES_PER_JOB_CARD);
    return crew.slice(0, machines.length).map((operator, crewIndex) => {
      const machine = machines[(crewIndex + jobIndex + shiftIndex * crew.length) % machines.length];
      const jobCardId = `${machine.id}-earlier-job-${jobIndex}`;
      return { occurrence, shiftIndex, operator, machine, jobCardId };
    });
  });
}

function buildCompletedJob({ jobCardId, entries, machines, orderIndex }) {
  const lastEntry = entries.at(-1);
  const machineIndex = machines.findIndex(({ id }) => id === lastEntry.machine_id);
  const { product, operation } = JOBS[machineIndex % JOBS.length];
  const totals = sumEntryQuantities(entries);
  const plannedQuantity = Math.max(10, Math.floor(totals.good / 10) * 10);

  const workOrder = {
    ...buildWorkOrderRecord({
      number: `WO-${String(800 + orderIndex).padStart(4, '0')}`,
      product,
      qty_ordered: plannedQuantity,
      due_date: addDaysToDate(lastEntry.shift_date, 2),
    }),
    id: `${jobCardId}-order`,
    status: 'closed',
  };
  const cardFields = {
    work_order_id: workOrder.id,
    operation,
    seq: 10,
    machine_id: lastEntry.machine_id,
    shift_id: null,
    assigned_operator_id: null,
    qty_planned: plannedQuantity,
    ideal_cycle_sec: null,
  };
  const jobCard = {
    ...buildJobCardRecord(cardFields, workOrder),
    id: jobCardId,
    status: 'completed',
    completed_at: lastEntry.recorded_at,
    qty_good: totals.good,
    qty_rejected: totals.rejected,
    qty_rework: totals.rework,
    qty_scrap: totals.scrap,
  };
  return { workOrder, jobCard };
}

/**
 * Generates closed records for `occurrences`, as `{ [collectionName]: records }`. Machines differ
 * in speed and reliability, later shifts are a little slower, and fewer machines run at weekends.
 */
export function generateHistory({
  machines,
  operators,
  reasons,
  occurrences,
  entriesPerShift,
  weekendStaffing,
}) {
  const random = createSeededRandom(20_270_104);
  const profiles = new Map(machines.map((machine) => [machine.id, drawMachineProfile(random)]));
  const dayFactors = new Map(
    occurrences.map(({ shift_date: date }) => [date, random.drawBetween(0.95, 1.02)]),
  );
  const isStaffed = ({ occurrence }) =>
    getIsoWeekday(occurrence.shift_date) < 6 || random.drawBoolean(weekendStaffing);

  const shiftResults = listAssignments({ machines, operators, occurrences })
    .filter(isStaffed)
    .map((assignment) => {
      const machineProfile = profiles.get(assignment.machine.id);
      const speedFactor =
        dayFactors.get(assignment.occurrence.shift_date) - assignment.shiftIndex * 0.015;
      const profile = { ...machineProfile, speed: machineProfile.speed * speedFactor };
      return simulateShift({
        ...assignment,
        random,
        profile,
        reasons,
        entryCount: entriesPerShift,
      });
    });

  const entries = shiftResults.flatMap((result) => result.entries);
  const jobs = [...groupByKey(entries, (entry) => entry.job_card_id)].map(
    ([jobCardId, cardEntries], orderIndex) =>
      buildCompletedJob({ jobCardId, entries: cardEntries, machines, orderIndex }),
  );
  return {
    workOrders: jobs.map((job) => job.workOrder),
    jobCards: jobs.map((job) => job.jobCard),
    checkSessions: shiftResults.map((result) => result.session),
    downtimeEvents: shiftResults.flatMap((result) => result.downtimeEvents),
    productionEntries: entries,
  };
}
