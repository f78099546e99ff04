import { QUANTITY_FIELDS } from '@shiftmark/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export const joinDetails = (details) => details.filter(Boolean).join(' · ');

export const getFirstName = (operator) => operator.full_name.trim().split(/\s+/)[0];

/** Returns functions that name records in the operator's words. */
export function useRecordTexts() {
  const { t } = useTranslation('kiosk');
  return useMemo(
    () => ({
      describeMachine: (machine) => joinDetails([machine.code, machine.name]),
      /** A name of several words, such as "Shift A", is already complete. */
      describeShift(shift) {
        if (!shift) return t('shift.outside');
        return shift.name.includes(' ') ? shift.name : t('shift.name', { name: shift.name });
      },
      describeJobCard: (jobCard) =>
        t('jobCard.name', { operation: jobCard.operation, number: jobCard.work_order_number }),
      describeStep: (jobCard) =>
        joinDetails([jobCard.work_order_number, t('jobCard.step', { seq: jobCard.seq })]),
      describeProgress: (jobCard) =>
        t('jobCard.progress', { done: jobCard.qty_good, planned: jobCard.qty_planned }),
      describeQuantities: (quantities) =>
        joinDetails(
          QUANTITY_FIELDS.filter((field) => quantities[field] > 0).map((field) =>
            t(`quantities.amounts.${field}`, { quantity: quantities[field] }),
          ),
        ),
    }),
    [t],
  );
}
