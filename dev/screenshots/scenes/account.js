import { getAdminSdk } from '../../../test-utils/adminSdk.js';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { clickControl, waitForText } from '../sceneTools.js';

/** Runs in the page, where AsyncStorage reads from `localStorage`. */
function failPairingReads() {
  const { getItem } = globalThis.Storage.prototype;
  globalThis.Storage.prototype.getItem = function getItemOrThrow(key) {
    if (key.endsWith('kioskPairing')) throw new Error(`Reading "${key}" failed.`);
    return getItem.call(this, key);
  };
}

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

  async storageFailed({ openApp, capture }) {
    const beforeLoad = (page) => page.addInitScript(failPairingReads);
    const page = await openApp({ beforeLoad });
    await waitForText(page, 'Can’t read this device’s storage');
    await capture(page, 'storage-failed');
  },

  async crash({ openApp, capture }) {
    // The date formatters throw on an unknown time zone.
    const plant = await createTestPlant({ timezone: 'Nowhere/Unknown' });
    const page = await openApp({ account: await createStaffAccount(plant, 'manager') });
    await waitForText(page, 'Reload screen');
    // Expo's development overlay reports the same error above the page.
    await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
    await capture(page, 'crash');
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
