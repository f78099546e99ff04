import { DAY_MS, MINUTE_MS, QUANTITY_FIELDS, SECOND_MS } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { formatShiftTitle } from '../../../utils/shiftTitle.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { useFormatters } from '../../common/useFormatters.js';
import { usePlantData } from '../usePlantData.js';
import { useRecentTimeFormatter } from './useRecentTimeFormatter.js';

/** Returns functions that describe a record's ids and values in the user's words. */
export function useRecordTexts() {
  const { t } = useTranslation('floor');
  const { formatTime, formatDateTime, formatDuration } = useFormatters();
  const formatRecentTime = useRecentTimeFormatter();
  const { machinesById, operatorsById, shiftsById, reasonsById } = usePlantData();

  /** Returns `{ field, text }` for each quantity above 0. */
  const listQuantityTexts = (quantities) =>
    QUANTITY_FIELDS.filter((field) => quantities[field] > 0).map((field) => ({
      field,
      text: t(`quantities.${field}`, { quantity: quantities[field] }),
    }));

  const getMachineCode = (id) => machinesById[id]?.code ?? t('unknownMachine');
  const getOperatorName = (id) => operatorsById[id]?.full_name ?? t('noOperator');
  const getShiftName = (id) => shiftsById[id]?.name ?? t('outsideShifts');

  /** `endAt` is null for an open record. A range of 24 hours or more includes its dates. */
  function getTimeRangeText(startAt, endAt) {
    if (endAt === null) return t('since', { time: formatRecentTime(startAt) });
    const formatBound = endAt - startAt < DAY_MS ? formatTime : formatDateTime;
    return t('timeRange', { start: formatBound(startAt), end: formatBound(endAt) });
  }

  return {
    getMachineCode,
    getOperatorName,
    getShiftName,
    getContextText: (record) =>
      joinTextParts([
        getOperatorName(record.operator_id),
        getMachineCode(record.machine_id),
        getShiftName(record.shift_id),
      ]),
    /** As `formatDuration`, but in seconds below one minute. */
    formatShortDuration: (durationMs) =>
      durationMs < MINUTE_MS
        ? t('seconds', { seconds: Math.max(0, Math.floor(durationMs / SECOND_MS)) })
        : formatDuration(durationMs),
    getShiftTitle: (id) => formatShiftTitle(t, shiftsById[id]),
    getReasonLabel: (id) => reasonsById[id]?.label ?? t('unexplained'),
    listQuantityTexts,
    getQuantitiesText: (quantities) =>
      joinTextParts(listQuantityTexts(quantities).map(({ text }) => text)),
    getTimeRangeText,
    getCheckInMethodText: (session) =>
      session.method === 'face'
        ? t('session.faceMatch', { score: Math.round(session.match_score * 100) })
        : t('session.approvedBy', { name: session.approved_by_name }),
  };
}
