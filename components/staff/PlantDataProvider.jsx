import { TimezoneContext } from '../../hooks/common/useFormatters.js';
import { PlantDataContext, usePlantDataSubscription } from '../../hooks/staff/usePlantData.js';

export function PlantDataProvider({ children }) {
  const plantData = usePlantDataSubscription();
  return (
    <PlantDataContext value={plantData}>
      <TimezoneContext value={plantData.plant?.timezone ?? 'UTC'}>{children}</TimezoneContext>
    </PlantDataContext>
  );
}
