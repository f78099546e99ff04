import { useRecentTimeFormatter } from '../../../hooks/staff/records/useRecentTimeFormatter.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { useReviewTexts } from '../../../hooks/staff/review/useReviewTexts.js';
import { getJobCardTitle, joinTextParts } from '../../../utils/textParts.js';
import { Card } from '../../common/Card.jsx';
import { IconChip } from '../../common/IconChip.jsx';
import { RecordHeading } from '../records/RecordHeading.jsx';

function useSubjectTexts(collection, record) {
  const texts = useRecordTexts();
  const formatRecentTime = useRecentTimeFormatter();
  const getReviewTexts = useReviewTexts();
  const machineCode = texts.getMachineCode(record.machine_id);
  const operatorName = texts.getOperatorName(record.operator_id);

  switch (collection) {
    case 'productionEntries':
      return {
        icon: 'cube-outline',
        title: texts.getQuantitiesText(record),
        subtitle: joinTextParts([operatorName, machineCode, formatRecentTime(record.recorded_at)]),
      };
    case 'downtimeEvents':
      return {
        icon: 'timer-outline',
        title: texts.getReasonLabel(record.reason_id),
        subtitle: joinTextParts([
          machineCode,
          texts.getTimeRangeText(record.start_at, record.end_at),
        ]),
      };
    case 'checkSessions':
      return {
        icon: 'person-outline',
        title: operatorName,
        subtitle: joinTextParts([
          machineCode,
          texts.getTimeRangeText(record.check_in_at, record.check_out_at),
        ]),
      };
    case 'jobCards':
      return { icon: 'albums-outline', title: getJobCardTitle(record), subtitle: record.product };
    default:
      return getReviewTexts(record);
  }
}

/** Names the record that a form corrects, with its current values. */
export function CorrectionSubject({ collection, record }) {
  const { icon, title, subtitle } = useSubjectTexts(collection, record);
  return (
    <Card>
      <RecordHeading leading={<IconChip icon={icon} />} title={title} subtitle={subtitle} />
    </Card>
  );
}
