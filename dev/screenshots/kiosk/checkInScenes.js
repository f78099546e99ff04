import { DAY_MS } from '@shiftmark/domain';
import { MODEL_ROUTE } from '../../face/assetUrls.js';
import { clickControl, waitForText } from '../sceneTools.js';
import { createKioskPlant, toMinutesAgo } from './createKioskPlant.js';
import { callCamera, captureVariants, openKiosk, presentFace, typeDigits } from './kioskSteps.js';

const CAMERA_PERMISSIONS = ['undetermined', 'denied', 'blocked'];

export const checkInScenes = {
  async idle({ openApp, capture }) {
    const { page } = await openKiosk(openApp);
    await waitForText(page, '412');
    await captureVariants(capture, page, 'idle');
    await clickControl(page, 'English');
    await capture(page, 'language');
  },

  async faceCapture({ openApp, capture }) {
    const { page } = await openKiosk(openApp);
    await presentFace(page, null);
    await waitForText(page, 'No face in view');
    await captureVariants(capture, page, 'face-no-face');
    await callCamera(page, 'showFace', 'face7', { defect: 'too_dark' });
    await waitForText(page, 'Too dark');
    await capture(page, 'face-too-dark');
    await callCamera(page, 'showFace', 'face7');
    await waitForText(page, 'Not recognised');
    await capture(page, 'face-not-recognised');
    await clickControl(page, 'Try again');
    await clickControl(page, 'Try again');
    await waitForText(page, 'Still not recognised');
    await captureVariants(capture, page, 'face-call-supervisor');
  },

  async cameraProblems({ openApp, capture }) {
    const { page } = await openKiosk(openApp);
    for (const permission of CAMERA_PERMISSIONS) {
      await callCamera(page, 'setPermission', permission, { answer: permission });
      await presentFace(page, null);
      await waitForText(page, /Allow camera|Open settings/);
      await capture(page, `camera-${permission}`);
      await clickControl(page, 'Cancel');
    }
    await callCamera(page, 'setPermission', 'granted');
    await callCamera(page, 'setFailing', true);
    await presentFace(page, null);
    await waitForText(page, 'The camera isn’t working');
    await capture(page, 'camera-failed');
  },

  async modelFailure({ openApp, capture }) {
    const { account } = await createKioskPlant();
    const beforeLoad = (page) => page.route(`**${MODEL_ROUTE}*`, (route) => route.abort());
    const page = await openApp({ account, beforeLoad });
    await clickControl(page, /Tap to check in/);
    await waitForText(page, 'Face check isn’t working');
    await capture(page, 'face-model-failed');
  },

  async facesMissing({ openApp, capture }) {
    const { account } = await createKioskPlant();
    const heldRoutes = [];
    const beforeLoad = (page) =>
      page.route(/getKioskCredentials/, (route) => void heldRoutes.push(route));
    const page = await openApp({ account, beforeLoad });
    await clickControl(page, /Tap to check in/);
    await waitForText(page, 'Getting ready');
    await capture(page, 'face-loading');
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await waitForText(page, 'Faces aren’t loaded');
    await capture(page, 'face-unavailable');
  },

  async facesExpired({ openApp, capture }) {
    const { page } = await openKiosk(openApp);
    await presentFace(page, null);
    await waitForText(page, 'No face in view');
    await clickControl(page, 'Cancel');
    await page.context().setOffline(true);
    await page.evaluate((offsetMs) => {
      globalThis.shiftmark.services.clock.now = () => Date.now() + offsetMs;
    }, 31 * DAY_MS);
    await presentFace(page, null);
    await waitForText(page, 'Offline for too long');
    await capture(page, 'face-expired');
  },

  async nothingSetUp({ openApp, capture }) {
    const { plant, page } = await openKiosk(openApp);
    for (const { id } of await plant.fetchRecords('reasons'))
      await plant.updateRecord('reasons', id, { active: false });
    for (const { id } of await plant.fetchRecords('jobCards'))
      await plant.updateRecord('jobCards', id, { work_order_status: 'closed' });
    await presentFace(page, 'face1');
    await waitForText(page, 'No open job cards');
    await capture(page, 'job-cards-none-open');
    await clickControl(page, 'Downtime');
    await waitForText(page, 'No downtime reasons yet');
    await capture(page, 'downtime-no-reasons');
  },

  async handover({ openApp, capture }) {
    const { page } = await openKiosk(openApp, { isCheckedIn: true });
    // Stretches the 2 s for which a match shows, for the time that its captures take.
    await page.evaluate(() => {
      const { setTimeout } = globalThis;
      globalThis.setTimeout = (task, ms, ...args) =>
        setTimeout(task, ms === 2000 ? 12_000 : ms, ...args);
    });
    await presentFace(page, 'face2');
    await waitForText(page, 'Not me');
    await capture(page, 'face-matched');
    await waitForText(page, 'is still checked in');
    await capture(page, 'handover');
  },

  async transfer({ openApp, capture }) {
    const { plant, page } = await openKiosk(openApp);
    await plant.addRecord('checkSessions', {
      machine_id: 'press',
      operator_id: 'omar',
      job_card_id: null,
      check_in_at: toMinutesAgo(40),
      check_out_at: null,
    });
    await presentFace(page, 'face2');
    await waitForText(page, 'Move here');
    await capture(page, 'transfer');
  },

  async supervisorCheckIn({ openApp, capture }) {
    const { page } = await openKiosk(openApp);
    await presentFace(page, null);
    await clickControl(page, 'Supervisor check-in');
    await capture(page, 'override-operators');
    await clickControl(page, /Omar Haddad/);
    await clickControl(page, 'Dana Morris', 'radio');
    await typeDigits(page, '111');
    await captureVariants(capture, page, 'override-pin');
    await typeDigits(page, '111');
    await waitForText(page, 'Wrong PIN');
    await capture(page, 'override-wrong-pin');
    await typeDigits(page, '1'.repeat(24));
    await waitForText(page, 'Too many tries');
    await capture(page, 'override-locked');
  },

  async emptyPlant({ openApp, capture }) {
    const { page } = await openKiosk(openApp, { isEmpty: true });
    await capture(page, 'idle-outside-shifts');
    await presentFace(page, null);
    await waitForText(page, 'Nobody is enrolled');
    await capture(page, 'face-nobody-enrolled');
    await clickControl(page, 'Supervisor check-in');
    await clickControl(page, /Omar Haddad/);
    await capture(page, 'override-no-approvers');
  },
};
