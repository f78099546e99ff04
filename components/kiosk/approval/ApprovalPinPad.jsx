import { MINUTE_MS, SECOND_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/common/useNow.js';
import { AppText } from '../../common/AppText.jsx';
import { NumberPad } from '../NumberPad.jsx';
import { PinDots } from './PinDots.jsx';

/** `pinEntry` is the result of `useApprovalPinEntry`. */
export function ApprovalPinPad({ pinEntry }) {
  const { t } = useTranslation('kiosk');
  const deviceNow = useNow(SECOND_MS);
  const { approverUid, failure, isChecking, lockedUntil, remainingTries } = pinEntry;
  const hasError = lockedUntil !== null || failure !== null;

  function getPrompt() {
    if (lockedUntil !== null) {
      const minutes = Math.max(1, Math.round((lockedUntil - deviceNow) / MINUTE_MS));
      return t('approval.locked', { minutes });
    }
    if (isChecking) return t('approval.checking');
    if (failure === 'wrongPin') return t('approval.wrongPin', { count: remainingTries });
    if (failure === 'checkFailed') return t('approval.checkFailed');
    return approverUid ? t('approval.typePin') : t('approval.pickName');
  }

  return (
    <>
      <AppText variant="label" color={hasError ? 'down' : 'text'} centered aria-live="polite">
        {getPrompt()}
      </AppText>
      <PinDots digitCount={pinEntry.digitCount} hasError={hasError} />
      <NumberPad
        disabled={!pinEntry.canType}
        onDigit={pinEntry.appendDigit}
        onClear={pinEntry.clearPin}
        onDelete={pinEntry.deleteDigit}
      />
    </>
  );
}
