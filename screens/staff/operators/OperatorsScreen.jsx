import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState.jsx';
import { QueryStateView } from '../../../components/common/QueryStateView.jsx';
import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { SearchField } from '../../../components/common/SearchField.jsx';
import { AccountButton } from '../../../components/staff/AccountButton.jsx';
import { StaleDataNotice } from '../../../components/staff/live/StaleDataNotice.jsx';
import { OperatorRow } from '../../../components/staff/operators/OperatorRow.jsx';
import { SectionedList } from '../../../components/staff/records/SectionedList.jsx';
import { SetupPrompt } from '../../../components/staff/records/SetupPrompt.jsx';
import { useOperatorList } from '../../../hooks/staff/operators/useOperatorList.js';

function OperatorAvailabilityList({ list }) {
  const { t } = useTranslation('floor');
  return (
    <>
      <SearchField
        value={list.searchText}
        onChangeText={list.setSearchText}
        placeholder={t('operators.search')}
      />
      <SectionedList
        sections={[
          { title: t('operators.checkedIn'), rows: list.checkedInRows },
          { title: t('operators.off'), rows: list.offRows },
        ]}
        renderRow={({ operator, session }) => (
          <OperatorRow
            operator={operator}
            session={session}
            onPress={() => list.openHistory(operator.id)}
          />
        )}
        emptyState={<EmptyState icon="search-outline" title={t('common:noMatches')} />}
      />
    </>
  );
}

export function OperatorsScreen() {
  const { t } = useTranslation('floor');
  const list = useOperatorList();
  const { query, checkedInCount, offCount } = list;
  const hasOperators = checkedInCount + offCount > 0;

  return (
    <ScreenLayout
      isTab
      scrolls={false}
      title={t('common:tabs.Operators')}
      subtitle={
        query.status === 'ready' &&
        hasOperators &&
        t('operators.counts', { checkedInCount, offCount })
      }
      headerAction={<AccountButton />}
    >
      <QueryStateView query={query}>
        <StaleDataNotice lastUpdatedAt={list.lastUpdatedAt} />
        {hasOperators ? (
          <OperatorAvailabilityList list={list} />
        ) : (
          <SetupPrompt
            icon="people-outline"
            title={t('operators.emptyTitle')}
            message={t('operators.emptyMessage')}
            actionLabel={t('operators.addFirst')}
          />
        )}
      </QueryStateView>
    </ScreenLayout>
  );
}
