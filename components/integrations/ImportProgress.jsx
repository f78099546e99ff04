import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText.jsx';
import { EmptyState } from '../common/EmptyState.jsx';
import { ProgressBar } from '../common/ProgressBar.jsx';

/** `progress` is the import's `imports` record, or null until the first records are written. */
export function ImportProgress({ progress }) {
  const { t } = useTranslation('import');
  const label = progress
    ? t('progress.saved', { written: progress.written_count, total: progress.total_count })
    : t('progress.sending');
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t('progress.title')}
      message={t('progress.message')}
    >
      <ProgressBar
        ratio={progress ? progress.written_count / progress.total_count : 0}
        onTint
        height={10}
        label={label}
        style={styles.bar}
      />
      <AppText variant="label" centered tabular>
        {label}
      </AppText>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ bar: { width: '100%', maxWidth: 340 } });
