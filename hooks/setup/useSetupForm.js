import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../common/useServices.js';
import { useSubmitForm } from '../common/useSubmitForm.js';
import { useToast } from '../common/useToast.js';
import { useCallable } from '../staff/useCallable.js';

/**
 * Returns a Formik form, with `hasChanges`, that leaves its screen once `submit` has succeeded:
 * through `onSaved(result)` when given, else by going back.
 */
export function useSetupForm({ initialValues, schema, submit, onSaved }) {
  const navigation = useNavigation();
  const [saved, setSaved] = useState(null);
  const form = useSubmitForm({
    initialValues,
    schema,
    submit: async (values) => setSaved({ result: await submit(values) }),
  });

  // Leaving waits for the render that turns the unsaved changes guard off.
  const leaveScreen = useEffectEvent((result) => (onSaved ? onSaved(result) : navigation.goBack()));
  useEffect(() => {
    if (saved) leaveScreen(saved.result);
  }, [saved]);

  return { ...form, hasChanges: form.dirty && !saved };
}

// Inputs hold text, so a number that is typed again compares equal to its initial value.
const toInputValue = (value) => (typeof value === 'number' ? String(value) : value);

/**
 * Returns the form that edits `record` through `callableName`, or adds one when `record` is null.
 * `defaults` names the form's fields. A new record keeps one id for all attempts to save it.
 */
export function useRecordForm({ callableName, schema, record, defaults, onSaved }) {
  const { t } = useTranslation('setup');
  const { createId } = useServices();
  const { showSuccess } = useToast();
  const { mutateAsync: saveRecord } = useCallable(callableName);
  const [id] = useState(() => record?.id ?? createId());
  const [initialValues] = useState(() =>
    Object.fromEntries(
      Object.entries(defaults).map(([name, value]) => [
        name,
        toInputValue(record?.[name] ?? value),
      ]),
    ),
  );

  async function submit(values) {
    await saveRecord({ ...values, id });
    showSuccess({ title: record ? t('form.changesSaved') : t('form.added'), durationMs: 2000 });
    return { ...values, id };
  }

  return useSetupForm({ initialValues, schema, submit, onSaved });
}
