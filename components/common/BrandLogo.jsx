import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../../constants/colors.js';
import { LOGO_BARS, LOGO_GRID_SIZE } from '../../constants/logo.js';
import { AppText } from './AppText.jsx';

/** The mark, followed by the wordmark unless `showName` is false. */
export function BrandLogo({ size = 40, showName = true }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, { gap: size * 0.32 }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_GRID_SIZE} ${LOGO_GRID_SIZE}`}>
        <Rect width={LOGO_GRID_SIZE} height={LOGO_GRID_SIZE} rx={28} fill={FIXED_COLORS.brand} />
        {LOGO_BARS.map((bar) => (
          <Rect key={bar.x} {...bar} fill={FIXED_COLORS.white} />
        ))}
      </Svg>
      {showName && (
        <AppText variant="title" style={{ fontSize: size * 0.55, lineHeight: size * 0.75 }}>
          {t('appName')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
