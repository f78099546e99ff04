import { randomBytes } from 'node:crypto';
import { createTemplateCipher } from '../../../functions/face/templateCipher.js';

const template = randomBytes(192).toString('base64');
const encryptTemplate = () => createTemplateCipher('plant-a').encrypt('priya', template);

afterEach(() => jest.restoreAllMocks());

test('decrypts what it encrypted', () => {
  expect(createTemplateCipher('plant-a').decrypt('priya', encryptTemplate())).toBe(template);
});

test('encrypts the same template differently each time', () => {
  expect(encryptTemplate().ciphertext).not.toBe(encryptTemplate().ciphertext);
});

test("does not decrypt under another plant's key", () => {
  const cipher = createTemplateCipher('plant-b');
  expect(() => cipher.decrypt('priya', encryptTemplate())).toThrow('unable to authenticate');
});

test('does not decrypt for another operator', () => {
  const cipher = createTemplateCipher('plant-a');
  expect(() => cipher.decrypt('omar', encryptTemplate())).toThrow('unable to authenticate');
});

test('refuses a short secret', () => {
  jest.replaceProperty(process, 'env', { FACE_TEMPLATE_SECRET: 'short' });
  expect(() => createTemplateCipher('plant-a')).toThrow('at least 32 characters');
});
