import { useState } from 'react';
import { useStore } from 'react-redux';
import { checkInOperator, selectCheckInPlan, selectKioskTime } from '../../redux/kiosk/index.js';
import { useServices } from '../common/useServices.js';
import { useKioskAction } from './useKioskAction.js';
import { useKioskLock } from './useKioskLock.js';

/**
 * Opens or resumes the session of a verified operator, and unlocks the kiosk. A `verification` is
 * `{ operatorId, matchScore }` or `{ operatorId, approver }`. When another session must close first,
 * `conflict` holds the question until `confirmConflict`. `onAbort` follows a cancel or a refusal.
 */
export function useSessionStart({ onAbort }) {
  const store = useStore();
  const { clock } = useServices();
  const runAction = useKioskAction();
  const { unlock } = useKioskLock();
  const [conflict, setConflict] = useState(null);

  async function checkIn(verification, { isHandoverConfirmed }) {
    setConflict(null);
    const { outcome } = await runAction(checkInOperator({ ...verification, isHandoverConfirmed }));
    if (outcome === 'refused') onAbort();
    else unlock({ isResume: outcome === 'unchanged' });
  }

  function startSession(verification) {
    const state = store.getState();
    const now = selectKioskTime(state, clock.now());
    const plan = selectCheckInPlan(state, verification.operatorId, now);
    if (plan.previousOperatorId || plan.otherMachineId) setConflict({ ...plan, verification });
    else checkIn(verification, { isHandoverConfirmed: false });
  }

  return {
    startSession,
    conflict,
    confirmConflict: () => checkIn(conflict.verification, { isHandoverConfirmed: true }),
    cancelConflict() {
      setConflict(null);
      onAbort();
    },
  };
}
