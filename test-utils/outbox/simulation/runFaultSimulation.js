import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_QUANTITY, MINUTE_MS, OPEN_CARD_STATUSES, SECOND_MS } from '@shiftmark/domain';
import { createSeededRandom } from '../../../dev/seed/seededRandom.js';
import * as rollupTriggers from '../../../functions/performance/index.js';
import * as recordTriggers from '../../../functions/records/index.js';
import { createStaffAccount } from '../../testAccounts.js';
import { createWorkingPlant } from '../../testPlant.js';
import { createTriggerQueue } from '../../triggerQueue.js';
import { waitUntil } from '../../waitUntil.js';
import { FAULTS } from './faults.js';
import {
  fetchServerState,
  findConsistencyViolations,
  findDeliveryViolations,
  findReportViolations,
  isOperationStored,
} from './invariants.js';
import { chooseOperatorAction } from './operatorSteps.js';
import { startStation } from './station.js';

const STATION_COUNT = 3;
const OPERATOR_COUNT = 6;
const OPEN_CARD_COUNT = 6;
const STEP_INTERVAL_MS = 30;
const STEPS_PER_ROUND = 50;
const MAX_STEPS_PER_OPERATION = 10;
const POLL_INTERVAL_MS = 500;
const SETTLE_OPTIONS = { timeoutMs: 10 * MINUTE_MS, intervalMs: POLL_INTERVAL_MS };
const EMULATOR_TRIGGER_TIMEOUT_MS = 20 * SECOND_MS;
const GRPC_UNKNOWN_CODE = 2;

/** The emulator applies a commit and answers UNKNOWN when a listener's connection is cut meanwhile. */
function ignoreListenerRace(error) {
  if (error.code !== GRPC_UNKNOWN_CODE) throw error;
}

const createMany = (count, create) => Promise.all(Array.from({ length: count }, create));

async function countRecords(query) {
  return (await query.count().get()).data().count;
}

async function replaceClosedCards(plant) {
  const openCards = plant.ref.collection('jobCards').where('status', 'in', OPEN_CARD_STATUSES);
  const fields = { work_order_id: plant.workOrder.id, qty_planned: MAX_QUANTITY };
  const missingCount = OPEN_CARD_COUNT - (await countRecords(openCards));
  await createMany(missingCount, () => plant.addRecord('jobCards', fields));
}

/**
 * Waits for the Functions emulator, which runs one trigger at a time, and then delivers each trigger
 * a second time, newest first. Firebase promises at least one delivery, in any order. The emulator
 * alone does not: it drops the triggers of a commit during which a listener's connection is cut.
 */
async function deliverTriggers({ plant, triggers }) {
  const events = plant.ref.collection('kioskEvents').where('applied_at', '==', null);
  const deadline = Date.now() + EMULATOR_TRIGGER_TIMEOUT_MS;
  while ((await countRecords(events)) > 0 && Date.now() < deadline) await sleep(POLL_INTERVAL_MS);
  await triggers.deliverAll({
    reorder: (calls) => calls.reverse(),
    runCall: (call) => waitUntil(call.run),
  });
}

async function createSimulation({ seed, hasIdempotencyCheck }) {
  const plant = await createWorkingPlant();
  await plant.updateRecord('jobCards', plant.jobCard.id, { qty_planned: MAX_QUANTITY });
  await replaceClosedCards(plant);
  const operators = await createMany(OPERATOR_COUNT, () => plant.addRecord('operators'));
  const machines = await createMany(STATION_COUNT, () => plant.addRecord('machines'));
  const ledger = { confirmed: new Map(), interruptedIds: new Set(), corruptedIds: new Set() };
  return {
    plant,
    operators,
    ledger,
    hasIdempotencyCheck,
    triggers: createTriggerQueue(plant, { ...recordTriggers, ...rollupTriggers }),
    random: createSeededRandom(seed),
    supervisor: await createStaffAccount(plant, 'supervisor'),
    admin: await createStaffAccount(plant, 'admin'),
    stations: await Promise.all(machines.map(({ id }) => startStation(plant, id, ledger))),
    stepIndex: 0,
    injectedFaults: [],
  };
}

async function recoverStation(station, stepIndex) {
  const dueRecoveries = station.recoveries.filter((recovery) => recovery.stepIndex <= stepIndex);
  station.recoveries = station.recoveries.filter((recovery) => recovery.stepIndex > stepIndex);
  for (const { recover } of dueRecoveries) await waitUntil(recover);
  await station.restartIfKilled();
}

