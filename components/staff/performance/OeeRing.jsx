import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme } from '../../../hooks/common/useTheme.js';
import { AppText } from '../../common/AppText.jsx';

const DIAMETER = 124;
const STROKE_WIDTH = 11;
const CENTER = DIAMETER / 2;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function OeeRing({ oee }) {
  const { t } = useTranslation('performance');
  const { colors, tones } = useTheme();
  const percent = useFormatters().formatPercent(oee);

  return (
    <View accessible aria-label={`${t('figures.oee')} ${percent}`} style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.fill} />
        {oee > 0 && (
          <Circle
            {...CIRCLE}
            stroke={tones.brand.chart}
            strokeLinecap="round"
            strokeDasharray={`${oee * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText
        variant="figure"
        allowFontScaling={false}
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {percent}
      </AppText>
      <AppText variant="caption" color="textMuted" centered>
        {t('figures.oee')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    justifyContent: 'center',
    paddingHorizontal: STROKE_WIDTH + 4,
  },
});
