import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/common/NoticeBanner.jsx';
import { CorrectionSubject } from '../../../components/staff/corrections/CorrectionSubject.jsx';
import { RecordDetailLayout } from '../../../components/staff/records/RecordDetailLayout.jsx';
import { RecordLoader } from '../../../components/staff/records/RecordLoader.jsx';
import { REVIEW_STATUS_TONES } from '../../../components/staff/review/ReviewItemRow.jsx';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useRecordFacts } from '../../../hooks/staff/records/useRecordFacts.js';
import { useReviewTexts } from '../../../hooks/staff/review/useReviewTexts.js';
import { getReviewSubject } from '../../../utils/floor/reviewSubjects.js';
import { joinTextParts } from '../../../utils/textParts.js';

function ReviewStatusNotice({ reviewItem }) {
  const { t } = useTranslation('floor');
  const { formatDateTime } = useFormatters();
  const getReviewTexts = useReviewTexts();
  const { status } = reviewItem;
  const message =
    status === 'open'
      ? t(`review.sources.${reviewItem.source}`)
      : joinTextParts([
          t(`review.statuses.${status}`),
          reviewItem.resolved_by_name,
          formatDateTime(reviewItem.resolved_at),
          reviewItem.resolution_reason,
        ]);
  return (
    <NoticeBanner
      tone={REVIEW_STATUS_TONES[status]}
      title={getReviewTexts(reviewItem).cause}
      message={message}
    />
  );
}

function ReviewDetail({ title, reviewItem }) {
  const { occurredAt, fields } = getReviewSubject(reviewItem);
  const { operator, context, notes, createTimeFact } = useRecordFacts({
    ...fields,
    machine_id: reviewItem.machine_id,
  });
  return (
    <RecordDetailLayout
      title={title}
      collection="reviewItems"
      record={reviewItem}
      summary={
        <>
          <ReviewStatusNotice reviewItem={reviewItem} />
          <CorrectionSubject collection="reviewItems" record={reviewItem} />
        </>
      }
      facts={[operator, ...context, createTimeFact('recorded_at', occurredAt), ...notes]}
    />
  );
}

export function ReviewDetailScreen({ route }) {
  const { t } = useTranslation('floor');
  const title = t('review.itemTitle');
  return (
    <RecordLoader collection="reviewItems" id={route.params.id} title={title}>
      {(record) => <ReviewDetail title={title} reviewItem={record} />}
    </RecordLoader>
  );
}
