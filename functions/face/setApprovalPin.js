import { approvalPinField, SUPERVISING_ROLES } from '@shiftmark/domain';
import { object } from 'yup';
import { defineCallable } from '../lib/defineCallable.js';
import { storeApprovalPin } from './credentialChanges.js';

/** Sets or replaces the caller's own approval PIN. */
export const setApprovalPin = defineCallable(
  {
    roles: SUPERVISING_ROLES,
    schema: object({ pin: approvalPinField() }),
    maxBytes: 256,
    callsPerMinute: 10,
  },
  async ({ data, caller, plantRef, firestore }) => {
    const batch = firestore.batch();
    storeApprovalPin(batch, plantRef, { uid: caller.uid, pin: data.pin });
    await batch.commit();
  },
);
