import { useFormikContext } from 'formik';
import { AppButton } from '../AppButton.jsx';

export function FormSubmitButton(buttonProps) {
  const { isSubmitting, submitForm } = useFormikContext();
  return <AppButton loading={isSubmitting} onPress={() => submitForm()} {...buttonProps} />;
}
