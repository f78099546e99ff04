/** Returns a function that runs async tasks one at a time, and returns each task's own promise. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
