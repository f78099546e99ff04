import { useField, useFormikContext } from 'formik';

/** Returns a Formik field's value and setters, and its error once it was touched or submitted. */
export function useFormField(name) {
  const { submitCount } = useFormikContext();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  return {
    value,
    error: touched || submitCount > 0 ? error : undefined,
    setValue,
    markTouched: () => setTouched(true),
  };
}
