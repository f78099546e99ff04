import { GROUPING_FIELDS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { SegmentedTabs } from '../../../components/common/SegmentedTabs.jsx';
import { ExportButton } from '../../../components/staff/performance/ExportButton.jsx';
import { PeriodSheet } from '../../../components/staff/performance/PeriodSheet.jsx';
import { ReportFilters } from '../../../components/staff/performance/ReportFilters.jsx';
import { REPORT_MAX_WIDTH, ReportView } from '../../../components/staff/performance/ReportView.jsx';
import { usePerformanceScreen } from '../../../hooks/staff/performance/usePerformanceScreen.js';

const PRESETS = ['shift', 'today', 'week', 'month', 'custom'];

export function PerformanceScreen() {
  const { t } = useTranslation('performance');
  const screen = usePerformanceScreen();

  return (
    <ScreenLayout
      isTab
      title={t('common:tabs.Performance')}
      subtitle={screen.subtitle}
      maxWidth={REPORT_MAX_WIDTH}
      headerAction={<ExportButton query={screen.query} />}
    >
      <SegmentedTabs
        options={PRESETS.map((value) => ({ value, label: t(`presets.${value}`) }))}
        value={screen.preset}
        onChange={screen.selectPreset}
      />
      <ReportFilters filters={screen.filters} onChange={screen.setFilter} />
      <ReportView
        query={screen.query}
        groupings={Object.keys(GROUPING_FIELDS)}
        groupBy={screen.request.groupBy}
        onGroupByChange={screen.setGroupBy}
      />
      {screen.isPickingPeriod && (
        <PeriodSheet
          period={screen.request}
          maxDate={screen.today}
          onSelect={screen.selectCustomPeriod}
          onClose={screen.closePeriodSheet}
        />
      )}
    </ScreenLayout>
  );
}
