import { randomUUID } from 'node:crypto';
import { PAIRING_CODE_LIFETIME_MS } from '@shiftmark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { callFunction } from '../../../services/api/callFunction.js';
import { fetchEmailedLinkTypes } from '../../../test-utils/emailedLinks.js';
import {
  chooseOption,
  fillFields,
  renderSetup,
  saveForm,
} from '../../../test-utils/setupScreens.js';
import { createKioskAccount, createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestFirebase } from '../../../test-utils/testFirebase.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';

const PAIRING_CODE_PATTERN = /^\w{4}\W\w{4}\W\w{4}$/;

async function renderPairingCode() {
  const plant = await createTestPlant();
  await plant.addRecord('machines');
  const app = await renderSetup(plant, 'Kiosks');
  await app.press('Add first kiosk');
  await app.press('Show pairing code');
  const codeText = await app.findByText(PAIRING_CODE_PATTERN);
  return { app, code: codeText.props.children };
}

async function renderKioskWithPendingItems() {
  const plant = await createTestPlant();
  const machine = await plant.addRecord('machines');
  const { uid } = await createKioskAccount(plant, machine.id);
  await plant.addRecord('kioskHeartbeats', {
    id: uid,
    owner_uid: uid,
    machine_id: machine.id,
    last_seen: Timestamp.fromDate(new Date('2026-03-02T09:15:00Z')),
    pending_count: 3,
    review_count: 0,
  });
  return { plant, app: await renderSetup(plant, 'Kiosks') };
}

describe('kiosks', () => {
  test('says when a tablet has used the code on screen', async () => {
    const { app, code } = await renderPairingCode();
    await callFunction(await createTestFirebase(), 'pairKiosk', { code });
    expect(await app.findByText('CNC-04 has its kiosk')).toBeOnTheScreen();
  });

  test('replaces an expired code with the offer of a new one', async () => {
    const { app } = await renderPairingCode();
    app.services.clock.advance(PAIRING_CODE_LIFETIME_MS);
    expect(await app.findByText('Get a new code')).toBeOnTheScreen();
    expect(app.queryByText(PAIRING_CODE_PATTERN)).toBeNull();
  });

  test('lists when a kiosk was last seen and its pending count', async () => {
    const { app } = await renderKioskWithPendingItems();
    expect(await app.findByText(/2 Mar 09:15\s+3 items pending/)).toBeOnTheScreen();
  });

  test('warns about unsent items before unpairing', async () => {
    const { app } = await renderKioskWithPendingItems();
    await app.press(/^CNC-04 · Test tablet/);
    await app.press('Unpair kiosk');
    expect(await app.findByText('3 items have not been sent')).toBeOnTheScreen();
  });

  test('unpairs a kiosk after asking', async () => {
    const { plant, app } = await renderKioskWithPendingItems();
    await app.press(/^CNC-04 · Test tablet/);
    await app.press('Unpair kiosk');
    await app.press('Unpair');
    await app.findByText('This kiosk is unpaired');
    expect(await plant.fetchRecords('kiosks')).toMatchObject([{ active: false }]);
  });

  test('renames a kiosk', async () => {
    const { app } = await renderKioskWithPendingItems();
    await app.press(/^CNC-04 · Test tablet/);
    await app.type('Device name', 'Door side');
    await app.press('Save');
    expect(await app.findByText('CNC-04 · Door side')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  test('an invitation emails the link that sets a password', async () => {
    const email = `${randomUUID()}@plant.example`;
    const app = await renderSetup(await createTestPlant(), 'Staff');
    await app.press('Invite staff');
    await fillFields(app, { 'Work email': email, 'Full name': 'Sam Reyes' });
    await app.press('Send invitation');
    await app.findByText('Sam Reyes');
    expect(await fetchEmailedLinkTypes(email)).toEqual(['PASSWORD_RESET']);
  });

  test('changes a colleague’s role', async () => {
    const plant = await createTestPlant();
    const { uid } = await createStaffAccount(plant, 'manager', { display_name: 'Sam Reyes' });
    const app = await renderSetup(plant, 'Staff');
    await app.press(/^Sam Reyes/);
    await chooseOption(app, 'Role', /^Supervisor/);
    await saveForm(app);
    expect(await plant.fetchRecord('staffUsers', uid)).toMatchObject({ role: 'supervisor' });
  });

  test('explains why the last admin cannot be deactivated', async () => {
    const app = await renderSetup(await createTestPlant(), 'Staff');
    await app.press(/^Dana Morris \(you\)/);
    await app.press('Deactivate account');
    await app.press('Deactivate');
    expect(await app.findByText(/The plant needs one active admin/)).toBeOnTheScreen();
  });
});
