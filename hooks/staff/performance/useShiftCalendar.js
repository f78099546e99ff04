import { expandShiftVersions } from '@shiftmark/domain';
import { useMemo } from 'react';
import { usePlantData } from '../usePlantData.js';

/** Returns the `{ shifts, timezone }` that the domain's shift functions take. */
export function useShiftCalendar() {
  const { plant, shifts } = usePlantData();
  return useMemo(
    () => ({ shifts: expandShiftVersions(shifts), timezone: plant.timezone }),
    [plant.timezone, shifts],
  );
}
