import { useFormik } from 'formik';
import { useRef } from 'react';

/**
 * Returns a Formik form for `<FormikProvider>`. `submit(values)` receives the values cast by the
 * Yup `schema`, and runs once for a double tap. When it throws, the input stays: a refusal that
 * names a field shows beside that field, and any other error in `FormErrorNotice`.
 */
export function useSubmitForm({ initialValues, schema, submit }) {
  const pendingSubmit = useRef(null);

  async function runSubmit(values, { setStatus, setFieldError }) {
    setStatus(undefined);
    try {
      await submit(schema.cast(values, { assert: false }));
    } catch (error) {
      const field = error.details?.field;
      if (field in values) setFieldError(field, error.details);
      else setStatus({ error });
    }
  }

  function onSubmit(values, helpers) {
    pendingSubmit.current ??= runSubmit(values, helpers).finally(() => {
      pendingSubmit.current = null;
    });
    return pendingSubmit.current;
  }

  return useFormik({ initialValues, validationSchema: schema, onSubmit });
}
