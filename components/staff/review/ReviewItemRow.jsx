import { useTranslation } from 'react-i18next';
import { useOpenRecord } from '../../../hooks/staff/records/useOpenRecord.js';
import { useReviewTexts } from '../../../hooks/staff/review/useReviewTexts.js';
import { ListRow } from '../../common/ListRow.jsx';
import { TonePill } from '../../common/TonePill.jsx';

export const REVIEW_STATUS_TONES = { open: 'idle', accepted: 'running', discarded: 'neutral' };

export function ReviewItemRow({ reviewItem }) {
  const { t } = useTranslation('floor');
  const openRecord = useOpenRecord();
  const getReviewTexts = useReviewTexts();
  const { icon, title, subtitle, cause } = getReviewTexts(reviewItem);
  const { id, status } = reviewItem;
  const tone = REVIEW_STATUS_TONES[status];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={`${subtitle}\n${cause}`}
      trailing={
        status === 'open' ? undefined : (
          <TonePill tone={tone} label={t(`review.statuses.${status}`)} />
        )
      }
      onPress={() => openRecord('reviewItems', id)}
    />
  );
}
