import { refreshMachineStatus } from './machineStatus.js';
import { flagTimeAndApprover, isNewFromKiosk } from './reviewFlags.js';
import { refreshShiftFields } from './shiftAttribution.js';
import { reconcileSignalDowntime } from './signalOverlap.js';

const collectionName = 'downtimeEvents';

const isOpen = (event) => event?.end_at === null;

export async function handleDowntimeWrite(write) {
  const { plantRef, before, after, now } = write;
  if (isOpen(before) !== isOpen(after)) {
    const event = after ?? before;
    if (after?.source === 'operator') {
      await reconcileSignalDowntime({ plantRef, downtimeId: after.id });
    }
    const changedAt = after?.end_at ?? now;
    await refreshMachineStatus({ plantRef, machineId: event.machine_id, now, changedAt });
  }

  await refreshShiftFields({ ...write, collectionName });
  if (isNewFromKiosk(write)) {
    await flagTimeAndApprover({ plantRef, collectionName, record: after, now });
  }
}
