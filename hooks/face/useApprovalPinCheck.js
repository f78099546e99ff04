import { MAX_PIN_FAILURES, NO_PIN_FAILURES, SECOND_MS } from '@shiftmark/domain';
import { useEffect, useMemo, useState } from 'react';
import { createApprovalPinGuard } from '../../services/face/createApprovalPinGuard.js';
import { useServices } from '../common/useServices.js';
import { useKioskCredentials } from './useKioskCredentials.js';

/** Verifies supervisors' approval PINs on the kiosk, offline too, and reports the lockout. */
export function useApprovalPinCheck() {
  const { secureStorage, clock } = useServices();
  const { approvers } = useKioskCredentials();
  const guard = useMemo(
    () => createApprovalPinGuard({ secureStorage, clock }),
    [secureStorage, clock],
  );
  const [failures, setFailures] = useState(NO_PIN_FAILURES);
  const [isChecking, setIsChecking] = useState(false);
  const isLocked = failures.locked_until !== null;

  useEffect(() => {
    // A storage failure shows when a PIN is checked, which reads the same value.
    const readFailures = () => guard.readFailures().then(setFailures, () => {});
    readFailures();
    if (!isLocked) return undefined;
    const timer = setInterval(readFailures, SECOND_MS);
    return () => clearInterval(timer);
  }, [guard, isLocked]);

  /** Resolves to the approver's `{ uid, display_name }`, or to null when wrong or locked. */
  async function checkPin(approverUid, pin) {
    const approver = approvers.find(({ uid }) => uid === approverUid);
    if (!approver) return null;

    setIsChecking(true);
    try {
      const result = await guard.checkPin(pin, approver.pin_hash);
      setFailures(result.failures);
      return result.isCorrect ? { uid: approver.uid, display_name: approver.display_name } : null;
    } finally {
      setIsChecking(false);
    }
  }

  return {
    approvers,
    checkPin,
    isChecking,
    remainingTries: MAX_PIN_FAILURES - failures.failure_count,
    lockedUntil: failures.locked_until,
  };
}
