import { useTranslation } from 'react-i18next';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { useSupervisorCall } from '../../hooks/kiosk/useSupervisorCall.js';
import { AppButton } from '../common/AppButton.jsx';
import { IconButton } from '../common/IconButton.jsx';

/** Its label says whether a call is waiting. `isIconOnly` is for a narrow action bar. */
export function CallSupervisorButton({ cause, variant = 'secondary', isIconOnly, ...buttonProps }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const { isCalled, confirmation, requestSupervisor } = useSupervisorCall(cause);
  const callProps = {
    label: isCalled ? confirmation.title : t('supervisorCall.action'),
    icon: isCalled ? 'hand-left' : 'hand-left-outline',
    onPress: requestSupervisor,
  };

  if (isIconOnly) {
    return (
      <IconButton
        variant="plain"
        color={isCalled ? 'brand' : 'text'}
        style={[styles.iconButton, isCalled && styles.called]}
        {...callProps}
      />
    );
  }
  return <AppButton variant={isCalled ? 'tinted' : variant} {...callProps} {...buttonProps} />;
}

const createStyles = ({ colors, tones, radii, sizes }) => ({
  iconButton: {
    minWidth: sizes.control,
    backgroundColor: colors.card,
    borderColor: tones.neutral.border,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  called: { backgroundColor: tones.brand.tint, borderColor: tones.brand.border },
});
