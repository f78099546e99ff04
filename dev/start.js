import { initializeApp } from 'firebase-admin/app';
import { startEmulators } from '../scripts/lib/emulators.js';
import { runScript } from '../scripts/lib/runScript.js';
import { DEMO_ACCOUNTS, DEMO_APPROVAL_PIN, DEMO_PASSWORD } from './demoAccounts.js';
import { seedDemoPlants } from './seed/seedDemoPlants.js';
import { startSimulator } from './simulator/startSimulator.js';
import { buildBrowserBundle, startMetro } from './startMetro.js';

function printDirections(url) {
  console.log(`
Shiftmark is running. Ctrl-C stops it.

  All demo devices   ${url}
  Kiosk              ${url}/?device=kiosk
  Supervisor         ${url}/?device=supervisor

  Logins             ${Object.values(DEMO_ACCOUNTS)
    .map(({ email }) => email)
    .join('\n                     ')}
  Password           ${DEMO_PASSWORD}
  Approval PIN       ${DEMO_APPROVAL_PIN}
`);
}

/** The Auth emulator sends no mail. It logs each link, which this repeats for the developer. */
function printPasswordResetLinks(emulatorOutput) {
  emulatorOutput.on('data', (chunk) => {
    const [line] = String(chunk).match(/To reset the password for .*/) ?? [];
    if (line) console.log(line);
  });
}

runScript(async ({ addCleanup }) => {
  const stack = { stackName: 'dev', addCleanup };
  const lanHost = process.env.SHIFTMARK_LAN_HOST;

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators({ ...stack, host: lanHost ? '0.0.0.0' : undefined });
  const metro = await startMetro({ ...stack, lanHost });

  console.log('Seeding the demo plant and building the app…');
  initializeApp();
  const [demo] = await Promise.all([seedDemoPlants(), buildBrowserBundle(metro.url)]);
  const functionsUrl = `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${process.env.GCLOUD_PROJECT}/us-central1`;
  addCleanup(
    await startSimulator({
      plantRef: demo.plantRef,
      machineIds: demo.simulatedMachineIds,
      functionsUrl,
    }),
  );

  printDirections(metro.url);
  printPasswordResetLinks(emulators.output);
  metro.output.pipe(process.stdout);
  await Promise.race([emulators.exited, metro.exited]);
});
