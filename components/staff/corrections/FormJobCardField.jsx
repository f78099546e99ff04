import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../../hooks/common/useFormField.js';
import { useJobCardOptions } from '../../../hooks/staff/corrections/useCorrectionOptions.js';
import { useJobCardTitle } from '../../../hooks/staff/records/useJobCardTitle.js';
import { ChoiceSheet } from '../../common/ChoiceSheet.jsx';
import { FieldFrame } from '../../common/form/FieldFrame.jsx';
import { PickerButton } from '../../common/form/PickerButton.jsx';

/** Picks `job_card_id` among the open cards. While the value is null it shows `fallbackId`'s card. */
export function FormJobCardField({ machineId, fallbackId = null }) {
  const { t } = useTranslation('floor');
  const { value, error, setValue } = useFormField('job_card_id');
  const [isOpen, setIsOpen] = useState(false);
  const { query, options } = useJobCardOptions({ machineId, isEnabled: isOpen });
  const title = useJobCardTitle(value ?? fallbackId);
  const label = t('fields.job_card_id');
  const hintsByStatus = {
    loading: t('common:loading'),
    offline: t('common:errors.offline'),
    error: t('common:errors.unexpected'),
    ready: t('corrections.noOpenJobCards'),
  };
  const hasOptions = options.length > 0;

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={isOpen && !hasOptions && hintsByStatus[query.status]}
    >
      <PickerButton
        label={label}
        valueText={title}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && hasOptions && (
        <ChoiceSheet
          title={label}
          options={options}
          value={value ?? fallbackId}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
