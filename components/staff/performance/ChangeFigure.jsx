import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { TonePill } from '../../common/TonePill.jsx';

const DIRECTIONS = {
  [-1]: { name: 'down', icon: 'arrow-down', tone: 'down' },
  0: { name: 'level', icon: 'reorder-two', tone: 'neutral' },
  1: { name: 'up', icon: 'arrow-up', tone: 'running' },
};

/** Returns the change between two ratios in percentage points, or null when either is null. */
export function getChangePoints(ratio, previousRatio) {
  if (ratio === null || previousRatio === null) return null;
  return Math.round((ratio - previousRatio) * 1000) / 10;
}

/** An arrow and a number of percentage `points`, as a pill or as small text. */
export function ChangeFigure({ points, isPill = false }) {
  const { t } = useTranslation('performance');
  const value = useFormatters().formatTenths(Math.abs(points));
  const { name, icon, tone } = DIRECTIONS[Math.sign(points)];

  return (
    <View accessible aria-label={t(`change.${name}`, { value })} style={styles.row}>
      {isPill ? (
        <TonePill icon={icon} tone={tone} label={t('change.points', { value })} />
      ) : (
        <>
          <AppIcon name={icon} color={tone} size={12} />
          <AppText variant="small" color={tone} tabular>
            {value}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', minWidth: 36 },
});
