import { addDaysToDate, MINUTE_MS, toLocalDate } from '@shiftmark/domain';
import { useState } from 'react';
import { useNow } from '../../common/useNow.js';
import { useShiftCalendar } from '../performance/useShiftCalendar.js';

const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 };
export const DATE_RANGE_PRESETS = [...Object.keys(PRESET_DAY_COUNTS), 'custom'];

/** Holds an inclusive range of plant-local dates: a preset that ends today, or a custom one. */
export function useDateRange() {
  const { timezone } = useShiftCalendar();
  const today = toLocalDate(useNow(MINUTE_MS), timezone);
  const [choice, setChoice] = useState({ preset: 'week' });
  const { preset } = choice;
  const { fromDate, toDate } =
    preset === 'custom'
      ? choice
      : { fromDate: addDaysToDate(today, 1 - PRESET_DAY_COUNTS[preset]), toDate: today };

  return {
    preset,
    fromDate,
    toDate,
    today,
    setPreset: (value) => setChoice({ preset: value, fromDate, toDate }),
    setFromDate: (date) =>
      setChoice({ preset, fromDate: date, toDate: date > toDate ? date : toDate }),
    setToDate: (date) =>
      setChoice({ preset, fromDate: date < fromDate ? date : fromDate, toDate: date }),
  };
}
