import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useReportNames } from '../../../hooks/staff/performance/useReportNames.js';
import { useRecentTimeFormatter } from '../../../hooks/staff/records/useRecentTimeFormatter.js';
import { EmptyState } from '../../common/EmptyState.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';
import { QueryStateView } from '../../common/QueryStateView.jsx';
import { SegmentedTabs } from '../../common/SegmentedTabs.jsx';
import { OeeSummaryCard } from './OeeSummaryCard.jsx';
import { DefectParetoCard, DowntimeParetoCard } from './ParetoCards.jsx';
import { PlannedTimeCard } from './PlannedTimeCard.jsx';
import { ReportSkeleton } from './ReportSkeleton.jsx';
import { ReportTable } from './ReportTable.jsx';
import { TrendCard } from './TrendCard.jsx';

export const REPORT_MAX_WIDTH = 1100;
const TWO_COLUMN_MIN_WIDTH = 760;
const MAX_NAMED_ROWS = 3;

function CappedPerformanceNotice({ report }) {
  const { t } = useTranslation('performance');
  const { getGroupName } = useReportNames();
  const cappedNames = report.rows
    .filter((row) => row.is_performance_capped)
    .map((row) => getGroupName(report.request.groupBy, row.id));
  if (!report.total.is_performance_capped && cappedNames.length === 0) return null;

  const names = cappedNames.slice(0, MAX_NAMED_ROWS).join(', ');
  const message = report.total.is_performance_capped
    ? t('capped.total')
    : t('capped.rows', { names: cappedNames.length > MAX_NAMED_ROWS ? `${names}…` : names });
  return <NoticeBanner tone="idle" title={t('capped.title')} message={message} />;
}

function ReportContent({ query, groupings, groupBy, onGroupByChange }) {
  const { t } = useTranslation('performance');
  const formatRecentTime = useRecentTimeFormatter();
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const { report, previousTotal, isPlaceholder } = query;
  const columnStyle = [styles.column, hasTwoColumns && styles.halfColumn];

  if (report.rows.length === 0) {
    if (isPlaceholder) return <ReportSkeleton />;
    return (
      <EmptyState icon="bar-chart-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <View
      aria-busy={isPlaceholder}
      style={[styles.column, hasTwoColumns && styles.columns, isPlaceholder && styles.outdated]}
    >
      <View style={columnStyle}>
        {query.hasRefreshFailed && (
          <NoticeBanner
            tone="idle"
            icon="cloud-offline-outline"
            title={t('refreshFailed.title', { time: formatRecentTime(report.computed_at) })}
            message={t('refreshFailed.message')}
            onPress={() => query.retry()}
          />
        )}
        <OeeSummaryCard report={report} previousTotal={previousTotal} />
        <CappedPerformanceNotice report={report} />
        {groupings.length > 1 && (
          <SegmentedTabs
            options={groupings.map((value) => ({ value, label: t(`groupings.${value}`) }))}
            value={groupBy}
            onChange={onGroupByChange}
          />
        )}
        {groupings.length > 0 && <ReportTable report={report} />}
      </View>
      <View style={columnStyle}>
        <TrendCard report={report} />
        <PlannedTimeCard figures={report.total} />
        <DowntimeParetoCard reasons={report.downtime_reasons} />
        <DefectParetoCard reasons={report.defect_reasons} />
      </View>
    </View>
  );
}

/** A report in each state of `query`, a `useComparedReport` result, with a table in `groupings`. */
export function ReportView(props) {
  return (
    <QueryStateView query={props.query} skeleton={<ReportSkeleton />}>
      <ReportContent {...props} />
    </QueryStateView>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.md },
  columns: { flexDirection: 'row' },
  halfColumn: { flex: 1 },
  outdated: { opacity: 0.5 },
});
