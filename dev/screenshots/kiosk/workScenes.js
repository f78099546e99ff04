import { postTestSignals } from '../../../test-utils/testSignals.js';
import { clickControl, waitForText } from '../sceneTools.js';
import { createKioskPlant, toMinutesAgo } from './createKioskPlant.js';
import {
  captureVariants,
  waitForToastToHide,
  openEntryForm,
  openKiosk,
  presentFace,
  typeQuantity,
} from './kioskSteps.js';

const LONG_REASON_LABELS = ['Waiting for the crane', 'Coolant pressure below the lower limit'];

async function addLongRecords(plant) {
  await plant.updateRecord('machines', 'lathe', {
    code: 'HALL2-CNC-LATHE-0041',
    name: 'Twin-spindle turning centre with bar feeder and gantry',
  });
  await plant.updateRecord('operators', 'priya', {
    full_name: 'María de los Ángeles Fernández-Villaverde Etxeberria',
  });
  await plant.updateRecord('jobCards', 'turning', {
    operation: 'Rough and finish turning of both bearing seats, with thread relief',
    product: 'Intermediate drive shaft for the high-torque planetary gearbox, series 9000',
    work_order_number: 'MFG-WO-2027-0001042-REV-B',
    qty_planned: 2_500_000,
  });
  for (const kind of ['downtime', 'scrap']) {
    for (let index = 0; index < 24; index += 1) {
      await plant.addRecord('reasons', {
        kind,
        label: `${LONG_REASON_LABELS[index % 2]} ${index}`,
      });
    }
  }
}

