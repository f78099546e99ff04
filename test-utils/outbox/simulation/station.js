import { selectAllItems } from '../../../redux/kiosk/index.js';
import { getItemSequence } from '../../../services/outbox/outboxItems.js';
import { ITEM_ROW_PREFIX } from '../../../services/outbox/outboxStorage.js';
import { startSyncedKiosk } from '../syncedKiosk.js';

/**
 * One machine of the simulation. It notes in `ledger.confirmed` each operation that its kiosk
 * confirmed, and in `ledger.interruptedIds` each that reached the disk as the app was killed.
 */
export async function startStation(plant, machineId, ledger) {
  const kiosk = await startSyncedKiosk(plant, machineId);
  let isKilled = false;
  let onKill = () => {};

  function kill() {
    kiosk.kill();
    isKilled = true;
    onKill();
  }

  async function restartIfKilled() {
    while (isKilled) {
      isKilled = false;
      await raceWithKill(kiosk.restart());
    }
  }

  function raceWithKill(promise) {
    const killed = new Promise((resolve) => {
      onKill = () => resolve({ outcome: 'killed' });
    });
    return Promise.race([promise, killed]);
  }

  function noteInterruptedRows(previousKeys) {
    for (const key of kiosk.storage.rows.keys()) {
      const isNewItem = key.startsWith(ITEM_ROW_PREFIX) && !previousKeys.has(key);
      if (isNewItem) ledger.interruptedIds.add(key.slice(ITEM_ROW_PREFIX.length));
    }
  }

  async function runAction(action) {
    const previousKeys = new Set(kiosk.storage.rows.keys());
    const lastSequence = Math.max(0, ...kiosk.select(selectAllItems).map(getItemSequence));
    const { outcome } = await raceWithKill(kiosk.dispatch(action));
    if (outcome === 'killed') noteInterruptedRows(previousKeys);
    if (outcome !== 'saved') return;
    for (const item of kiosk.select(selectAllItems)) {
      if (getItemSequence(item) > lastSequence) ledger.confirmed.set(item.id, item);
    }
  }

  return { kiosk, machineId, kill, restartIfKilled, runAction, recoveries: [] };
}
