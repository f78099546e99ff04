import { SECOND_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/common/useNow.js';
import { useJobCardTitle } from '../../../hooks/staff/records/useJobCardTitle.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { usePlantData } from '../../../hooks/staff/usePlantData.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { RecordRow } from './RecordRow.jsx';

/** Returns the `icon` and `tone` of a downtime event. */
export function useDowntimeAppearance(event) {
  const reason = usePlantData().reasonsById[event.reason_id];
  return {
    icon: reason ? (reason.icon ?? 'timer-outline') : 'help-circle-outline',
    tone: event.planned ? 'planned' : 'down',
  };
}

export function DowntimeRow({ record: event }) {
  const { t } = useTranslation('floor');
  const now = useNow(15 * SECOND_MS);
  const { formatShortDuration, ...texts } = useRecordTexts();
  const jobCardTitle = useJobCardTitle(event.job_card_id);

  return (
    <RecordRow
      collection="downtimeEvents"
      record={event}
      {...useDowntimeAppearance(event)}
      title={texts.getReasonLabel(event.reason_id)}
      lines={[
        texts.getContextText(event),
        joinTextParts([
          texts.getTimeRangeText(event.start_at, event.end_at),
          jobCardTitle,
          event.planned && t('downtime.planned'),
          event.source === 'signal' && t('downtime.sources.signal'),
        ]),
      ]}
      time={formatShortDuration((event.end_at ?? now) - event.start_at)}
    />
  );
}
