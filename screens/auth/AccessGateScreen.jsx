import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BrandedPage } from '../../components/auth/BrandedPage.jsx';
import { AppButton } from '../../components/common/AppButton.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { useSignOut } from '../../hooks/auth/useSignOut.js';
import { useTheme } from '../../hooks/common/useTheme.js';

const STATUS_STYLES = {
  slow: { icon: 'hourglass-outline', tone: 'idle' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'idle' },
  noAccess: { icon: 'lock-closed-outline', tone: 'brand' },
  deactivated: { icon: 'lock-closed-outline', tone: 'down' },
  storageFailed: { icon: 'server-outline', tone: 'down' },
};

/** Stands between the sign-in and the app while `status` is anything but granted. */
export function AccessGateScreen({ status, onRetry }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const signOut = useSignOut();

  if (status === 'checking') {
    return (
      <BrandedPage>
        <ActivityIndicator size="large" color={colors.brand} aria-label={t('common:loading')} />
      </BrandedPage>
    );
  }
  return (
    <BrandedPage>
      <EmptyState
        {...STATUS_STYLES[status]}
        title={t(`gate.${status}.title`)}
        message={t(`gate.${status}.message`)}
        action={{ label: t('common:actions.retry'), icon: 'refresh-outline', onPress: onRetry }}
      >
        {status !== 'storageFailed' && (
          <AppButton variant="plain" label={t('common:actions.signOut')} onPress={signOut} />
        )}
      </EmptyState>
    </BrandedPage>
  );
}
