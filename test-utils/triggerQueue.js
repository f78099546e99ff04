import * as recordTriggers from '../functions/records/index.js';

const MISSING_SNAPSHOT = { data: () => undefined };

const TRIGGER_CALLS = {
  checkSessions: (change, params) => recordTriggers.onSessionWritten.run({ params, data: change }),
  productionEntries: (change, params) =>
    recordTriggers.onEntryWritten.run({ params, data: change }),
  downtimeEvents: (change, params) =>
    recordTriggers.onDowntimeWritten.run({ params, data: change }),
  kioskEvents: ({ before, after }, params) =>
    !before.exists && recordTriggers.onKioskEventCreated.run({ params, data: after }),
};

/**
 * Runs the record triggers in this process, for a plant in the project without triggers, so that a
 * test decides when, in which order and how often they are delivered.
 */
export function createTriggerQueue(plant) {
  const snapshots = new Map();
  const deliveredCalls = [];
  let pendingCalls = [];

  /** Queues a trigger for each document that has changed since the last call. */
  async function collectChanges() {
    const collectionNames = Object.keys(TRIGGER_CALLS);
    const results = await Promise.all(
      collectionNames.map((name) => plant.ref.collection(name).get()),
    );
    for (const after of results.flatMap((result) => result.docs)) {
      const before = snapshots.get(after.ref.path) ?? MISSING_SNAPSHOT;
      if (before.updateTime?.isEqual(after.updateTime)) continue;
      snapshots.set(after.ref.path, after);
      const callTrigger = TRIGGER_CALLS[after.ref.parent.id];
      pendingCalls.push(() => callTrigger({ before, after }, { plantId: plant.id }));
    }
  }

  /** Delivers triggers, and those that they cause, until none is left. */
  async function deliverAll({ reorder = (calls) => calls } = {}) {
    await collectChanges();
    while (pendingCalls.length > 0) {
      const calls = reorder(pendingCalls);
      pendingCalls = [];
      for (const call of calls) await call();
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
