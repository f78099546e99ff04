import pLimit from 'p-limit';

const queuesByStore = new WeakMap();

/** Runs `task` after the store's earlier tasks, so that a second tap sees what the first did. */
export function runExclusively(getState, task) {
  if (!queuesByStore.has(getState)) queuesByStore.set(getState, pLimit(1));
  return queuesByStore.get(getState)(task);
}
