import { HOUR_MS, isNotVoided, sumBy } from '../common/index.js';

const MAX_BUCKET_COUNT = 12;

/**
 * Returns `{ start_at, end_at, good }` for each hour from `startAt` to `endAt`, without voided
 * entries. A range of 18 hours or more has buckets of several hours, so that a chart stays legible.
 */
export function buildHourlyOutput({ startAt, endAt, entries }) {
  const bucketHours = Math.max(1, Math.round((endAt - startAt) / HOUR_MS / MAX_BUCKET_COUNT));
  const bucketMs = bucketHours * HOUR_MS;
  const validEntries = entries.filter(isNotVoided);

  return Array.from({ length: Math.ceil((endAt - startAt) / bucketMs) }, (_, index) => {
    const bucketStartAt = startAt + index * bucketMs;
    const bucketEndAt = Math.min(bucketStartAt + bucketMs, endAt);
    const bucketEntries = validEntries.filter(
      (entry) => bucketStartAt <= entry.recorded_at && entry.recorded_at < bucketEndAt,
    );
    return {
      start_at: bucketStartAt,
      end_at: bucketEndAt,
      good: sumBy(bucketEntries, (entry) => entry.good),
    };
  });
}
