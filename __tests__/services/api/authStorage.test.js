import { createAuthStorage } from '../../../services/api/createAuthStorage.js';
import { createMemorySecureStorage } from '../../../test-utils/memoryStorage.js';

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = 'token-é-😀-'.repeat(500);

test('stores a key and a value that the secure store alone would refuse', async () => {
  const authStorage = createAuthStorage(createMemorySecureStorage());
  await authStorage.setItem(KEY, LONG_VALUE);
  expect(await authStorage.getItem(KEY)).toBe(LONG_VALUE);
});

test('an interrupted write leaves the earlier value whole', async () => {
  const secureStorage = createMemorySecureStorage();
  const authStorage = createAuthStorage(secureStorage);
  await authStorage.setItem(KEY, LONG_VALUE);

  jest.spyOn(secureStorage, 'setItem').mockRejectedValueOnce(new Error('Keystore failed.'));
  await expect(authStorage.setItem(KEY, 'x'.repeat(3000))).rejects.toThrow('Keystore failed.');
  expect(await authStorage.getItem(KEY)).toBe(LONG_VALUE);
});

test('removing a key leaves no chunk behind', async () => {
  const secureStorage = createMemorySecureStorage();
  const authStorage = createAuthStorage(secureStorage);
  await authStorage.setItem(KEY, LONG_VALUE);
  await authStorage.setItem(KEY, 'short');
  await authStorage.removeItem(KEY);
  expect(secureStorage.rows.size).toBe(0);
});
