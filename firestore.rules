rules_version = '2';

// Whatever has no `allow` here is closed to every client: face templates, approval PIN hashes,
// signal keys, pairing codes and unique-key reservations. docs/security.md has the access table.
service cloud.firestore {
  match /databases/{database}/documents/plants/{plantId} {

    // Identities

    function getPlantPath(collectionName, id) {
      return /databases/$(database)/documents/plants/$(plantId)/$(collectionName)/$(id);
    }

    function getRecord(collectionName, id) {
      return get(getPlantPath(collectionName, id)).data;
    }

    function getRecordAfter(collectionName, id) {
      return getAfter(getPlantPath(collectionName, id)).data;
    }

    function getMachineId() {
      return request.auth.token.machine_id;
    }

    function hasPlantRole(roles) {
      return request.auth != null
        && request.auth.token.get('plant_id', null) == plantId
        && request.auth.token.get('role', null) in roles;
    }

    // An ID token outlives a revocation or a role change by up to an hour, so the identity's own
    // document must agree with its claims.
    function isActiveIdentity(collectionName, claim) {
      let identity = getRecord(collectionName, request.auth.uid);
      return identity.active == true && identity[claim] == request.auth.token[claim];
    }

    function isStaff() {
      return hasPlantRole(['supervisor', 'manager', 'admin']) && isActiveIdentity('staffUsers', 'role');
    }

    function isAdmin() {
      return hasPlantRole(['admin']) && isActiveIdentity('staffUsers', 'role');
    }

    function isKiosk() {
      return hasPlantRole(['kiosk']) && isActiveIdentity('kiosks', 'machine_id');
    }

    function isKioskOf(machineId) {
      return isKiosk() && machineId == getMachineId();
    }

    function isMember() {
      return isKiosk() || isStaff();
    }

    function isStaffOrMachineKiosk() {
      return isKioskOf(resource.data.machine_id) || isStaff();
    }

    // Values

    function hasExactKeys(data, names) {
      return data.size() == names.size() && data.keys().hasOnly(names);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isNullableId(value) {
      return value == null || isId(value);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isCount(value, max) {
      return value is int && value >= 0 && value <= max;
    }

    // From 2025-01-01 to 24 hours ahead of the server.
    function isStorableTime(value) {
      return value is int && value >= 1735689600000 && value <= request.time.toMillis() + 86400000;
    }

    function hasShiftFields(data) {
      return isNullableId(data.shift_id)
        && (data.shift_date == null || data.shift_date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'));
    }

    function hasApprovalFields(data) {
      return data.approved_by == null
        ? data.approved_by_name == null
        : isId(data.approved_by) && isText(data.approved_by_name, 120);
    }

    function isKioskCloseReason(value) {
      return value in ['operator', 'handover', 'inactivity_timeout'];
    }

    // Kiosk records

    // `names` are the fields of the record besides the four that every kiosk record has.
    function isNewKioskRecord(data, id, names) {
      return isKioskOf(data.machine_id)
        && data.owner_uid == request.auth.uid
        && data.client_id == id
        && isId(id)
        && data.received_at == request.time
        && hasExactKeys(data, names.concat(['owner_uid', 'client_id', 'machine_id', 'received_at']));
    }

    function isOwnerChanging(names) {
      return isKioskOf(resource.data.machine_id)
        && resource.data.owner_uid == request.auth.uid
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(names);
    }

    // The session may be closed: work that an offline kiosk logged in it still happened.
    function hasSession(data) {
      let session = getRecord('checkSessions', data.session_id);
      return isId(data.session_id)
        && session.machine_id == data.machine_id
        && session.operator_id == data.operator_id;
    }

    function hasOptionalSession(data) {
      return data.session_id == null ? data.operator_id == null : hasSession(data);
    }

    function isMachineRecord(collectionName, id) {
      return isId(id) && getRecord(collectionName, id).machine_id == getMachineId();
    }

    function getLockAfter() {
      return getRecordAfter('machineLocks', getMachineId());
    }

    // Master data

    allow get: if isMember();

    match /{collectionName}/{id} {
      allow read: if collectionName in ['machines', 'shifts', 'operators', 'workOrders', 'jobCards', 'reasons']
        && isMember();
      allow read: if collectionName in ['machineSignals', 'machineCounts', 'runIntervals', 'rollups', 'rollupUpdates']
        && isStaffOrMachineKiosk();
      allow read: if collectionName in ['staffUsers', 'kiosks', 'imports'] && isAdmin();
    }

    // An identity reads its own document even when inactive, to learn that it is.

    match /staffUsers/{uid} {
      allow get: if hasPlantRole(['supervisor', 'manager', 'admin']) && request.auth.uid == uid;
    }

    match /kiosks/{uid} {
      allow get: if hasPlantRole(['kiosk']) && request.auth.uid == uid;
    }

    match /checkSessions/{sessionId} {
      function hasProofOfIdentity(data) {
        return data.method == 'face'
          ? data.match_score >= 0.6 && data.match_score <= 1 && data.approved_by == null
          : data.method == 'supervisor_override' && data.match_score == null && data.approved_by != null;
      }

      function isValidCheckIn(data) {
        return isNewKioskRecord(data, sessionId, [
            'operator_id', 'kiosk_id', 'shift_id', 'shift_date', 'check_in_at', 'check_out_at',
            'close_reason', 'method', 'match_score', 'approved_by', 'approved_by_name',
            'job_card_id', 'revisions'
          ])
          && isId(data.operator_id)
          && data.kiosk_id == request.auth.uid
          && isStorableTime(data.check_in_at)
          && hasShiftFields(data)
          && hasApprovalFields(data)
          && hasProofOfIdentity(data)
          && [data.check_out_at, data.close_reason, data.job_card_id, data.revisions] == [null, null, null, []]
          && getLockAfter().open_session_id == sessionId;
      }

      function isValidCheckOut(data) {
        return isOwnerChanging(['check_out_at', 'close_reason'])
          && resource.data.check_out_at == null
          && isStorableTime(data.check_out_at)
          && data.check_out_at >= data.check_in_at
          && isKioskCloseReason(data.close_reason)
          && getLockAfter().open_session_id != sessionId;
      }

      allow read: if isMember();
      allow create: if isValidCheckIn(request.resource.data);
      allow update: if isValidCheckOut(request.resource.data);
    }

    match /productionEntries/{entryId} {
      function hasQuantities(data) {
        return isCount(data.good, 99999)
          && isCount(data.rejected, 99999)
          && isCount(data.rework, 99999)
          && isCount(data.scrap, 99999)
          && data.good + data.rejected + data.rework + data.scrap > 0;
      }

      function hasDefectReasons(data) {
        let ids = data.reason_ids;
        let count = [data.rejected, data.rework, data.scrap].removeAll([0]).size();
        return ids is list
          && ids.size() == count
          && (count < 1 || isId(ids[0]))
          && (count < 2 || isId(ids[1]))
          && (count < 3 || isId(ids[2]));
      }

      function wasCardOpen(data) {
        let card = getRecord('jobCards', data.job_card_id);
        return card.status in ['pending', 'active', 'paused']
          || data.recorded_at <= (card.status == 'completed' ? card.completed_at : card.cancelled_at);
      }

      function isValidEntry(data) {
        return isNewKioskRecord(data, entryId, [
            'session_id', 'operator_id', 'job_card_id', 'shift_id', 'shift_date', 'good', 'rejected',
            'rework', 'scrap', 'reason_ids', 'remarks', 'recorded_at', 'ideal_cycle_sec',
            'approved_by', 'approved_by_name', 'status', 'edited_by', 'edit_reason', 'revisions'
          ])
          && hasQuantities(data)
          && hasDefectReasons(data)
          && isText(data.remarks, 250)
          && isStorableTime(data.recorded_at)
          && data.ideal_cycle_sec > 0
          && data.ideal_cycle_sec <= 10000000
          && hasShiftFields(data)
          && hasApprovalFields(data)
          && [data.status, data.edited_by, data.edit_reason, data.revisions] == ['valid', null, null, []]
          && hasSession(data)
          && isId(data.job_card_id)
          && wasCardOpen(data);
      }

      allow read: if isStaffOrMachineKiosk();
      allow create: if isValidEntry(request.resource.data);
    }

    match /downtimeEvents/{downtimeId} {
      function isValidStart(data) {
        return isNewKioskRecord(data, downtimeId, [
            'session_id', 'operator_id', 'job_card_id', 'reason_id', 'planned', 'shift_id',
            'shift_date', 'start_at', 'end_at', 'remarks', 'source', 'status', 'revisions'
          ])
          && isNullableId(data.job_card_id)
          && isId(data.reason_id)
          && data.planned is bool
          && isStorableTime(data.start_at)
          && hasShiftFields(data)
          && [data.end_at, data.remarks, data.source, data.status, data.revisions] == [null, '', 'operator', 'valid', []]
          && hasOptionalSession(data)
          && getLockAfter().open_downtime_id == downtimeId;
      }

      function isValidEnd(data) {
        return isOwnerChanging(['end_at', 'remarks'])
          && resource.data.end_at == null
          && isStorableTime(data.end_at)
          && data.end_at >= data.start_at
          && isText(data.remarks, 250)
          && getLockAfter().open_downtime_id != downtimeId;
      }

      allow read: if isMember();
      allow create: if isValidStart(request.resource.data);
      allow update: if isValidEnd(request.resource.data);
    }

    match /kioskEvents/{eventId} {
      function getTypeFields(type) {
        return {
          'job_card_started': ['job_card_id'],
          'job_card_paused': ['job_card_id'],
          'job_card_completed': ['job_card_id'],
          'downtime_classified': ['downtime_id', 'reason_id', 'planned'],
          'downtime_ended': ['downtime_id', 'remarks'],
          'entry_voided': ['entry_id'],
          'session_closed': ['close_reason'],
          'supervisor_requested': ['cause', 'acknowledged_at']
        }[type];
      }

      function isValidCardEvent(data) {
        return hasSession(data) && isId(data.job_card_id) && exists(getPlantPath('jobCards', data.job_card_id));
      }

      function isValidClassification(data) {
        return hasSession(data)
          && isMachineRecord('downtimeEvents', data.downtime_id)
          && isId(data.reason_id)
          && data.planned is bool;
      }

      function isValidEndEvent(data) {
        return hasOptionalSession(data)
          && isMachineRecord('downtimeEvents', data.downtime_id)
          && isText(data.remarks, 250);
      }

      // Twice the kiosk's undo window, since its clock may be corrected after the entry.
      function isValidUndo(data) {
        let entry = getRecord('productionEntries', data.entry_id);
        return isId(data.entry_id)
          && entry.machine_id == data.machine_id
          && entry.session_id == data.session_id
          && entry.operator_id == data.operator_id
          && data.occurred_at - entry.recorded_at <= 120000;
      }

      // A call for help needs no stored session.
      function isValidCall(data) {
        return isNullableId(data.session_id)
          && isNullableId(data.operator_id)
          && isText(data.cause, 40)
          && data.acknowledged_at == null;
      }

      function isValidEvent(data) {
        return isNewKioskRecord(data, eventId,
            getTypeFields(data.type).concat(['type', 'occurred_at', 'applied_at', 'session_id', 'operator_id']))
          && isStorableTime(data.occurred_at)
          && data.applied_at == null
          && (
            (data.type.matches('job_card_.*') && isValidCardEvent(data))
            || (data.type == 'downtime_classified' && isValidClassification(data))
            || (data.type == 'downtime_ended' && isValidEndEvent(data))
            || (data.type == 'entry_voided' && isValidUndo(data))
            || (data.type == 'session_closed' && hasSession(data) && isKioskCloseReason(data.close_reason))
            || (data.type == 'supervisor_requested' && isValidCall(data))
          );
      }

      allow read: if (isKiosk() && resource.data.owner_uid == request.auth.uid) || isStaff();
      allow create: if isValidEvent(request.resource.data);
    }

    match /machineLocks/{machineId} {
      function isOpenAfter(collectionName, id, endField) {
        let record = getRecordAfter(collectionName, id);
        return isId(id) && record.owner_uid == request.auth.uid && record[endField] == null;
      }

      // A field of the lock is released only with its record closed, and taken only by an open one.
      function isValidLockField(field, collectionName, endField) {
        let previousId = resource == null ? null : resource.data[field];
        let nextId = request.resource.data[field];
        return previousId == nextId || (
          (previousId == null || getRecordAfter(collectionName, previousId)[endField] != null)
          && (nextId == null || isOpenAfter(collectionName, nextId, endField))
        );
      }

      function isValidLock(data) {
        return isKioskOf(machineId)
          && data.owner_uid == request.auth.uid
          && hasExactKeys(data, ['owner_uid', 'open_session_id', 'open_downtime_id'])
          && isValidLockField('open_session_id', 'checkSessions', 'check_out_at')
          && isValidLockField('open_downtime_id', 'downtimeEvents', 'end_at');
      }

      allow read: if isKioskOf(machineId) || isStaff();
      allow create: if isValidLock(request.resource.data);
      allow update: if resource.data.owner_uid == request.auth.uid && isValidLock(request.resource.data);
    }

    match /machines/{machineId}/idempotencyKeys/{clientId} {
      function isValidKey(data) {
        return isKioskOf(machineId)
          && isId(clientId)
          && hasExactKeys(data, ['owner_uid', 'outcome', 'received_at'])
          && data.owner_uid == request.auth.uid
          && data.outcome in ['stored', 'review']
          && data.received_at == request.time;
      }

      allow read: if isKioskOf(machineId) || isStaff();
      allow create: if isValidKey(request.resource.data);
    }

    match /kioskHeartbeats/{uid} {
      function isValidHeartbeat(data) {
        return isKioskOf(data.machine_id)
          && uid == request.auth.uid
          && data.owner_uid == uid
          && data.keys().hasOnly(['owner_uid', 'machine_id', 'last_seen', 'pending_count', 'review_count', 'app_version'])
          && data.last_seen == request.time
          && isCount(data.pending_count, 1000000)
          && isCount(data.review_count, 1000000)
          && isText(data.get('app_version', ''), 40);
      }

      allow get: if isKiosk() && uid == request.auth.uid;
      allow read: if isStaffOrMachineKiosk();
      allow create, update: if isValidHeartbeat(request.resource.data);
    }

    match /reviewItems/{itemId} {
      function isValidReviewItem(data) {
        return isNewKioskRecord(data, itemId, ['source', 'cause', 'status', 'created_at', 'operation_json'])
          && data.source == 'kiosk'
          && data.status == 'open'
          && isText(data.cause, 40)
          && data.created_at is int
          && isText(data.operation_json, 4000);
      }

      allow read: if isStaffOrMachineKiosk();
      allow create: if isValidReviewItem(request.resource.data);
    }
  }
}
