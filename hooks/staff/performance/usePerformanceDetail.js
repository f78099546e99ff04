import { useRoute } from '@react-navigation/native';
import { GROUPING_FIELDS } from '@shiftmark/domain';
import { useState } from 'react';
import { joinTextParts } from '../../../utils/textParts.js';
import { useComparedReport } from './useComparedReport.js';
import { useReportNames } from './useReportNames.js';

/**
 * The state of one row's detail. The route has the `request` of the report that holds the row, and
 * `rowId`. The detail is that report filtered to the row, in the groupings that are left.
 */
export function usePerformanceDetail() {
  const { request: parentRequest, rowId } = useRoute().params;
  const names = useReportNames();
  const filters = { ...parentRequest.filters, [GROUPING_FIELDS[parentRequest.groupBy]]: rowId };
  const isFiltered = (grouping) => filters[GROUPING_FIELDS[grouping]] !== undefined;
  const allGroupings = Object.keys(GROUPING_FIELDS);
  const groupings = allGroupings.filter((grouping) => !isFiltered(grouping));

  const [groupBy, setGroupBy] = useState(groupings[0] ?? parentRequest.groupBy);
  const request = { ...parentRequest, groupBy, filters };
  const otherFilterNames = allGroupings
    .filter((grouping) => isFiltered(grouping) && grouping !== parentRequest.groupBy)
    .map((grouping) => names.getGroupName(grouping, filters[GROUPING_FIELDS[grouping]]));

  return {
    title: names.getGroupName(parentRequest.groupBy, rowId),
    subtitle: joinTextParts([names.getPeriodName(request), ...otherFilterNames]),
    query: useComparedReport(request),
    groupings,
    groupBy,
    setGroupBy,
  };
}
