import { DAY_MS, hashApprovalPin, MINUTE_MS } from '@shiftmark/domain';
import { createApprovalPinGuard } from '../../../services/face/createApprovalPinGuard.js';
import { createMemorySecureStorage } from '../../../test-utils/memoryStorage.js';

const PIN = '246810';
const pinHash = hashApprovalPin(PIN, new Uint8Array(16));

let now;
let secureStorage;

beforeEach(() => {
  now = Date.UTC(2027, 0, 11);
  secureStorage = createMemorySecureStorage();
});

/** Each call makes a new guard, as a restart of the app does. */
const createGuard = () => createApprovalPinGuard({ secureStorage, clock: { now: () => now } });
const isAccepted = async (pin) => (await createGuard().checkPin(pin, pinHash)).isCorrect;

async function enterWrongPins(count) {
  for (let index = 0; index < count; index++) await isAccepted('000000');
}

test('refuses a wrong PIN', async () => {
  expect(await isAccepted('000000')).toBe(false);
});

test('accepts the right PIN on the fifth try', async () => {
  await enterWrongPins(4);
  expect(await isAccepted(PIN)).toBe(true);
});

test('the right PIN clears the wrong tries', async () => {
  await enterWrongPins(4);
  await isAccepted(PIN);
  expect(await createGuard().readFailures()).toEqual({ failure_count: 0, locked_until: null });
});

test('refuses the right PIN until 5 minutes after the fifth wrong try, across restarts', async () => {
  await enterWrongPins(5);
  now += 5 * MINUTE_MS - 1;
  expect(await isAccepted(PIN)).toBe(false);
});

test('accepts the right PIN once the 5 minutes are over', async () => {
  await enterWrongPins(5);
  now += 5 * MINUTE_MS;
  expect(await isAccepted(PIN)).toBe(true);
});

test('a clock set back neither lifts nor lengthens the lockout', async () => {
  await enterWrongPins(5);
  now -= 9000 * DAY_MS;
  expect(await isAccepted(PIN)).toBe(false);
  now += 5 * MINUTE_MS;
  expect(await isAccepted(PIN)).toBe(true);
});

test('counts each of several simultaneous tries', async () => {
  const guard = createGuard();
  await Promise.all([1, 2, 3].map(() => guard.checkPin('000000', pinHash)));
  expect((await guard.readFailures()).failure_count).toBe(3);
});

test('gives no verdict when the try cannot be stored', async () => {
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('Storage is full'));
  await expect(isAccepted(PIN)).rejects.toThrow('Storage is full');
});
