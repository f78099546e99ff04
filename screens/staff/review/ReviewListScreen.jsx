import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState.jsx';
import { QueryStateView } from '../../../components/common/QueryStateView.jsx';
import { ScreenLayout } from '../../../components/common/ScreenLayout.jsx';
import { SegmentedTabs } from '../../../components/common/SegmentedTabs.jsx';
import { SectionedList } from '../../../components/staff/records/SectionedList.jsx';
import { ReviewItemRow } from '../../../components/staff/review/ReviewItemRow.jsx';
import { useReviewList } from '../../../hooks/staff/review/useReviewList.js';

const TABS = ['open', 'resolved'];

export function ReviewListScreen() {
  const { t } = useTranslation('floor');
  const { query, items, tab, setTab } = useReviewList();
  return (
    <ScreenLayout title={t('review.title')} scrolls={false}>
      <SegmentedTabs
        options={TABS.map((value) => ({ value, label: t(`review.${value}.tab`) }))}
        value={tab}
        onChange={setTab}
      />
      <QueryStateView query={query}>
        <SectionedList
          sections={[{ rows: items }]}
          renderRow={(reviewItem) => <ReviewItemRow reviewItem={reviewItem} />}
          emptyState={
            <EmptyState
              icon="checkmark-done-outline"
              tone="running"
              title={t(`review.${tab}.emptyTitle`)}
              message={t('review.emptyMessage')}
            />
          }
        />
      </QueryStateView>
    </ScreenLayout>
  );
}
