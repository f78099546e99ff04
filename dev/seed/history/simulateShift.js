import {
  DEFECT_FIELDS,
  DEFECT_REASON_KINDS,
  MINUTE_MS,
  SECOND_MS,
  sumBy,
  toEntryFields,
} from '@shiftmark/domain';

const DEFECT_PROBABILITIES = { rejected: 0.3, rework: 0.25, scrap: 0.4 };
const REMARKS = ['New coil loaded', 'First piece checked', 'Coolant topped up', 'Offset adjusted'];
const STOP_SLOT_COUNT = 4;

/** Draws at most one stop in each quarter of the session, so that stops never overlap. */
function drawStops({ random, profile, reasons, session }) {
  const slotMs = (session.check_out_at - session.check_in_at) / STOP_SLOT_COUNT;
  const downtimeReasons = reasons.filter((reason) => reason.kind === 'downtime');

  return Array.from({ length: STOP_SLOT_COUNT }, (_, index) => index)
    .filter(() => random.drawBoolean(profile.stopProbability))
    .map((slotIndex) => {
      const reason = random.drawBoolean(0.08) ? undefined : random.drawSkewedItem(downtimeReasons);
      const durationMs = slotMs * (0.04 + random.drawBetween(0, 0.7) ** 2);
      const startAt =
        session.check_in_at + slotIndex * slotMs + random.drawBetween(0, slotMs - durationMs);
      const signalFields = { session_id: null, operator_id: null, job_card_id: null };
      return {
        ...(!reason && { ...signalFields, owner_uid: null }),
        reason_id: reason?.id ?? null,
        planned: reason?.planned ?? false,
        source: reason ? 'operator' : 'signal',
        start_at: Math.round(startAt),
        end_at: Math.round(startAt + durationMs),
        remarks: '',
      };
    });
}

function drawEntryValues({ random, profile, reasons }, partCount) {
  const values = { remarks: random.drawBoolean(0.04) ? random.drawSkewedItem(REMARKS) : '' };
  for (const field of DEFECT_FIELDS) {
    const reason = random.drawSkewedItem(
      reasons.filter(({ kind }) => kind === DEFECT_REASON_KINDS[field]),
    );
    const hasDefect = reason && random.drawBoolean(DEFECT_PROBABILITIES[field]);
    const defectRate = profile.defectRate * random.drawBetween(0.3, 1.7);
    values[field] = hasDefect ? Math.round(partCount * defectRate) : 0;
    values[`${field}_reason_id`] = reason?.id;
  }
  return { ...values, good: Math.max(1, partCount - values.rejected - values.scrap) };
}

function drawEntries(context, stops) {
  const { random, profile, machine, occurrence, session, entryCount } = context;
  const sessionMs = session.check_out_at - session.check_in_at;
  const intervalMs = Math.floor(sessionMs / entryCount);
  const workingShare = 1 - (occurrence.planned_break_min * MINUTE_MS) / sessionMs;

  return Array.from({ length: entryCount }, (_, index) => {
    const startAt = session.check_in_at + index * intervalMs;
    const endAt = startAt + intervalMs;
    const stoppedMs = sumBy(stops, (stop) =>
      Math.max(0, Math.min(stop.end_at, endAt) - Math.max(stop.start_at, startAt)),
    );
    const runSec = Math.max(0, intervalMs * workingShare - stoppedMs) / SECOND_MS;
    const speed = profile.speed * random.drawBetween(0.96, 1.04);
    const partCount = Math.round((runSec / machine.ideal_cycle_sec) * speed);
    return {
      ...toEntryFields(drawEntryValues(context, partCount)),
      recorded_at: endAt - Math.round(random.drawBetween(0.2, 3) * MINUTE_MS),
      ideal_cycle_sec: machine.ideal_cycle_sec,
      approved_by: null,
      approved_by_name: null,
      edited_by: null,
      edit_reason: null,
    };
  });
}

/** Returns the closed session, entries and downtime of one operator's shift on one machine. */
export function simulateShift(context) {
  const { random, machine, operator, occurrence, jobCardId } = context;
  const sessionId = `${machine.id}-${occurrence.start_at}`;
  const kioskId = `${machine.id}-earlier-kiosk`;
  const drawMarginMs = () => Math.round(random.drawBetween(0.2, 4) * MINUTE_MS);
  const buildRecord = (id, fields) => ({
    id,
    client_id: id,
    owner_uid: kioskId,
    machine_id: machine.id,
    operator_id: operator.id,
    job_card_id: jobCardId,
    shift_id: occurrence.shift_id,
    shift_date: occurrence.shift_date,
    revisions: [],
    ...fields,
  });
  const buildSessionRecords = (kind, fieldsList) =>
    fieldsList.map((fields, index) =>
      buildRecord(`${sessionId}-${kind}-${index}`, {
        session_id: sessionId,
        status: 'valid',
        ...fields,
      }),
    );

  const session = buildRecord(sessionId, {
    kiosk_id: kioskId,
    check_in_at: occurrence.start_at + drawMarginMs(),
    check_out_at: occurrence.end_at - drawMarginMs(),
    close_reason: 'operator',
    method: 'face',
    match_score: Number(random.drawBetween(0.74, 0.93).toFixed(2)),
    approved_by: null,
    approved_by_name: null,
  });
  const stops = drawStops({ ...context, session });
  return {
    session,
    downtimeEvents: buildSessionRecords('stop', stops),
    entries: buildSessionRecords('entry', drawEntries({ ...context, session }, stops)),
  };
}
