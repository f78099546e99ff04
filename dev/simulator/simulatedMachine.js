import { randomInt } from 'node:crypto';
import { isJobCardOpen, MINUTE_MS, SECOND_MS } from '@shiftmark/domain';
import { fetchRecord, fetchRecords } from '../../functions/lib/firestoreReads.js';
import { createSignalBacklog, createSimulatedGateway } from './simulatedGateway.js';
import { createSimulatedKiosk } from './simulatedKiosk.js';

const SPEED_RATIO = 0.9;
const STOP_PROBABILITY_PER_TICK = 0.015;
const INITIAL_STOP_MS = 10 * MINUTE_MS;

const drawMinutes = (min, max) => randomInt(min * MINUTE_MS, max * MINUTE_MS);

async function fetchMachineRecords(plantRef, machineId) {
  const fetchWhere = (collectionName, field, value) =>
    fetchRecords(plantRef.collection(collectionName).where(field, '==', value));
  const openSessions = await fetchWhere('checkSessions', 'check_out_at', null);
  const session = openSessions.find((candidate) => candidate.machine_id === machineId);
  const reasons = await fetchWhere('reasons', 'kind', 'downtime');
  return {
    session,
    machine: await fetchRecord(plantRef.collection('machines').doc(machineId)),
    entries: await fetchWhere('productionEntries', 'session_id', session.id),
    reasons: reasons.filter((reason) => !reason.planned),
  };
}

/** Returns the session's card while it has parts left to make, else null. */
async function fetchCardInWork(plantRef, session) {
  const { check_out_at: checkOutAt } = await fetchRecord(
    plantRef.collection('checkSessions').doc(session.id),
  );
  const jobCard = await fetchRecord(plantRef.collection('jobCards').doc(session.job_card_id));
  const hasWork = isJobCardOpen(jobCard) && jobCard.qty_good < jobCard.qty_planned;
  return checkOutAt === null && hasWork ? jobCard : null;
}

/** Sends a machine's signals for its session so far, and returns `tick(now)`, which moves it on. */
export async function createSimulatedMachine({ plantRef, machineId, functionsUrl, initialState }) {
  const { machine, session, entries, reasons } = await fetchMachineRecords(plantRef, machineId);
  const kiosk = createSimulatedKiosk({ plantRef, machine, session });
  const postSignals = await createSimulatedGateway({ plantRef, machineId, functionsUrl });

  let tickedAt = Date.now();
  let state = initialState;
  let stoppedUntil = state === 'run' ? 0 : tickedAt + INITIAL_STOP_MS;
  let nextEntryAt = tickedAt + drawMinutes(0, 4);

  const backlog = createSignalBacklog({ entries, startAt: session.check_in_at, endAt: tickedAt });
  backlog.at(-1).state = state;
  let counter = backlog.at(-1).partCount;
  let loggedCount = counter;
  await postSignals(backlog);
  await kiosk.sendHeartbeat();

  async function advanceState(jobCard, now) {
    if (now < stoppedUntil) return;
    if (state === 'down') {
      await kiosk.explainOpenStop({ reason: reasons[randomInt(reasons.length)], now });
    }
    state = jobCard ? 'run' : 'idle';
    if (jobCard && Math.random() < STOP_PROBABILITY_PER_TICK) {
      state = 'down';
      stoppedUntil = now + drawMinutes(2, 7);
    }
  }

  async function logDueEntry(jobCard, now) {
    const good = Math.min(
      Math.floor(counter - loggedCount),
      jobCard.qty_planned - jobCard.qty_good,
    );
    if (now < nextEntryAt || good === 0) return;
    await kiosk.logGoodParts({ jobCard, good, now });
    loggedCount += good;
    nextEntryAt = now + drawMinutes(3, 6);
  }

  async function tick(now) {
    const elapsedSec = (now - tickedAt) / SECOND_MS;
    if (state === 'run') counter += (SPEED_RATIO * elapsedSec) / machine.ideal_cycle_sec;
    tickedAt = now;

    const jobCard = await fetchCardInWork(plantRef, session);
    await advanceState(jobCard, now);
    await postSignals([{ state, partCount: Math.floor(counter), ts: now }]);
    await kiosk.sendHeartbeat();
    if (jobCard) await logDueEntry(jobCard, now);
  }

  return { tick };
}
