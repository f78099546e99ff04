import { deriveMachineStatus, groupByKey, indexById, MINUTE_MS } from '@shiftmark/domain';
import { sortByText } from '../textSorting.js';

const URGENCY_RANKS = { unexplained: 0, down: 1, idle: 2, offline: 3, running: 4 };

const groupByMachine = (records) => groupByKey(records, (record) => record.machine_id);

/** Returns when the status began, or null if that is unknown. */
function getStatusSince({ machine, status, downtime, lastSeenAt }) {
  if (downtime) return downtime.start_at;
  if (status === 'offline') return lastSeenAt || null;
  return machine.status === status ? machine.status_at : null;
}

function summarizeMachine({ machine, sessions = [], stops = [], heartbeats = [] }, context) {
  const { jobCardsById, operatorsById, reasonsById, observedAt } = context;
  const session = sessions[0] ?? null;
  const downtime = stops.find((stop) => stop.reason_id) ?? stops[0] ?? null;
  const kioskSeenAt = Math.max(0, ...heartbeats.map((heartbeat) => heartbeat.last_seen));
  const status = deriveMachineStatus({
    signal: machine.signal,
    openSession: session,
    openDowntime: downtime,
    kioskSeenAt,
    now: observedAt,
  });
  const lastSeenAt = Math.max(kioskSeenAt, machine.signal?.ts ?? 0);

  return {
    machine,
    status,
    statusSince: getStatusSince({ machine, status, downtime, lastSeenAt }),
    session,
    downtime,
    operator: operatorsById[session?.operator_id] ?? null,
    jobCard: jobCardsById[session?.job_card_id] ?? null,
    reason: reasonsById[downtime?.reason_id] ?? null,
  };
}

/**
 * Joins the floor's open records into one `{ machine, status, statusSince, session, downtime,
 * operator, jobCard, reason }` for each machine. `observedAt` is the time that they describe.
 */
export function buildMachineSummaries({
  machines,
  openSessions,
  openDowntime,
  heartbeats,
  activeJobCards,
  ...lookups
}) {
  const sessionsByMachine = groupByMachine(openSessions);
  const stopsByMachine = groupByMachine(openDowntime);
  const heartbeatsByMachine = groupByMachine(heartbeats);
  const context = { ...lookups, jobCardsById: indexById(activeJobCards) };

  return machines.map((machine) =>
    summarizeMachine(
      {
        machine,
        sessions: sessionsByMachine.get(machine.id),
        stops: stopsByMachine.get(machine.id),
        heartbeats: heartbeatsByMachine.get(machine.id),
      },
      context,
    ),
  );
}

/**
 * Returns a sorted copy: unexplained stops, other stops, idle, offline, then running machines. The
 * longest stop comes first. The rest keep the order of their codes, so tiles stay where they were.
 */
export function sortByUrgency(summaries) {
  const items = summaries.map((summary) => ({
    summary,
    code: summary.machine.code,
    rank: URGENCY_RANKS[
      summary.status === 'down' && !summary.reason ? 'unexplained' : summary.status
    ],
    stoppedAt: summary.downtime?.start_at ?? 0,
  }));
  return sortByText(items, 'code')
    .sort((first, second) => first.rank - second.rank || first.stoppedAt - second.stoppedAt)
    .map(({ summary }) => summary);
}

/** Flattens a summary to primitives, so that a memoized tile renders only when what it shows changes. */
export function toTileProps({ machine, status, statusSince, operator, jobCard, reason }, now) {
  const isTimed = statusSince !== null && status !== 'offline';
  return {
    machineId: machine.id,
    code: machine.code,
    name: machine.name,
    status,
    elapsedMinutes: isTimed ? Math.max(0, Math.floor((now - statusSince) / MINUTE_MS)) : null,
    lastSeenAt: status === 'offline' ? statusSince : null,
    reasonLabel: reason?.label,
    operatorName: operator?.full_name,
    workOrderNumber: jobCard?.work_order_number,
    operation: jobCard?.operation,
    goodQuantity: jobCard?.qty_good,
    plannedQuantity: jobCard?.qty_planned,
  };
}
