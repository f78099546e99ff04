import { expandShiftVersions, MINUTE_MS, resolveShiftFields } from '@shiftmark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createOperationBuilders } from './operationSender.js';
import {
  buildDowntime,
  buildEntry,
  buildSession,
  buildSignalDowntime,
} from './performanceRecords.js';
import { createWorkingPlant } from './testPlant.js';
import { getTimezoneAtHour } from './timezones.js';

/**
 * Creates a working plant whose local time is in `localHour`, by default in its morning shift, with
 * functions that store the records of kiosks and machines. Each `…Ago` option is in minutes.
 */
export async function createFloorPlant({ localHour = 10 } = {}) {
  const timezone = getTimezoneAtHour(localHour);
  const plant = await createWorkingPlant({ timezone });
  const { machine, operator, jobCard, reasons, addRecord } = plant;
  const shifts = expandShiftVersions(plant.shifts);
  const createdAt = Date.now();
  const getTimeAgo = (minutes) => (minutes === null ? null : createdAt - minutes * MINUTE_MS);
  const getShiftFields = (timestamp) => resolveShiftFields({ shifts, timezone, timestamp });
  const getSessionFields = (session) => ({
    session_id: session.id,
    machine_id: session.machine_id,
    operator_id: session.operator_id,
    job_card_id: session.job_card_id,
  });

  /** An open session makes its card active, as the kiosk's `job_card_started` event would. */
  async function addSession({ startedAgo = 120, endedAgo = null, ...fields } = {}) {
    const session = buildSession(getTimeAgo(startedAgo), getTimeAgo(endedAgo), {
      machine_id: machine.id,
      operator_id: operator.id,
      job_card_id: jobCard.id,
      method: 'face',
      match_score: 0.87,
      approved_by: null,
      approved_by_name: null,
      ...getShiftFields(getTimeAgo(startedAgo)),
      ...fields,
    });
    if (endedAgo === null)
      await plant.updateRecord('jobCards', session.job_card_id, { status: 'active' });
    return addRecord('checkSessions', session);
  }

  function addEntry(session, { loggedAgo = 30, ...fields }) {
    const recordedAt = getTimeAgo(loggedAgo);
    const entryFields = { ...getSessionFields(session), ...getShiftFields(recordedAt), ...fields };
    return addRecord('productionEntries', buildEntry(recordedAt, entryFields));
  }

  /** Without a `session`, the stop comes from the machine's signal and has no reason. */
  function addDowntime({ session, startedAgo = 12, endedAgo = null, ...fields } = {}) {
    const startAt = getTimeAgo(startedAgo);
    const buildEvent = session ? buildDowntime : buildSignalDowntime;
    const event = buildEvent(startAt, getTimeAgo(endedAgo), {
      machine_id: machine.id,
      ...(session && { ...getSessionFields(session), reason_id: reasons.toolChange.id }),
      ...getShiftFields(startAt),
      ...fields,
    });
    return addRecord('downtimeEvents', event);
  }

  const addHeartbeat = (machineId = machine.id, seenAgo = 0) =>
    addRecord('kioskHeartbeats', {
      machine_id: machineId,
      last_seen: Timestamp.fromMillis(Date.now() - seenAgo * MINUTE_MS),
    });

  const addSupervisorCall = (fields) =>
    addRecord('kioskEvents', {
      type: 'supervisor_requested',
      machine_id: machine.id,
      session_id: null,
      cause: 'not_recognised',
      occurred_at: getTimeAgo(1),
      acknowledged_at: null,
      ...fields,
    });

  /** Puts an entry of `session` on the review list, as a kiosk does when it is refused. */
  function addRefusedEntry(
    session,
    { cause = 'card_closed', loggedAgo = 20, ...operationFields } = {},
  ) {
    const operation = createOperationBuilders(plant).entry({
      now: getTimeAgo(loggedAgo),
      session,
      shift: getShiftFields(createdAt),
      ...operationFields,
    });
    return addRecord('reviewItems', {
      id: operation.client_id,
      source: 'kiosk',
      owner_uid: 'kiosk',
      machine_id: session.machine_id,
      cause,
      status: 'open',
      created_at: Date.now(),
      received_at: Timestamp.now(),
      operation_json: JSON.stringify(operation),
    });
  }

  return {
    ...plant,
    timezone,
    getTimeAgo,
    addSession,
    addEntry,
    addDowntime,
    addHeartbeat,
    addSupervisorCall,
    addRefusedEntry,
  };
}
