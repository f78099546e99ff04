import { HOUR_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { joinSpokenParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { DirectionalView } from '../../common/DirectionalView.jsx';

const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 2;

/** Draws the result of `buildHourlyOutput`, on the same axis as the `ShiftTimeline` under it. */
export function HourlyOutputChart({ buckets, now }) {
  const { t } = useTranslation('floor');
  const { formatNumber, formatTime } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const maxGood = Math.max(1, ...buckets.map((bucket) => bucket.good));
  const label = joinSpokenParts([
    t('machine.hourlyOutput'),
    ...buckets
      .filter((bucket) => bucket.start_at <= now)
      .map(
        (bucket) =>
          `${formatTime(bucket.start_at)} ${t('quantities.good', { quantity: bucket.good })}`,
      ),
  ]);

  return (
    <DirectionalView direction="ltr" accessible role="img" aria-label={label} style={styles.chart}>
      {buckets.map(({ start_at: startAt, end_at: endAt, good }) => (
        <View key={startAt} style={[styles.column, { flex: (endAt - startAt) / HOUR_MS }]}>
          {good > 0 && (
            <AppText
              variant="small"
              centered
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
              style={maxGood >= 1000 && styles.denseValue}
            >
              {formatNumber(good)}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              good === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (good / maxGood) * MAX_BAR_HEIGHT) },
            ]}
          />
        </View>
      ))}
    </DirectionalView>
  );
}

const createStyles = ({ colors, tones }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { gap: 2 },
  denseValue: { fontSize: 10 },
  bar: { marginHorizontal: 2, borderRadius: 5, backgroundColor: tones.brand.chart },
  emptyBar: { backgroundColor: colors.fill },
});
