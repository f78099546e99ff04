import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState.jsx';
import { QueryStateView } from '../../../components/common/QueryStateView.jsx';
import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { WorkHistoryFooter } from '../../../components/staff/operators/WorkHistoryFooter.jsx';
import { WorkHistoryHeader } from '../../../components/staff/operators/WorkHistoryHeader.jsx';
import { WorkSessionRow } from '../../../components/staff/operators/WorkSessionRow.jsx';
import { SectionedList } from '../../../components/staff/records/SectionedList.jsx';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useDateRange } from '../../../hooks/staff/operators/useDateRange.js';
import { useWorkHistory } from '../../../hooks/staff/operators/useWorkHistory.js';
import { usePlantData } from '../../../hooks/staff/usePlantData.js';
import { joinTextParts } from '../../../utils/textParts.js';

export function OperatorHistoryScreen({ route }) {
  const { t } = useTranslation('floor');
  const { formatDate } = useFormatters();
  const { operatorId } = route.params;
  const operator = usePlantData().operatorsById[operatorId];
  const range = useDateRange();
  const history = useWorkHistory({ operatorId, fromDate: range.fromDate, toDate: range.toDate });

  const sections = history.days.map(({ date, items }) => ({
    title: joinTextParts([date === range.today && t('today'), formatDate(date)]),
    rows: items.map((item) => ({ id: item.session.id, item })),
  }));

  return (
    <ScreenLayout
      scrolls={false}
      title={operator?.full_name}
      subtitle={operator && t('operators.badge', { badge: operator.badge_no })}
    >
      <SectionedList
        sections={sections}
        renderRow={({ item }) => <WorkSessionRow {...item} />}
        header={operator && <WorkHistoryHeader operator={operator} range={range} />}
        emptyState={
          <QueryStateView query={history.query}>
            <EmptyState
              icon="calendar-outline"
              title={t('workHistory.emptyTitle')}
              message={t('workHistory.emptyMessage')}
            />
          </QueryStateView>
        }
        ListFooterComponent={<WorkHistoryFooter history={history} />}
        onEndReached={
          history.hasNextPage && !history.updateError ? history.loadNextPage : undefined
        }
        refreshing={history.isRefreshing}
        onRefresh={history.refresh}
      />
    </ScreenLayout>
  );
}
