// Each builder takes the fields that its schema has cast, and returns a new record without an id.

export function buildMachineRecord(fields, now) {
  return {
    ...fields,
    archived: false,
    status: 'offline',
    status_at: now,
    has_signal_key: false,
    signal: null,
  };
}

export function buildShiftRecord(fields) {
  return { ...fields, archived: false, valid_from: null, valid_to: null, previous_versions: [] };
}

export function buildOperatorRecord(fields) {
  return {
    ...fields,
    archived: false,
    deactivated_at: null,
    enrolled_at: null,
    face_consent: null,
    last_check_in_at: null,
  };
}

/**
 * Returns `changes` to an operator or a staff user with the resulting `deactivated_at`. Sessions
 * that an offline kiosk opened after that time are flagged for review.
 */
export function addDeactivationTime(person, changes, now) {
  const { active, archived, deactivated_at: deactivatedAt } = { ...person, ...changes };
  return { ...changes, deactivated_at: active && !archived ? null : (deactivatedAt ?? now) };
}

export function buildWorkOrderRecord(fields) {
  return { ...fields, status: 'open', archived: false };
}

/** Returns the fields that each job card copies from its work order, so a kiosk reads only cards. */
export function getCopiedWorkOrderFields(workOrder) {
  return {
    work_order_number: workOrder.number,
    product: workOrder.product,
    due_date: workOrder.due_date,
    work_order_status: workOrder.status,
  };
}

export function buildJobCardRecord(fields, workOrder) {
  return {
    ...fields,
    ...getCopiedWorkOrderFields(workOrder),
    status: 'pending',
    archived: false,
    qty_good: 0,
    qty_rejected: 0,
    qty_rework: 0,
    qty_scrap: 0,
    completed_at: null,
    cancelled_at: null,
    revisions: [],
  };
}

export function buildReasonRecord(fields) {
  return { ...fields, active: true };
}

/** A reason has no `archived` field: an inactive reason is an archived one. */
export function isRecordArchived(collectionName, record) {
  return collectionName === 'reasons' ? !record.active : record.archived;
}
