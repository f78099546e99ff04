import { createWindowCalendar } from '@shiftmark/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchExportRecords } from '../../../services/api/exportReads.js';
import { toCsvText } from '../../../utils/performance/csvText.js';
import {
  buildDowntimeTable,
  buildEntryTable,
  buildReportTable,
} from '../../../utils/performance/exportTables.js';
import { useFormatters } from '../../common/useFormatters.js';
import { useServices } from '../../common/useServices.js';
import { useStaffUser } from '../useStaffUser.js';
import { useReportNames } from './useReportNames.js';
import { useShiftCalendar } from './useShiftCalendar.js';

const RECORD_TABLE_BUILDERS = { entries: buildEntryTable, downtime: buildDowntimeTable };

/** Returns a mutation that shares the 'report', or its 'entries' or 'downtime', as a CSV file. */
export function useReportExport(report) {
  const { t } = useTranslation();
  const { firebase, files } = useServices();
  const { plant_id: plantId } = useStaffUser();
  const { formatNumber } = useFormatters();
  const calendar = useShiftCalendar();
  const context = { t, names: useReportNames(), timezone: calendar.timezone };
  const { fromDate, toDate, filters } = report.request;

  async function fetchTable(kind) {
    if (kind === 'report') return buildReportTable(report, context);
    const windows = createWindowCalendar(calendar).listWindowsOfDates(fromDate, toDate);
    const records = await fetchExportRecords(firebase, plantId, { kind, windows, filters });
    return RECORD_TABLE_BUILDERS[kind](records, context);
  }

  async function shareTable(kind) {
    const usesDecimalComma = formatNumber(0.5).includes(',');
    await files.shareFile({
      name: `shiftmark-${kind}-${fromDate}-${toDate}.csv`,
      mimeType: 'text/csv',
      text: toCsvText(await fetchTable(kind), { usesDecimalComma }),
    });
  }

  return useMutation({ mutationFn: shareTable });
}
