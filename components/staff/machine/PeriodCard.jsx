import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { usePeriodOutput } from '../../../hooks/staff/machine/usePeriodOutput.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { IconButton } from '../../common/IconButton.jsx';
import { PlaceholderBlock } from '../../common/ListSkeleton.jsx';
import { ShiftTimeline, useTimelineTotals } from '../../common/ShiftTimeline.jsx';
import { StatFigure } from '../../common/StatFigure.jsx';
import { HourlyOutputChart } from './HourlyOutputChart.jsx';

function TimelineLegend({ segments }) {
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const totals = useTimelineTotals(segments);
  return (
    <View aria-hidden style={styles.legend}>
      {totals.map(({ state, text }) => (
        <View key={state} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: tones[state].chart }]} />
          <AppText variant="small" color="textSecondary">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function PartCountComparison({ loggedCount, machineCount }) {
  const { t } = useTranslation('floor');
  const { formatNumber } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const difference = machineCount - loggedCount;
  const figureProps = { variant: 'heading', style: styles.count };

  return (
    <View style={styles.counts}>
      <StatFigure
        label={t('machine.machineCount')}
        value={formatNumber(machineCount)}
        {...figureProps}
      />
      <StatFigure
        label={t('machine.loggedCount')}
        value={formatNumber(loggedCount)}
        {...figureProps}
      />
      <StatFigure
        label={difference < 0 ? t('machine.extraLogged') : t('machine.notLogged')}
        value={formatNumber(Math.abs(difference))}
        color={difference === 0 ? 'text' : 'idle'}
        {...figureProps}
      />
    </View>
  );
}

/** One shift of a machine: OEE, output by hour, timeline, and its count beside the logged count. */
export function PeriodCard({ machine, selection, records, now }) {
  const { t } = useTranslation('floor');
  const { formatPercent } = useFormatters();
  const { getShiftTitle } = useRecordTexts();
  const styles = useThemedStyles(createStyles);
  const { period } = selection;
  const output = usePeriodOutput({ machine, period, records, now });
  const isReady = records.query.status === 'ready';

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {getShiftTitle(period.shift_id)}
          </AppText>
          <AppText variant="caption" weight="medium" color="textSecondary">
            {joinTextParts([
              t('machine.oee', { percent: formatPercent(output.oee) }),
              isReady && t('quantities.good', { quantity: output.good }),
            ])}
          </AppText>
        </View>
        <IconButton
          icon="chevron-back"
          variant="filled"
          label={t('machine.previousShift')}
          onPress={selection.showPrevious}
        />
        <IconButton
          icon="chevron-forward"
          variant="filled"
          label={t('machine.nextShift')}
          disabled={selection.isCurrent}
          onPress={selection.showNext}
        />
      </View>
      {records.query.status === 'loading' && <PlaceholderBlock width="100%" height={130} />}
      {isReady && (
        <View style={styles.charts}>
          <HourlyOutputChart buckets={output.hourlyOutput} now={now} />
          <ShiftTimeline
            segments={output.segments}
            startAt={period.start_at}
            endAt={period.end_at}
          />
          <TimelineLegend segments={output.segments} />
        </View>
      )}
      {isReady && output.machineCount !== null && (
        <PartCountComparison loggedCount={output.loggedCount} machineCount={output.machineCount} />
      )}
    </Card>
  );
}

const createStyles = ({ colors, space }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
  charts: { gap: space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  count: { flexGrow: 1, flexShrink: 1 },
});
