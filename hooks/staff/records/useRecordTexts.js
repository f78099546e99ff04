import { QUANTITY_FIELDS, toLocalDate } from '@shiftmark/domain';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { joinTextParts } from '../../../utils/floor/textParts.js';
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
  const { formatTime } = useFormatters();
  const formatRecentTime = useRecentTimeFormatter();
  const { machinesById, operatorsById, shiftsById, reasonsById } = usePlantData();

  /** Returns `{ field, text }` for each quantity above 0. */
  const listQuantityTexts = (quantities) =>
    QUANTITY_FIELDS.filter((field) => quantities[field] > 0).map((field) => ({
      field,
      text: t(`quantities.${field}`, { quantity: quantities[field] }),
    }));

  return {
    getMachineCode: (id) => machinesById[id]?.code ?? t('unknownMachine'),
    getOperatorName: (id) => operatorsById[id]?.full_name ?? t('noOperator'),
    getShiftName: (id) => shiftsById[id]?.name ?? t('outsideShifts'),
    getShiftTitle: (id) =>
      shiftsById[id] ? t('shiftTitle', { name: shiftsById[id].name }) : t('outsideShifts'),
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
