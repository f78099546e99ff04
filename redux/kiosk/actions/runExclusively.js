const lastTasks = new WeakMap();

/** Runs `task` after the store's earlier tasks, so that a second tap sees what the first did. */
export function runExclusively(getState, task) {
  const result = (lastTasks.get(getState) ?? Promise.resolve()).then(task, task);
  lastTasks.set(getState, result);
  return result;
}
