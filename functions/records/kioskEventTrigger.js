import { refreshMachineStatus } from './machineStatus.js';
import { applyPendingEvents } from './pendingEvents.js';

export async function handleKioskEvent({ plantRef, record: event, now }) {
  const { machine_id: machineId, occurred_at: changedAt } = event;
  await applyPendingEvents({ plantRef, machineId, now });
  // A machine without signals is running while its session has a job card.
  if (event.job_card_id) await refreshMachineStatus({ plantRef, machineId, now, changedAt });
}
