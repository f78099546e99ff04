import { OPERATION_TYPES } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { getReviewSubject } from '../../../utils/floor/reviewSubjects.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { useRecentTimeFormatter } from '../records/useRecentTimeFormatter.js';
import { useRecordTexts } from '../records/useRecordTexts.js';

const ICONS_BY_TYPE_PREFIX = {
  session: 'person-outline',
  entry: 'cube-outline',
  downtime: 'timer-outline',
  job: 'albums-outline',
  supervisor: 'hand-left-outline',
};

/** Returns a function that describes a review item as `{ icon, title, subtitle, cause }`. */
export function useReviewTexts() {
  const { t } = useTranslation('floor');
  const texts = useRecordTexts();
  const formatRecentTime = useRecentTimeFormatter();

  return (reviewItem) => {
    const { type, occurredAt, fields } = getReviewSubject(reviewItem);
    const quantities = type === OPERATION_TYPES.entryRecorded && texts.getQuantitiesText(fields);
    const typeLabel = type ? t(`records:operationTypes.${type}`) : t('review.unreadable');
    const hasKnownTime = occurredAt !== null && reviewItem.cause !== 'impossible_time';
    return {
      icon: ICONS_BY_TYPE_PREFIX[type?.split('_')[0]] ?? 'help-circle-outline',
      title:
        quantities ||
        joinTextParts([typeLabel, fields.reason_id && texts.getReasonLabel(fields.reason_id)]),
      subtitle: joinTextParts([
        fields.operator_id && texts.getOperatorName(fields.operator_id),
        texts.getMachineCode(reviewItem.machine_id),
        hasKnownTime && formatRecentTime(occurredAt),
      ]),
      cause: t(`records:reviewCauses.${reviewItem.cause}`),
    };
  };
}
