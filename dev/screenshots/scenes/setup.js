import { HOUR_MS, PAIRING_CODE_LIFETIME_MS } from '@shiftmark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createKioskAccount, createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestPlant, createWorkingPlant } from '../../../test-utils/testPlant.js';
import {
  ARABIC_PHONE,
  clickControl,
  LIGHT_PHONE,
  SPANISH_PHONE,
  waitForText,
} from '../sceneTools.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos de la Cruz';

// Each list, the row that opens its form, and a text that shows the form has loaded.
const LISTS = [
  ['machines', 'Machines', /^CNC-04,/, 'Archive machine'],
  ['shifts', 'Shifts', /^Night,/, 'Archive shift'],
  ['operators', 'Operators', /^Priya Nair, Badge/, 'Archive operator'],
  ['work-orders', 'Work orders', /^WO-1042,/, 'Close work order'],
  ['job-cards', 'Job cards', /^WO-1042 · Turning/, 'Cancel job card'],
  ['reasons', 'Reasons', /^Maintenance/, 'Archive reason'],
  ['kiosks', 'Kiosks', /^CNC-04 · /, 'Unpair kiosk'],
  ['staff', 'Staff', /^Sam Reyes/, 'Deactivate account'],
];

const openList = (page, title) => clickControl(page, new RegExp(`^${title},`));
const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).last().fill(text);

async function openSetup(openApp, plant, options) {
  const email = 'dana.morris@northfield.example';
  const account = await createStaffAccount(plant, 'admin', { email });
  const page = await openApp({ account, ...options });
  await clickControl(page, 'Setup', 'tab');
  await waitForText(page, 'Plant settings');
  return page;
}

async function addKiosk(plant, machine, { label, lastSeenAt, pendingCount }) {
  const { uid } = await createKioskAccount(plant, machine.id, { device_label: label });
  await plant.addRecord('kioskHeartbeats', {
    id: uid,
    machine_id: machine.id,
    last_seen: Timestamp.fromMillis(lastSeenAt),
    pending_count: pendingCount,
  });
}

async function createFilledPlant() {
  const plant = await createWorkingPlant({ timezone: 'Europe/London' });
  const { addRecord, updateRecord, machine, workOrder, shifts, reasons } = plant;
  const now = Date.now();
  const press = await addRecord('machines', {
    code: 'PRS-01',
    name: 'Hydraulic press 400 t with coil feeder and straightener',
    ideal_cycle_sec: 4.5,
  });
  const addCard = (fields) => addRecord('jobCards', { work_order_id: workOrder.id, ...fields });
  const longOrder = {
    number: 'MFG-WO-2027-00047',
    product: 'Pump flange DN50 with 2" bore, stainless',
  };

  await Promise.all([
    addRecord('machines', { code: 'MILL-02', name: 'Vertical mill', ideal_cycle_sec: 95 }),
    addRecord('machines', { code: 'SAW-01', name: 'Band saw', archived: true }),
    updateRecord('shifts', shifts[1].id, { weekdays: [1, 2, 3, 4, 5] }),
    updateRecord('shifts', shifts[2].id, { weekdays: [1, 2, 4], break_start_time: '02:00' }),
    updateRecord('operators', plant.operator.id, { enrolled_at: now }),
    addRecord('operators', { full_name: LONG_NAME, badge_no: '02231' }),
    addRecord('operators', { full_name: 'Tom Becker', badge_no: '02240', active: false }),
    addRecord('workOrders', { ...longOrder, qty_ordered: 99_999, due_date: '2026-01-05' }),
    updateRecord('jobCards', plant.jobCard.id, { status: 'active', qty_good: 462 }),
    addCard({ operation: 'Sawing', seq: 10, status: 'completed', qty_good: 604 }),
    addCard({ operation: 'Grinding', seq: 30 }),
    addRecord('jobCards', {
      work_order_number: longOrder.number,
      product: longOrder.product,
      operation: 'Deep drawing and trimming',
      machine_id: press.id,
      status: 'paused',
      qty_planned: 99_999,
      qty_good: 45_210,
    }),
    updateRecord('reasons', reasons.maintenance.id, { icon: 'build-outline' }),
    updateRecord('reasons', reasons.toolChange.id, { icon: 'construct-outline' }),
    addRecord('reasons', { label: 'Waiting for crane', active: false }),
    addKiosk(plant, machine, {
      label: 'Tablet 4',
      lastSeenAt: now - 2 * HOUR_MS,
      pendingCount: 12,
    }),
    addKiosk(plant, press, { label: 'Press line, door side', lastSeenAt: now, pendingCount: 0 }),
    createStaffAccount(plant, 'supervisor', {
      display_name: 'Sam Reyes',
      email: 'sam.reyes@northfield.example',
    }),
    createStaffAccount(plant, 'manager', {
      display_name: LONG_NAME,
      email: 'maximiliana@northfield.example',
      active: false,
    }),
  ]);
  return plant;
}

