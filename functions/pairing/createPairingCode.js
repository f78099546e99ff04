import { ADMIN_ROLES, pairingRequestSchema, PAIRING_CODE_LIFETIME_MS } from '@shiftmark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { defineCallable } from '../lib/defineCallable.js';
import { fetchRequiredRecord } from '../lib/firestoreReads.js';
import { createRefusal } from '../lib/refusals.js';
import { generatePairingCode, getPairingCodeRef } from './pairingCodes.js';

export const createPairingCode = defineCallable(
  { roles: ADMIN_ROLES, schema: pairingRequestSchema },
  async ({ data, plantRef, firestore, now }) => {
    const machine = await fetchRequiredRecord(plantRef.collection('machines').doc(data.machine_id));
    if (machine.archived) {
      throw createRefusal('failed-precondition', {
        key: 'auth:pairing.machineArchived',
        field: 'machine_id',
      });
    }

    const code = generatePairingCode();
    const expiresAt = now + PAIRING_CODE_LIFETIME_MS;
    await getPairingCodeRef(firestore, code).create({
      ...data,
      plant_id: plantRef.id,
      expires_at: Timestamp.fromMillis(expiresAt),
    });
    return { code, expires_at: expiresAt };
  },
);
