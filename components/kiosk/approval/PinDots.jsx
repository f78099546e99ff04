import { APPROVAL_PIN_LENGTH } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { DirectionalView } from '../../common/DirectionalView.jsx';

export function PinDots({ digitCount, hasError }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  return (
    <DirectionalView
      direction="ltr"
      accessible
      role="img"
      aria-label={t('approval.digitsTyped', { typed: digitCount, total: APPROVAL_PIN_LENGTH })}
      style={styles.row}
    >
      {Array.from({ length: APPROVAL_PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filled, hasError && styles.invalid]}
        />
      ))}
    </DirectionalView>
  );
}

const createStyles = ({ colors, tones, radii, space }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, paddingVertical: space.sm },
  dot: {
    width: 22,
    height: 22,
    borderColor: colors.textMuted,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  filled: { backgroundColor: colors.brand, borderColor: colors.brand },
  invalid: { borderColor: tones.down.text },
});
