import { startEmulators } from './lib/emulators.js';
import { runScript } from './lib/runScript.js';

runScript(async ({ addCleanup }) => {
  const { exited } = await startEmulators({ stackName: 'test', addCleanup });
  console.log(`Test emulators are ready (pid ${process.pid}). "npm test" uses them until Ctrl-C.`);
  await exited;
});
