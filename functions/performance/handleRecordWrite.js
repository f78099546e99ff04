import { isDeepStrictEqual } from 'node:util';
import { canSessionTimeOut, DAY_MS, MAX_REPORT_DAYS } from '@shiftmark/domain';
import { fetchRecord } from '../lib/firestoreReads.js';
import { fetchPlantCalendar } from '../lib/plantCalendar.js';
import { refreshRollups, ROLLUP_PARTS } from './refreshRollups.js';
import { SUMMARIZED_ENTRY_FIELDS } from './sourceRecords.js';

// Bounds the work that one record with an absurd start time can cause.
const MAX_REFRESH_MS = MAX_REPORT_DAYS * DAY_MS;

/** For each source collection: the part that it feeds, the fields that matter, and its time. */
const SOURCE_RULES = {
  productionEntries: {
    part: ROLLUP_PARTS.output,
    fields: ['session_id', ...SUMMARIZED_ENTRY_FIELDS],
    getTimes: (entry) => [entry.recorded_at, entry.recorded_at],
  },
  checkSessions: {
    part: ROLLUP_PARTS.time,
    fields: ['operator_id', 'check_in_at', 'check_out_at', 'close_reason'],
    getTimes: (session) => [session.check_in_at, session.check_out_at],
  },
  downtimeEvents: {
    part: ROLLUP_PARTS.time,
    fields: ['session_id', 'start_at', 'end_at', 'reason_id', 'planned', 'source', 'status'],
    getTimes: (event) => [event.start_at, event.end_at],
  },
  runIntervals: {
    part: ROLLUP_PARTS.time,
    fields: ['start_at', 'end_at'],
    getTimes: (interval) => [interval.start_at, interval.end_at],
  },
};

function hasRelevantChange(rule, before, after) {
  return ['machine_id', ...rule.fields].some(
    (field) => !isDeepStrictEqual(before?.[field], after?.[field]),
  );
}

function listRecordWindows({ calendar, rule, record, now }) {
  const [startAt, storedEndAt] = rule.getTimes(record);
  if (!record.machine_id || !Number.isFinite(startAt)) return [];
  const endAt = Math.max(startAt + 1, storedEndAt ?? now);
  return calendar.listWindowsBetween(Math.max(startAt, endAt - MAX_REFRESH_MS), endAt);
}

/** An entry or downtime can move the last activity, and so the end, of a timed-out session. */
async function fetchTimeoutSessions({ plantRef, records, now }) {
  const sessionIds = new Set(records.map((record) => record.session_id).filter(Boolean));
  const sessions = await Promise.all(
    [...sessionIds].map((id) => fetchRecord(plantRef.collection('checkSessions').doc(id))),
  );
  return sessions.filter((session) => session?.check_out_at && canSessionTimeOut({ session, now }));
}

/**
 * Refreshes the rollups that one write to a source collection affects, before and after it.
 * `before` and `after` are records or null, and `writtenAt` is the write's commit time.
 */
export async function handleRecordWrite({
  plantRef,
  collectionName,
  before,
  after,
  writtenAt,
  now,
}) {
  const rule = SOURCE_RULES[collectionName];
  if (!hasRelevantChange(rule, before, after)) return;

  const records = [before, after].filter(Boolean);
  const [calendar, timeoutSessions] = await Promise.all([
    fetchPlantCalendar(plantRef),
    fetchTimeoutSessions({ plantRef, records, now }),
  ]);
  if (!calendar) return;

  const changes = [
    ...records.map((record) => ({ rule, record })),
    ...timeoutSessions.map((record) => ({ rule: SOURCE_RULES.checkSessions, record })),
  ];
  for (const change of changes) {
    await refreshRollups(
      { plantRef, machineId: change.record.machine_id, calendar, now },
      {
        part: change.rule.part,
        windows: listRecordWindows({ ...change, calendar, now }),
        writtenAt,
      },
    );
  }
}
