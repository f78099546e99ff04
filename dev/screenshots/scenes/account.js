import { getAdminSdk } from '../../../test-utils/adminSdk.js';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { clickControl, waitForText } from '../sceneTools.js';

export const scenes = {
  async launcher({ openApp, capture }) {
    const page = await openApp({ query: '' });
    await waitForText(page, 'Open a demo device');
    await capture(page, 'launcher', { sizes: ['tablet'] });
  },

  async signIn({ openApp, capture }) {
    const page = await openApp();
    await waitForText(page, 'Welcome back');
    await capture(page, 'sign-in', { sizes: ['phone', 'smallPhone', 'tablet'] });
    await capture(page, 'sign-in', { language: 'ar', sizes: ['phone'] });
    await page.getByLabel('Work email').fill('dana@northfield.example');
    await page.getByLabel('Password', { exact: true }).fill('wrong password');
    await clickControl(page, 'Sign in');
    await waitForText(page, 'Sign-in failed');
    await capture(page, 'sign-in-refused');
    await clickControl(page, 'Forgot password?');
    await capture(page, 'password-reset');
    await clickControl(page, 'Send link');
    await waitForText(page, 'Check your email');
    await capture(page, 'password-reset-sent');
  },

  async pairing({ openApp, capture }) {
    const page = await openApp();
    await clickControl(page, /Set up a kiosk/);
    await page.getByLabel('Pairing code').fill('7K2M-9QXA-4TTB');
    await clickControl(page, 'Pair this tablet');
    await waitForText(page, 'wrong, used or expired');
    await capture(page, 'pairing-refused', { sizes: ['phone', 'smallTablet'] });
  },

  async deactivated({ openApp, capture }) {
    const account = await createStaffAccount(await createTestPlant(), 'manager', { active: false });
    const page = await openApp({ account });
    await waitForText(page, 'Your access has ended');
    await capture(page, 'access-ended');
  },

  async noRole({ openApp, capture }) {
    const customToken = await getAdminSdk().auth.createCustomToken('user-without-role');
    const page = await openApp({ account: { customToken } });
    await waitForText(page, 'No access yet');
    await capture(page, 'no-access');
  },

  async unreachable({ openApp, capture }) {
    const account = await createStaffAccount(await createTestPlant(), 'manager');
    const beforeLoad = (page) => page.route(/Firestore\/Listen/, (route) => route.abort());
    const page = await openApp({ account, beforeLoad });
    await waitForText(page, /Can’t reach the server|taking too long/);
    await capture(page, 'unreachable');
  },

  async account({ openApp, capture }) {
    const fields = { email: 'dana.morris@northfield.example' };
    const page = await openApp({
      account: await createStaffAccount(await createTestPlant(), 'supervisor', fields),
    });
    await clickControl(page, 'Account');
    await capture(page, 'account');
    await capture(page, 'account', { language: 'ar', sizes: ['phone'] });
    await clickControl(page, /Approval PIN/);
    await page.getByLabel('New PIN').fill('246810');
    await clickControl(page, 'Save PIN');
    await capture(page, 'approval-pin');
    await clickControl(page, 'Close');
    await clickControl(page, 'Sign out');
    await capture(page, 'sign-out');
  },
};
