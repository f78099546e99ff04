import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { REPOSITORY_ROOT, startBackgroundProcess } from './backgroundProcess.js';
import { getStackPorts } from './ports.js';
import { assertPortsFree, assertProgramRuns } from './prerequisites.js';

export const EMULATOR_PROJECT_ID = 'demo-shiftmark';
const LOOPBACK_HOST = '127.0.0.1';
const SECRETS_PATH = join(REPOSITORY_ROOT, 'functions/.secret.local');

function writeEmulatorConfig(stackName, ports, host) {
  const { firestore, functions } = JSON.parse(readFileSync(join(REPOSITORY_ROOT, 'firebase.json')));
  const emulators = { ui: { enabled: false }, singleProjectMode: false };
  for (const name of ['hub', 'logging', 'eventarc', 'tasks']) {
    emulators[name] = { host: LOOPBACK_HOST, port: ports[name] };
  }
  emulators.auth = { host, port: ports.auth };
  emulators.functions = { host, port: ports.functions };
  emulators.firestore = { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket };

  // The emulator runs functions on the local Node, and firebase-tools 14 accepts up to nodejs22.
  const config = { firestore, functions: { ...functions, runtime: 'nodejs22' }, emulators };
  const configPath = join(REPOSITORY_ROOT, `firebase.${stackName}.local.json`);
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

/** The Functions emulator reads this file as it starts its process. */
function writeMissingSecrets() {
  if (!existsSync(SECRETS_PATH)) {
    writeFileSync(SECRETS_PATH, `FACE_TEMPLATE_SECRET=${randomBytes(32).toString('hex')}\n`);
  }
}

/** Points this process and its children at a stack's emulators, with the emulators' secrets. */
function setEmulatorEnvironment(stackName) {
  process.loadEnvFile(SECRETS_PATH);

  const ports = getStackPorts(stackName);
  Object.assign(process.env, {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK_HOST}:${ports.hub}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators of a stack. All functions share one process
 * and run one at a time, which avoids a cold start of several seconds for each function.
 */
export async function startEmulators({ stackName, host = LOOPBACK_HOST, addCleanup }) {
  const ports = getStackPorts(stackName);
  await assertPortsFree(ports);
  await assertProgramRuns('java', '-version', 'Install Java 17 or later.');
  await assertProgramRuns('firebase', '--version', 'Run: npm install -g firebase-tools@14');

  writeMissingSecrets();
  const emulators = await startBackgroundProcess({
    program: 'firebase',
    programArguments: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${writeEmulatorConfig(stackName, ports, host)}`,
      `--inspect-functions=${ports.inspector}`,
    ],
    env: {
      METADATA_SERVER_DETECTION: 'none',
      NODE_OPTIONS: `--import=${pathToFileURL(join(REPOSITORY_ROOT, 'scripts/lib/disableKeepAlive.js'))}`,
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      npm_config_offline: 'true',
    },
    logPath: join(REPOSITORY_ROOT, `emulators-${stackName}.log`),
    readyPattern: /All emulators ready/,
    addCleanup,
  });
  setEmulatorEnvironment(stackName);
  return emulators;
}

/** Uses the test stack that `npm run emulators` keeps running, or starts one for this script. */
export async function ensureTestEmulators({ addCleanup }) {
  const hubUrl = `http://${LOOPBACK_HOST}:${getStackPorts('test').hub}/emulators`;
  const isRunning = await fetch(hubUrl, { signal: AbortSignal.timeout(5000) }).then(
    (response) => response.ok,
    () => false,
  );
  if (isRunning) setEmulatorEnvironment('test');
  else await startEmulators({ stackName: 'test', addCleanup });
}

/** Runs `write` with Firestore triggers off, for bulk data whose totals are computed afterwards. */
export async function runWithoutTriggers(write) {
  const hubUrl = `http://${process.env.FIREBASE_EMULATOR_HUB}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await write();
  } finally {
    await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
