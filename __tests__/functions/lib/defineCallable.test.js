import { ADMIN_ROLES, requiredText } from '@shiftmark/domain';
import { object } from 'yup';
import { defineCallable } from '../../../functions/lib/defineCallable.js';
import { createStaffAccount, runCallableAs } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

const echoData = defineCallable(
  {
    roles: ADMIN_ROLES,
    schema: object({ name: requiredText(10) }),
    maxBytes: 100,
    callsPerMinute: 2,
  },
  ({ data }) => data,
);

const createAdmin = async (fields) => createStaffAccount(await createTestPlant(), 'admin', fields);

test('passes the handler cast data without unknown fields', async () => {
  const result = await runCallableAs(await createAdmin(), echoData, { name: ' A ', role: 'x' });
  expect(result).toEqual({ name: 'A' });
});

test('names the invalid field', async () => {
  await expect(runCallableAs(await createAdmin(), echoData, { name: '' })).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { field: 'name', key: 'common:validation.required' },
  });
});

test('refuses data above maxBytes', async () => {
  const call = runCallableAs(await createAdmin(), echoData, { name: 'x'.repeat(100) });
  await expect(call).rejects.toMatchObject({ details: { key: 'common:errors.tooLarge' } });
});

test('refuses calls above callsPerMinute', async () => {
  const admin = await createAdmin();
  await runCallableAs(admin, echoData, { name: 'A' });
  await runCallableAs(admin, echoData, { name: 'A' });
  await expect(runCallableAs(admin, echoData, { name: 'A' })).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

test('refuses a token whose role the staff document no longer has', async () => {
  const demotedAdmin = await createAdmin({ role: 'manager' });
  await expect(runCallableAs(demotedAdmin, echoData, { name: 'A' })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