export const scenes = {
  async emptyPlant({ openApp, capture }) {
    const page = await openSetup(openApp, await createTestPlant());
    await capture(page, 'tab-new-plant');
    await capture(page, 'tab-new-plant', ARABIC_PHONE);
    await capture(page, 'tab-new-plant', SPANISH_PHONE);
    for (const [name, title] of LISTS) {
      await openList(page, title);
      await waitForText(page, /No .* yet|Add first colleague/);
      await capture(page, `empty-${name}`, LIGHT_PHONE);
      await clickControl(page, 'Back');
    }
  },

  async filledPlant({ openApp, capture }) {
    const page = await openSetup(openApp, await createFilledPlant());
    await capture(page, 'tab', { sizes: ['phone', 'tablet'] });
    for (const [name, title, rowName, formText] of LISTS) {
      await openList(page, title);
      await page.getByRole('button', { name: rowName }).last().waitFor();
      await capture(page, `list-${name}`);
      await capture(page, `list-${name}`, ARABIC_PHONE);
      await capture(page, `list-${name}`, SPANISH_PHONE);
      await clickControl(page, rowName);
      await waitForText(page, formText);
      await capture(page, `form-${name}`);
      await capture(page, `form-${name}`, ARABIC_PHONE);
      await capture(page, `form-${name}`, SPANISH_PHONE);
      await clickControl(page, formText);
      await capture(page, `confirm-${name}`, { sizes: ['smallPhone'], schemes: ['light'] });
      await clickControl(page, 'Not now');
      await clickControl(page, 'Back');
      await clickControl(page, 'Back');
    }
  },

  async newRecords({ openApp, capture }) {
    const page = await openSetup(openApp, await createWorkingPlant({ timezone: 'Europe/London' }));
    for (const [name, title, addLabel] of [
      ['shift', 'Shifts', 'Add shift'],
      ['operator', 'Operators', 'Add operator'],
      ['job-card', 'Job cards', 'Add job card'],
      ['invite', 'Staff', 'Invite staff'],
    ]) {
      await openList(page, title);
      await clickControl(page, addLabel);
      await capture(page, `new-${name}`, LIGHT_PHONE);
      await capture(page, `new-${name}`, ARABIC_PHONE);
      await clickControl(page, /^(Save|Send invitation)$/);
      await capture(page, `invalid-${name}`, { sizes: ['smallPhone'], schemes: ['dark'] });
      await clickControl(page, 'Back');
      await clickControl(page, 'Back');
    }
    await openList(page, 'Plant settings');
    await capture(page, 'plant-settings', LIGHT_PHONE);
    await clickControl(page, 'Time zone');
    await capture(page, 'time-zones', LIGHT_PHONE);
  },

  async pairing({ openApp, capture }) {
    const page = await openSetup(openApp, await createFilledPlant(), {
      beforeLoad: (newPage) => newPage.clock.install(),
    });
    await openList(page, 'Kiosks');
    await clickControl(page, 'Pair a kiosk');
    await clickControl(page, 'Machine');
    await clickControl(page, /^CNC-04/, 'radio');
    await capture(page, 'pairing-form', LIGHT_PHONE);
    await clickControl(page, 'Use this device as a kiosk');
    await capture(page, 'pairing-this-device', LIGHT_PHONE);
    await clickControl(page, 'Cancel');
    await clickControl(page, 'Show pairing code');
    await waitForText(page, 'Works once');
    await capture(page, 'pairing-code');
    await capture(page, 'pairing-code', ARABIC_PHONE);
    await page.clock.fastForward(PAIRING_CODE_LIFETIME_MS);
    await waitForText(page, 'This code has expired');
    await capture(page, 'pairing-expired', LIGHT_PHONE);
  },

  async archiveAndLoading({ openApp, capture }) {
    const page = await openSetup(openApp, await createFilledPlant());
    await openList(page, 'Machines');
    await clickControl(page, 'Archived', 'tab');
    await clickControl(page, /^SAW-01/);
    await waitForText(page, 'Restore machine');
    await capture(page, 'form-archived', { sizes: ['phone', 'tablet'], schemes: ['light'] });
    await clickControl(page, 'Back');
    await clickControl(page, 'Back');
    // A request that is never answered holds the list in its loading state.
    await page.route(/Listen\/channel/, () => {});
    await openList(page, 'Work orders');
    await capture(page, 'loading-list', LIGHT_PHONE);
  },

  async queryError({ openApp, capture }) {
    const page = await openSetup(openApp, await createTestPlant());
    // The rules deny a query of a collection that they do not name.
    await page.route(/Listen\/channel/, (route) =>
      route.continue({ postData: route.request().postData()?.replaceAll('workOrders', 'unknown') }),
    );
    await openList(page, 'Work orders');
    await waitForText(page, 'This didn’t load');
    await capture(page, 'error-list');
  },

  async offline({ openApp, capture }) {
    const page = await openSetup(openApp, await createTestPlant());
    await clickControl(page, 'Add first machine');
    await fillField(page, 'Code', 'CNC-04');
    await fillField(page, 'Name', 'Lathe');
    await fillField(page, 'Ideal cycle time (seconds)', '12,5');
    await page.context().setOffline(true);
    await clickControl(page, 'Save');
    await waitForText(page, 'Can’t reach the server');
    await capture(page, 'offline-save', LIGHT_PHONE);
    await clickControl(page, 'Back');
    await capture(page, 'unsaved-changes', LIGHT_PHONE);
    await clickControl(page, 'Discard');
    await clickControl(page, /^Work orders/);
    await waitForText(page, 'No connection');
    await capture(page, 'offline-list', LIGHT_PHONE);
  },
};
