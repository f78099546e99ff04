import { buildSupervisorCallOperation } from '@shiftmark/domain';
import { itemsEnqueued, outboxLoaded } from '../../../redux/kiosk/slices/outboxSlice.js';
import { INITIAL_CLOCK } from '../../../services/kiosk/correctedClock.js';
import {
  createOutboxItem,
  OUTBOX_CAPACITY,
  OUTBOX_WARNING_COUNT,
} from '../../../services/outbox/outboxItems.js';
import { clickControl, waitForText } from '../sceneTools.js';
import { createKioskPlant, toMinutesAgo } from './createKioskPlant.js';
import {
  captureVariants,
  waitForToastToHide,
  dispatchAction,
  openEntryForm,
  openKiosk,
  typeQuantity,
} from './kioskSteps.js';

const FIRESTORE_URL_PATTERN = /google\.firestore|\/v1\/projects\//;

function createPendingItems({ pairing }, { firstSequence, count }) {
  return Array.from({ length: count }, (_, index) => {
    const sequence = firstSequence + index;
    const fields = { id: `call-${sequence}`, now: toMinutesAgo(60), cause: 'assistance' };
    const operation = buildSupervisorCallOperation({ ...fields, session: null });
    return createOutboxItem({ operation, sequence, pairing, clock: INITIAL_CLOCK });
  });
}

export const conditionScenes = {
  async offline({ openApp, capture }) {
    const { plant, page } = await openEntryForm(openApp);
    await clickControl(page, 'All saved');
    await capture(page, 'sync-empty');
    await clickControl(page, 'Close');
    await page.context().setOffline(true);
    await plant.updateRecord('jobCards', 'turning', {
      status: 'completed',
      completed_at: toMinutesAgo(1),
    });
    await typeQuantity(page, 'Good', 50);
    await clickControl(page, 'Submit');
    await clickControl(page, 'Call supervisor');
    await waitForText(page, 'Offline · 2 pending');
    await capture(page, 'entry-offline');
    await waitForToastToHide(page);
    await clickControl(page, 'Offline · 2 pending');
    await captureVariants(capture, page, 'sync-pending');
    await page.context().setOffline(false);
    await waitForText(page, 'Needs review');
    await capture(page, 'sync-review');
  },

  async storage({ openApp, capture }) {
    const { plant, page } = await openKiosk(openApp);
    await page.context().setOffline(true);
    // The browser's storage quota is below the outbox's capacity.
    await page.evaluate(() => globalThis.shiftmark.persistor.pause());
    const enqueueItems = (range) =>
      dispatchAction(page, itemsEnqueued(createPendingItems(plant.account, range)));
    await enqueueItems({ firstSequence: 1, count: OUTBOX_WARNING_COUNT });
    await waitForText(page, 'filling up');
    await capture(page, 'idle-storage-warning');
    await enqueueItems({
      firstSequence: OUTBOX_WARNING_COUNT + 1,
      count: OUTBOX_CAPACITY - OUTBOX_WARNING_COUNT,
    });
    await waitForText(page, 'This tablet is full');
    await capture(page, 'storage-full');
    await page.evaluate(() => {
      globalThis.shiftmark.services.storage.getAllKeys = () => Promise.reject(new Error('EIO'));
    });
    await dispatchAction(page, outboxLoaded({ items: [], unreadableIds: [], isLoaded: false }));
    await capture(page, 'storage-unreadable');
  },

  async wrongClock({ openApp, capture }) {
    const { page } = await openKiosk(openApp);
    await page.clock.setFixedTime(new Date('2000-01-01'));
    await page.context().setOffline(true);
    await page.getByText('You can keep working').waitFor({ timeout: 90_000 });
    await capture(page, 'wrong-clock');
    await clickControl(page, 'Keep working');
    await capture(page, 'idle-wrong-clock');
  },

  async revoked({ openApp, capture }) {
    const { plant, page } = await openKiosk(openApp);
    await plant.updateRecord('kiosks', plant.account.uid, { active: false });
    await waitForText(page, 'no longer paired');
    await captureVariants(capture, page, 'revoked');
  },

  async firstStart({ openApp, capture }) {
    const { account } = await createKioskPlant({ isEmpty: true });
    const page = await openApp({
      account,
      beforeLoad: (newPage) => newPage.route(FIRESTORE_URL_PATTERN, () => {}),
    });
    await waitForText(page, 'Getting this kiosk ready');
    await capture(page, 'first-download');
    await waitForText(page, 'to finish setting up');
    await capture(page, 'never-synced');
  },
};
