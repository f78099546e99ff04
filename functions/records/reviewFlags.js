import { EVENT_TIME_FIELDS, isPlausibleTime, SUPERVISING_ROLES } from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';

/** Whether a kiosk has just created the record. One accepted from review starts with a revision. */
export function isNewFromKiosk({ before, after }) {
  return !before && Boolean(after?.owner_uid && after.received_at) && !after.revisions?.length;
}

/** Puts a stored record on the review list, once for each `cause`. */
export function flagRecord({ plantRef, collectionName, record, cause, now }) {
  const { id, ...fields } = record;
  const itemRef = plantRef.collection('reviewItems').doc(`${cause}_${id}`);
  return plantRef.firestore.runTransaction(async (transaction) => {
    if (await fetchRecord(itemRef, transaction)) return;
    transaction.create(itemRef, {
      source: 'server',
      cause,
      status: 'open',
      machine_id: record.machine_id,
      created_at: now,
      record_collection: collectionName,
      record_id: id,
      record: fields,
    });
  });
}

export function wasActiveAt(person, timestamp) {
  if (!person) return false;
  return (person.active && !person.archived) || timestamp < (person.deactivated_at ?? 0);
}

async function hasValidApprover(plantRef, record, timestamp) {
  if (!record.approved_by) return true;
  const approver = await fetchRecord(plantRef.collection('staffUsers').doc(record.approved_by));
  return wasActiveAt(approver, timestamp) && SUPERVISING_ROLES.includes(approver.role);
}

/** Flags a new kiosk record whose time is implausible, or whose approver could not approve. */
export async function flagTimeAndApprover({ plantRef, collectionName, record, now }) {
  const timestamp = record[EVENT_TIME_FIELDS[collectionName]];
  const flag = { plantRef, collectionName, record, now };
  if (!isPlausibleTime(timestamp, record.received_at)) {
    await flagRecord({ ...flag, cause: 'impossible_time' });
  }
  if (!(await hasValidApprover(plantRef, record, timestamp))) {
    await flagRecord({ ...flag, cause: 'approver_inactive' });
  }
}
