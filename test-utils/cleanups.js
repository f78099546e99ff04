const cleanups = [];

/** Registers `cleanup` to run after the last test of the current file. */
export function addTestCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runTestCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
