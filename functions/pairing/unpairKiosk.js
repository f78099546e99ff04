import { ADMIN_ROLES, unpairKioskSchema } from '@shiftmark/domain';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRequiredRecord } from '../lib/firestoreReads.js';
import { closeKioskRecords } from '../records/closing.js';
import { fetchActiveKiosk } from './activeKiosks.js';

export const unpairKiosk = defineCallable(
  { roles: ADMIN_ROLES, schema: unpairKioskSchema },
  async ({ data, plantRef, now }) => {
    const kioskRef = plantRef.collection('kiosks').doc(data.kiosk_uid);
    const { machine_id: machineId } = await fetchRequiredRecord(kioskRef);
    await kioskRef.update({ active: false });

    // Once this kiosk has been replaced, the machine's open records belong to its successor.
    const successor = await fetchActiveKiosk({ plantRef, machineId });
    if (!successor) await closeKioskRecords({ plantRef, machineId, now });
    return {};
  },
);