export const workScenes = {
  async jobCards({ openApp, capture }) {
    const { plant, page } = await openKiosk(openApp);
    await presentFace(page, 'face1');
    await waitForText(page, 'Pick a job card');
    await captureVariants(capture, page, 'job-cards');
    await plant.updateRecord('jobCards', 'boring', {
      status: 'completed',
      completed_at: Date.now(),
    });
    await plant.updateRecord('jobCards', 'facing', { machine_id: 'press' });
    await clickControl(page, 'Search');
    await page.getByRole('searchbox').fill('WO-10');
    await capture(page, 'job-cards-search');
    await page.getByRole('searchbox').fill('gasket');
    await capture(page, 'job-cards-no-match');
    await clickControl(page, 'Cancel');
    for (const id of ['turning', 'threading']) {
      await plant.updateRecord('jobCards', id, { machine_id: 'press', assigned_operator_id: null });
    }
    await waitForText(page, 'No job cards here');
    await capture(page, 'job-cards-empty');
  },

  async manyJobCards({ openApp, capture }) {
    const plant = await createKioskPlant();
    const { id, ...cardFields } = await plant.fetchRecord('jobCards', 'facing');
    const batch = plant.ref.firestore.batch();
    for (let seq = 1; seq <= 1996; seq += 1) {
      batch.set(plant.ref.collection('jobCards').doc(), { ...cardFields, seq });
    }
    await batch.commit();
    const page = await openApp({ account: plant.account });
    await page.getByText('Tap to check in').waitFor({ timeout: 120_000 });
    await presentFace(page, 'face1');
    await waitForText(page, 'Machine · 2,000');
    await capture(page, 'job-cards-2000');
  },

  async entry({ openApp, capture }) {
    const { plant, page } = await openEntryForm(openApp);
    await capture(page, 'entry-empty');
    await postTestSignals(plant, 'lathe', [{ state: 'run', ts: toMinutesAgo(2.5), partCount: 0 }]);
    await postTestSignals(plant, 'lathe', [{ state: 'run', ts: Date.now(), partCount: 52 }]);
    await typeQuantity(page, 'Good', 50);
    await typeQuantity(page, 'Scrap', 2);
    await captureVariants(capture, page, 'entry-blocked');
    await clickControl(page, 'Out of tolerance', 'radio');
    await capture(page, 'entry');
    await clickControl(page, 'Add a remark');
    await page.getByRole('textbox').fill('New bar stock from 10:15');
    await capture(page, 'entry-remarks');
    await clickControl(page, 'Done');
    await clickControl(page, 'Submit');
    await waitForText(page, 'Saved:');
    await captureVariants(capture, page, 'entry-saved');
  },

  async entryQuestions({ openApp, capture }) {
    const { plant, page } = await openEntryForm(openApp);
    await typeQuantity(page, 'Good', 4800);
    await clickControl(page, 'Submit');
    await capture(page, 'entry-implausible');
    await clickControl(page, 'Yes, it’s right');
    await capture(page, 'entry-over-plan');
    await clickControl(page, 'Cancel');
    await typeQuantity(page, 'Good', 48);
    await clickControl(page, 'Finish card');
    await capture(page, 'finish-card');
    await clickControl(page, 'Keep working');
    await plant.updateRecord('jobCards', 'turning', { assigned_operator_id: 'omar' });
    await waitForText(page, 'moved to');
    await capture(page, 'entry-reassigned');
    await plant.updateRecord('jobCards', 'turning', {
      status: 'cancelled',
      cancelled_at: Date.now(),
    });
    await waitForText(page, /was cancelled|no longer open/);
    await capture(page, 'entry-card-cancelled');
    await clickControl(page, 'Pick a card');
    await capture(page, 'job-cards-draft');
  },

  async downtime({ openApp, capture }) {
    const { page } = await openEntryForm(openApp);
    await clickControl(page, 'Downtime');
    await capture(page, 'downtime-reasons');
    await clickControl(page, 'Tool change', 'radio');
    await captureVariants(capture, page, 'downtime-running');
    await clickControl(page, 'Close');
    await captureVariants(capture, page, 'entry-down');
    await clickControl(page, 'Check out');
    await captureVariants(capture, page, 'check-out');
    await clickControl(page, 'Confirm');
    await capture(page, 'check-out-still-down');
    await page.reload();
    await waitForText(page, 'Tap to continue');
    await captureVariants(capture, page, 'idle-down');
  },

  async unexplainedStop({ openApp, capture }) {
    const { plant, page } = await openEntryForm(openApp);
    await postTestSignals(plant, 'lathe', [
      { state: 'down', ts: toMinutesAgo(14) },
      { state: 'run', ts: toMinutesAgo(2) },
    ]);
    await waitForText(page, 'Give reason');
    await capture(page, 'entry-unexplained-stop');
    await clickControl(page, 'Give reason');
    await capture(page, 'downtime-explain');
    await clickControl(page, 'Tool change', 'radio');
    await waitForToastToHide(page);
    await plant.updateRecord('checkSessions', 'earlier', { check_in_at: toMinutesAgo(400) });
    await waitForText(page, 'began at');
    await capture(page, 'entry-shift-change');
  },

  async longNames({ openApp, capture }) {
    const plant = await createKioskPlant({ isCheckedIn: true });
    await addLongRecords(plant);
    const page = await openApp({ account: plant.account });
    await waitForText(page, 'Tap to continue');
    await capture(page, 'long-idle');
    await presentFace(page, 'face1');
    await waitForText(page, 'Last entry');
    for (const label of ['Good', 'Rejected', 'Rework', 'Scrap']) {
      await typeQuantity(page, label, 88_888);
    }
    await clickControl(page, /^All \d/);
    await capture(page, 'long-reason-list');
    await clickControl(page, /^Coolant.* 1$/, 'radio');
    await clickControl(page, /^Scrap \d/, 'radio');
    await captureVariants(capture, page, 'long-entry');
    await clickControl(page, 'Downtime');
    await capture(page, 'long-downtime');
    await clickControl(page, 'Close');
    await clickControl(page, 'Job cards');
    await capture(page, 'long-job-cards');
    await clickControl(page, 'Check out');
    await capture(page, 'long-check-out');
  },
};
