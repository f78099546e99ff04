import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState.jsx';
import { QueryStateView } from '../../../components/common/QueryStateView.jsx';
import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { SearchField } from '../../../components/common/SearchField.jsx';
import { SegmentedTabs } from '../../../components/common/SegmentedTabs.jsx';
import { JobCardProgressRow } from '../../../components/staff/live/JobCardProgressRow.jsx';
import { SectionedList } from '../../../components/staff/records/SectionedList.jsx';
import { useJobCardProgress } from '../../../hooks/staff/live/useJobCardProgress.js';

const TABS = ['active', 'finished'];

export function JobCardProgressScreen() {
  const { t } = useTranslation('floor');
  const { query, rows, tab, setTab, searchText, setSearchText } = useJobCardProgress();
  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title={t('common:noMatches')} />
  ) : (
    <EmptyState
      icon="albums-outline"
      title={t(`jobCards.${tab}.emptyTitle`)}
      message={t(`jobCards.${tab}.emptyMessage`)}
    />
  );

  return (
    <ScreenLayout title={t('jobCards.title')} scrolls={false}>
      <SegmentedTabs
        options={TABS.map((value) => ({ value, label: t(`jobCards.${value}.tab`) }))}
        value={tab}
        onChange={setTab}
      />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('jobCards.search')}
      />
      <QueryStateView query={query}>
        <SectionedList
          sections={[{ rows }]}
          renderRow={({ jobCard, sessions }) => (
            <JobCardProgressRow jobCard={jobCard} sessions={sessions} />
          )}
          emptyState={emptyState}
        />
      </QueryStateView>
    </ScreenLayout>
  );
}
