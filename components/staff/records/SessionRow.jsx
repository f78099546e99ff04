import { SECOND_MS } from '@shiftmark/domain';
import { useNow } from '../../../hooks/common/useNow.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { RecordRow } from './RecordRow.jsx';

export function SessionRow({ record: session }) {
  const now = useNow(15 * SECOND_MS);
  const texts = useRecordTexts();
  return (
    <RecordRow
      collection="checkSessions"
      record={session}
      icon="person-outline"
      tone={session.check_out_at === null ? 'running' : undefined}
      title={texts.getOperatorName(session.operator_id)}
      lines={[
        joinTextParts([
          texts.getTimeRangeText(session.check_in_at, session.check_out_at),
          texts.getMachineCode(session.machine_id),
        ]),
        texts.getCheckInMethodText(session),
      ]}
      time={texts.formatShortDuration((session.check_out_at ?? now) - session.check_in_at)}
    />
  );
}
