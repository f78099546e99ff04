import { toRecord } from '@shiftmark/domain';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

const RESUBSCRIBE_DELAY_MS = 15_000;

/**
 * Builds a query under a plant from a plain descriptor:
 * `{ collection, where: [[field, operator, value]], orderBy: [[field, direction]], startAfter: [value], limit }`.
 */
function buildQuery(firebase, plantId, descriptor) {
  const constraints = [
    ...(descriptor.where ?? []).map((condition) => where(...condition)),
    ...(descriptor.orderBy ?? []).map((ordering) => orderBy(...ordering)),
  ];
  if (descriptor.startAfter) constraints.push(startAfter(...descriptor.startAfter));
  if (descriptor.limit) constraints.push(limit(descriptor.limit));
  const path = `plants/${plantId}/${descriptor.collection}`;
  return query(collection(firebase.firestore, path), ...constraints);
}

/** A Firestore listener ends with its first error, so this subscribes again after a delay. */
function subscribeWithRetry(target, onNext, onError) {
  let cancel;
  function subscribe() {
    cancel = onSnapshot(target, { includeMetadataChanges: true }, onNext, (error) => {
      const timer = setTimeout(subscribe, RESUBSCRIBE_DELAY_MS);
      cancel = () => clearTimeout(timer);
      onError(error);
    });
  }
  subscribe();
  return () => cancel();
}

/**
 * Calls `onRecords(records, { fromCache })` with each result, and returns the unsubscribe function.
 * An unchanged record keeps its identity between calls, so memoized rows do not render again.
 */
export function subscribeToQuery(firebase, plantId, descriptor, { onRecords, onError }) {
  let records = [];

  function handleSnapshot(snapshot) {
    const changes = snapshot.docChanges();
    if (changes.length > 0) records = [...records];
    for (const { type, doc: documentSnapshot, oldIndex, newIndex } of changes) {
      if (type !== 'added') records.splice(oldIndex, 1);
      if (type !== 'removed') records.splice(newIndex, 0, toRecord(documentSnapshot));
    }
    onRecords(records, { fromCache: snapshot.metadata.fromCache });
  }

  function handleError(error) {
    // The next subscription reports every document as added.
    records = [];
    onError(error);
  }

  return subscribeWithRetry(buildQuery(firebase, plantId, descriptor), handleSnapshot, handleError);
}

/** Calls `onRecord(record | null, { fromCache })`. An empty `path` is the plant's own document. */
export function subscribeToDocument(firebase, plantId, path, { onRecord, onError }) {
  const documentRef = doc(firebase.firestore, `plants/${plantId}/${path}`);
  const handleSnapshot = (snapshot) =>
    onRecord(toRecord(snapshot), { fromCache: snapshot.metadata.fromCache });
  return subscribeWithRetry(documentRef, handleSnapshot, onError);
}

/** Reads a query from the server. It rejects when offline, and never answers from the cache. */
export async function fetchQuery(firebase, plantId, descriptor) {
  const snapshot = await getDocsFromServer(buildQuery(firebase, plantId, descriptor));
  return snapshot.docs.map(toRecord);
}

export async function fetchCount(firebase, plantId, descriptor) {
  const snapshot = await getCountFromServer(buildQuery(firebase, plantId, descriptor));
  return snapshot.data().count;
}

/** Reconnects the listeners now. Left alone, the SDK's backoff can wait up to 90 seconds. */
export async function reconnectListeners(firebase) {
  await disableNetwork(firebase.firestore);
  await enableNetwork(firebase.firestore);
}
