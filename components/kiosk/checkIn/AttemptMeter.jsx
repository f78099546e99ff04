import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { MAX_ATTEMPTS } from '../../../hooks/kiosk/useFaceCheckIn.js';
import { AppText } from '../../common/AppText.jsx';

export function AttemptMeter({ failureCount }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.meter}>
      {Array.from({ length: MAX_ATTEMPTS }, (_, index) => (
        <View key={index} style={[styles.segment, index < failureCount && styles.failed]} />
      ))}
      <AppText color="textMuted" style={styles.label}>
        {t('checkIn.triesLeft', { count: MAX_ATTEMPTS - failureCount })}
      </AppText>
    </View>
  );
}

const createStyles = ({ tones, radii, space }) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  segment: {
    width: 40,
    height: 8,
    backgroundColor: tones.neutral.border,
    borderRadius: radii.pill,
  },
  failed: { backgroundColor: tones.idle.chart },
  label: { flexShrink: 1, marginStart: space.sm },
});
