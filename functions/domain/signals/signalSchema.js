import { parseISO } from 'date-fns';
import { array, mixed, number, object, string } from 'yup';
import { DAY_MS, MINUTE_MS } from '../common/index.js';

export const SIGNAL_STATES = ['run', 'idle', 'down'];
export const MAX_SIGNALS_PER_REQUEST = 500;

/** Raw signals expire after this time, and an older one can no longer be placed among them. */
export const SIGNAL_RETENTION_MS = 30 * DAY_MS;

/** A signal from the future would outrank every real one until its time came. */
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

const ISO_WITH_OFFSET =
  /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}(:\d{2}([.,]\d+)?)?(Z|[+-]\d{2}(:?\d{2})?)$/;

/** Returns the epoch milliseconds of a signal's `ts`, or NaN when it has another format. */
function parseSignalTime(ts) {
  if (Number.isSafeInteger(ts)) return ts;
  return typeof ts === 'string' && ISO_WITH_OFFSET.test(ts) ? parseISO(ts).getTime() : NaN;
}

function describeTimeError(ts, now) {
  const time = parseSignalTime(ts);
  if (Number.isNaN(time)) return 'must be ISO 8601 with an offset, or integer epoch milliseconds';
  if (time > now + MAX_CLOCK_LEAD_MS) return 'is more than 5 minutes ahead of the server clock';
  if (time < now - SIGNAL_RETENTION_MS) {
    return 'is more than 30 days old; check the clock, and send epoch milliseconds, not seconds';
  }
  return null;
}

const MACHINE_ID_MESSAGE = 'must be a non-empty string';
const STATE_MESSAGE = `must be one of ${SIGNAL_STATES.join(', ')}`;
const PART_COUNT_MESSAGE = `must be an integer from 0 to ${Number.MAX_SAFE_INTEGER}`;
const SIGNAL_MESSAGE = 'must be a JSON object with machineId, state, partCount and ts';

const signalSchema = object({
  machineId: string().typeError(MACHINE_ID_MESSAGE).required(MACHINE_ID_MESSAGE),
  state: mixed().oneOf(SIGNAL_STATES, STATE_MESSAGE).required(STATE_MESSAGE),
  partCount: number()
    .typeError(PART_COUNT_MESSAGE)
    .integer(PART_COUNT_MESSAGE)
    .min(0, PART_COUNT_MESSAGE)
    .max(Number.MAX_SAFE_INTEGER, PART_COUNT_MESSAGE)
    .required(PART_COUNT_MESSAGE),
  ts: mixed()
    .nullable()
    .test('signalTime', (ts, { options, createError }) => {
      const message = describeTimeError(ts, options.context.now);
      return message === null || createError({ message });
    }),
})
  .typeError(SIGNAL_MESSAGE)
  .required(SIGNAL_MESSAGE);

const signalBatchSchema = array(signalSchema).min(1, 'must hold at least one signal');

/**
 * Validates the body of `postSignal`, one signal or an array, and returns its signals with their
 * stored field names. Throws a Yup ValidationError whose `path` names the field.
 */
export function parseSignalBody(body, now) {
  const schema = Array.isArray(body) ? signalBatchSchema : signalSchema;
  schema.validateSync(body, { strict: true, context: { now } });
  return [body].flat().map(({ machineId, state, partCount, ts }) => ({
    machine_id: machineId,
    state,
    part_count: partCount,
    ts: parseSignalTime(ts),
  }));
}
