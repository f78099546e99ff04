import { isJobCardOpen } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import { joinSpokenParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { TonePill } from '../../common/TonePill.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';
import { JobCardCount, JobCardProgressBar } from '../JobCardProgress.jsx';

const STATUS_PILLS = {
  active: { tone: 'running', icon: 'play' },
  paused: { tone: 'brand', icon: 'pause' },
  pending: { tone: 'neutral', icon: 'time-outline' },
  completed: { tone: 'neutral', icon: 'checkmark-circle' },
};

function DueDate({ dueDate, today }) {
  const { t } = useTranslation('kiosk');
  const { formatDate } = useFormatters();
  if (dueDate > today) {
    return (
      <AppText color="textSecondary">{t('jobCard.due', { date: formatDate(dueDate) })}</AppText>
    );
  }
  return (
    <AppText variant="label" color={dueDate === today ? 'idle' : 'down'}>
      {dueDate === today
        ? t('jobCard.dueToday')
        : t('jobCard.overdue', { date: formatDate(dueDate, 'short') })}
    </AppText>
  );
}

/** `otherMachineCode` names the machine of a card that is planned for another one. */
export function JobCardTile({ jobCard, today, otherMachineCode, onPress }) {
  const { t } = useTranslation('kiosk');
  const { isCompact } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { describeJobCard, describeStep, describeProgress } = useKioskTexts();
  const isOpen = isJobCardOpen(jobCard);
  const isStarted = isOpen && jobCard.status !== 'pending';
  const statusLabel = t(`jobCard.statuses.${jobCard.status}`);

  return (
    <TouchSurface
      label={joinSpokenParts([describeJobCard(jobCard), statusLabel, describeProgress(jobCard)])}
      disabled={!isOpen}
      onPress={() => onPress(jobCard)}
      style={[styles.tile, isStarted && styles.started]}
    >
      <View>
        <View style={styles.row}>
          <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {describeStep(jobCard)}
          </AppText>
          {otherMachineCode && <TonePill tone="idle" label={otherMachineCode} />}
          <TonePill label={statusLabel} {...STATUS_PILLS[jobCard.status]} />
        </View>
        <AppText variant="title" numberOfLines={2} style={styles.operation}>
          {jobCard.operation}
        </AppText>
        <AppText color="textSecondary" numberOfLines={2}>
          {jobCard.product}
        </AppText>
      </View>
      <View style={styles.progress}>
        <View style={styles.row}>
          <JobCardCount jobCard={jobCard} />
          {isOpen && jobCard.due_date && <DueDate dueDate={jobCard.due_date} today={today} />}
        </View>
        <JobCardProgressBar jobCard={jobCard} height={isCompact ? 8 : 12} />
      </View>
    </TouchSurface>
  );
}

const createStyles = ({ colors, radii, sizes, space, shadow, isCompact }) => ({
  tile: {
    flexGrow: 1,
    // Two rows leave the top of a third in view, which shows that the list scrolls.
    minHeight: isCompact ? 176 : 244,
    justifyContent: 'space-between',
    gap: sizes.gap,
    padding: isCompact ? space.md : space.xl,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    borderWidth: 2,
    ...shadow,
  },
  started: { borderColor: colors.brand },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  fill: { flex: 1 },
  operation: { marginTop: isCompact ? 0 : space.sm },
  progress: { gap: isCompact ? space.xs : space.md },
});
