import { DEFECT_FIELDS, getDefectReasonIds } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters.js';
import { useJobCardTitle } from './useJobCardTitle.js';
import { useOpenRecord } from './useOpenRecord.js';
import { useRecordTexts } from './useRecordTexts.js';

/**
 * Returns the `FactList` facts that entries, downtime, sessions and review items have in common:
 * `context` says where and on which card, and `notes` holds reasons, approver and remarks.
 */
export function useRecordFacts(record) {
  const { t } = useTranslation('floor');
  const { formatDateTime } = useFormatters();
  const { getOperatorName, getMachineCode, getShiftName, getReasonLabel } = useRecordTexts();
  const jobCardTitle = useJobCardTitle(record.job_card_id);
  const openRecord = useOpenRecord();
  const defectReasonIds = getDefectReasonIds(record);

  return {
    operator: {
      label: t('fields.operator'),
      value: getOperatorName(record.operator_id),
      onPress: record.session_id ? () => openRecord('checkSessions', record.session_id) : undefined,
    },
    context: [
      { label: t('fields.machine'), value: getMachineCode(record.machine_id) },
      { label: t('fields.shift'), value: record.shift_date && getShiftName(record.shift_id) },
      {
        label: t('fields.job_card_id'),
        value: jobCardTitle,
        onPress: () => openRecord('jobCards', record.job_card_id),
      },
    ],
    notes: [
      ...DEFECT_FIELDS.map((field) => ({
        label: t(`fields.${field}_reason_id`),
        value: defectReasonIds[field] && getReasonLabel(defectReasonIds[field]),
      })),
      { label: t('fields.approvedBy'), value: record.approved_by_name },
      { label: t('fields.remarks'), value: record.remarks },
    ],
    createTimeFact: (field, timestamp = record[field]) => ({
      label: t(`fields.${field}`),
      value: timestamp === null ? null : formatDateTime(timestamp),
    }),
  };
}
