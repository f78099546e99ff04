import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useKioskTexts } from '../../hooks/kiosk/useKioskTexts.js';
import { AppText } from '../common/AppText.jsx';
import { ProgressBar } from '../common/ProgressBar.jsx';

/** The card's good total as a large figure, followed by its planned quantity. */
export function JobCardCount({ jobCard }) {
  const { t } = useTranslation('kiosk');
  const { formatNumber } = useFormatters();
  const { describeProgress } = useKioskTexts();
  return (
    <View accessible aria-label={describeProgress(jobCard)} style={styles.count}>
      <AppText variant="title">{formatNumber(jobCard.qty_good)}</AppText>
      <AppText color="textSecondary">
        {t('jobCard.ofPlanned', { planned: jobCard.qty_planned })}
      </AppText>
    </View>
  );
}

export function JobCardProgressBar({ jobCard, height }) {
  const ratio = jobCard.qty_good / jobCard.qty_planned;
  return <ProgressBar ratio={ratio} tone={ratio >= 1 ? 'running' : 'brand'} height={height} />;
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
});
