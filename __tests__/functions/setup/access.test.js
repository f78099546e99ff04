import * as setupCallables from '../../../functions/setup/index.js';
import * as staffCallables from '../../../functions/staff/index.js';
import { createAdministeredPlant, expectRefusal } from '../../../test-utils/setupFixtures.js';
import {
  createKioskAccount,
  createStaffAccount,
  runCallableAs,
} from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

const accounts = {};

beforeAll(async () => {
  const plant = await createTestPlant();
  accounts.manager = await createStaffAccount(plant, 'manager');
  accounts.supervisor = await createStaffAccount(plant, 'supervisor');
  accounts['deactivated admin'] = await createStaffAccount(plant, 'admin', { active: false });
  accounts.kiosk = await createKioskAccount(plant, 'machine');
  accounts['user without a role'] = { uid: 'no-role', claims: {} };
});

describe.each(Object.entries({ ...setupCallables, ...staffCallables }))('%s', (name, callable) => {
  test.each(['manager', 'supervisor', 'deactivated admin', 'kiosk', 'user without a role'])(
    'refuses a %s',
    async (identity) => {
      await expect(runCallableAs(accounts[identity], callable, {})).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );

  test('refuses a signed-out caller', async () => {
    await expect(runCallableAs(null, callable, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

test('an admin cannot cancel another plant’s card', async () => {
  const card = await (await createTestPlant()).addRecord('jobCards');
  const { call } = await createAdministeredPlant();
  await expectRefusal(call(setupCallables.cancelJobCard, { id: card.id }), {
    key: 'common:errors.notFound',
  });
});

test('an admin cannot change another plant’s staff user', async () => {
  const { call } = await createAdministeredPlant();
  const request = { uid: accounts.manager.uid, display_name: 'Sam', role: 'admin' };
  await expectRefusal(call(staffCallables.updateStaffUser, request), {
    key: 'common:errors.notFound',
  });
});
