import { CLOSING_TYPES } from '@shiftmark/domain';
import { createOutboxItem, getItemSequence } from '../../../services/outbox/outboxItems.js';
import { writeNewItems } from '../../../services/outbox/outboxStorage.js';
import { selectCurrentShift, selectPairing } from '../selectors/cacheSelectors.js';
import { selectOpenSession } from '../selectors/projectionSelectors.js';
import {
  selectAdvancedClock,
  selectAllItems,
  selectIsKioskRevoked,
  selectStorageStatus,
} from '../selectors/syncSelectors.js';
import { clockAdvanced } from '../slices/kioskDeviceSlice.js';
import { itemsEnqueued } from '../slices/outboxSlice.js';
import { runExclusively } from './runExclusively.js';

export const UNCHANGED = { outcome: 'unchanged' };
export const createRefusedResult = (cause) => ({ outcome: 'refused', cause });

function findSaveProblem(state, operations) {
  if (selectIsKioskRevoked(state)) return 'revoked';
  const storageStatus = selectStorageStatus(state);
  if (storageStatus === 'unreadable') return 'storageFailed';
  // A full outbox still lets the operator end what is open.
  const isClosing = operations.some((operation) => operation.type in CLOSING_TYPES);
  return storageStatus === 'full' && !isClosing ? 'storageFull' : null;
}

function createItems(state, { operations, draftId }) {
  const { clock, lastSequence } = state.kioskDevice;
  const lastItem = selectAllItems(state).at(-1);
  const firstSequence = Math.max(lastSequence, lastItem ? getItemSequence(lastItem) : 0) + 1;
  const pairing = selectPairing(state);
  return operations.map((operation, index) =>
    createOutboxItem({ operation, sequence: firstSequence + index, pairing, clock, draftId }),
  );
}

/**
 * Makes a thunk creator from `planAction(argument, { state, now, session, shift, build })`, which
 * returns a result (`UNCHANGED` or a refusal), or `{ operations, draftId?, selectDetails? }` to
 * save. `build(builder, fields)` calls an operation builder with a new id and the kiosk's time.
 * The thunk resolves once the operations are on disk.
 */
export function createKioskAction(planAction) {
  return (argument) => (dispatch, getState, services) =>
    runExclusively(getState, async () => {
      const clock = selectAdvancedClock(getState(), services.clock.now());
      dispatch(clockAdvanced(clock));
      const state = getState();
      const now = clock.last_time;
      const plan = planAction(argument, {
        state,
        now,
        session: selectOpenSession(state),
        shift: selectCurrentShift(state, now),
        build: (builder, fields) => builder({ id: services.createId(), now, ...fields }),
      });
      if (plan.outcome) return plan;

      const problem = findSaveProblem(state, plan.operations);
      if (problem) return createRefusedResult(problem);

      const items = createItems(state, plan);
      try {
        await writeNewItems(services.storage, items);
      } catch {
        return createRefusedResult('storageFailed');
      }
      dispatch(itemsEnqueued(items));
      return { outcome: 'saved', ...plan.selectDetails?.(getState()) };
    });
}
