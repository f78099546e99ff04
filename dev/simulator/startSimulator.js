import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@shiftmark/domain';
import { createSimulatedMachine } from './simulatedMachine.js';

const TICK_INTERVAL_MS = 45 * SECOND_MS;

// So that Live shows each status as soon as the demo starts. The other machines start running.
const INITIAL_STATES = ['run', 'run', 'run', 'run', 'idle', 'down'];

async function runMachine(machine, initialDelayMs, signal) {
  const wait = (delayMs) => sleep(delayMs, true, { signal }).catch(() => false);
  let delayMs = initialDelayMs;
  while (await wait(delayMs)) {
    await machine.tick(Date.now()).catch((error) => {
      if (!signal.aborted) console.warn(`The simulator skipped a step: ${error.message}`);
    });
    delayMs = TICK_INTERVAL_MS;
  }
}

/**
 * Plays the gateway and the kiosk of each machine in `machineIds`, which must have an open
 * session with a card. Resolves, once each has signalled, to a function that stops them.
 */
export async function startSimulator({ plantRef, machineIds, functionsUrl }) {
  const machines = [];
  for (const [index, machineId] of machineIds.entries()) {
    const initialState = INITIAL_STATES[index] ?? 'run';
    machines.push(
      await createSimulatedMachine({ plantRef, machineId, functionsUrl, initialState }),
    );
  }

  // The Functions emulator runs one request at a time, so the machines take turns.
  const controller = new AbortController();
  const runs = machines.map((machine, index) =>
    runMachine(machine, (TICK_INTERVAL_MS * (index + 1)) / machines.length, controller.signal),
  );
  return async function stopSimulator() {
    controller.abort();
    await Promise.all(runs);
  };
}
