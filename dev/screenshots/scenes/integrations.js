import { MINUTE_MS } from '@shiftmark/domain';
import { createCsv, createJobCardCsv, readFixture } from '../../../test-utils/importFiles.js';
import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { postTestSignals } from '../../../test-utils/testSignals.js';
import { ARABIC_PHONE, clickControl, SPANISH_PHONE, waitForText } from '../sceneTools.js';

const WEEKLY_PLAN = createCsv(
  'Work order;Product;Operation;Step;Machine;Planned quantity;Due date;Status',
  'MFG-WO-2027-00042;Drive shaft 32 mm;Turning;20;CNC-04;750;19.01.2027;Open',
  'MFG-WO-2027-00042;Drive shaft 32 mm;Grinding;30;GRD-01;600;19.01.2027;Open',
  'WO-2001;Hydraulic manifold block, anodised, with six threaded ports;Deep-hole drilling and deburring;10;CNC-04;99.999;21.01.2027;Open',
  'WO-2002;Bracket L;Pressing;10;PRS-07;80;03.02.2027;Open',
  'WO-2003;Valve stem M16;Threading;10;CNC-04;1.200;22.01.2027;Cancelled',
  'WO-2004;Pump housing;Boring;10;CNC-04;240;25.01.2027;Open',
);

async function openSetupList(openApp, listName) {
  const plant = await createTestPlant();
  const machine = await plant.addRecord('machines');
  await plant.addRecord('machines', { code: 'GRD-01', name: 'Grinder' });
  const page = await openApp({ account: await createStaffAccount(plant, 'admin') });
  await clickControl(page, 'Setup', 'tab');
  await clickControl(page, new RegExp(`^${listName}, `));
  return { page, plant, machine };
}

async function openImport(openApp, listName) {
  const { page } = await openSetupList(openApp, listName);
  await clickControl(page, 'Import');
  await waitForText(page, 'From Excel or CSV');
  return page;
}

async function chooseFile(page, buttonName, name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickControl(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

export const scenes = {
  async importPreview({ openApp, capture }) {
    const page = await openImport(openApp, 'Job cards');
    await capture(page, 'import-start');
    await capture(page, 'import-start', ARABIC_PHONE);
    await chooseFile(page, 'Choose a file', 'Job Card.csv', readFixture('job-cards-erpnext.csv'));
    await clickControl(page, 'Import 3 rows');
    await clickControl(page, 'Done');

    await clickControl(page, 'Import');
    await chooseFile(page, 'Choose a file', 'Production plan week 3.csv', WEEKLY_PLAN);
    await waitForText(page, 'no such machine');
    await capture(page, 'import-preview', { sizes: ['phone', 'smallPhone', 'portraitTablet'] });
    await capture(page, 'import-preview', ARABIC_PHONE);
    await capture(page, 'import-preview', SPANISH_PHONE);
    await clickControl(page, /^Columns/);
    await capture(page, 'import-mapping');
    await clickControl(page, /^Import \d rows/);
    await waitForText(page, 'Import finished');
    await capture(page, 'import-finished');
  },

  async importQuestions({ openApp, capture }) {
    const page = await openImport(openApp, 'Job cards');
    const text = 'Work order,Product,Operation,Menge,Due date\nWO-1,Gehäuse,Boring,5,03/04/2027';
    await chooseFile(page, 'Choose a file', 'plan.csv', Buffer.from(text, 'latin1'));
    await waitForText(page, 'reads correctly');
    await capture(page, 'import-encoding');
    await clickControl(page, /Western European/);
    await waitForText(page, 'weren’t recognised');
    await capture(page, 'import-missing-column');
    await clickControl(page, /^Planned quantity/);
    await capture(page, 'import-column-sheet');
    await clickControl(page, /^Menge/, 'radio');
    await waitForText(page, 'Which date is meant?');
    await capture(page, 'import-date-order');
  },

  async importFailures({ openApp, capture }) {
    const page = await openImport(openApp, 'Job cards');
    await chooseFile(page, 'Choose a file', 'all-jobs.csv', createJobCardCsv(10_001));
    await waitForText(page, 'more than 10,000 rows');
    await capture(page, 'import-refused');

    const request = new Promise((resolve) => page.route('**/previewImport', resolve, { times: 1 }));
    await chooseFile(page, 'Change file', 'plan.csv', WEEKLY_PLAN);
    await capture(page, 'import-loading');
    await (await request).abort();
    await waitForText(page, 'No connection');
    await capture(page, 'import-offline');
  },

  async signalKey({ openApp, capture }) {
    const { page, plant, machine } = await openSetupList(openApp, 'Machines');
    await clickControl(page, /^CNC-04/);
    await clickControl(page, /^Machine signals/);
    await capture(page, 'signals-no-key');
    await clickControl(page, 'Create key');
    await waitForText(page, 'Copy the key now');
    await capture(page, 'signals-new-key');
    await capture(page, 'signals-new-key', ARABIC_PHONE);

    await postTestSignals(plant, machine.id, [
      { state: 'run', partCount: 0, ts: Date.now() - 400 * MINUTE_MS },
      { state: 'run', partCount: 742, ts: Date.now() },
    ]);
    await clickControl(page, 'Back');
    await clickControl(page, /^Machine signals/);
    await waitForText(page, 'Receiving signals');
    await capture(page, 'signals-receiving');
    await clickControl(page, /^Replace key/);
    await capture(page, 'signals-replace');
  },

  // Last, because the import is still running when the page closes.
  async importProgress({ openApp, capture }) {
    const page = await openImport(openApp, 'Job cards');
    await chooseFile(page, 'Choose a file', 'january.csv', createJobCardCsv(4000));
    await clickControl(page, 'Import 4,000 rows');
    await waitForText(page, 'records saved');
    await capture(page, 'import-progress', { sizes: ['phone'] });
  },
};
