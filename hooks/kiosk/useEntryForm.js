import {
  DEFECT_FIELDS,
  findEntryProblem,
  MAX_QUANTITY,
  QUANTITY_FIELDS,
  sumBy,
} from '@shiftmark/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import {
  selectEntryDraft,
  selectUnloggedPartCount,
  toDraftEntryValues,
  updateEntryDraft,
} from '../../redux/kiosk/index.js';
import { useToast } from '../common/useToast.js';

const clampQuantity = (quantity) => Math.min(MAX_QUANTITY, Math.max(0, quantity));

/** Returns the defect field whose reasons are on screen: the selected one, or one that lacks a reason. */
function findReasonField(draft, selectedField) {
  const fields = DEFECT_FIELDS.filter((field) => draft[field] > 0);
  if (fields.includes(selectedField)) return selectedField;
  return fields.find((field) => !draft.reasonIds[field]) ?? fields[0] ?? null;
}

/** Edits the persisted draft. The number pad types into `selectedField`. */
export function useEntryForm() {
  const { t } = useTranslation('kiosk');
  const store = useStore();
  const { showError } = useToast();
  const draft = useSelector(selectEntryDraft);
  const machineCount = useSelector(selectUnloggedPartCount);
  const [selectedField, selectField] = useState('good');
  const problem = useMemo(() => findEntryProblem(toDraftEntryValues(draft)), [draft]);

  const updateDraft = (changes) => store.dispatch(updateEntryDraft(changes));
  // Taps can arrive faster than renders, so edits start from the store's value.
  const getQuantity = (field) => selectEntryDraft(store.getState())[field];

  function setQuantity(field, quantity) {
    selectField(field);
    updateDraft({ [field]: clampQuantity(quantity) });
  }

  function appendDigit(digit) {
    const quantity = getQuantity(selectedField) * 10 + digit;
    if (quantity <= MAX_QUANTITY) setQuantity(selectedField, quantity);
    else showError({ title: t('entry.quantityLimit', { max: MAX_QUANTITY }) });
  }

  function chooseReason(field, reasonId) {
    updateDraft({ reasonIds: { [field]: reasonId } });
    const nextField = DEFECT_FIELDS.find(
      (other) => other !== field && draft[other] > 0 && !draft.reasonIds[other],
    );
    selectField(nextField ?? field);
  }

  return {
    draft,
    problem,
    hasQuantity: QUANTITY_FIELDS.some((field) => draft[field] > 0),
    selectedField,
    selectField,
    reasonField: findReasonField(draft, selectedField),
    chooseReason,
    stepQuantity: (field, step) => setQuantity(field, getQuantity(field) + step),
    appendDigit,
    deleteDigit: () => setQuantity(selectedField, Math.floor(getQuantity(selectedField) / 10)),
    clearQuantity: () => setQuantity(selectedField, 0),
    setRemarks: (remarks) => updateDraft({ remarks }),
    machineCount,
    // The machine's count includes the defective parts.
    applyMachineCount: () =>
      setQuantity('good', machineCount - sumBy(DEFECT_FIELDS, (field) => draft[field])),
  };
}
