import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

/** A function that lists this name in its `secrets` option gets the value in its environment. */
export const TEMPLATE_SECRET_NAME = 'FACE_TEMPLATE_SECRET';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };
const MIN_SECRET_LENGTH = 32;

function derivePlantKey(plantId) {
  const secret = process.env[TEMPLATE_SECRET_NAME] ?? '';
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new Error(`${TEMPLATE_SECRET_NAME} must have at least ${MIN_SECRET_LENGTH} characters.`);
  }
  return Buffer.from(hkdfSync('sha256', secret, plantId, 'shiftmark/face-template', KEY_LENGTH));
}

/**
 * Encrypts and decrypts base64 templates under one plant's key. The operator's id is
 * authenticated data, so a ciphertext copied to another operator or plant does not decrypt.
 */
export function createTemplateCipher(plantId) {
  const key = derivePlantKey(plantId);

  function encrypt(operatorId, template) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, key, iv, CIPHER_OPTIONS);
    cipher.setAAD(Buffer.from(operatorId));
    const ciphertext = Buffer.concat([cipher.update(template, 'base64'), cipher.final()]);
    return {
      iv: iv.toString('base64'),
      ciphertext: ciphertext.toString('base64'),
      auth_tag: cipher.getAuthTag().toString('base64'),
    };
  }

  function decrypt(operatorId, { iv, ciphertext, auth_tag: authTag }) {
    const decipher = createDecipheriv(ALGORITHM, key, Buffer.from(iv, 'base64'), CIPHER_OPTIONS);
    decipher.setAAD(Buffer.from(operatorId));
    decipher.setAuthTag(authTag, 'base64');
    const plaintext = Buffer.concat([decipher.update(ciphertext, 'base64'), decipher.final()]);
    return plaintext.toString('base64');
  }

  return { encrypt, decrypt };
}
