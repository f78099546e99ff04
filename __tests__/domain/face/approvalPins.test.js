import { pbkdf2Sync, randomBytes } from 'node:crypto';
import { approvalPinField, hashApprovalPin, verifyApprovalPin } from '@shiftmark/domain';

const salt = randomBytes(16);

test('a PIN hash equals the PBKDF2-HMAC-SHA256 of Node', () => {
  const { digest, iterations } = hashApprovalPin('246810', salt);
  expect(digest).toBe(pbkdf2Sync('246810', salt, iterations, 32, 'sha256').toString('base64'));
});

test('another PIN does not verify', () => {
  expect(verifyApprovalPin('246811', hashApprovalPin('246810', salt))).toBe(false);
});

test('a hash verifies with the iteration count that it stores', () => {
  const digest = pbkdf2Sync('246810', salt, 7, 32, 'sha256').toString('base64');
  const pinHash = { iterations: 7, salt: salt.toString('base64'), digest };
  expect(verifyApprovalPin('246810', pinHash)).toBe(true);
});

test('a PIN may start with zeros', () => {
  expect(approvalPinField().validateSync('004271')).toBe('004271');
});

test.each(['', '12345', '1234567', '12345a', '123 456', 246810, null])('%j is not a PIN', (pin) => {
  expect(approvalPinField().isValidSync(pin)).toBe(false);
});
