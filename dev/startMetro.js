import { join } from 'node:path';
import { REPOSITORY_ROOT, startBackgroundProcess } from '../scripts/lib/backgroundProcess.js';
import { EMULATOR_PROJECT_ID } from '../scripts/lib/emulators.js';
import { getStackPorts } from '../scripts/lib/ports.js';

/** Starts Metro on the dev entry, for the emulators of `stackName`. `lanHost` opens it to a phone. */
export async function startMetro({ stackName, lanHost, addCleanup }) {
  const ports = getStackPorts(stackName);
  const host = lanHost ?? '127.0.0.1';
  const emulators = { projectId: EMULATOR_PROJECT_ID, host, ports, runId: Date.now().toString(36) };

  const metro = await startBackgroundProcess({
    program: 'expo',
    programArguments: [
      'start',
      'dev',
      '--dev-client',
      `--port=${ports.metro}`,
      lanHost ? '--lan' : '--localhost',
    ],
    env: {
      EXPO_PUBLIC_EMULATORS: JSON.stringify(emulators),
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_NO_WEB_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // With --localhost, Metro binds to the first address of "localhost".
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logPath: join(REPOSITORY_ROOT, `metro-${stackName}.log`),
    readyPattern: /Waiting on/,
    addCleanup,
  });
  return { ...metro, url: `http://${host}:${ports.metro}` };
}

/** Builds the browser bundle, so that the first page opens at once. It throws on a build error. */
export async function buildBrowserBundle(metroUrl) {
  const html = await (await fetch(metroUrl)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)?.[1];
  if (!bundlePath) throw new Error(`Metro served no bundle path:\n${html}`);
  const response = await fetch(new URL(bundlePath, metroUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the app:\n${body.slice(0, 2000)}`);
}
