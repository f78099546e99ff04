import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { AppButton } from '../common/AppButton.jsx';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { ProgressBar } from '../common/ProgressBar.jsx';

export function FirstStepsCard({ doneCount, stepCount, message, action }) {
  const { t } = useTranslation('setup');
  return (
    <Card tone="brand">
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {t('guide.title')}
        </AppText>
        <AppText variant="caption" weight="semibold" color="brand" tabular>
          {t('guide.progress', { done: doneCount, total: stepCount })}
        </AppText>
      </View>
      <ProgressBar ratio={doneCount / stepCount} onTint />
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
      <AppButton {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
