import { STAFF_ROLES } from '@shiftmark/domain';
import { fetchClaims, subscribeToUserId } from './authentication.js';
import { subscribeToDocument } from './firestoreReads.js';

/** Resolves a `staffUsers` record to an access state, with a new token when its role changed. */
async function resolveAccess(firebase, record, { fromCache }) {
  if (!record && fromCache) return { status: 'unreachable' };
  if (!record?.active) return { status: 'deactivated' };

  let claims = await fetchClaims(firebase, { forceRefresh: false });
  if (claims.role !== record.role) claims = await fetchClaims(firebase, { forceRefresh: true });
  if (claims.role !== record.role) return { status: 'noAccess' };
  return { status: 'granted', user: { ...record, uid: record.id } };
}

function followUserAccess(firebase, uid, { forceRefresh, onAccess }) {
  let isFollowing = true;
  let isGranted = false;
  let unsubscribe = () => {};

  function report(access) {
    // A user who is already in keeps their screens through an outage.
    if (!isFollowing || (isGranted && access.status === 'unreachable')) return;
    isGranted = access.status === 'granted';
    onAccess(access);
  }
  const reportUnreachable = () => report({ status: 'unreachable' });

  function handleClaims({ role, plant_id: plantId }) {
    // A kiosk identity without its pairing record is left over from an earlier installation.
    if (role === 'kiosk') report({ status: 'signedOut' });
    else if (!STAFF_ROLES.includes(role)) report({ status: 'noAccess' });
    else if (isFollowing) {
      unsubscribe = subscribeToDocument(firebase, plantId, `staffUsers/${uid}`, {
        onRecord: (record, metadata) =>
          resolveAccess(firebase, record, metadata).then(report, reportUnreachable),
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
