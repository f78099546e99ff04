import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { fromByteArray, toByteArray } from 'base64-js';
import { string } from 'yup';
import { createMessage, MINUTE_MS } from '../common/index.js';

export const APPROVAL_PIN_LENGTH = 6;
export const APPROVAL_PIN_SALT_LENGTH = 16;
export const MAX_PIN_FAILURES = 5;
const PIN_LOCKOUT_MS = 5 * MINUTE_MS;

// A kiosk verifies in JavaScript without a JIT, which bounds the count. Each hash stores its own.
const PBKDF2_ITERATIONS = 2000;
const DIGEST_LENGTH = 32;

const PIN_PATTERN = new RegExp(`^\\d{${APPROVAL_PIN_LENGTH}}$`);

export function approvalPinField() {
  const message = createMessage('face:errors.pinFormat', { length: APPROVAL_PIN_LENGTH });
  return string().strict().typeError(message).matches(PIN_PATTERN, { message }).required(message);
}

function derivePinDigest(pin, salt, iterations) {
  return fromByteArray(pbkdf2(sha256, pin, salt, { c: iterations, dkLen: DIGEST_LENGTH }));
}

/** Hashes `pin` with PBKDF2-HMAC-SHA256. `salt` is random bytes. */
export function hashApprovalPin(pin, salt) {
  return {
    iterations: PBKDF2_ITERATIONS,
    salt: fromByteArray(salt),
    digest: derivePinDigest(pin, salt, PBKDF2_ITERATIONS),
  };
}

export function verifyApprovalPin(pin, { iterations, salt, digest }) {
  return derivePinDigest(pin, toByteArray(salt), iterations) === digest;
}

export const NO_PIN_FAILURES = { failure_count: 0, locked_until: null };

/** Returns `failures` as they stand at `now`. A clock set back cannot lengthen a lockout. */
export function resolvePinFailures(failures, now) {
  if (failures.locked_until === null) return failures;
  if (now >= failures.locked_until) return NO_PIN_FAILURES;
  return { ...failures, locked_until: Math.min(failures.locked_until, now + PIN_LOCKOUT_MS) };
}

export function addPinFailure(failures, now) {
  const failureCount = failures.failure_count + 1;
  return {
    failure_count: failureCount,
    locked_until: failureCount >= MAX_PIN_FAILURES ? now + PIN_LOCKOUT_MS : null,
  };
}
