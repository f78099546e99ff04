import { MINUTE_MS, resolvePresetPeriod } from '@shiftmark/domain';
import { useState } from 'react';
import { joinTextParts } from '../../../utils/textParts.js';
import { useNow } from '../../common/useNow.js';
import { useComparedReport } from './useComparedReport.js';
import { useReportNames } from './useReportNames.js';
import { useShiftCalendar } from './useShiftCalendar.js';

/** The state of the Performance tab: its period, filters, grouping and report. */
export function usePerformanceScreen() {
  const calendar = useShiftCalendar();
  const names = useReportNames();
  const now = useNow(MINUTE_MS);
  const [periodSelection, setPeriodSelection] = useState({ preset: 'week' });
  const [filters, setFilters] = useState({});
  const [groupBy, setGroupBy] = useState('machine');
  const [isPickingPeriod, setIsPickingPeriod] = useState(false);

  const resolvePreset = (preset) =>
    resolvePresetPeriod({ preset, ...calendar, shiftId: filters.shift_id, now });
  const { fromDate, toDate, shiftId } =
    periodSelection.preset === 'custom'
      ? { ...periodSelection, shiftId: filters.shift_id }
      : resolvePreset(periodSelection.preset);
  const request = { fromDate, toDate, groupBy, filters: { ...filters, shift_id: shiftId } };
  const shiftName = shiftId === undefined ? null : names.getGroupName('shift', shiftId);

  return {
    request,
    query: useComparedReport(request),
    subtitle: joinTextParts([shiftName, names.getPeriodName(request)]),
    preset: periodSelection.preset,
    today: resolvePreset('today').toDate,
    filters,
    isPickingPeriod,
    setGroupBy,
    closePeriodSheet: () => setIsPickingPeriod(false),
    setFilter: (field, id) => setFilters((current) => ({ ...current, [field]: id })),
    selectPreset: (preset) =>
      preset === 'custom' ? setIsPickingPeriod(true) : setPeriodSelection({ preset }),
    selectCustomPeriod: (period) => setPeriodSelection({ preset: 'custom', ...period }),
  };
}
