import { isNotVoided } from '../common/index.js';

const NO_EXPLANATION = { reason_id: null, planned: false };

const getEndAt = (event) => event.end_at ?? Infinity;
const isDown = (signal) => signal.state === 'down';
const coversTime = (event, ts) => event.start_at <= ts && ts < getEndAt(event);
const getExplanation = ({ reason_id, planned }) => ({ reason_id, planned });

/** Signals never change the times of a closed event that a supervisor has set. */
function followsSignals(event) {
  const isRetimed = event.revisions?.some(
    ({ previous }) => 'start_at' in previous || 'end_at' in previous,
  );
  const isFinal = event.status === 'voided' || (isRetimed && event.end_at !== null);
  return event.source === 'signal' && !isFinal;
}

function createEvent(startAt, endAt, explanation) {
  return {
    source: 'signal',
    start_at: startAt,
    end_at: endAt === Infinity ? null : endAt,
    ...explanation,
  };
}

function findNextEvent(events, ts) {
  return events
    .filter((event) => event.start_at > ts)
    .sort((first, second) => first.start_at - second.start_at)[0];
}

function applyDownSignal(events, signal, { affected, endAt }) {
  if (events.some((event) => coversTime(event, signal.ts))) return;

  const recovery = affected.find((later) => later.ts > signal.ts && !isDown(later));
  const stopEndAt = recovery?.ts ?? endAt;
  const nextEvent = findNextEvent(events, signal.ts);

  if (!nextEvent || nextEvent.start_at > stopEndAt) {
    events.push(createEvent(signal.ts, stopEndAt, NO_EXPLANATION));
  } else if (followsSignals(nextEvent)) {
    nextEvent.start_at = signal.ts;
  } else {
    const explanation = nextEvent.status === 'voided' ? NO_EXPLANATION : getExplanation(nextEvent);
    events.push(createEvent(signal.ts, nextEvent.start_at, explanation));
  }
}

function applyRecoverySignal(events, signal, { stored }) {
  const event = events.find((other) => followsSignals(other) && coversTime(other, signal.ts));
  if (!event) return;

  // A late recovery splits the stop when the machine has reported `down` again since.
  const laterDown = stored.find((later) => later.ts > signal.ts && isDown(later));
  if (laterDown && coversTime(event, laterDown.ts)) {
    events.push(createEvent(laterDown.ts, getEndAt(event), getExplanation(event)));
  }
  event.end_at = signal.ts;
}

export function affectsDowntime(signalWindow) {
  return signalWindow.affected.some(isDown);
}

/**
 * Applies the added signals to `downtimeEvents`, the stored ones that touch the window. Returns
 * the signal events to create, and the `{ id, start_at, end_at }` of those whose times change.
 */
export function planSignalDowntime(downtimeEvents, signalWindow) {
  const storedEvents = downtimeEvents.filter(
    (event) => isNotVoided(event) || event.end_at !== null,
  );
  const events = storedEvents.map((event) => ({ ...event }));
  for (const signal of signalWindow.added) {
    const applySignal = isDown(signal) ? applyDownSignal : applyRecoverySignal;
    applySignal(events, signal, signalWindow);
  }

  const hasOtherTimes = (event, index) =>
    event.start_at !== storedEvents[index].start_at || event.end_at !== storedEvents[index].end_at;
  return {
    created: events.slice(storedEvents.length),
    retimed: events
      .slice(0, storedEvents.length)
      .filter(hasOtherTimes)
      .map(({ id, start_at, end_at }) => ({ id, start_at, end_at })),
  };
}
