import { subscribeToDocument, subscribeToQuery } from '../api/firestoreReads.js';

/**
 * Keeps one listener for each named source, and calls `onSources({ name: records })` with what the
 * server sent. Results are held until every working listener has caught up and then delivered
 * together, so a card's totals never arrive without the entries that they count.
 */
export function subscribeToSources(firebase, plantId, { onSources, onDisconnect }) {
  const listeners = new Map();
  let heldSources = {};
  let deliveryTimer = null;

  const hasListener = (state) => [...listeners.values()].some((item) => item.state === state);

  function deliverSources() {
    deliveryTimer = null;
    if (hasListener('waiting') || Object.keys(heldSources).length === 0) return;
    const sources = heldSources;
    heldSources = {};
    onSources(sources);
  }

  // The SDK calls each listener of one server message from its own timer, all set before this one.
  function scheduleDelivery() {
    deliveryTimer ??= setTimeout(deliverSources, 0);
  }

  function startListener(name, target) {
    const listener = { key: JSON.stringify(target), state: 'waiting' };

    function setState(state) {
      const wasDisconnected = listener.state === 'current' && state !== 'current';
      listener.state = state;
      scheduleDelivery();
      if (wasDisconnected) onDisconnect();
    }

    // Offline, a listener reports the SDK's own empty cache, which must not replace ours.
    function onRecords(records, { fromCache }) {
      if (!fromCache) heldSources[name] = records;
      setState(fromCache ? 'waiting' : 'current');
    }

    const onRecord = (record, metadata) => onRecords(record ? [record] : [], metadata);
    const onError = () => setState('failed');
    listener.unsubscribe =
      typeof target === 'string'
        ? subscribeToDocument(firebase, plantId, target, { onRecord, onError })
        : subscribeToQuery(firebase, plantId, target, { onRecords, onError });
    return listener;
  }

  /** `targets` maps each name to a query descriptor or a document path. Unchanged ones go on. */
  function setTargets(targets) {
    for (const [name, target] of Object.entries(targets)) {
      const listener = listeners.get(name);
      if (listener?.key === JSON.stringify(target)) continue;
      listener?.unsubscribe();
      listeners.set(name, startListener(name, target));
    }
  }

  function stop() {
    listeners.forEach((listener) => listener.unsubscribe());
    clearTimeout(deliveryTimer);
  }

  const isCurrent = () => !hasListener('waiting') && !hasListener('failed');
  return { setTargets, isCurrent, stop };
}
