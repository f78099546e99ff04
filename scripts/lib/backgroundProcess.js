import { createWriteStream } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { PrerequisiteError } from './prerequisites.js';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Starts a long-running program with its output in `logPath`, and resolves once the output matches
 * `readyPattern`. The program has its own process group: Ctrl-C reaches only the parent, whose
 * cleanup then stops the program once, in order.
 */
export async function startBackgroundProcess({
  program,
  programArguments,
  env,
  logPath,
  readyPattern,
  addCleanup,
}) {
  const subprocess = execa(program, programArguments, {
    cwd: REPOSITORY_ROOT,
    env,
    preferLocal: true,
    detached: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
    // The Firebase CLI waits up to 60 s for queued triggers. Killing it would orphan Firestore's JVM.
    forceKillAfterDelay: 120_000,
  });
  addCleanup(async () => {
    subprocess.kill('SIGTERM');
    await subprocess;
  });
  subprocess.all.pipe(createWriteStream(logPath));

  const exited = subprocess.then(() => {
    throw new PrerequisiteError(`"${program}" exited unexpectedly. See ${logPath}.`);
  });
  const ready = new Promise((resolve) => {
    subprocess.all.on('data', (chunk) => readyPattern.test(String(chunk)) && resolve());
  });
  await Promise.race([ready, exited]);
  return { exited, output: subprocess.all };
}
