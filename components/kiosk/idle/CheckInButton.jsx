import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';

const MAX_SYMBOL_SIZE = 220;
const SYMBOL_HEIGHT_SHARE = 0.36;

function FaceScanSymbol({ size }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <AppIcon name="scan-outline" color="onBrand" size={size * 0.66} />
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <AppIcon name="person" color="onBrand" size={size * 0.27} />
      </View>
    </View>
  );
}

/** The half of Idle that opens the camera. */
export function CheckInButton({ hasOpenSession, onPress }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const [symbolSize, setSymbolSize] = useState(0);
  const label = hasOpenSession ? t('idle.resume') : t('idle.checkIn');

  return (
    <TouchSurface
      label={label}
      onPress={onPress}
      onLayout={({ nativeEvent: { layout } }) =>
        setSymbolSize(Math.min(MAX_SYMBOL_SIZE, Math.round(layout.height * SYMBOL_HEIGHT_SHARE)))
      }
      style={[styles.centered, styles.button]}
    >
      {symbolSize > 0 && <FaceScanSymbol size={symbolSize} />}
      <AppText variant="display" color="onBrand" centered>
        {label}
      </AppText>
      <AppText variant="button" weight="regular" color="onBrand" centered>
        {hasOpenSession ? t('idle.resumeHint') : t('idle.checkInHint')}
      </AppText>
    </TouchSurface>
  );
}

const createStyles = ({ colors, radii, sizes, space }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  button: {
    flex: 1,
    gap: sizes.gap + space.xs,
    paddingHorizontal: space.xxl,
    backgroundColor: colors.brand,
    borderRadius: radii.card,
  },
  halo: { backgroundColor: colors.onBrand, borderRadius: radii.pill, opacity: 0.12 },
});
