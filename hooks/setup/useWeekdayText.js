import { addDaysToDate, ISO_WEEKDAYS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters.js';

const REFERENCE_SUNDAY = '2023-12-31';

/** Returns functions that name ISO weekdays in the language on screen. */
export function useWeekdayText() {
  const { t } = useTranslation('setup');
  const { formatDate } = useFormatters();
  const formatWeekday = (weekday) =>
    formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), 'weekday');

  function formatWeekdays(weekdays) {
    if (weekdays.length === ISO_WEEKDAYS.length) return t('shifts.everyDay');
    const [first, last] = [weekdays[0], weekdays[weekdays.length - 1]];
    const isRange = weekdays.length > 2 && last - first === weekdays.length - 1;
    return isRange
      ? `${formatWeekday(first)} – ${formatWeekday(last)}`
      : weekdays.map(formatWeekday).join(t('listSeparator'));
  }

  return { formatWeekday, formatWeekdays };
}
