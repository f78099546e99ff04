import { createStaffAccount } from '../../../test-utils/testAccounts.js';
import { createTestPlant } from '../../../test-utils/testPlant.js';
import { seedFaces } from '../../seed/seedFaces.js';
import { callCamera } from '../kiosk/kioskSteps.js';
import { clickControl, waitForText } from '../sceneTools.js';

const LONG_NAME = 'Maria de los Ángeles Fernández-Castellanos';

/** Opens the enrolment screen of an operator, in a plant where Priya Nair has the first sample face. */
async function openEnrolment(openApp, operatorName) {
  const plant = await createTestPlant();
  const enrolled = await plant.addRecord('operators');
  await plant.addRecord('operators', { full_name: 'Anna Kowalska', badge_no: '2231' });
  await plant.addRecord('operators', { full_name: LONG_NAME, badge_no: 'EXT-2027-00418' });
  await seedFaces({ plantRef: plant.ref, operators: [enrolled] });

  const page = await openApp({ account: await createStaffAccount(plant, 'supervisor') });
  await clickControl(page, 'Operators', 'tab');
  await clickControl(page, new RegExp(operatorName));
  await clickControl(page, /Enrol face|Face data/);
  return page;
}

async function startCaptures(page) {
  await clickControl(page, 'The operator agrees', 'switch');
  await clickControl(page, 'Start captures');
}

export const scenes = {
  async enrolment({ openApp, capture }) {
    const page = await openEnrolment(openApp, 'Anna Kowalska');
    await capture(page, 'consent', { sizes: ['phone', 'smallPhone', 'tablet'] });
    await capture(page, 'consent', { language: 'ar', sizes: ['phone'] });
    await startCaptures(page);
    await waitForText(page, 'No face in view');
    await capture(page, 'capture-no-face', { sizes: ['phone', 'smallPhone', 'tablet'] });
    await capture(page, 'capture-no-face', { language: 'ar', sizes: ['phone'] });

    await callCamera(page, 'showFace', 'face7');
    await waitForText(page, 'Capture 2 of 3');
    await callCamera(page, 'showFace', 'face7', { defect: 'too_small' });
    await waitForText(page, 'Step closer');
    await capture(page, 'capture-too-small');
    await callCamera(page, 'showFace', 'face7', { defect: 'too_dark' });
    await waitForText(page, 'Too dark');
    await capture(page, 'capture-too-dark');

    await callCamera(page, 'showFace', 'face7');
    await waitForText(page, 'Ready to check in');
    await capture(page, 'saved');
  },

  async problems({ openApp, capture }) {
    const page = await openEnrolment(openApp, LONG_NAME);
    await capture(page, 'consent-long-name', { language: 'es' });
    await callCamera(page, 'setPermission', 'undetermined', { answer: 'blocked' });
    await startCaptures(page);
    await capture(page, 'permission-not-asked');
    await clickControl(page, 'Allow camera');
    await capture(page, 'permission-blocked');
    await clickControl(page, 'Cancel');

    await callCamera(page, 'setPermission', 'granted');
    await callCamera(page, 'setFailing', true);
    await startCaptures(page);
    await waitForText(page, 'The camera isn’t working');
    await capture(page, 'camera-failed');

    await callCamera(page, 'setFailing', false);
    await callCamera(page, 'showFace', 'face1');
    await page.route('**/enrolFace', (route) => route.abort(), { times: 1 });
    await clickControl(page, 'Try again');
    await waitForText(page, 'Can’t reach the server');
    await capture(page, 'save-offline');
    await clickControl(page, 'Try again');
    await waitForText(page, 'already belongs to');
    await capture(page, 'duplicate-face');
  },

  async enrolled({ openApp, capture }) {
    const page = await openEnrolment(openApp, 'Priya Nair');
    await capture(page, 'overview');
    await capture(page, 'overview', { language: 'ar', sizes: ['phone'] });
    await clickControl(page, 'Delete face data');
    await capture(page, 'delete');
  },
};
