import { QUANTITY_FIELDS } from '@shiftmark/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShiftTitle } from '../../utils/shiftTitle.js';
import { joinTextParts } from '../../utils/textParts.js';

/** Returns functions that name records in the operator's words. */
export function useKioskTexts() {
  const { t } = useTranslation('kiosk');
  return useMemo(
    () => ({
      describeMachine: (machine) => joinTextParts([machine.code, machine.name]),
      describeShift: (shift) => formatShiftTitle(t, shift),
      describeJobCard: (jobCard) =>
        t('jobCard.name', { operation: jobCard.operation, number: jobCard.work_order_number }),
      describeStep: (jobCard) =>
        joinTextParts([jobCard.work_order_number, t('jobCard.step', { seq: jobCard.seq })]),
      describeProgress: (jobCard) =>
        t('jobCard.progress', { done: jobCard.qty_good, planned: jobCard.qty_planned }),
      describeQuantities: (quantities) =>
        joinTextParts(
          QUANTITY_FIELDS.filter((field) => quantities[field] > 0).map((field) =>
            t(`quantities.amounts.${field}`, { quantity: quantities[field] }),
          ),
        ),
    }),
    [t],
  );
}
