import { randomUUID } from 'node:crypto';
import {
  buildCheckInOperation,
  buildCheckOutOperation,
  buildDowntimeClassifyOperation,
  buildDowntimeEndOperation,
  buildDowntimeStartOperation,
  buildEntryOperation,
  buildEntryVoidOperation,
  buildJobCardOperation,
  buildSupervisorCallOperation,
  getOperationReadPaths,
  MINUTE_MS,
  planOperationWrites,
  planReviewWrites,
} from '@shiftmark/domain';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { createKioskAccount } from './testAccounts.js';

const START_TIME = Date.now() - 600 * MINUTE_MS;

/** The time `minutes` into a test's day, which starts ten hours ago. */
export const getTestTime = (minutes) => START_TIME + minutes * MINUTE_MS;

/** Returns the `{ id, operator_id }` of the record that `operation` creates. */
export const toRecordReference = (operation) => ({
  id: operation.client_id,
  operator_id: operation.payload.operator_id,
});

/** Returns operation builders whose defaults come from a `createWorkingPlant` plant. */
export function createOperationBuilders(plant) {
  const { machine, operator, jobCard, reasons } = plant;
  const withDefaults =
    (buildOperation, defaults, defaultMinute = 1) =>
    ({ minute = defaultMinute, ...overrides } = {}) =>
      buildOperation({ id: randomUUID(), now: getTestTime(minute), ...defaults, ...overrides });
  const forCard = (type) => withDefaults(buildJobCardOperation, { type, jobCardId: jobCard.id });

  return {
    checkIn: withDefaults(buildCheckInOperation, { operatorId: operator.id, matchScore: 0.8 }, 0),
    checkOut: withDefaults(buildCheckOutOperation),
    entry: withDefaults(buildEntryOperation, { jobCard, machine, values: { good: 50 } }),
    undo: withDefaults(buildEntryVoidOperation),
    startDowntime: withDefaults(buildDowntimeStartOperation, { reason: reasons.toolChange }),
    classifyDowntime: withDefaults(buildDowntimeClassifyOperation, { reason: reasons.breakdown }),
    endDowntime: withDefaults(buildDowntimeEndOperation),
    startCard: forCard('job_card_started'),
    pauseCard: forCard('job_card_paused'),
    finishCard: forCard('job_card_completed'),
    callSupervisor: withDefaults(buildSupervisorCallOperation, { cause: 'assistance' }),
  };
}

/** Commits a write plan through the security rules. */
export function commitWrites(clientFirestore, plant, writes) {
  const batch = writeBatch(clientFirestore);
  for (const { path, method, fields } of writes) {
    batch[method](doc(clientFirestore, `plants/${plant.id}/${path}`), fields);
  }
  return batch.commit();
}

/**
 * Pairs a kiosk that sends write plans straight to Firestore, without an outbox.
 * `onCommit` runs after each commit.
 */
export async function createOperationSender({ plant, connectAs, machine, onCommit }) {
  const machineId = (machine ?? plant.machine).id;
  const account = await createKioskAccount(plant, machineId);
  const firestore = connectAs(account);

  async function fetchPlanContext(operation) {
    const documents = {};
    for (const path of getOperationReadPaths(operation, machineId)) {
      documents[path] = (await plant.ref.firestore.doc(`plants/${plant.id}/${path}`).get()).data();
    }
    return { documents, ownerUid: account.uid, machineId, receivedAt: serverTimestamp() };
  }

  async function commit(writes) {
    await commitWrites(firestore, plant, writes);
    await onCommit?.();
  }

  const planWrites = async (operation) =>
    planOperationWrites(operation, await fetchPlanContext(operation));

  const planReview = async (operation, cause = 'refused') =>
    planReviewWrites(operation, { ...(await fetchPlanContext(operation)), cause, now: Date.now() });

  const planHeartbeat = () => [
    {
      path: `kioskHeartbeats/${account.uid}`,
      method: 'set',
      fields: {
        owner_uid: account.uid,
        machine_id: machineId,
        last_seen: serverTimestamp(),
        pending_count: 0,
        review_count: 0,
      },
    },
  ];

  return {
    account,
    firestore,
    commit,
    planWrites,
    planReview,
    planHeartbeat,
    async send(operation) {
      await commit(await planWrites(operation));
      return toRecordReference(operation);
    },
    async sendToReview(operation, cause) {
      await commit(await planReview(operation, cause));
      return toRecordReference(operation);
    },
  };
}
