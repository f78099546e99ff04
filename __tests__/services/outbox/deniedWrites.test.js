import { chooseDowntimeReason } from '../../../redux/kiosk/index.js';
import { createItemSender } from '../../../redux/kiosk/sync/createItemSender.js';
import { startWork } from '../../../test-utils/outbox/kioskSteps.js';
import { startSyncedKiosk } from '../../../test-utils/outbox/syncedKiosk.js';
import { createWorkingPlant } from '../../../test-utils/testPlant.js';

let plant;
let kiosk;

const setLockOwner = (ownerUid) =>
  plant.updateRecord('machineLocks', plant.machine.id, { owner_uid: ownerUid });

// The rules deny a write to a lock of another owner, and no review cause describes that.
beforeEach(async () => {
  plant = await createWorkingPlant();
  kiosk = await startSyncedKiosk(plant);
  await startWork(kiosk, plant.operator.id, plant.jobCard.id);
  await kiosk.waitUntilSent();
  await setLockOwner('another-kiosk');
});

/** Queues a stop and sends it, calling `onDenial` after each denied commit. */
async function sendStop(onDenial) {
  kiosk.stopSync();
  await kiosk.dispatch(chooseDowntimeReason(plant.reasons.toolChange.id));
  const sender = createItemSender({
    store: { dispatch: kiosk.dispatch, getState: () => kiosk.select((state) => state) },
    services: { firebase: kiosk.firebase, clock: kiosk.clock },
    pairing: kiosk.pairing,
    async checkServer() {
      await onDenial();
      return true;
    },
  });
  while (await sender.sendNext());
}

test('a write that is denied once, with no cause, is stored on its second try', async () => {
  await sendStop(() => setLockOwner(kiosk.pairing.kiosk_uid));
  expect(await plant.fetchRecords('downtimeEvents')).toHaveLength(1);
});

test('a write that is denied twice goes to review', async () => {
  await sendStop(() => {});
  expect(await plant.fetchRecords('reviewItems')).toMatchObject([{ cause: 'refused' }]);
});
