import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createPlant } from '../../../functions/setup/createPlant.js';
import { getAdminSdk } from '../../../test-utils/adminSdk.js';
import { createAdministeredPlant, expectRefusal } from '../../../test-utils/setupFixtures.js';

function runCreatePlantScript(overrides) {
  const options = {
    project: process.env.GCLOUD_PROJECT,
    name: 'Northfield plant',
    timezone: 'Europe/Berlin',
    'admin-email': `${randomUUID()}@plant.example`,
    'admin-name': 'Dana Morris',
    ...overrides,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return promisify(execFile)(process.execPath, ['scripts/createPlant.js', ...flags], {
    env: process.env,
  });
}

test('the script creates a plant, its admin and a link to set a password', async () => {
  const email = `${randomUUID()}@plant.example`;
  const { stdout } = await runCreatePlantScript({ 'admin-email': email });

  const { auth, firestore } = getAdminSdk();
  const { customClaims } = await auth.getUserByEmail(email);
  const plant = await firestore.doc(`plants/${customClaims.plant_id}`).get();
  expect(customClaims.role).toBe('admin');
  expect(plant.data()).toMatchObject({ name: 'Northfield plant', match_threshold: 0.6 });
  expect(stdout).toContain('mode=resetPassword');
});

test.each([
  [{ timezone: 'Berlin time' }, '--timezone must be an IANA time zone'],
  [{ 'admin-name': '' }, '--admin-name is required'],
])('the script explains the bad option %p', async (overrides, expectedMessage) => {
  await expect(runCreatePlantScript(overrides)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('leaves no plant behind when another plant has the admin’s address', async () => {
  const { admin } = await createAdministeredPlant();
  const plantId = randomUUID();
  const creation = createPlant(getAdminSdk(), {
    plantId,
    name: 'Second plant',
    timezone: 'UTC',
    admin: { email: admin.email, display_name: 'Dana Morris' },
  });
  await expectRefusal(creation, { field: 'email' });
  expect((await getAdminSdk().firestore.doc(`plants/${plantId}`).get()).exists).toBe(false);
});
