import { MINUTE_MS } from '@shiftmark/domain';
import { createFloorPlant } from '../../../test-utils/floorPlant.js';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import {
  ARABIC_PHONE,
  clickControl,
  LIGHT_PHONE,
  LIGHT_SMALL_PHONE,
  SPANISH_PHONE,
  waitForText,
} from '../sceneTools.js';
import { createBusyPlant, createLongNamePlant } from './floor/busyPlant.js';

const PHONE = { sizes: ['phone'] };

let sharedPlant;
const getBusyPlant = () => (sharedPlant ??= createBusyPlant());

async function openAs(openApp, plant, role = 'supervisor') {
  return openApp({ account: await createStaffAccount(plant, role) });
}

async function goBack(page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await clickControl(page, 'Back');
}

function scrollToEnd(page) {
  return page.evaluate(() => {
    for (const element of globalThis.document.querySelectorAll('div')) element.scrollTop = 100_000;
  });
}

export const scenes = {
  async live({ openApp, capture }) {
    const page = await openAs(openApp, await getBusyPlant());
    await waitForText(page, /\d%/);
    await capture(page, 'live', { sizes: ['phone', 'smallPhone', 'tablet'] });
    await capture(page, 'live', { sizes: ['portraitTablet'], schemes: ['light'] });
    await capture(page, 'live', ARABIC_PHONE);
    await capture(page, 'live', SPANISH_PHONE);
    await clickControl(page, '2 down', 'checkbox');
    await capture(page, 'live-filtered', LIGHT_PHONE);
    await page.getByRole('searchbox').fill('grinder');
    await capture(page, 'live-no-match', LIGHT_PHONE);
    await clickControl(page, /^Job cards/);
    await waitForText(page, 'Drive shaft');
    await capture(page, 'job-cards', PHONE);
    await clickControl(page, 'Recently finished', 'tab');
    await clickControl(page, /^WO-1027/);
    await waitForText(page, 'Reopen card');
    await capture(page, 'job-card', LIGHT_PHONE);
  },

  async machine({ openApp, capture }) {
    const page = await openAs(openApp, await getBusyPlant());
    await clickControl(page, /^CNC-04/);
    await waitForText(page, /OEE \d.* good/);
    await capture(page, 'machine', { sizes: ['phone', 'smallPhone', 'tablet'] });
    await capture(page, 'machine', ARABIC_PHONE);
    await capture(page, 'machine', SPANISH_PHONE);
    await scrollToEnd(page);
    await capture(page, 'machine-entries', PHONE);
    await page.getByRole('button', { name: /^48 good/ }).click({ delay: 900 });
    await capture(page, 'entry-menu', LIGHT_PHONE);
    await clickControl(page, 'Close');
    await clickControl(page, /^48 good/);
    await waitForText(page, 'History');
    await capture(page, 'entry', PHONE);
    await capture(page, 'entry', ARABIC_PHONE);
    await goBack(page);
    await clickControl(page, /^Downtime ·/, 'tab');
    await scrollToEnd(page);
    await capture(page, 'machine-downtime', LIGHT_PHONE);
    await clickControl(page, /^Tool change/);
    await waitForText(page, 'Void stop');
    await capture(page, 'downtime', LIGHT_PHONE);
    await goBack(page);
    await clickControl(page, /^Check-ins/, 'tab');
    await clickControl(page, /^Priya Nair, Since/);
    await waitForText(page, 'Check out');
    await capture(page, 'session', PHONE);
  },

  async corrections({ openApp, capture }) {
    const plant = await getBusyPlant();
    const page = await openAs(openApp, plant);
    await clickControl(page, /^CNC-04/);
    await clickControl(page, /^50 good/);
    await clickControl(page, 'Edit entry');
    await waitForText(page, 'Save changes');
    await capture(page, 'edit-entry');
    await capture(page, 'edit-entry', ARABIC_PHONE);
    await page.getByLabel('Good', { exact: true }).fill('1.5');
    await clickControl(page, 'Save changes');
    await capture(page, 'edit-entry-invalid', LIGHT_PHONE);
    await goBack(page);
    await clickControl(page, 'Discard');
    await clickControl(page, 'Void entry');
    await clickControl(page, 'Entered twice', 'radio');
    await capture(page, 'void-entry', LIGHT_PHONE);
    const entry = (await plant.fetchRecords('productionEntries')).find(({ good }) => good === 50);
    const revision = {
      action: 'edit',
      previous: { remarks: '' },
      edited_by_name: 'Alex Novak',
      edited_at: Date.now(),
    };
    await plant.updateRecord('productionEntries', entry.id, { revisions: [revision] });
    await waitForText(page, 'Load latest values');
    await capture(page, 'conflict', LIGHT_PHONE);
    await goBack(page);
    await clickControl(page, 'Discard');
    await goBack(page);
    await clickControl(page, /^Downtime ·/, 'tab');
    await clickControl(page, /^Unexplained/);
    await clickControl(page, 'Explain stop');
    await capture(page, 'explain-stop', LIGHT_PHONE);
    await goBack(page);
    await clickControl(page, 'Correct time');
    await capture(page, 'retime-stop', LIGHT_SMALL_PHONE);
    await capture(page, 'retime-stop', SPANISH_PHONE);
  },

  async shortCorrections({ openApp, capture }) {
    const page = await openAs(openApp, await getBusyPlant());
    async function captureForm(buttonName, name) {
      await clickControl(page, buttonName);
      await waitForText(page, 'Reason for the change');
      await capture(page, name, PHONE);
      await goBack(page);
    }
    await clickControl(page, /^CNC-04/);
    await clickControl(page, /^Downtime ·/, 'tab');
    await clickControl(page, /^Tool change/);
    await captureForm('End stop', 'end-stop');
    await captureForm('Void stop', 'void-stop');
    await goBack(page);
    await clickControl(page, /^Check-ins/, 'tab');
    await clickControl(page, /^Priya Nair, Since/);
    await captureForm('Check out', 'check-out');
    await captureForm('Correct time', 'retime-session');
    await goBack(page, 2);
    await clickControl(page, /^Job cards/);
    await clickControl(page, 'Recently finished', 'tab');
    await clickControl(page, /^WO-1027/);
    await captureForm('Reopen card', 'reopen-card');
    await goBack(page, 2);
    await clickControl(page, '2 items to review');
    await clickControl(page, /^50 good/);
    await captureForm('Discard', 'review-discard');
  },

  async review({ openApp, capture }) {
    const page = await openAs(openApp, await getBusyPlant());
    await clickControl(page, '2 items to review');
    await waitForText(page, '36 good');
    await capture(page, 'review', PHONE);
    await clickControl(page, /^50 good/);
    await waitForText(page, 'Accept');
    await capture(page, 'review-item', LIGHT_PHONE);
    await clickControl(page, 'Accept');
    await capture(page, 'review-accept', LIGHT_PHONE);
    await goBack(page, 2);
    await clickControl(page, 'Resolved', 'tab');
    await waitForText(page, 'Nothing resolved yet');
    await capture(page, 'review-empty', LIGHT_PHONE);
  },

  async operators({ openApp, capture }) {
    const page = await openAs(openApp, await getBusyPlant());
    await clickControl(page, 'Operators', 'tab');
    await waitForText(page, 'Checked in');
    await capture(page, 'operators', PHONE);
    await scrollToEnd(page);
    await capture(page, 'operators-off', LIGHT_PHONE);
    await clickControl(page, /^Priya Nair/);
    await waitForText(page, 'WO-1027');
    await capture(page, 'work-history');
    await capture(page, 'work-history', ARABIC_PHONE);
    await clickControl(page, 'Custom', 'tab');
    await capture(page, 'work-history-custom', LIGHT_PHONE);
    await page.context().setOffline(true);
    await clickControl(page, '30 days', 'tab');
    await waitForText(page, 'No connection');
    await capture(page, 'work-history-offline', LIGHT_PHONE);
  },

  async longNames({ openApp, capture }) {
    const page = await openAs(openApp, await createLongNamePlant(), 'manager');
    await clickControl(page, '2 down', 'checkbox');
    await capture(page, 'long-live', LIGHT_PHONE);
    await clickControl(page, /^INJECTION/);
    await waitForText(page, 'Machine count');
    await capture(page, 'long-machine', LIGHT_SMALL_PHONE);
    await scrollToEnd(page);
    await capture(page, 'long-entries', LIGHT_SMALL_PHONE);
  },

  async emptyStates({ openApp, capture }) {
    const page = await openAs(openApp, await createTestPlant(), 'admin');
    await waitForText(page, 'Add first machine');
    await capture(page, 'live-empty', LIGHT_PHONE);
    await clickControl(page, 'Operators', 'tab');
    await waitForText(page, 'Add first operator');
    await capture(page, 'operators-empty', LIGHT_PHONE);
  },

  async connectionStates({ openApp, capture }) {
    const page = await openAs(openApp, await createFloorPlant());
    await waitForText(page, 'No activity this shift');
    await capture(page, 'live-no-activity', LIGHT_PHONE);
    await clickControl(page, 'Operators', 'tab');
    await waitForText(page, 'Priya Nair');
    await clickControl(page, 'Live', 'tab');
    await clickControl(page, /^CNC-04/);
    await waitForText(page, 'No entries this day');
    await capture(page, 'machine-empty', LIGHT_PHONE);
    await page.context().setOffline(true);
    await clickControl(page, 'Previous shift');
    await waitForText(page, 'No connection');
    await page.clock.setSystemTime(Date.now() + 2 * MINUTE_MS);
    await waitForText(page, 'Last updated');
    await capture(page, 'machine-offline', LIGHT_PHONE);
    await goBack(page);
    await waitForText(page, 'Last updated');
    await capture(page, 'live-stale', LIGHT_PHONE);
    await clickControl(page, 'Operators', 'tab');
    await waitForText(page, 'Last updated');
    await capture(page, 'operators-stale', LIGHT_PHONE);
  },

  async loading({ openApp, capture }) {
    const account = await createStaffAccount(await createFloorPlant(), 'manager');
    // The request that adds the board's listeners is never answered.
    const holdListeners = (route) =>
      route.request().postData()?.includes('kioskHeartbeats') ? undefined : route.continue();
    const page = await openApp({
      account,
      beforeLoad: (newPage) => newPage.route(/Listen/, holdListeners),
    });
    await page.getByRole('tab', { name: 'Live' }).waitFor();
    await capture(page, 'live-loading', LIGHT_PHONE);
  },
};
