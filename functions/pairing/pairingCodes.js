import { randomInt } from 'node:crypto';
import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH } from '@shiftmark/domain';
import { computeSha256 } from '../lib/sha256.js';

export function generatePairingCode() {
  const pickCharacter = () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)];
  return Array.from({ length: PAIRING_CODE_LENGTH }, pickCharacter).join('');
}

/** Only a code's hash is stored, as its document id. */
export function getPairingCodeRef(firestore, code) {
  return firestore.doc(`pairingCodes/${computeSha256(code)}`);
}
