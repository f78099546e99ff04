import { useState } from 'react';
import { useFormField } from '../../../hooks/common/useFormField.js';
import { ChoiceSheet } from '../ChoiceSheet.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { PickerButton } from './PickerButton.jsx';

/** `options` are as for `ChoiceSheet`. An optional field lists an option whose value is null. */
export function FormSelectField({ name, label, hint, options, placeholder, disabled, style }) {
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={options}
          value={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
