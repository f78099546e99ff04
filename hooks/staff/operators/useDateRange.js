import { MINUTE_MS, resolvePresetPeriod, toLocalDate } from '@shiftmark/domain';
import { useState } from 'react';
import { useNow } from '../../common/useNow.js';
import { useShiftCalendar } from '../performance/useShiftCalendar.js';

export const DATE_RANGE_PRESETS = ['today', 'week', 'month', 'custom'];

/**
 * Holds an inclusive range of plant-local dates: a preset that ends today, or a custom one. A preset
 * starts where a report's does, so after midnight 'today' includes the night shift in progress.
 */
export function useDateRange() {
  const calendar = useShiftCalendar();
  const now = useNow(MINUTE_MS);
  const today = toLocalDate(now, calendar.timezone);
  const [selection, setSelection] = useState({ preset: 'week' });
  const { preset } = selection;
  const { fromDate, toDate } =
    preset === 'custom'
      ? selection
      : { fromDate: resolvePresetPeriod({ preset, ...calendar, now }).fromDate, toDate: today };

  return {
    preset,
    fromDate,
    toDate,
    today,
    setPreset: (value) => setSelection({ preset: value, fromDate, toDate }),
    setFromDate: (date) =>
      setSelection({ preset, fromDate: date, toDate: date > toDate ? date : toDate }),
    setToDate: (date) =>
      setSelection({ preset, fromDate: date < fromDate ? date : fromDate, toDate: date }),
  };
}
