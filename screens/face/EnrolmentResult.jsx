import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppButton } from '../../components/common/AppButton.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard.jsx';
import { useMessageText } from '../../hooks/common/useMessageText.js';
import { useTheme } from '../../hooks/common/useTheme.js';

function ResultMessage({ enrolment: { save, operator } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getMessageText = useMessageText();

  if (save.status === 'success') {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="running"
        title={t('face:result.savedTitle')}
        message={t('face:result.savedMessage', { name: operator.full_name })}
      />
    );
  }
  if (save.status === 'error') {
    return (
      <EmptyState
        icon={save.canRetry ? 'cloud-offline-outline' : 'people-outline'}
        tone="down"
        title={t('face:result.failedTitle')}
        message={getMessageText(save.error)}
      />
    );
  }
  return (
    <EmptyState
      icon="scan-outline"
      title={t('face:result.savingTitle')}
      message={t('face:result.savingMessage')}
    >
      <ActivityIndicator aria-label={t('loading')} color={colors.brand} />
    </EmptyState>
  );
}

/** Saving the captures, and how it ended. After a connection error they are kept for a retry. */
export function EnrolmentResult({ enrolment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save } = enrolment;

  const footer = (
    <>
      {save.status === 'success' && (
        <AppButton large label={t('actions.done')} onPress={() => navigation.goBack()} />
      )}
      {save.canRetry && <AppButton large label={t('actions.retry')} onPress={save.retry} />}
      {save.status === 'error' && (
        <AppButton
          large={!save.canRetry}
          variant={save.canRetry ? 'secondary' : 'primary'}
          label={t('face:result.retake')}
          onPress={enrolment.startCapture}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      title={t('face:enrolment.title')}
      subtitle={enrolment.operator.full_name}
      footer={footer}
    >
      <ResultMessage enrolment={enrolment} />
      <UnsavedChangesGuard hasChanges={save.canRetry} />
    </ScreenLayout>
  );
}
