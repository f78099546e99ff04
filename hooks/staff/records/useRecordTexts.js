import { MINUTE_MS, QUANTITY_FIELDS, SECOND_MS, toLocalDate } from '@shiftmark/domain';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShiftTitle } from '../../../utils/shiftTitle.js';
import { joinTextParts } from '../../../utils/textParts.js';
import { TimezoneContext, useFormatters } from '../../common/useFormatters.js';
import { useServices } from '../../common/useServices.js';
import { usePlantData } from '../usePlantData.js';

/** Returns a formatter that gives a time of today as "10:21", and any other with its day. */
export function useRecentTimeFormatter() {
  const { clock } = useServices();
  const timezone = useContext(TimezoneContext);
  const { formatTime, formatDateTime } = useFormatters();
  return (timestamp) =>
    toLocalDate(timestamp, timezone) === toLocalDate(clock.now(), timezone)
      ? formatTime(timestamp)
      : formatDateTime(timestamp);
}

/** Returns functions that describe a record's ids and values in the user's words. */
export function useRecordTexts() {
  const { t } = useTranslation('floor');
  const { formatTime, formatDuration } = useFormatters();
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
    getTimeRangeText: (startAt, endAt) =>
      endAt === null
        ? t('since', { time: formatRecentTime(startAt) })
        : t('timeRange', { start: formatTime(startAt), end: formatTime(endAt) }),
    getCheckInMethodText: (session) =>
      session.method === 'face'
        ? t('session.faceMatch', { score: Math.round(session.match_score * 100) })
        : t('session.approvedBy', { name: session.approved_by_name }),
  };
}

/** Says when an offline machine was last heard from. `lastSeenAt` is null if it never was. */
export function useLastSeenText(lastSeenAt) {
  const { t } = useTranslation('floor');
  const formatRecentTime = useRecentTimeFormatter();
  return lastSeenAt
    ? t('live.lastSeen', { time: formatRecentTime(lastSeenAt) })
    : t('live.neverSeen');
}
