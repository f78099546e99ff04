import { useFormField } from '../../../hooks/common/useFormField.js';
import { InputBox } from '../InputBox.jsx';
import { FieldFrame } from './FieldFrame.jsx';

export function FormTextField({ name, label, hint, style, ...inputProps }) {
  const { value, error, setValue, markTouched } = useFormField(name);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <InputBox
        label={label}
        value={String(value ?? '')}
        onChangeText={(text) => setValue(text)}
        onBlur={markTouched}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
