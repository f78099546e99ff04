import { groupByKey, sumBy } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { joinSpokenParts } from '../../utils/textParts.js';
import { AppText } from './AppText.jsx';
import { DirectionalView } from './DirectionalView.jsx';

// The outer labels get half a column, so that each inner label is centred on its time.
const TIME_LABELS = [
  { fraction: 0, style: { flex: 1, alignItems: 'flex-start' } },
  { fraction: 0.25, style: { flex: 2, alignItems: 'center' } },
  { fraction: 0.5, style: { flex: 2, alignItems: 'center' } },
  { fraction: 0.75, style: { flex: 2, alignItems: 'center' } },
  { fraction: 1, style: { flex: 1, alignItems: 'flex-end' } },
];
const MIN_DIVIDED_PERCENT = 1;

/** Returns `{ state, text }` for each state in `segments`, such as "Down 12 min". */
export function useTimelineTotals(segments) {
  const { t } = useTranslation('floor');
  const { formatDuration } = useFormatters();
  return [...groupByKey(segments, (segment) => segment.state)].map(([state, stateSegments]) => {
    const durationMs = sumBy(stateSegments, (segment) => segment.end_at - segment.start_at);
    return { state, text: t(`timeline.${state}`, { duration: formatDuration(durationMs) }) };
  });
}

/** Draws the result of `buildTimelineSegments` on an axis from `startAt` to `endAt`. */
export function ShiftTimeline({ segments, startAt, endAt, hasTimeLabels = true, height }) {
  const { t } = useTranslation('floor');
  const { formatTime } = useFormatters();
  const { tones, isKiosk } = useTheme();
  const styles = useThemedStyles(createStyles);
  const totals = useTimelineTotals(segments);
  const label = joinSpokenParts([t('timeline.label'), ...totals.map(({ text }) => text)]);

  function renderSegment(segment, index) {
    const percent = ((segment.end_at - segment.start_at) / (endAt - startAt)) * 100;
    return (
      <View
        key={segment.start_at}
        style={[
          { width: `${percent}%`, backgroundColor: tones[segment.state].chart },
          index > 0 && percent >= MIN_DIVIDED_PERCENT && styles.divided,
        ]}
      />
    );
  }

  return (
    <DirectionalView direction="ltr" accessible role="img" aria-label={label} style={styles.axis}>
      <View style={[styles.track, { height: height ?? (isKiosk ? 44 : 18) }]}>
        {segments.map(renderSegment)}
      </View>
      {hasTimeLabels && (
        <View style={styles.labels}>
          {TIME_LABELS.map(({ fraction, style }) => (
            <View key={fraction} style={style}>
              <AppText variant="small" color="textMuted" tabular allowFontScaling={false}>
                {formatTime(startAt + (endAt - startAt) * fraction)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </DirectionalView>
  );
}

const createStyles = ({ colors, radii, space, isKiosk }) => ({
  axis: { gap: isKiosk ? space.md : space.xs + 2 },
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: colors.fill,
    borderRadius: radii.chip,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.card },
  labels: { flexDirection: 'row' },
});
