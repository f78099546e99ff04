import { HOUR_MS } from '@shiftmark/domain';
import {
  buildDowntime,
  buildEntry,
  buildSession,
  toTime,
} from '../../../test-utils/performanceRecords.js';
import { getReviewSubject } from '../../../utils/floor/reviewSubjects.js';
import {
  getOriginalQuantities,
  listRevisionChanges,
} from '../../../utils/floor/revisionHistory.js';
import { summarizeSession } from '../../../utils/floor/sessionSummaries.js';

describe('an entry edited from 480 to 84 to 48', () => {
  const entry = buildEntry('08:00', {
    good: 48,
    revisions: [{ previous: { good: 480 } }, { previous: { good: 84 } }],
  });

  test('lists each change with the value that it led to, newest first', () => {
    expect(listRevisionChanges(entry).map(({ changes }) => changes)).toEqual([
      [{ field: 'good', before: 84, after: 48 }],
      [{ field: 'good', before: 480, after: 84 }],
    ]);
  });

  test('has the first value as its original', () => {
    expect(getOriginalQuantities(entry)).toEqual({ good: 480 });
  });
});

describe('summarizeSession', () => {
  const session = buildSession('06:00', null);
  const summarize = (records) =>
    summarizeSession({
      session,
      entries: [],
      downtimeEvents: [],
      now: toTime('10:00'),
      ...records,
    });

  test('leaves voided records out', () => {
    const summary = summarize({
      entries: [buildEntry('07:00', { good: 5, status: 'voided' })],
      downtimeEvents: [buildDowntime('08:00', '09:00', { status: 'voided' })],
    });
    expect(summary).toMatchObject({ cards: [], stopDurations: { unplannedMs: 0 } });
  });

  test('ends a forgotten session at its last entry', () => {
    const entries = [buildEntry('09:00', { session_id: session.id, good: 5 })];
    expect(summarize({ entries, now: toTime('10:00', 3) }).durationMs).toBe(3 * HOUR_MS);
  });
});

describe('getReviewSubject', () => {
  const createItem = (operation) => ({
    source: 'kiosk',
    cause: 'invalid_data',
    operation_json: JSON.stringify({
      client_id: 'a',
      type: 'entry_recorded',
      occurred_at: 1,
      payload: {},
      ...operation,
    }),
  });

  test('keeps only the displayable fields of an invalid operation', () => {
    const payload = {
      good: -5,
      scrap: 'two',
      remarks: {},
      job_card_id: 'a/b',
      operator_id: 'priya',
    };
    expect(getReviewSubject(createItem({ payload })).fields).toEqual({
      good: -5,
      operator_id: 'priya',
    });
  });

  test('has no time for a number outside the range of dates', () => {
    expect(getReviewSubject(createItem({ occurred_at: 9e15 })).occurredAt).toBeNull();
  });
});
