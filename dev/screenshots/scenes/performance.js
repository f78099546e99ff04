import { addDaysToDate, MINUTE_MS, toLocalDate, toTimestamp } from '@shiftmark/domain';
import { rebuildPlantRollups } from '../../../functions/performance/rebuildPlantRollups.js';
import { runWithoutTriggers } from '../../../scripts/lib/emulators.js';
import { buildEntry, buildSession } from '../../../test-utils/performanceRecords.js';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';
import {
  ARABIC_PHONE,
  clickControl,
  LIGHT_PHONE,
  SPANISH_PHONE,
  waitForText,
} from '../sceneTools.js';

const CALLABLE_URL = /\/performance$/;

async function openPerformance(openApp, account, beforeLoad) {
  const page = await openApp({ account, beforeLoad });
  await clickControl(page, 'Performance', 'tab');
  return page;
}

async function waitForReport(page) {
  await waitForText(page, 'How this is calculated');
  await page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
}

async function scrollTo(page, text) {
  const target = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await target.evaluate((element) => element.parentElement.parentElement.scrollIntoView());
}

/** A plant with long names, large counts and a cycle time that caps Performance. */
async function createLongNamePlant() {
  const now = Date.now();
  const toTime = (time) => toTimestamp(addDaysToDate(toLocalDate(now, 'UTC'), -2), time, 'UTC');
  return runWithoutTriggers(async () => {
    const plant = await createWorkingPlant();
    const { machine, operator, reasons } = plant;
    const owner = { machine_id: machine.id, operator_id: operator.id };
    await plant.updateRecord('machines', machine.id, { code: 'INJECTION-MOULD-1200' });
    await plant.updateRecord('operators', operator.id, {
      full_name: 'María de los Ángeles Fernández de Córdoba y Villanueva',
    });
    await plant.updateRecord('reasons', reasons.scrap.id, {
      label: 'Out of tolerance on the second bore after heat treatment',
    });
    await plant.addRecord('checkSessions', buildSession(toTime('06:00'), toTime('12:00'), owner));
    for (const time of ['07:00', '08:00', '09:00', '10:00']) {
      const quantities = { good: 99_999, scrap: 4321, reason_ids: [reasons.scrap.id] };
      await plant.addRecord(
        'productionEntries',
        buildEntry(toTime(time), { ...owner, ...quantities }),
      );
    }
    await rebuildPlantRollups({ plantRef: plant.ref, now });
    return plant;
  });
}

export const scenes = {
  async report({ openApp, capture, getDemoPlant }) {
    const page = await openPerformance(openApp, (await getDemoPlant()).accounts.manager);
    await waitForText(page, /OEE against/);
    await capture(page, 'report', { sizes: ['phone', 'smallPhone', 'tablet'] });
    for (const language of ['ar', 'es']) {
      await capture(page, 'report', {
        language,
        sizes: ['smallPhone', 'tablet'],
        schemes: ['light'],
      });
    }
    await scrollTo(page, 'By machine');
    await capture(page, 'table');
    await capture(page, 'table', SPANISH_PHONE);
    await capture(page, 'table', ARABIC_PHONE);
    await scrollTo(page, 'OEE by day');
    await capture(page, 'trend', { sizes: ['phone'] });
    await capture(page, 'trend', ARABIC_PHONE);
    await scrollTo(page, 'Where the time went');
    await capture(page, 'pareto', { sizes: ['phone'] });
    await clickControl(page, '30 days', 'tab');
    await clickControl(page, 'By operator', 'tab');
    await waitForReport(page);
    await capture(page, 'month-by-operator', { ...LIGHT_PHONE, sizes: ['portraitTablet'] });
    await clickControl(page, 'Shift', 'tab');
    await waitForReport(page);
    await capture(page, 'shift', LIGHT_PHONE);
  },

  async sheets({ openApp, capture, getDemoPlant }) {
    const page = await openPerformance(openApp, (await getDemoPlant()).accounts.manager);
    await clickControl(page, 'How this is calculated');
    await capture(page, 'formula', { sizes: ['phone'] });
    await capture(page, 'formula', ARABIC_PHONE);
    await clickControl(page, 'Close');
    await clickControl(page, 'Export as CSV');
    await capture(page, 'export', LIGHT_PHONE);
    await clickControl(page, 'Close');
    await clickControl(page, 'Custom', 'tab');
    await capture(page, 'period', LIGHT_PHONE);
    await clickControl(page, 'Close');
    await clickControl(page, /^Filter, Shift/);
    await capture(page, 'filter', LIGHT_PHONE);
    await clickControl(page, 'Morning', 'radio');
    await waitForReport(page);
    await clickControl(page, /^[A-Z]+-\d+, OEE/);
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await waitForReport(page);
    await capture(page, 'detail', { sizes: ['phone'] });
  },

  async longNames({ openApp, capture }) {
    const account = await createStaffAccount(await createLongNamePlant(), 'manager');
    const page = await openPerformance(openApp, account);
    await waitForReport(page);
    await capture(page, 'capped', { schemes: ['light'] });
    await clickControl(page, 'By operator', 'tab');
    await waitForText(page, 'No operator');
    await scrollTo(page, 'By operator');
    await capture(page, 'long-names', { schemes: ['light'] });
    await scrollTo(page, 'Where the time went');
    await capture(page, 'long-reasons', LIGHT_PHONE);
  },

  async refreshFailed({ openApp, capture }) {
    const account = await createStaffAccount(await createLongNamePlant(), 'manager');
    const page = await openPerformance(openApp, account, (newPage) => newPage.clock.install());
    await waitForReport(page);
    await page.route(CALLABLE_URL, (route) => route.abort());
    await page.clock.fastForward(MINUTE_MS);
    await waitForText(page, 'Figures as of');
    await capture(page, 'refresh-failed');
  },

  async states({ openApp, capture }) {
    const account = await createStaffAccount(await createWorkingPlant(), 'manager');
    const page = await openPerformance(openApp, account);
    await waitForText(page, 'No activity in this period');
    await capture(page, 'empty', { sizes: ['phone'] });

    await page.route(CALLABLE_URL, () => {});
    await clickControl(page, 'Today', 'tab');
    await capture(page, 'loading', LIGHT_PHONE);

    await page.route(CALLABLE_URL, (route) => route.abort());
    await clickControl(page, '30 days', 'tab');
    await waitForText(page, 'No connection');
    await capture(page, 'offline', LIGHT_PHONE);

    await page.unrouteAll();
    await page.route(CALLABLE_URL, (route) =>
      route.fulfill({ status: 429, json: { error: { status: 'RESOURCE_EXHAUSTED' } } }),
    );
    await clickControl(page, 'Try again');
    await waitForText(page, 'This didn’t load');
    await capture(page, 'error', LIGHT_PHONE);
  },
};
