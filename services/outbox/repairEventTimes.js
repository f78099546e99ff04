import { isPlausibleTime } from '@shiftmark/domain';
import { MAX_CLOCK_GAP_MS } from '../kiosk/correctedClock.js';
import { ITEM_STATUSES } from './outboxItems.js';

/**
 * Checks pending `items` against a `clock` that the server has just calibrated, and returns the
 * changes for each id. An estimated or future time is worked out again from the device's reading
 * at the time. One that stays in the future is impossible and goes to review.
 */
export function repairEventTimes(items, clock) {
  const now = clock.last_time;
  const isFuture = (time) => time > now && !isPlausibleTime(time, now);
  const isPossible = (time) => !isFuture(time) && time > now - MAX_CLOCK_GAP_MS;
  // Each reset starts a new offset, and only readings since the last one are on today's scale.
  const lastOffset = items.at(-1)?.clock_offset_ms;

  const changesById = {};
  let previousTime = 0;
  for (const item of items) {
    const time = item.operation.occurred_at;
    const measuredTime = time - item.clock_offset_ms + clock.offset_ms;
    const isSuspect =
      isFuture(time) || (item.is_time_estimated && item.clock_offset_ms === lastOffset);

    if (isSuspect && isPossible(measuredTime)) {
      previousTime = Math.max(previousTime, measuredTime);
      changesById[item.id] = {
        operation: { ...item.operation, occurred_at: previousTime },
        clock_offset_ms: clock.offset_ms,
        is_time_estimated: false,
      };
    } else if (isFuture(time)) {
      changesById[item.id] = { status: ITEM_STATUSES.refused, review_cause: 'impossible_time' };
    } else {
      previousTime = time;
    }
  }
  return changesById;
}
