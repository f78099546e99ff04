import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { object } from 'yup';
import { authorizeCaller } from './authorizeCaller.js';
import {
  assertSizeLimit,
  createRateGuard,
  DEFAULT_CALLS_PER_MINUTE,
  DEFAULT_MAX_BYTES,
  parseRequestData,
} from './requestLimits.js';

/**
 * Defines a callable for active identities of `roles`. It checks size, rate, role and `schema`,
 * cheapest first, then calls `handler({ data, caller, plantRef, firestore, now })`.
 * `options` are passed to `onCall` (secrets, memory, timeoutSeconds).
 */
export function defineCallable(
  {
    roles,
    schema = object(),
    maxBytes = DEFAULT_MAX_BYTES,
    callsPerMinute = DEFAULT_CALLS_PER_MINUTE,
    options = {},
  },
  handler,
) {
  const countCall = createRateGuard(callsPerMinute);

  return onCall(options, async (request) => {
    assertSizeLimit(request.data, maxBytes);
    if (request.auth) await countCall(request.auth.uid);

    const firestore = getFirestore();
    const caller = await authorizeCaller(firestore, request.auth, roles);
    const data = await parseRequestData(schema, request.data);
    const plantRef = firestore.doc(`plants/${caller.plant_id}`);
    return handler({ data, caller, plantRef, firestore, now: Date.now() });
  });
}
