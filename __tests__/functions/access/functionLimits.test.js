// The expected limits are read from the table in docs/security.md, so the two cannot differ.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as deployedFunctions from '../../../functions/index.js';
import { runCallableAs } from '../../../test-utils/testAccounts.js';

const UNIT_BYTES = { B: 1, KiB: 2 ** 10, MiB: 2 ** 20 };
const LIMIT_ROW_PATTERN =
  /^\|(?<names>[^|]+)\|[^|]+\| (?<size>\d+) (?<unit>B|KiB|MiB)[^|]*\| (?<rate>\d+)/gm;

function readDocumentedLimits() {
  const rows = [...readFileSync('docs/security.md', 'utf8').matchAll(LIMIT_ROW_PATTERN)];
  return rows.flatMap(({ groups: { names, size, unit, rate } }) =>
    names.match(/\w+/g).map((name) => ({
      name,
      maxBytes: size * UNIT_BYTES[unit],
      callsPerMinute: Number(rate),
    })),
  );
}

const functionsByName = { ...deployedFunctions };
const documentedLimits = readDocumentedLimits();
// The tests in signals/ check the limits of `postSignal`, which is not a callable.
const callableLimits = documentedLimits.filter(({ name }) => name !== 'postSignal');

// A caller without a role is refused without a database read, and so is a malformed pairing code.
const createCaller = () => ({ uid: randomUUID(), claims: {} });

const getRefusalKey = (caller, name, data) =>
  runCallableAs(caller, functionsByName[name], data).catch((error) => error.details.key);

function buildRequestOfSize(byteCount) {
  return { padding: 'x'.repeat(byteCount - JSON.stringify({ padding: '' }).length) };
}

async function createCallerAfterCalls(name, callCount) {
  const caller = createCaller();
  await Promise.all(Array.from({ length: callCount }, () => getRefusalKey(caller, name, {})));
  return caller;
}

test('the table lists each function that a client can call, once', () => {
  const names = Object.keys(functionsByName).filter(
    (name) => !functionsByName[name].__endpoint.eventTrigger,
  );
  expect(documentedLimits.map(({ name }) => name).sort()).toEqual(names.sort());
});

describe.each(callableLimits)('$name', ({ name, maxBytes, callsPerMinute }) => {
  test(`allows the size of ${maxBytes} bytes`, async () => {
    const key = await getRefusalKey(createCaller(), name, buildRequestOfSize(maxBytes));
    expect(key).not.toBe('common:errors.tooLarge');
  });

  test('refuses one byte more', async () => {
    const key = await getRefusalKey(createCaller(), name, buildRequestOfSize(maxBytes + 1));
    expect(key).toBe('common:errors.tooLarge');
  });

  test(`allows the rate of ${callsPerMinute} calls a minute`, async () => {
    const caller = await createCallerAfterCalls(name, callsPerMinute - 1);
    expect(await getRefusalKey(caller, name, {})).not.toBe('common:errors.tooManyRequests');
  });

  test('refuses one call more', async () => {
    const caller = await createCallerAfterCalls(name, callsPerMinute);
    expect(await getRefusalKey(caller, name, {})).toBe('common:errors.tooManyRequests');
  });
});

test("one caller's rate does not limit another", async () => {
  await createCallerAfterCalls('setApprovalPin', 11);
  expect(await getRefusalKey(createCaller(), 'setApprovalPin', {})).toBe(
    'common:errors.notAllowed',
  );
});
