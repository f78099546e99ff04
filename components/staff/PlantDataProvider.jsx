import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/auth/useSignOut.js';
import { TimezoneContext } from '../../hooks/common/useFormatters.js';
import { PlantDataContext, usePlantDataSubscription } from '../../hooks/staff/usePlantData.js';
import { BrandedPage } from '../auth/BrandedPage.jsx';
import { AppButton } from '../common/AppButton.jsx';
import { QueryStateView } from '../common/QueryStateView.jsx';

/** Shows `children` once the plant and its master data have loaded, so every id has its name. */
export function PlantDataProvider({ children }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const plantData = usePlantDataSubscription();
  if (plantData.status !== 'ready') {
    return (
      <BrandedPage>
        <QueryStateView query={plantData} />
        {plantData.status !== 'loading' && (
          <AppButton variant="plain" label={t('actions.signOut')} onPress={signOut} />
        )}
      </BrandedPage>
    );
  }
  return (
    <PlantDataContext value={plantData}>
      <TimezoneContext value={plantData.plant.timezone}>{children}</TimezoneContext>
    </PlantDataContext>
  );
}
