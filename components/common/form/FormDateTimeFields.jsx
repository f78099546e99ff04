import { useFormField } from '../../../hooks/common/useFormField.js';
import { DateTimeField } from './DateTimeField.jsx';

function FormDateTimeField({ name, ...fieldProps }) {
  const { value, error, setValue } = useFormField(name);
  return <DateTimeField value={value} error={error} onChange={setValue} {...fieldProps} />;
}

export function FormDateField(props) {
  return <FormDateTimeField mode="date" {...props} />;
}

export function FormTimeField(props) {
  return <FormDateTimeField mode="time" {...props} />;
}
