import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { ProgressBar } from '../common/ProgressBar.jsx';
import { TonePill } from '../common/TonePill.jsx';
import { getJobCardPill } from '../common/jobCardPill.js';

export function JobCardSummary({ jobCard }) {
  const { t } = useTranslation('setup');
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="label">{jobCard.work_order_number}</AppText>
          <AppText variant="caption" color="textMuted">
            {jobCard.product}
          </AppText>
        </View>
        <TonePill {...getJobCardPill(t, jobCard)} />
      </View>
      <ProgressBar ratio={jobCard.qty_good / jobCard.qty_planned} />
      <AppText variant="caption" color="textSecondary">
        {t('jobCards.goodProgress', { good: jobCard.qty_good, planned: jobCard.qty_planned })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
