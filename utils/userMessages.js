// Keyed by a Firebase error code without its service prefix. The Functions SDK reports a request
// that never reached the server as `internal`.
const MESSAGE_KEYS = {
  unavailable: 'common:errors.offline',
  internal: 'common:errors.offline',
  'deadline-exceeded': 'common:errors.offline',
  'network-request-failed': 'common:errors.offline',
  'permission-denied': 'common:errors.notAllowed',
  unauthenticated: 'common:errors.signedOut',
  'resource-exhausted': 'common:errors.tooManyRequests',
  'too-many-requests': 'common:errors.tooManyRequests',
};

/** Returns the `{ key, params }` to show for an error, a server's refusal or a form message. */
export function toUserMessage(errorOrMessage) {
  if (typeof errorOrMessage === 'string') return { key: 'common:validation.invalid' };
  const message = errorOrMessage?.details ?? errorOrMessage;
  if (message?.key) return message;

  const code = String(errorOrMessage?.code).split('/').pop();
  return { key: MESSAGE_KEYS[code] ?? 'common:errors.unexpected' };
}

export function isConnectionError(error) {
  return toUserMessage(error).key === 'common:errors.offline';
}

/** Creates an error that shows to users as the translation of `key`. */
export function createUserError(key, params) {
  return Object.assign(new Error(key), { details: { key, params } });
}
