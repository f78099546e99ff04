import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectJobCard, selectOperatorsById, selectReasonsById } from '../../redux/kiosk/index.js';
import { joinTextParts } from '../../utils/textParts.js';
import { useFormatters } from '../common/useFormatters.js';
import { useKioskTexts } from './useKioskTexts.js';

/** Returns the `title` and `details` of an outbox operation, which is null for a damaged row. */
export function useOperationText(operation) {
  const { t } = useTranslation('kiosk');
  const { formatDateTime } = useFormatters();
  const { describeQuantities, describeJobCard } = useKioskTexts();
  const payload = operation?.payload ?? {};
  const operator = useSelector(selectOperatorsById)[payload.operator_id];
  const reason = useSelector(selectReasonsById)[payload.reason_id];
  const jobCard = useSelector((state) => selectJobCard(state, payload.job_card_id));
  if (!operation) return { title: t('sync.damagedItem'), details: null };

  return {
    title: joinTextParts([
      t(`records:operationTypes.${operation.type}`),
      describeQuantities(payload),
      reason?.label,
    ]),
    details: joinTextParts([
      formatDateTime(operation.occurred_at),
      operator?.full_name,
      jobCard && describeJobCard(jobCard),
    ]),
  };
}