/** Every kind of fault comes once before any comes again. One that cannot apply waits its turn. */
async function injectFault(simulation, station, faultQueue, faultNames) {
  if (faultQueue.length === 0) faultQueue.push(...simulation.random.shuffleItems(faultNames));
  const name = faultQueue.shift();
  const result = Promise.resolve(FAULTS[name](simulation, station));
  const wasApplied = (await result.catch(ignoreListenerRace)) !== false;
  (wasApplied ? simulation.injectedFaults : faultQueue).push(name);
}

async function runSteps(simulation, { operationCount, faultCount, faultNames, onProgress }) {
  const { plant, random, ledger, stations, injectedFaults } = simulation;
  const faultQueue = [];
  while (ledger.confirmed.size < operationCount || injectedFaults.length < faultCount) {
    simulation.stepIndex += 1;
    assert.ok(
      simulation.stepIndex < operationCount * MAX_STEPS_PER_OPERATION,
      `The run is stuck at ${ledger.confirmed.size} operations and ${injectedFaults.length} faults.`,
    );
    const station = random.drawItem(stations);
    await recoverStation(station, simulation.stepIndex);
    await station.runAction(chooseOperatorAction(simulation, station.kiosk));

    const dueFaultCount = Math.min(1, ledger.confirmed.size / operationCount) * faultCount;
    if (injectedFaults.length < dueFaultCount) {
      await injectFault(simulation, station, faultQueue, faultNames);
    }
    if (simulation.stepIndex % STEPS_PER_ROUND === 0) {
      await replaceClosedCards(plant).catch(ignoreListenerRace);
      await deliverTriggers(simulation);
      onProgress({ operationCount: ledger.confirmed.size, faultCount: injectedFaults.length });
    }
    await sleep(STEP_INTERVAL_MS);
  }
}

async function drainStation(station) {
  const { kiosk } = station;
  Object.assign(kiosk.storageFaults, { readFailureCount: 0, writeFailureCount: 0, onWrite: null });
  await recoverStation(station, Infinity);
  // A fault that is still armed can kill the app during the drain.
  await waitUntil(async () => {
    await station.restartIfKilled();
    kiosk.setOnline(true);
    await kiosk.waitUntilSent({ timeoutMs: 2000 });
  }, SETTLE_OPTIONS);
}

async function waitForConsistency(simulation) {
  let violations;
  await waitUntil(
    async () => {
      await deliverTriggers(simulation);
      violations = [
        ...findConsistencyViolations(simulation, await fetchServerState(simulation)),
        ...(await findReportViolations(simulation)),
      ];
      assert.equal(violations.length, 0);
    },
    { ...SETTLE_OPTIONS, timeoutMs: 3 * MINUTE_MS },
  ).catch((error) => {
    if (!(error instanceof assert.AssertionError)) throw error;
  });
  return violations;
}

/**
 * Drives three real kiosks and a supervisor against the emulators until `operationCount` operations
 * are confirmed and `faultCount` faults injected. `seed` fixes the choices, not the network's timing.
 */
export async function runFaultSimulation({
  seed,
  operationCount,
  faultCount,
  faultNames = Object.keys(FAULTS),
  hasIdempotencyCheck = true,
  onProgress = () => {},
}) {
  const simulation = await createSimulation({ seed, hasIdempotencyCheck });
  const { ledger, stations } = simulation;
  await runSteps(simulation, { operationCount, faultCount, faultNames, onProgress });
  await Promise.all(stations.map(drainStation));

  const server = await fetchServerState(simulation);
  const violations = findDeliveryViolations(simulation, server);
  if (violations.length === 0) violations.push(...(await waitForConsistency(simulation)));
  stations.forEach((station) => station.kill());

  const confirmedItems = [...ledger.confirmed.values()];
  return {
    violations,
    injectedFaults: simulation.injectedFaults,
    confirmedCount: confirmedItems.length,
    storedCount: confirmedItems.filter((item) => isOperationStored(server, item.operation)).length,
    reviewCauses: confirmedItems.flatMap(({ id }) => server.reviewItems[id]?.cause ?? []),
    corruptedCount: ledger.corruptedIds.size,
    interruptedCount: ledger.interruptedIds.size,
  };
}
