import { refreshMachineStatus } from './machineStatus.js';
import { applyPendingEvents } from './pendingEvents.js';
import { flagTimeAndApprover, isNewFromKiosk } from './reviewFlags.js';
import { refreshShiftFields } from './shiftAttribution.js';
import { reconcileSignalDowntime } from './signalOverlap.js';

const collectionName = 'downtimeEvents';

const isOpen = (event) => event?.end_at === null;

async function handleStartOrEnd({ plantRef, before, after, now }) {
  const { machine_id: machineId } = after ?? before;
  if (after?.source === 'operator') {
    await applyPendingEvents({ plantRef, machineId, now });
    await reconcileSignalDowntime({ plantRef, downtimeId: after.id });
  }
  await refreshMachineStatus({ plantRef, machineId, now, changedAt: after?.end_at ?? now });
}

export async function handleDowntimeWrite(write) {
  const { plantRef, before, after, now } = write;
  if (isOpen(before) !== isOpen(after)) await handleStartOrEnd(write);
  await refreshShiftFields({ ...write, collectionName });
  if (isNewFromKiosk(write)) {
    await flagTimeAndApprover({ plantRef, collectionName, record: after, now });
  }
}
