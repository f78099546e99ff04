import { HttpsError } from 'firebase-functions/https';

/**
 * Creates the error of a refused call. The app shows the translation of `key` with `params`,
 * beside `field` when a form has that field.
 */
export function createRefusal(code, { key, params = {}, field = null }) {
  const message = field ? `${key} (field "${field}")` : key;
  return new HttpsError(code, message, { key, params, field });
}
