import { object, string } from 'yup';
import {
  createMessage,
  documentId,
  MINUTE_MS,
  REQUIRED_MESSAGE,
  requiredText,
} from '../common/index.js';

/** Crockford's base32, which leaves out the letters I, L, O and U. */
export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAIRING_CODE_LENGTH = 12;
export const PAIRING_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** Returns the code in groups of four, for reading aloud or typing. */
export function formatPairingCode(code) {
  return code.match(/.{1,4}/g).join('-');
}

/** Accepts a code as people type it: any case, separators, and look-alike letters for 0 and 1. */
function normalizePairingCode(text) {
  return text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export const pairingRequestSchema = object({
  machine_id: documentId(),
  device_label: requiredText(60),
});

export const pairKioskSchema = object({
  code: string()
    .transform((value) => (typeof value === 'string' ? normalizePairingCode(value) : value))
    .required(REQUIRED_MESSAGE)
    .matches(new RegExp(`^[${PAIRING_CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}$`), {
      message: createMessage('auth:pairing.malformedCode', { length: PAIRING_CODE_LENGTH }),
      excludeEmptyString: true,
    }),
});

export const unpairKioskSchema = object({ kiosk_uid: documentId() });
