import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  reconnectListeners,
  subscribeToDocument,
  subscribeToQuery,
} from '../../services/api/firestoreReads.js';
import { useServices } from '../common/useServices.js';
import { useStaffUser } from './useStaffUser.js';

const NO_RECORDS = [];
const LOADING_STATE = { status: 'loading', records: NO_RECORDS, fromCache: true, error: null };

/** Follows a descriptor, or a document path when `source` is a string. Null subscribes to nothing. */
function useSubscription(source) {
  const { firebase } = useServices();
  const { plant_id: plantId } = useStaffUser();
  const sourceKey = JSON.stringify(source);
  const [attemptCount, setAttemptCount] = useState(0);
  const subscriptionKey = `${attemptCount} ${sourceKey}`;
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    const target = JSON.parse(sourceKey);
    if (target === null) return undefined;

    let hasServerResult = false;
    const publish = (state) => setLatest({ subscriptionKey, state });
    const onError = (error) => publish({ ...LOADING_STATE, status: 'error', error });
    function onRecords(records, { fromCache }) {
      hasServerResult ||= !fromCache;
      // An empty cache says nothing about the server's data.
      const status = hasServerResult || records.length > 0 ? 'ready' : 'offline';
      publish({ status, records, fromCache, error: null });
    }

    if (typeof target !== 'string') {
      return subscribeToQuery(firebase, plantId, target, { onRecords, onError });
    }
    const onRecord = (record, metadata) => onRecords(record ? [record] : NO_RECORDS, metadata);
    return subscribeToDocument(firebase, plantId, target, { onRecord, onError });
  }, [firebase, plantId, sourceKey, subscriptionKey]);

  const retry = useCallback(() => {
    setAttemptCount((count) => count + 1);
    reconnectListeners(firebase);
  }, [firebase]);

  const state = latest?.subscriptionKey === subscriptionKey ? latest.state : LOADING_STATE;
  return useMemo(() => ({ ...state, retry }), [state, retry]);
}

/**
 * Follows a query of the user's plant, and returns `{ records, status, fromCache, error, retry }`.
 * `status` is 'loading', 'offline', 'error' or 'ready'. A null `descriptor` stays 'loading'.
 */
export function useLiveQuery(descriptor) {
  return useSubscription(descriptor);
}

/** As `useLiveQuery`, for the document at `path`: `record` is null when it does not exist. */
export function useLiveDocument(path) {
  const query = useSubscription(path);
  return useMemo(() => ({ ...query, record: query.records[0] ?? null }), [query]);
}

/** Returns the `{ status, fromCache, error, retry }` of several queries: the worst status wins. */
export function combineQueryStates(queries) {
  const findByStatus = (status) => queries.find((query) => query.status === status);
  const worst = findByStatus('error') ?? findByStatus('offline') ?? findByStatus('loading');
  return {
    status: worst?.status ?? 'ready',
    error: worst?.error ?? null,
    fromCache: queries.some((query) => query.fromCache),
    retry: () => queries.filter(({ status }) => status !== 'ready').forEach(({ retry }) => retry()),
  };
}
