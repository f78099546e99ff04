import { useRoute } from '@react-navigation/native';
import { jobCardSchema } from '@shiftmark/domain';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { WORK_ORDER_QUERIES } from '../../services/api/queries/setupQueries.js';
import { sortByText } from '../../utils/textSorting.js';
import { useLiveQuery } from '../staff/useLiveQuery.js';
import { useRecordForm } from './useSetupForm.js';

const SEQUENCE_STEP = 10;

/** Keeps the planned quantity at `orderedQuantity` for as long as the admin has typed no other. */
function useQuantitySuggestion(form, orderedQuantity) {
  const lastSuggestion = useRef('');
  const suggestQuantity = useEffectEvent((suggestion) => {
    const isReplaceable = ['', lastSuggestion.current].includes(form.values.qty_planned);
    if (isReplaceable) form.setFieldValue('qty_planned', suggestion);
    lastSuggestion.current = suggestion;
  });
  useEffect(() => {
    if (orderedQuantity !== undefined) suggestQuantity(String(orderedQuantity));
  }, [orderedQuantity]);
}

/**
 * Returns the job card form and the work orders that a new card can join. The route's optional
 * `presetValues` fill a new card's fields, also when they arrive after the form has opened.
 */
export function useJobCardForm(jobCard) {
  const presetValues = useRoute().params?.presetValues;
  const workOrders = useLiveQuery(jobCard ? null : WORK_ORDER_QUERIES.open);
  const form = useRecordForm({
    callableName: 'saveJobCard',
    schema: jobCardSchema,
    record: jobCard,
    defaults: {
      work_order_id: null,
      operation: '',
      seq: SEQUENCE_STEP,
      qty_planned: '',
      machine_id: null,
      shift_id: null,
      assigned_operator_id: null,
      ideal_cycle_sec: '',
      ...presetValues,
    },
  });

  const applyPresetValues = useEffectEvent(() =>
    form.setValues((values) => ({ ...values, ...presetValues })),
  );
  useEffect(() => {
    if (presetValues) applyPresetValues();
  }, [presetValues]);

  const chosenOrder = workOrders.records.find(({ id }) => id === form.values.work_order_id);
  useQuantitySuggestion(form, chosenOrder?.qty_ordered);

  const workOrderOptions = useMemo(
    () =>
      sortByText(workOrders.records, 'number').map((workOrder) => ({
        value: workOrder.id,
        label: workOrder.number,
        description: workOrder.product,
      })),
    [workOrders.records],
  );

  return { form, workOrders, workOrderOptions };
}

/** Returns the `presetValues` of the next card of `workOrder`, which already has `jobCards`. */
export function getNextCardValues(workOrder, jobCards) {
  const lastSeq = Math.max(0, ...jobCards.map((jobCard) => jobCard.seq));
  return {
    work_order_id: workOrder.id,
    seq: String(lastSeq + SEQUENCE_STEP),
    qty_planned: String(workOrder.qty_ordered),
  };
}
