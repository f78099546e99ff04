import { execa } from 'execa';
import { ensureTestEmulators } from './lib/emulators.js';
import { runScript } from './lib/runScript.js';

runScript(async ({ addCleanup }) => {
  await ensureTestEmulators({ addCleanup });
  const options = { preferLocal: true, stdio: 'inherit', reject: false };
  const { failed } = await execa('jest', process.argv.slice(2), options);
  return failed ? 1 : 0;
});
