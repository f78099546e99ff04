import { useTranslation } from 'react-i18next';
import { useMessageText } from '../../hooks/common/useMessageText.js';
import { isConnectionError } from '../../utils/userMessages.js';
import { EmptyState } from './EmptyState.jsx';

/** Says why something did not load, in the user's words, and offers a retry. */
export function ErrorState({ error, isOffline = isConnectionError(error), onRetry }) {
  const { t } = useTranslation();
  const getMessageText = useMessageText();
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'idle' : 'down'}
      title={isOffline ? t('states.offlineTitle') : t('states.errorTitle')}
      message={isOffline ? t('states.offlineMessage') : getMessageText(error)}
      action={{
        label: t('actions.retry'),
        icon: 'refresh-outline',
        variant: 'secondary',
        onPress: () => onRetry(),
      }}
    />
  );
}
