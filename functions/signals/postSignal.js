import { buffer } from 'node:stream/consumers';
import { MAX_SIGNALS_PER_REQUEST, parseSignalBody, SECOND_MS } from '@shiftmark/domain';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ValidationError } from 'yup';
import { ingestSignals } from './ingestSignals.js';
import { fetchKeyOwner, hashSignalKey } from './signalKeys.js';
import { createKeyRefusal, SignalRefusal } from './SignalRefusal.js';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_REQUESTS_PER_MINUTE = 120;

const rateLimiter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });

function assertPostMethod(request) {
  if (request.method !== 'POST') {
    throw new SignalRefusal(405, 'The method must be POST.', { headers: { Allow: 'POST' } });
  }
}

function assertBodySize(byteCount) {
  if (byteCount > MAX_BODY_BYTES) {
    throw new SignalRefusal(413, `The body must not exceed ${MAX_BODY_BYTES} bytes.`);
  }
}

async function authenticateMachine(firestore, request) {
  const key = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!key) throw createKeyRefusal('The Authorization header must be "Bearer <machine key>".');

  const keyHash = hashSignalKey(key);
  await rateLimiter.consume(keyHash).catch(({ msBeforeNext }) => {
    throw new SignalRefusal(429, `A key allows ${MAX_REQUESTS_PER_MINUTE} requests a minute.`, {
      headers: { 'Retry-After': String(Math.ceil(msBeforeNext / SECOND_MS)) },
    });
  });

  const owner = await fetchKeyOwner(firestore, keyHash);
  if (!owner) throw createKeyRefusal('The machine key is unknown, replaced or revoked.');
  return owner;
}

/** Gateways often omit Content-Type. The runtime then leaves the body unread, with no `rawBody`. */
async function readJsonBody(request) {
  const body = request.rawBody ?? (await buffer(request));
  assertBodySize(body.length);
  try {
    return JSON.parse(body);
  } catch {
    throw new SignalRefusal(400, 'body must be valid JSON.', { field: 'body' });
  }
}

function parseSignals(body, now) {
  if (Array.isArray(body) && body.length > MAX_SIGNALS_PER_REQUEST) {
    throw new SignalRefusal(413, `The body must not exceed ${MAX_SIGNALS_PER_REQUEST} signals.`);
  }
  try {
    return parseSignalBody(body, now);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path || 'body';
    throw new SignalRefusal(400, `${field} ${error.message}.`, { field });
  }
}

async function storeRequestSignals(request) {
  assertPostMethod(request);
  assertBodySize(Number(request.headers['content-length']));
  const firestore = getFirestore();
  const { plant_id: plantId, machine_id: machineId } = await authenticateMachine(
    firestore,
    request,
  );

  const now = Date.now();
  const signals = parseSignals(await readJsonBody(request), now);
  if (signals.some((signal) => signal.machine_id !== machineId)) {
    throw createKeyRefusal(`The machine key belongs to machineId "${machineId}" only.`);
  }

  const plantRef = firestore.doc(`plants/${plantId}`);
  const storedCount = await ingestSignals({ plantRef, machineId, signals, now });
  return { stored: storedCount, duplicates: signals.length - storedCount };
}

/** The HTTPS endpoint for machine signals. `docs/signals.md` describes its protocol. */
export const postSignal = onRequest(
  { invoker: 'public', timeoutSeconds: 120 },
  async (request, response) => {
    try {
      response.json(await storeRequestSignals(request));
    } catch (error) {
      if (!(error instanceof SignalRefusal)) throw error;
      response.status(error.status).set(error.headers);
      response.json({ error: error.message, field: error.field });
    }
  },
);
