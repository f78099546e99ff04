import { STAFF_ROLES } from '@shiftmark/domain';
import { sleep } from '../../utils/sleep.js';
import { fetchClaims, subscribeToUserId } from './authentication.js';
import { subscribeToDocument } from './firestoreReads.js';

const UNREACHABLE = { status: 'unreachable' };

// The server writes a changed role to the record first and to the claims after, so the first new
// token can still hold the old role.
const TOKEN_REFRESH_DELAYS_MS = [0, 1000, 2000, 4000];

/** Tells whether the user's token holds `role`, after refreshing it if it does not. */
async function waitForRoleClaim(firebase, role) {
  let claims = await fetchClaims(firebase, { forceRefresh: false });
  for (const delayMs of TOKEN_REFRESH_DELAYS_MS) {
    if (claims.role === role) break;
    await sleep(delayMs);
    claims = await fetchClaims(firebase, { forceRefresh: true });
  }
  return claims.role === role;
}

/** Resolves a `staffUsers` record to an access state. */
async function resolveAccess(firebase, record, { fromCache }) {
  if (!record && fromCache) return UNREACHABLE;
  if (!record?.active) return { status: 'deactivated' };
  if (!(await waitForRoleClaim(firebase, record.role))) return { status: 'noAccess' };
  return { status: 'granted', user: { ...record, uid: record.id } };
}

function followUserAccess(firebase, uid, { forceRefresh, onAccess }) {
  let isFollowing = true;
  let isGranted = false;
  let snapshotCount = 0;
  let unsubscribe = () => {};

  function report(access) {
    // A user who is already in keeps their screens through an outage.
    if (!isFollowing || (isGranted && access.status === 'unreachable')) return;
    isGranted = access.status === 'granted';
    onAccess(access);
  }
  const reportUnreachable = () => report(UNREACHABLE);

  async function handleRecord(record, metadata) {
    snapshotCount += 1;
    const snapshotNumber = snapshotCount;
    const access = await resolveAccess(firebase, record, metadata).catch(() => UNREACHABLE);
    // A later snapshot can resolve while this one waits for a token.
    if (snapshotNumber === snapshotCount) report(access);
  }

  function handleClaims({ role, plant_id: plantId }) {
    // A kiosk identity without its pairing record is left over from an earlier installation.
    if (role === 'kiosk') report({ status: 'signedOut' });
    else if (!STAFF_ROLES.includes(role)) report({ status: 'noAccess' });
    else if (isFollowing) {
      unsubscribe = subscribeToDocument(firebase, plantId, `staffUsers/${uid}`, {
        onRecord: handleRecord,
        onError: reportUnreachable,
      });
    }
  }

  report({ status: 'checking' });
  fetchClaims(firebase, { forceRefresh }).then(handleClaims, reportUnreachable);
  return () => {
    isFollowing = false;
    unsubscribe();
  };
}

/**
 * Calls `onAccess({ status, user })` as the sign-in changes. `status` is 'signedOut', 'checking',
 * 'unreachable', 'noAccess', 'deactivated' or 'granted'. Returns the unsubscribe function.
 */
export function subscribeToStaffAccess(firebase, options) {
  let stopFollowingUser = null;
  const unsubscribe = subscribeToUserId(firebase, (uid) => {
    stopFollowingUser?.();
    stopFollowingUser = uid ? followUserAccess(firebase, uid, options) : null;
    if (!uid) options.onAccess({ status: 'signedOut' });
  });
  return () => {
    unsubscribe();
    stopFollowingUser?.();
  };
}
