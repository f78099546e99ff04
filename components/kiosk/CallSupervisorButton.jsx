import { useTranslation } from 'react-i18next';
import { useSupervisorCall } from '../../hooks/kiosk/useSupervisorCall.js';
import { AppButton } from '../common/AppButton.jsx';
import { IconButton } from '../common/IconButton.jsx';

/** Its label says whether a call is waiting. `isIconOnly` is for a crowded action bar. */
export function CallSupervisorButton({ cause, variant = 'secondary', isIconOnly, ...buttonProps }) {
  const { t } = useTranslation('kiosk');
  const { isCalled, confirmation, requestSupervisor } = useSupervisorCall(cause);
  const Button = isIconOnly ? IconButton : AppButton;
  const appearance = isIconOnly
    ? { color: isCalled ? 'brand' : 'text' }
    : { variant: isCalled ? 'tinted' : variant };

  return (
    <Button
      label={isCalled ? confirmation.title : t('supervisorCall.action')}
      icon={isCalled ? 'hand-left' : 'hand-left-outline'}
      onPress={requestSupervisor}
      {...appearance}
      {...buttonProps}
    />
  );
}
