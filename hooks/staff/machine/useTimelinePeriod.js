import { findTimelinePeriod, listTimelinePeriods } from '@shiftmark/domain';
import { useMemo, useState } from 'react';
import { useShiftCalendar } from '../performance/useShiftCalendar.js';

/** Holds the shift, or gap between shifts, on screen. It follows `now` until another is selected. */
export function useTimelinePeriod(now) {
  const calendar = useShiftCalendar();
  const [selectedAt, setSelectedAt] = useState(null);
  const current = useMemo(
    () => findTimelinePeriod({ ...calendar, timestamp: now }),
    [calendar, now],
  );
  const selected = useMemo(
    () => (selectedAt === null ? null : findTimelinePeriod({ ...calendar, timestamp: selectedAt })),
    [calendar, selectedAt],
  );
  const { period, day } = selected ?? current;

  const showPeriodAt = (timestamp) =>
    setSelectedAt(timestamp < current.period.start_at ? timestamp : null);

  function showDate(date) {
    const periods = listTimelinePeriods({ ...calendar, date });
    const firstShift = periods.find(({ shift_id: shiftId }) => shiftId) ?? periods[0];
    showPeriodAt(date === current.day.date ? now : firstShift.start_at);
  }

  return {
    period,
    day,
    currentDate: current.day.date,
    isCurrent: selected === null,
    showPrevious: () => showPeriodAt(period.start_at - 1),
    showNext: () => showPeriodAt(period.end_at),
    showDate,
  };
}
