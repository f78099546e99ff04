import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/common/useServices.js';
import { useJobCardTitles } from '../../../hooks/staff/records/useJobCardTitle.js';
import { useRecordTexts } from '../../../hooks/staff/records/useRecordTexts.js';
import { summarizeSession } from '../../../utils/floor/sessionSummaries.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { RecordRow } from '../records/RecordRow.jsx';

/** One session of a work history: its machine, times, check-in method, cards and downtime. */
export function WorkSessionRow({ session, entries, downtimeEvents }) {
  const { t } = useTranslation('floor');
  const { clock } = useServices();
  const texts = useRecordTexts();
  const { durationMs, cards, stopDurations } = summarizeSession({
    session,
    entries,
    downtimeEvents,
    now: clock.now(),
  });
  const cardTitles = useJobCardTitles(cards.map(({ jobCardId }) => jobCardId));
  const machineCode = texts.getMachineCode(session.machine_id);

  const cardHighlights = cards.map(({ quantities }, index) => ({
    label: cardTitles[index],
    value: texts.getQuantitiesText(quantities),
  }));
  const stopHighlights = [
    { label: t('workHistory.downtime'), stopMs: stopDurations.unplannedMs },
    { label: t('workHistory.plannedStops'), stopMs: stopDurations.plannedMs },
  ]
    .filter(({ stopMs }) => stopMs > 0)
    .map(({ label, stopMs }) => ({ label, value: texts.formatShortDuration(stopMs) }));

  return (
    <RecordRow
      collection="checkSessions"
      record={session}
      icon={session.method === 'face' ? 'scan-outline' : 'key-outline'}
      tone={session.check_out_at === null ? 'running' : undefined}
      title={t('workHistory.sessionOn', { machine: machineCode })}
      titleContent={joinTextParts([machineCode, texts.getShiftName(session.shift_id)])}
      lines={[
        joinTextParts([
          texts.getTimeRangeText(session.check_in_at, session.check_out_at),
          texts.getCheckInMethodText(session),
        ]),
      ]}
      highlights={[...cardHighlights, ...stopHighlights]}
      time={texts.formatShortDuration(durationMs)}
    />
  );
}
