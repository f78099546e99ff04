import { randomUUID } from 'node:crypto';
import { signInWithEmailAndPassword } from 'firebase/auth';
import {
  inviteStaffUser,
  setStaffUserActive,
  updateStaffUser,
} from '../../../functions/staff/index.js';
import { getAdminSdk } from '../../../test-utils/adminSdk.js';
import {
  countFulfilled,
  createAdministeredPlant,
  expectRefusal,
} from '../../../test-utils/setupFixtures.js';
import { createStaffAccount, runCallableAs } from '../../../test-utils/testAccounts.js';
import { createTestFirebase } from '../../../test-utils/testFirebase.js';

const LAST_ADMIN_REFUSAL = { key: 'setup:refusals.lastAdmin' };

const buildInvite = (fields) => ({
  email: `${randomUUID()}@plant.example`,
  display_name: 'Sam Reyes',
  role: 'supervisor',
  ...fields,
});

const fetchClaims = async (uid) => (await getAdminSdk().auth.getUser(uid)).customClaims;

describe('inviteStaffUser', () => {
  test('writes the claims and an active staff document', async () => {
    const { plant, call } = await createAdministeredPlant();
    const invite = buildInvite();
    const { uid } = await call(inviteStaffUser, invite);
    expect(await fetchClaims(uid)).toEqual({ role: 'supervisor', plant_id: plant.id });
    expect(await plant.fetchRecord('staffUsers', uid)).toMatchObject({ ...invite, active: true });
  });

  test('returns the same user when the request is repeated', async () => {
    const { call } = await createAdministeredPlant();
    const invite = buildInvite();
    const firstResult = await call(inviteStaffUser, invite);
    expect(await call(inviteStaffUser, invite)).toEqual(firstResult);
  });

  test('does not change the role of someone who is already on the staff', async () => {
    const { admin, call } = await createAdministeredPlant();
    await expectRefusal(call(inviteStaffUser, buildInvite({ email: admin.email })), {
      key: 'setup:refusals.emailInThisPlant',
    });
  });

  test('does not take over another plant’s user', async () => {
    const [{ call }, other] = await Promise.all([
      createAdministeredPlant(),
      createAdministeredPlant(),
    ]);
    await expectRefusal(call(inviteStaffUser, buildInvite({ email: other.admin.email })), {
      key: 'setup:refusals.emailInOtherPlant',
    });
  });

  test('replaces the password of an account that was registered without a role', async () => {
    const { call } = await createAdministeredPlant();
    const invite = buildInvite();
    await getAdminSdk().auth.createUser({ email: invite.email, password: 'chosen-earlier' });
    await call(inviteStaffUser, invite);

    const { auth } = await createTestFirebase();
    await expect(
      signInWithEmailAndPassword(auth, invite.email, 'chosen-earlier'),
    ).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  test('refuses the role kiosk', async () => {
    const { call } = await createAdministeredPlant();
    await expectRefusal(call(inviteStaffUser, buildInvite({ role: 'kiosk' })), { field: 'role' });
  });
});

describe('updateStaffUser', () => {
  test('changes the role in the claims and in the document', async () => {
    const { plant, call } = await createAdministeredPlant();
    const { uid } = await createStaffAccount(plant, 'supervisor');
    await call(updateStaffUser, { uid, display_name: 'Sam Reyes', role: 'manager' });
    expect(await fetchClaims(uid)).toEqual({ role: 'manager', plant_id: plant.id });
    expect(await plant.fetchRecord('staffUsers', uid)).toMatchObject({ role: 'manager' });
  });

  test('refuses to demote the last active admin', async () => {
    const { plant, admin, call } = await createAdministeredPlant();
    await createStaffAccount(plant, 'admin', { active: false });
    const request = { uid: admin.uid, display_name: 'Dana Morris', role: 'manager' };
    await expectRefusal(call(updateStaffUser, request), LAST_ADMIN_REFUSAL);
  });
});

describe('setStaffUserActive', () => {
  test('takes away access while the token is still valid', async () => {
    const { plant, call } = await createAdministeredPlant();
    const otherAdmin = await createStaffAccount(plant, 'admin');
    await call(setStaffUserActive, { uid: otherAdmin.uid, active: false });
    await expectRefusal(runCallableAs(otherAdmin, inviteStaffUser, buildInvite()), {
      key: 'common:errors.notAllowed',
    });
  });

  test('increments credentials_version, so that kiosks drop the approver', async () => {
    const { plant, call } = await createAdministeredPlant();
    const { uid } = await createStaffAccount(plant, 'supervisor');
    await call(setStaffUserActive, { uid, active: false });
    expect((await plant.ref.get()).get('credentials_version')).toBe(1);
  });

  test('clears deactivated_at on reactivation', async () => {
    const { plant, call } = await createAdministeredPlant();
    const { uid } = await createStaffAccount(plant, 'manager', {
      active: false,
      deactivated_at: 1,
    });
    await call(setStaffUserActive, { uid, active: true });
    expect(await plant.fetchRecord('staffUsers', uid)).toMatchObject({ deactivated_at: null });
  });

  test('refuses to deactivate the last admin', async () => {
    const { admin, call } = await createAdministeredPlant();
    const request = { uid: admin.uid, active: false };
    await expectRefusal(call(setStaffUserActive, request), LAST_ADMIN_REFUSAL);
  });

  test('keeps one admin when two deactivate each other at once', async () => {
    const { plant, admin, call } = await createAdministeredPlant();
    const otherAdmin = await createStaffAccount(plant, 'admin');
    const successCount = await countFulfilled([
      call(setStaffUserActive, { uid: otherAdmin.uid, active: false }),
      runCallableAs(otherAdmin, setStaffUserActive, { uid: admin.uid, active: false }),
    ]);
    expect(successCount).toBe(1);
  });
});
