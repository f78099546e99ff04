import {
  saveMachine,
  saveOperator,
  saveReason,
  saveWorkOrder,
  setRecordArchived,
} from '../../../functions/setup/index.js';
import { RECORD_DEFAULTS } from '../../../test-utils/recordDefaults.js';
import {
  countFulfilled,
  createAdministeredPlant,
  expectRefusal,
} from '../../../test-utils/setupFixtures.js';
import { createStaffAccount, runCallableAs } from '../../../test-utils/testAccounts.js';

describe.each([
  ['machines', 'code', saveMachine],
  ['operators', 'badge_no', saveOperator],
  ['workOrders', 'number', saveWorkOrder],
  ['reasons', 'label', saveReason],
])('%s', (collectionName, field, save) => {
  const buildData = (value) => ({ ...RECORD_DEFAULTS[collectionName], [field]: value });

  test(`refuses a ${field} that differs only in letter case`, async () => {
    const { call } = await createAdministeredPlant();
    await call(save, buildData('AB-1'));
    await expectRefusal(call(save, buildData(' ab-1')), { field });
  });

  test(`lets one of two racing admins take a ${field}`, async () => {
    const { plant, call } = await createAdministeredPlant();
    const otherAdmin = await createStaffAccount(plant, 'admin');
    const successCount = await countFulfilled([
      call(save, buildData('AB-1')),
      runCallableAs(otherAdmin, save, { ...buildData('AB-1'), id: 'other' }),
    ]);
    expect(successCount).toBe(1);
    expect(await plant.fetchRecords(collectionName)).toHaveLength(1);
  });

  test('creates one record when the request is repeated', async () => {
    const { plant, call } = await createAdministeredPlant();
    await call(save, { ...buildData('AB-1'), id: 'record' });
    await call(save, { ...buildData('AB-1'), id: 'record' });
    expect(await plant.fetchRecords(collectionName)).toHaveLength(1);
  });
});

const MACHINE = RECORD_DEFAULTS.machines;

test('frees the old code of a renamed machine', async () => {
  const { plant, call } = await createAdministeredPlant();
  const { id } = await call(saveMachine, MACHINE);
  await call(saveMachine, { ...MACHINE, id, code: 'CNC-05' });
  await call(saveMachine, MACHINE);
  expect(await plant.fetchRecords('machines')).toHaveLength(2);
});

test('reserves the new code of a renamed machine', async () => {
  const { call } = await createAdministeredPlant();
  const { id } = await call(saveMachine, MACHINE);
  await call(saveMachine, { ...MACHINE, id, code: 'CNC-05' });
  await expectRefusal(call(saveMachine, { ...MACHINE, code: 'CNC-05' }), { field: 'code' });
});

test('says when an archived machine holds the code', async () => {
  const { call } = await createAdministeredPlant();
  const { id } = await call(saveMachine, MACHINE);
  await call(setRecordArchived, { collection: 'machines', id, archived: true });
  await expectRefusal(call(saveMachine, MACHINE), { key: 'setup:duplicate.archived' });
});

test('lets two plants use the same code', async () => {
  const [first, second] = await Promise.all([createAdministeredPlant(), createAdministeredPlant()]);
  await first.call(saveMachine, MACHINE);
  await second.call(saveMachine, MACHINE);
  expect(await second.plant.fetchRecords('machines')).toHaveLength(1);
});
