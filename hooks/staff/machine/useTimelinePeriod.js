import { findTimelinePeriod, listTimelinePeriods } from '@shiftmark/domain';
import { useMemo, useState } from 'react';
import { useShiftCalendar } from '../performance/useShiftCalendar.js';

/** Holds the shift, or gap between shifts, on screen. It follows `now` until another is chosen. */
export function useTimelinePeriod(now) {
  const calendar = useShiftCalendar();
  const [chosenAt, setChosenAt] = useState(null);
  const current = useMemo(
    () => findTimelinePeriod({ ...calendar, timestamp: now }),
    [calendar, now],
  );
  const chosen = useMemo(
    () => (chosenAt === null ? null : findTimelinePeriod({ ...calendar, timestamp: chosenAt })),
    [calendar, chosenAt],
  );
  const { period, day } = chosen ?? current;

  const showPeriodAt = (timestamp) =>
    setChosenAt(timestamp < current.period.start_at ? timestamp : null);

  function showDate(date) {
    const periods = listTimelinePeriods({ ...calendar, date });
    const firstShift = periods.find(({ shift_id: shiftId }) => shiftId) ?? periods[0];
    showPeriodAt(date === current.day.date ? now : firstShift.start_at);
  }

  return {
    period,
    day,
    currentDate: current.day.date,
    isCurrent: chosen === null,
    showPrevious: () => showPeriodAt(period.start_at - 1),
    showNext: () => showPeriodAt(period.end_at),
    showDate,
  };
}
