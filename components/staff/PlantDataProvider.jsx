import { TimezoneContext } from '../../hooks/common/useFormatters.js';
import { PlantDataContext, usePlantDataSubscription } from '../../hooks/staff/usePlantData.js';
import { BrandedPage } from '../auth/BrandedPage.jsx';
import { QueryStateView } from '../common/QueryStateView.jsx';

/** Shows `children` once the plant and its master data have loaded, so every id has its name. */
export function PlantDataProvider({ children }) {
  const plantData = usePlantDataSubscription();
  if (plantData.status !== 'ready') {
    return (
      <BrandedPage>
        <QueryStateView query={plantData} />
      </BrandedPage>
    );
  }
  return (
    <PlantDataContext value={plantData}>
      <TimezoneContext value={plantData.plant.timezone}>{children}</TimezoneContext>
    </PlantDataContext>
  );
}
