import {
  buildDowntimeClassifyOperation,
  buildDowntimeEndOperation,
  buildDowntimeStartOperation,
  MAX_REMARKS_LENGTH,
} from '@shiftmark/domain';
import { selectReasonsById } from '../selectors/cacheSelectors.js';
import { selectActiveJobCard } from '../selectors/jobCardSelectors.js';
import {
  selectDowntimeEvents,
  selectDowntimeRemarks,
  selectOpenDowntime,
} from '../selectors/projectionSelectors.js';
import { downtimeDraftSet } from '../slices/kioskDeviceSlice.js';
import { createKioskAction, createRefusedResult, UNCHANGED } from './createKioskAction.js';

/** Gives `downtime` the reason, or starts a stop with it when `downtime` is null. */
function planReason({ state, session, shift, build }, { downtime, reasonId }) {
  if (!session) return createRefusedResult('noSession');
  const reason = selectReasonsById(state)[reasonId];
  if (reason?.kind !== 'downtime') return createRefusedResult('unknownReason');
  if (downtime?.reason_id === reasonId) return UNCHANGED;

  const jobCardId = selectActiveJobCard(state)?.id ?? null;
  const operation = downtime
    ? build(buildDowntimeClassifyOperation, { session, downtime, reason })
    : build(buildDowntimeStartOperation, { session, jobCardId, reason, shift });
  return { operations: [operation] };
}

/** Starts a stop, or sets the reason of the one that is open. */
export const chooseDowntimeReason = createKioskAction((reasonId, context) =>
  planReason(context, { downtime: selectOpenDowntime(context.state), reasonId }),
);

/** Sets the reason of a given stop, open or ended. One that was voided meanwhile needs none. */
export const explainDowntime = createKioskAction(({ downtimeId, reasonId }, context) => {
  const downtime = selectDowntimeEvents(context.state).find((event) => event.id === downtimeId);
  return downtime ? planReason(context, { downtime, reasonId }) : UNCHANGED;
});

export const updateDowntimeRemarks = (remarks) => (dispatch, getState) => {
  const downtime = selectOpenDowntime(getState());
  if (downtime) dispatch(downtimeDraftSet({ downtimeId: downtime.id, remarks }));
};

export const endDowntime = createKioskAction((_, { state, session, build }) => {
  const downtime = selectOpenDowntime(state);
  if (!downtime) return UNCHANGED;
  const remarks = selectDowntimeRemarks(state);
  if (remarks.trim().length > MAX_REMARKS_LENGTH) return createRefusedResult('invalidEntry');
  return { operations: [build(buildDowntimeEndOperation, { session, downtime, remarks })] };
});
