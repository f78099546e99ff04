import {
  getKeyPath,
  HOUR_MS,
  isPlausibleTime,
  OPERATION_TYPES,
  toEntryValues,
} from '@shiftmark/domain';
import { checkOutOperator, editEntry, voidEntry } from '../../../functions/corrections/index.js';
import { fetchRecords } from '../../../functions/lib/firestoreReads.js';
import { createPairingCode, pairKiosk, unpairKiosk } from '../../../functions/pairing/index.js';
import { cancelJobCard } from '../../../functions/setup/index.js';
import { selectActiveJobCard, selectPendingItems } from '../../../redux/kiosk/index.js';
import { ITEM_ROW_PREFIX } from '../../../services/outbox/outboxStorage.js';
import { runCallableAs } from '../../testAccounts.js';

// Each fault takes `(simulation, station)`, and returns false when it could not apply just now.

const MAX_OUTAGE_STEPS = 120;
const EXPECTED_REFUSAL_CODES = ['aborted', 'failed-precondition'];

function scheduleRecovery({ random, stepIndex }, station, recover) {
  station.recoveries.push({
    stepIndex: stepIndex + random.drawInteger(5, MAX_OUTAGE_STEPS),
    recover,
  });
}

/** With no keys to find, the kiosk is as it would be with its idempotency check taken out. */
async function deleteIdempotencyKeys({ plant }, { kiosk, machineId }) {
  const getKeyRef = (item) =>
    plant.ref.firestore.doc(`${plant.ref.path}/${getKeyPath(machineId, item.id)}`);
  await Promise.all(kiosk.select(selectPendingItems).map((item) => getKeyRef(item).delete()));
}

function failCommit(simulation, station, { onFault, ...fault }) {
  async function handleFault() {
    if (!simulation.hasIdempotencyCheck) await deleteIdempotencyKeys(simulation, station);
    onFault?.();
  }
  station.kiosk.failNextCommit({ ...fault, onFault: handleFault });
}

/** Returns false when the server refuses because a kiosk changed the record first. */
async function tryCallable(account, callable, data) {
  try {
    await runCallableAs(account, callable, data);
    return true;
  } catch (error) {
    if (!EXPECTED_REFUSAL_CODES.includes(error.code)) throw error;
    return false;
  }
}

function correctRecord({ supervisor }, callable, record, values) {
  if (!record) return false;
  const data = { id: record.id, revision_count: record.revisions.length, edit_reason: 'Recount' };
  return tryCallable(supervisor, callable, { ...data, ...values });
}

async function fetchLatestEntry({ plant }, { machineId }) {
  const entriesRef = plant.ref.collection('productionEntries').where('machine_id', '==', machineId);
  const [entry] = await fetchRecords(entriesRef.orderBy('recorded_at', 'desc').limit(1));
  return entry;
}

export const FAULTS = {
  dropRequest: (simulation, station) => failCommit(simulation, station, { stage: 'request' }),

  dropReply: (simulation, station) => failCommit(simulation, station, { stage: 'reply' }),

  withholdReply: (simulation, station) =>
    failCommit(simulation, station, { stage: 'reply', isSilent: true }),

  killBeforeReply: (simulation, station) =>
    failCommit(simulation, station, { stage: 'reply', onFault: station.kill }),

  killAtStorageWrite({ random }, { kiosk, kill }) {
    let remainingCount = random.drawInteger(1, 8);
    kiosk.storageFaults.onWrite = () => {
      remainingCount -= 1;
      if (remainingCount === 0) kill();
    };
  },

  cutNetwork(simulation, station) {
    station.kiosk.setOnline(false);
    scheduleRecovery(simulation, station, () => station.kiosk.setOnline(true));
  },

  expireToken(simulation, station) {
    const { kiosk } = station;
    kiosk.setAuthReachable(false);
    // The Auth emulator issues only tokens of an hour, so the SDK's own expiry time is moved.
    kiosk.firebase.auth.currentUser.stsTokenManager.expirationTime = 0;
    scheduleRecovery(simulation, station, () => kiosk.setOnline(true));
  },

  failStorageWrites({ random }, { kiosk }) {
    kiosk.storageFaults.writeFailureCount = random.drawInteger(1, 5);
  },

  failStorageReads({ random }, { kiosk, kill }) {
    kill();
    kiosk.storageFaults.readFailureCount = random.drawInteger(1, 20);
  },

  corruptRow({ random, ledger }, { kiosk, kill }) {
    const isConfirmedEntry = ({ id, operation }) =>
      operation.type === OPERATION_TYPES.entryRecorded && ledger.confirmed.has(id);
    const item = random.drawItem(kiosk.select(selectPendingItems).filter(isConfirmedEntry));
    if (!item) return false;
    kill();
    const text = kiosk.storage.rows.get(ITEM_ROW_PREFIX + item.id);
    kiosk.storage.rows.set(ITEM_ROW_PREFIX + item.id, text.slice(0, random.drawInteger(0, 300)));
    ledger.corruptedIds.add(item.id);
  },

  jumpClock({ random }, { kiosk }) {
    // A second jump before the server is reached makes times unrecoverable, which the check forbids.
    const isVerified = (item) =>
      !item.is_time_estimated && isPlausibleTime(item.operation.occurred_at, Date.now());
    if (!kiosk.select(selectPendingItems).every(isVerified)) return false;
    const offsets = [Date.UTC(2000, 0, 1) - Date.now(), -3 * HOUR_MS, 0, 3 * HOUR_MS];
    kiosk.clock.offsetMs = random.drawItem(offsets);
  },

  async revokeKiosk(simulation, station) {
    const { kiosk, machineId } = station;
    const { admin } = simulation;
    scheduleRecovery(simulation, station, async () => {
      const codeRequest = { machine_id: machineId, device_label: 'Tablet' };
      const { code } = await runCallableAs(admin, createPairingCode, codeRequest);
      const { token, pairing } = await runCallableAs(null, pairKiosk, { code });
      kiosk.setOnline(true);
      station.kill();
      await kiosk.signIn({ customToken: token, pairing });
    });
    await runCallableAs(admin, unpairKiosk, { kiosk_uid: kiosk.pairing.kiosk_uid });
  },

  async editLatestEntry(simulation, station) {
    const entry = await fetchLatestEntry(simulation, station);
    const values = entry && { ...toEntryValues(entry), good: entry.good + 10 };
    return correctRecord(simulation, editEntry, entry, values);
  },

  async voidLatestEntry(simulation, station) {
    return correctRecord(simulation, voidEntry, await fetchLatestEntry(simulation, station));
  },

  async forceCheckOut(simulation, { machineId }) {
    const sessionsRef = simulation.plant.ref.collection('checkSessions');
    const [session] = await fetchRecords(
      sessionsRef.where('machine_id', '==', machineId).where('check_out_at', '==', null),
    );
    return correctRecord(simulation, checkOutOperator, session);
  },

  cancelActiveCard({ admin }, { kiosk }) {
    const jobCard = kiosk.select(selectActiveJobCard);
    if (!jobCard) return false;
    return tryCallable(admin, cancelJobCard, { id: jobCard.id });
  },
};
