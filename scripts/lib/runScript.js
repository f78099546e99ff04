import { PrerequisiteError } from './prerequisites.js';

/**
 * Runs a script's `main({ addCleanup })`, then its cleanups in reverse order, also after an error
 * or Ctrl-C. The process exits with the number that `main` returns, 0 by default.
 */
export async function runScript(main) {
  const cleanups = [];
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });

  let exitCode;
  try {
    const addCleanup = (cleanup) => cleanups.push(cleanup);
    exitCode = await Promise.race([main({ addCleanup }), interruption]);
  } catch (error) {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    exitCode = 1;
  }
  while (cleanups.length > 0) await cleanups.pop()();
  process.exit(exitCode ?? 0);
}
