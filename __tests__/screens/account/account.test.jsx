import { renderStaffApp } from '../../../test-utils/renderApp.jsx';
import { createTestPlant } from '../../../test-utils/testPlant.js';

async function openAccount(role) {
  const app = await renderStaffApp(await createTestPlant(), role);
  await app.press('Account');
  await app.findByText('Shiftmark 1.0.0');
  return app;
}

async function submitPin(app, pin, repeatedPin) {
  await app.press(/Approval PIN/);
  await app.type('New PIN', pin);
  await app.type('Repeat PIN', repeatedPin);
  await app.press('Save PIN');
}

test('a supervisor sets an approval PIN', async () => {
  const app = await openAccount('supervisor');
  await submitPin(app, '246810', '246810');
  expect(await app.findByText('Set. Tap to change it.')).toBeOnTheScreen();
});

test('two different PINs are refused', async () => {
  const app = await openAccount('supervisor');
  await submitPin(app, '246810', '246811');
  expect(await app.findByText('The two PINs are different.')).toBeOnTheScreen();
});

test('a manager has no approval PIN', async () => {
  const app = await openAccount('manager');
  expect(app.queryByText('Approval PIN')).toBeNull();
});

test('the chosen language survives a restart', async () => {
  const app = await openAccount('manager');
  await app.press(/Language/);
  await app.press('Español', 'radio');
  const restartedApp = await app.restart();
  expect(await restartedApp.findByRole('tab', { name: 'Operarios' })).toBeOnTheScreen();
});

test('signing out returns to the sign-in screen', async () => {
  const app = await openAccount('manager');
  await app.press('Sign out');
  await app.press('Yes, sign out');
  expect(await app.findByText('Welcome back')).toBeOnTheScreen();
});
