import { countDatesInRange } from '@shiftmark/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters.js';
import { usePlantData } from '../usePlantData.js';

const MAX_DAYS_WITHOUT_YEAR = 92;

/** Returns functions that name a report's period, rows and reasons. Archived records keep theirs. */
export function useReportNames() {
  const { t } = useTranslation('performance');
  const { formatDate } = useFormatters();
  const { machinesById, shiftsById, operatorsById, reasonsById } = usePlantData();

  return useMemo(() => {
    const nameGetters = {
      shift: (id) => (id === null ? t('names.outsideShifts') : shiftsById[id]?.name),
      machine: (id) => machinesById[id]?.code,
      operator: (id) => (id === null ? t('names.noOperator') : operatorsById[id]?.full_name),
    };

    function getPeriodName({ fromDate, toDate }) {
      if (fromDate === toDate) return formatDate(fromDate, 'medium');
      const needsYear = countDatesInRange(fromDate, toDate) > MAX_DAYS_WITHOUT_YEAR;
      const style = needsYear ? 'long' : 'short';
      return `${formatDate(fromDate, style)} – ${formatDate(toDate, style)}`;
    }

    return {
      getPeriodName,
      getGroupName: (groupBy, id) => nameGetters[groupBy](id) ?? t('names.unknown'),
      getReasonName: (id) =>
        id === null ? t('names.unexplained') : (reasonsById[id]?.label ?? t('names.unknown')),
    };
  }, [t, formatDate, machinesById, shiftsById, operatorsById, reasonsById]);
}
