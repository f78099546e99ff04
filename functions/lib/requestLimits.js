import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ValidationError } from 'yup';
import { createRefusal } from './refusals.js';

export const DEFAULT_MAX_BYTES = 16 * 1024;
export const DEFAULT_CALLS_PER_MINUTE = 120;

export function assertSizeLimit(data, maxBytes) {
  if (Buffer.byteLength(JSON.stringify(data ?? null)) > maxBytes) {
    throw createRefusal('invalid-argument', { key: 'common:errors.tooLarge' });
  }
}

/** Returns a function that counts one call for a key, in this instance's memory, or refuses it. */
export function createRateGuard(callsPerMinute) {
  const limiter = new RateLimiterMemory({ points: callsPerMinute, duration: 60 });
  return (key) =>
    limiter.consume(key).catch(() => {
      throw createRefusal('resource-exhausted', { key: 'common:errors.tooManyRequests' });
    });
}

/** Casts `data` with the Yup `schema`, dropping unknown fields, or refuses and names the field. */
export async function parseRequestData(schema, data) {
  try {
    return await schema.validate(data ?? {}, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // Yup's built-in messages are strings that quote the value, which may be a PIN or a template.
    const [message] = error.errors;
    const { key = 'common:validation.invalid', params } = message;
    throw createRefusal('invalid-argument', { key, params, field: error.path || null });
  }
}
