import { APPROVAL_PIN_LENGTH } from '@shiftmark/domain';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../common/useServices.js';
import { useApprovalPinCheck } from '../face/useApprovalPinCheck.js';

/** The state of the PIN pad. The last digit starts the check. `failure` is a key under `approval`. */
export function useApprovalPinEntry({ onApprove }) {
  const { haptics } = useServices();
  const { approvers, checkPin, isChecking, remainingTries, lockedUntil } = useApprovalPinCheck();
  const [selectedUid, setSelectedUid] = useState(null);
  const [pin, setPin] = useState('');
  const [failure, setFailure] = useState(null);
  const approverUid = approvers.length === 1 ? approvers[0].uid : selectedUid;
  // The lockout replaces the last failure, which must not return when the lockout ends.
  if (lockedUntil !== null && failure !== null) setFailure(null);

  // The check takes a moment, and a dialog cancelled meanwhile must approve nothing.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleResult(approver) {
    if (!isMountedRef.current) return;
    if (approver) onApprove(approver);
    else rejectPin('wrongPin');
  }

  function rejectPin(cause) {
    haptics.error();
    setPin('');
    setFailure(cause);
  }

  function appendDigit(digit) {
    const nextPin = `${pin}${digit}`;
    setPin(nextPin);
    setFailure(null);
    if (nextPin.length !== APPROVAL_PIN_LENGTH) return;
    checkPin(approverUid, nextPin).then(handleResult, () => rejectPin('checkFailed'));
  }

  return {
    approvers,
    approverUid,
    digitCount: pin.length,
    failure,
    isChecking,
    remainingTries,
    lockedUntil,
    canType: approverUid !== null && lockedUntil === null && pin.length < APPROVAL_PIN_LENGTH,
    selectApprover(uid) {
      setSelectedUid(uid);
      setPin('');
    },
    appendDigit,
    deleteDigit: () => setPin(pin.slice(0, -1)),
    clearPin: () => setPin(''),
  };
}
