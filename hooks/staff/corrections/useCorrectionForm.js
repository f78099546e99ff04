import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitForm } from '../../common/useSubmitForm.js';
import { useToast } from '../../common/useToast.js';
import { WORK_HISTORY_QUERY_KEY } from '../operators/useWorkHistory.js';
import { useCallable } from '../useCallable.js';
import { CORRECTIONS } from './correctionDefinitions.js';

function getInitialValues(correction, record) {
  return {
    id: record.id,
    ...(record.revisions && { revision_count: record.revisions.length }),
    ...correction.getValues?.(record),
    edit_reason: '',
  };
}

/** Returns `{ editorName, isUnavailable }` if `record` changed since `revisionCount`, else null. */
function findConflict(correction, record, revisionCount) {
  const newRevision = record.revisions?.slice(revisionCount).pop();
  const isUnavailable = !correction.isAvailable(record);
  if (!newRevision && !isUnavailable) return null;
  return { editorName: newRevision?.edited_by_name ?? record.resolved_by_name, isUnavailable };
}

/**
 * The form of the correction `name` on the live `record`. Its values, and the `revision_count` that
 * the server checks, stay those of the record when the form opened, until `loadLatestValues()`.
 */
export function useCorrectionForm(name, record) {
  const { t } = useTranslation('floor');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { showSuccess } = useToast();
  const correction = CORRECTIONS[name];
  const { mutateAsync, isSuccess: isSaved } = useCallable(name);
  const [initialValues] = useState(() => getInitialValues(correction, record));

  async function submit(values) {
    await mutateAsync(values);
    queryClient.invalidateQueries({ queryKey: WORK_HISTORY_QUERY_KEY });
    showSuccess({ title: t(`corrections.${name}.saved`) });
  }
  const form = useSubmitForm({ initialValues, schema: correction.schema, submit });

  // Leaving waits for a render, so that the unsaved-changes guard is already off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  // The user's own change reaches the listener before the reply to the save does.
  const isSaving = form.isSubmitting || isSaved;
  const conflict = isSaving ? null : findConflict(correction, record, form.values.revision_count);
  return {
    form,
    correction,
    isSaving,
    conflict,
    hasChanges: form.dirty && !isSaved && !conflict?.isUnavailable,
    loadLatestValues() {
      const values = getInitialValues(correction, record);
      form.resetForm({ values });
      form.setValues({ ...values, edit_reason: form.values.edit_reason }, false);
    },
  };
}
