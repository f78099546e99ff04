import * as recordTriggers from '../functions/records/index.js';

const MISSING_SNAPSHOT = { data: () => undefined };

/** Describes those of `functions` that a write to one of a plant's collections triggers. */
function listCollectionTriggers(functions) {
  return Object.entries(functions).flatMap(([name, trigger]) => {
    // `__endpoint` is the deployment manifest that the Firebase CLI reads.
    const { eventType, eventFilterPathPatterns } = trigger.__endpoint.eventTrigger ?? {};
    const collectionName = eventFilterPathPatterns?.document.split('/')[2];
    if (!collectionName) return [];
    return [{ name, trigger, collectionName, isCreateOnly: eventType.endsWith('.created') }];
  });
}

/**
 * Runs the triggers among `functions` in this process, for a plant whose deployed triggers are off,
 * so that the caller decides when, in which order and how often they are delivered.
 * A call is `{ name, run }`.
 */
export function createTriggerQueue(plant, functions = recordTriggers) {
  const triggers = listCollectionTriggers(functions);
  const collectionNames = [...new Set(triggers.map(({ collectionName }) => collectionName))];
  const params = { plantId: plant.id };
  const snapshots = new Map();
  const deliveredCalls = [];
  let pendingCalls = [];

  function queueCalls(before, after) {
    for (const { name, trigger, collectionName, isCreateOnly } of triggers) {
      if (collectionName !== after.ref.parent.id || (isCreateOnly && before.exists)) continue;
      const data = isCreateOnly ? after : { before, after };
      pendingCalls.push({ name, run: () => trigger.run({ params, data }) });
    }
  }

  /** Queues the triggers of each document that has been created or updated since the last call. */
  async function collectChanges() {
    const results = await Promise.all(
      collectionNames.map((name) => plant.ref.collection(name).get()),
    );
    for (const after of results.flatMap((result) => result.docs)) {
      const before = snapshots.get(after.ref.path) ?? MISSING_SNAPSHOT;
      if (before.updateTime?.isEqual(after.updateTime)) continue;
      snapshots.set(after.ref.path, after);
      queueCalls(before, after);
    }
  }

  /** Delivers triggers, and those that they cause, until none is left. */
  async function deliverAll({ reorder = (calls) => calls, runCall = (call) => call.run() } = {}) {
    await collectChanges();
    while (pendingCalls.length > 0) {
      const calls = reorder(pendingCalls);
      pendingCalls = [];
      for (const call of calls) await runCall(call);
      deliveredCalls.push(...calls);
      await collectChanges();
    }
  }

  return {
    collectChanges,
    deliverAll,
    deliverReversed: () => deliverAll({ reorder: (calls) => calls.reverse() }),
    redeliverAll() {
      pendingCalls.push(...deliveredCalls.splice(0));
      return deliverAll();
    },
  };
}
