import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BrandedPage } from '../../components/auth/BrandedPage.jsx';
import { AppearanceProvider } from '../../components/common/AppearanceProvider.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { TonePill } from '../../components/common/TonePill.jsx';

function MissingSettingsNotice({ settingNames }) {
  const { t } = useTranslation('auth');
  return (
    <BrandedPage>
      <EmptyState
        icon="construct-outline"
        tone="idle"
        title={t('missingSettings.title')}
        message={t('missingSettings.message')}
      >
        {settingNames.map((name) => (
          <TonePill key={name} label={name} />
        ))}
      </EmptyState>
    </BrandedPage>
  );
}

/** The whole app in a build that lacks the Firebase settings in `settingNames`. */
export function MissingSettingsScreen({ settingNames, deviceLocale }) {
  return (
    <SafeAreaProvider>
      <AppearanceProvider deviceLocale={deviceLocale}>
        <MissingSettingsNotice settingNames={settingNames} />
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
