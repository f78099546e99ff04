import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@shiftmark/domain';
import { RESOURCES } from '../../../localization/createI18n.js';
import { getAdminSdk } from '../../../test-utils/adminSdk.js';
import { addTestCleanup } from '../../../test-utils/cleanups.js';
import { fetchEmailedLinkTypes } from '../../../test-utils/emailedLinks.js';
import { renderApp, renderStaffApp } from '../../../test-utils/renderApp.jsx';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestDevice } from '../../../test-utils/testDevice.jsx';
import { createTestFirebase, getEmulatorPorts } from '../../../test-utils/testFirebase.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

async function signIn(app, { email, password }) {
  await app.type('Work email', email);
  await app.type('Password', password);
  await app.press('Sign in');
}

function setRoleClaim({ uid, claims }, role) {
  return getAdminSdk().auth.setCustomUserClaims(uid, { ...claims, role });
}

/** Returns a device whose Auth server accepts connections and never answers. */
async function createDeviceWithSilentAuth() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addTestCleanup(() => void server.close());
  const device = await createTestDevice();
  const firebase = await createTestFirebase({
    ports: { ...getEmulatorPorts(), auth: server.address().port },
  });
  return { ...device, launch: async () => ({ ...device.services, firebase }) };
}

test('a supervisor signs in and gets no Setup tab', async () => {
  const app = await renderApp();
  await signIn(app, await createStaffAccount(plant, 'supervisor'));
  await app.findByRole('tab', { name: 'Live' });
  expect(app.queryByRole('tab', { name: 'Setup' })).toBeNull();
});

test('a wrong password is refused, and the email stays', async () => {
  const { email } = await createStaffAccount(plant, 'manager');
  const app = await renderApp();
  await signIn(app, { email, password: 'wrong password' });
  await app.findByText(/Sign-in failed/);
  expect(app.getByLabelText('Work email')).toHaveDisplayValue(email);
});

test('signing in offline says that the server is unreachable', async () => {
  const app = await renderApp();
  app.device.setOnline(false);
  await signIn(app, await createStaffAccount(plant, 'manager'));
  expect(await app.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});

test('a sign-in without an answer offers a retry', async () => {
  const app = await renderApp({ device: await createDeviceWithSilentAuth() });
  await signIn(app, { email: 'dana@plant.example', password: 'password' });
  await app.findByText(/taking too long/);
  expect(app.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('a user without a role sees "No access yet"', async () => {
  const credentials = { email: `${plant.id}@plant.example`, password: 'password' };
  await getAdminSdk().auth.createUser(credentials);
  const app = await renderApp();
  await signIn(app, credentials);
  expect(await app.findByText('No access yet')).toBeOnTheScreen();
});

test('a deactivated user leaves the app at once', async () => {
  const app = await renderStaffApp(plant, 'manager');
  await app.findByRole('tab', { name: 'Live' });
  await plant.updateRecord('staffUsers', app.account.uid, { active: false });
  expect(await app.findByText('Your access has ended')).toBeOnTheScreen();
});

test('a promoted user gets the Setup tab without signing in again', async () => {
  const app = await renderStaffApp(plant, 'manager');
  await app.findByRole('tab', { name: 'Live' });
  await setRoleClaim(app.account, 'admin');
  await plant.updateRecord('staffUsers', app.account.uid, { role: 'admin' });
  expect(await app.findByRole('tab', { name: 'Setup' })).toBeOnTheScreen();
});

test('a promotion whose claims follow its record by a second does not lock the user out', async () => {
  const app = await renderStaffApp(plant, 'manager');
  await app.findByRole('tab', { name: 'Live' });
  await plant.updateRecord('staffUsers', app.account.uid, { role: 'admin' });
  await delay(SECOND_MS);
  await setRoleClaim(app.account, 'admin');
  expect(await app.findByRole('tab', { name: 'Setup' })).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const app = await renderStaffApp(plant, 'manager');
  await app.findByRole('tab', { name: 'Live' });
  const restartedApp = await app.restart();
  expect(await restartedApp.findByRole('tab', { name: 'Live' })).toBeOnTheScreen();
});

test('"Forgot password?" sends a reset link', async () => {
  const { email } = await createStaffAccount(plant, 'manager');
  const app = await renderApp();
  await app.type('Work email', email);
  await app.press('Forgot password?');
  await app.press('Send link');
  await app.findByText('Check your email');
  expect(await fetchEmailedLinkTypes(email)).toEqual(['PASSWORD_RESET']);
});

test('the reset email is requested in the language on screen', async () => {
  const texts = RESOURCES.es.auth;
  const device = await createTestDevice({ deviceLocale: { languageCode: 'es' } });
  const app = await renderApp({ device });
  await app.press(texts.signIn.forgotPassword);
  await app.type(texts.email, 'dana@plant.example');
  await app.press(texts.reset.submit);
  await app.findByText(texts.reset.sentTitle);
  expect(app.services.firebase.auth.languageCode).toBe('es');
});
