import { DEFECT_FIELDS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { useTimelineSegments } from '../../hooks/kiosk/useTimelineSegments.js';
import { Card } from '../common/Card.jsx';
import { ShiftTimeline } from '../common/ShiftTimeline.jsx';
import { StatFigure } from '../common/StatFigure.jsx';

/** `summary` is the result of `selectSessionSummary` for `session` at `now`. */
export function SessionSummaryCard({ session, summary, now }) {
  const { t } = useTranslation('kiosk');
  const { formatDuration, formatNumber } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const period = { startAt: session.check_in_at, endAt: now };
  const segments = useTimelineSegments({ ...period, now });

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <StatFigure
          label={t('checkOut.timeOnMachine')}
          value={formatDuration(summary.durationMs)}
          style={styles.figure}
        />
        <StatFigure
          label={t('quantities.labels.good')}
          value={formatNumber(summary.good)}
          color="running"
          style={styles.figure}
        />
        <StatFigure
          label={t('downtime.action')}
          value={formatDuration(summary.downtimeMs)}
          style={styles.figure}
        />
      </View>
      <ShiftTimeline segments={segments} hasTimeLabels={false} height={28} {...period} />
      <View style={[styles.figures, styles.defects]}>
        {DEFECT_FIELDS.map((field) => (
          <StatFigure
            key={field}
            variant="title"
            label={t(`quantities.labels.${field}`)}
            value={formatNumber(summary[field])}
            style={styles.figure}
          />
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, sizes, space }) => ({
  card: { gap: sizes.gap + space.xs, padding: sizes.gap + space.md },
  figures: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1 },
  defects: { paddingTop: sizes.gap, borderColor: colors.hairline, borderTopWidth: 1 },
});
