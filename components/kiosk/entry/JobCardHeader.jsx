import { getIdealCycleSec, SECOND_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useKioskTexts } from '../../../hooks/kiosk/useKioskTexts.js';
import { selectMachine } from '../../../redux/kiosk/index.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';
import { JobCardCount, JobCardProgressBar } from '../JobCardProgress.jsx';

export function JobCardHeader({ jobCard }) {
  const { t } = useTranslation('kiosk');
  const { formatDuration } = useFormatters();
  const { describeStep } = useKioskTexts();
  const { isCompact } = useTheme();
  const styles = useThemedStyles(createStyles);
  const machine = useSelector(selectMachine);
  const remainingCount = jobCard.qty_planned - jobCard.qty_good;

  function describeRemainder() {
    if (remainingCount === 0) return t('jobCard.planReached');
    if (remainingCount < 0) return t('jobCard.overPlan', { quantity: -remainingCount });
    const remainingMs = remainingCount * getIdealCycleSec({ jobCard, machine }) * SECOND_MS;
    return t('jobCard.remaining', {
      quantity: remainingCount,
      duration: formatDuration(remainingMs),
    });
  }

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.row}>
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.fill}>
            {jobCard.operation}
          </AppText>
          <JobCardCount jobCard={jobCard} />
        </View>
        <View style={styles.row}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {joinTextParts([describeStep(jobCard), jobCard.product])}
          </AppText>
          <AppText variant="caption" color={remainingCount > 0 ? 'textSecondary' : 'running'}>
            {describeRemainder()}
          </AppText>
        </View>
      </View>
      <JobCardProgressBar jobCard={jobCard} height={isCompact ? 8 : 12} />
    </Card>
  );
}

const createStyles = ({ space, isCompact }) => ({
  card: {
    gap: isCompact ? space.sm : space.md,
    paddingHorizontal: isCompact ? space.lg : space.xl,
    paddingVertical: isCompact ? space.md : space.lg,
  },
  row: { flexDirection: 'row', gap: space.lg },
  fill: { flex: 1 },
});
