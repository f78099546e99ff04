import { OPERATION_TYPES } from './operations.js';

function describeRecord({ type, occurred_at: occurredAt }, ownerUid) {
  switch (type) {
    case OPERATION_TYPES.sessionOpened:
      return {
        collection: 'checkSessions',
        kiosk_id: ownerUid,
        check_in_at: occurredAt,
        check_out_at: null,
        close_reason: null,
        job_card_id: null,
        revisions: [],
      };
    case OPERATION_TYPES.entryRecorded:
      return {
        collection: 'productionEntries',
        recorded_at: occurredAt,
        status: 'valid',
        edited_by: null,
        edit_reason: null,
        revisions: [],
      };
    case OPERATION_TYPES.downtimeStarted:
      return {
        collection: 'downtimeEvents',
        start_at: occurredAt,
        end_at: null,
        remarks: '',
        source: 'operator',
        status: 'valid',
        revisions: [],
      };
    default:
      return {
        collection: 'kioskEvents',
        type,
        occurred_at: occurredAt,
        applied_at: null,
        ...(type === OPERATION_TYPES.supervisorRequested && { acknowledged_at: null }),
      };
  }
}

/** Returns `{ collection, fields }` of the document that `operation` creates, less `received_at`. */
export function buildOperationRecord(operation, { ownerUid, machineId }) {
  const { collection, ...initialFields } = describeRecord(operation, ownerUid);
  const fields = {
    ...operation.payload,
    ...initialFields,
    owner_uid: ownerUid,
    client_id: operation.client_id,
    machine_id: machineId,
  };
  return { collection, fields };
}
