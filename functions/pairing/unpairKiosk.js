import { ADMIN_ROLES, unpairKioskSchema } from '@shiftmark/domain';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRequiredRecord } from '../lib/firestoreReads.js';
import { closeKioskRecords } from '../records/closing.js';

export const unpairKiosk = defineCallable(
  { roles: ADMIN_ROLES, schema: unpairKioskSchema },
  async ({ data, plantRef, now }) => {
    const kioskRef = plantRef.collection('kiosks').doc(data.kiosk_uid);
    const kiosk = await fetchRequiredRecord(kioskRef);
    // The machine's open records belong to its next kiosk once this one is inactive.
    if (!kiosk.active) return {};

    await kioskRef.update({ active: false });
    await closeKioskRecords({ plantRef, machineId: kiosk.machine_id, now });
    return {};
  },
);
