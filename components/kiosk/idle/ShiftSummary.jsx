import { MINUTE_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import { useShiftSummary } from '../../../hooks/kiosk/useShiftSummary.js';
import { AppText } from '../../common/AppText.jsx';
import { ShiftTimeline } from '../../common/ShiftTimeline.jsx';
import { StatFigure } from '../../common/StatFigure.jsx';

export function ShiftSummary() {
  const { t } = useTranslation('kiosk');
  const { formatDuration, formatMinutes, formatNumber } = useFormatters();
  const { describeShift } = useKioskTexts();
  const { isCompact } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { shift, period, segments, remainingMs, goodCount, downtimeMs, openCardCount } =
    useShiftSummary();
  const figures = [
    { label: t('quantities.labels.good'), value: formatNumber(goodCount) },
    { label: t('downtime.action'), value: formatMinutes(downtimeMs / MINUTE_MS) },
    { label: t('idle.openCards'), value: formatNumber(openCardCount) },
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="heading" numberOfLines={1} style={styles.fill}>
          {describeShift(shift)}
        </AppText>
        <AppText color="textSecondary">
          {shift
            ? t('shift.remaining', { duration: formatDuration(remainingMs) })
            : t('shift.recentHours')}
        </AppText>
      </View>
      <ShiftTimeline
        segments={segments}
        startAt={period.start_at}
        endAt={period.end_at}
        height={isCompact ? 32 : 44}
      />
      <View style={styles.figures}>
        {figures.map((figure) => (
          <StatFigure key={figure.label} style={styles.fill} {...figure} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, sizes, space }) => ({
  summary: { gap: sizes.gap },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  figures: {
    flexDirection: 'row',
    gap: space.md,
    paddingTop: sizes.gap,
    borderColor: colors.hairline,
    borderTopWidth: 1,
  },
});
