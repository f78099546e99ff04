import {
  buildEntryOperation,
  buildEntryVoidOperation,
  findEntryProblem,
  needsOverPlanApproval,
  OPERATION_TYPES,
  SECOND_MS,
} from '@shiftmark/domain';
import { selectMachine } from '../selectors/cacheSelectors.js';
import {
  selectEntryDraft,
  selectHasEntryDraft,
  selectIsOwnDraft,
  selectLastValidEntry,
  selectLastEntry,
  selectUndoableEntry,
} from '../selectors/entrySelectors.js';
import { selectActiveJobCard, selectJobCard } from '../selectors/jobCardSelectors.js';
import { selectOpenSession } from '../selectors/projectionSelectors.js';
import { selectAllItems } from '../selectors/syncSelectors.js';
import { draftReplaced } from '../slices/entryDraftSlice.js';
import { createKioskAction, createRefusedResult, UNCHANGED } from './createKioskAction.js';

const REPEATED_TAP_WINDOW_MS = SECOND_MS;

/** Merges `changes` into the checked-in operator's draft, and drops any other operator's. */
export const updateEntryDraft = (changes) => (dispatch, getState, services) => {
  const state = getState();
  const session = selectOpenSession(state);
  if (!session) return;
  const values = selectEntryDraft(state);
  const reasonIds = { ...values.reasonIds, ...changes.reasonIds };
  dispatch(
    draftReplaced({
      id: selectIsOwnDraft(state) ? state.entryDraft.id : services.createId(),
      operatorId: session.operator_id,
      values: { ...values, ...changes, reasonIds },
    }),
  );
};

/** Converts a draft to the values of `entryValuesSchema`. */
export function toDraftEntryValues({ reasonIds, ...values }) {
  return {
    ...values,
    rejected_reason_id: reasonIds.rejected,
    rework_reason_id: reasonIds.rework,
    scrap_reason_id: reasonIds.scrap,
  };
}

function planEntry({ state, session, shift, build }, { values, approver, draftId }) {
  const jobCard = selectActiveJobCard(state);
  if (!jobCard) return createRefusedResult('cardClosed');
  if (findEntryProblem(values)) return createRefusedResult('invalidEntry');
  if (!approver && needsOverPlanApproval({ jobCard, good: values.good })) {
    return createRefusedResult('approvalRequired');
  }

  const machine = selectMachine(state);
  const fields = { session, jobCard, machine, shift, values, approver };
  return {
    operations: [build(buildEntryOperation, fields)],
    draftId,
    selectDetails: (savedState) => ({
      entry: selectLastValidEntry(savedState),
      jobCard: selectJobCard(savedState, jobCard.id),
    }),
  };
}

/** Saving empties the draft, so a second tap finds nothing to submit. */
export const submitEntryDraft = createKioskAction(({ approver = null } = {}, context) => {
  const { state, session } = context;
  if (!session) return createRefusedResult('noSession');
  if (!selectHasEntryDraft(state)) return UNCHANGED;
  const values = toDraftEntryValues(selectEntryDraft(state));
  return planEntry(context, { values, approver, draftId: state.entryDraft.id });
});

function wasJustRepeated({ state, now }) {
  const { operation, draft_id: draftId } = selectAllItems(state).at(-1) ?? {};
  const isRepeat = operation?.type === OPERATION_TYPES.entryRecorded && draftId === null;
  return isRepeat && Math.abs(now - operation.occurred_at) < REPEATED_TAP_WINDOW_MS;
}

/** Logs the good quantity of the last entry again, and leaves the draft alone. */
export const repeatLastEntry = createKioskAction(({ approver = null } = {}, context) => {
  if (!context.session) return createRefusedResult('noSession');
  if (wasJustRepeated(context)) return UNCHANGED;
  const values = { good: selectLastValidEntry(context.state)?.good ?? 0 };
  return planEntry(context, { values, approver });
});

export const undoLastEntry = createKioskAction((_, { state, now, session, build }) => {
  if (selectLastEntry(state)?.status === 'voided') return UNCHANGED;
  const entry = selectUndoableEntry(state, now);
  if (!entry) return createRefusedResult('undoExpired');
  return {
    operations: [build(buildEntryVoidOperation, { session, entry })],
    selectDetails: (savedState) => ({
      entry,
      jobCard: selectJobCard(savedState, entry.job_card_id),
    }),
  };
});
