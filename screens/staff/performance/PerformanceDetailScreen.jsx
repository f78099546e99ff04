import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { ExportButton } from '../../../components/staff/performance/ExportButton.jsx';
import { REPORT_MAX_WIDTH, ReportView } from '../../../components/staff/performance/ReportView.jsx';
import { usePerformanceDetail } from '../../../hooks/staff/performance/usePerformanceDetail.js';

export function PerformanceDetailScreen() {
  const { title, subtitle, query, groupings, groupBy, setGroupBy } = usePerformanceDetail();

  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      maxWidth={REPORT_MAX_WIDTH}
      headerAction={<ExportButton query={query} />}
    >
      <ReportView
        query={query}
        groupings={groupings}
        groupBy={groupBy}
        onGroupByChange={setGroupBy}
      />
    </ScreenLayout>
  );
}
