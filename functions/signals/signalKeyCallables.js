import { ADMIN_ROLES, documentId } from '@shiftmark/domain';
import { object } from 'yup';
import { defineCallable } from '../lib/defineCallable.js';
import { issueSignalKey, replaceSignalKey } from './signalKeys.js';

const KEY_CALLABLE = { roles: ADMIN_ROLES, schema: object({ machine_id: documentId() }) };

/** Returns a new key for a machine. Its previous key stops working at once. */
export const createSignalKey = defineCallable(KEY_CALLABLE, async ({ data, plantRef, now }) => ({
  key: await issueSignalKey({ plantRef, machineId: data.machine_id, now }),
}));

export const revokeSignalKey = defineCallable(KEY_CALLABLE, async ({ data, plantRef, now }) => {
  await replaceSignalKey({ plantRef, machineId: data.machine_id, key: null, now });
  return {};
});
