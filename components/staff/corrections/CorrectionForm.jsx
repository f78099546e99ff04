import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useCorrectionForm } from '../../../hooks/staff/corrections/useCorrectionForm.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { FormErrorNotice } from '../../common/form/FormErrorNotice.jsx';
import { FormSubmitButton } from '../../common/form/FormSubmitButton.jsx';
import { NoticeBanner } from '../../common/NoticeBanner.jsx';
import { ScreenLayout } from '../../common/ScreenLayout.jsx';
import { UnsavedChangesGuard } from '../../common/UnsavedChangesGuard.jsx';
import { CorrectionFields } from './CorrectionFields.jsx';
import { CorrectionSubject } from './CorrectionSubject.jsx';
import { EditReasonField } from './EditReasonField.jsx';

/** Replaces the save button once someone else has changed the record. */
function ConflictFooter({ editorName, isUnavailable, onLoadLatest }) {
  const { t } = useTranslation('floor');
  const navigation = useNavigation();
  return (
    <>
      <NoticeBanner
        tone="idle"
        title={
          editorName ? t('corrections.changedBy', { name: editorName }) : t('corrections.changed')
        }
        message={isUnavailable ? t('corrections.unavailable') : t('corrections.outdated')}
      />
      {isUnavailable ? (
        <AppButton
          variant="secondary"
          label={t('common:actions.close')}
          onPress={() => navigation.goBack()}
        />
      ) : (
        <AppButton
          icon="refresh-outline"
          label={t('corrections.loadLatest')}
          onPress={onLoadLatest}
        />
      )}
    </>
  );
}

function SaveFooter({ name, isDestructive, isSaving }) {
  const { t } = useTranslation('floor');
  const { errors, submitCount } = useFormikContext();
  // The field with the error can be scrolled out of view.
  const hasFieldErrors = submitCount > 0 && Object.keys(errors).length > 0;
  return (
    <>
      <FormErrorNotice />
      {hasFieldErrors && (
        <AppText variant="caption" color="down" centered>
          {errors.edit_reason ? t('corrections.reasonMissing') : t('corrections.checkFields')}
        </AppText>
      )}
      <FormSubmitButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={t(`corrections.${name}.submit`)}
        loading={isSaving}
      />
    </>
  );
}

export function CorrectionForm({ name, record }) {
  const { t } = useTranslation('floor');
  const { form, correction, hasChanges, isSaving, conflict, loadLatestValues } = useCorrectionForm(
    name,
    record,
  );
  const footer = conflict ? (
    <ConflictFooter {...conflict} onLoadLatest={loadLatestValues} />
  ) : (
    <SaveFooter name={name} isDestructive={correction.isDestructive} isSaving={isSaving} />
  );

  return (
    <FormikProvider value={form}>
      <ScreenLayout title={t(`corrections.${name}.title`)} footer={footer}>
        <CorrectionSubject collection={correction.collection} record={record} />
        <AppText variant="caption" color="textSecondary">
          {t(`corrections.${name}.effect`, { context: record.source })}
        </AppText>
        <CorrectionFields name={name} record={record} />
        <EditReasonField
          suggestions={correction.suggestions}
          isOptional={correction.isReasonOptional}
        />
      </ScreenLayout>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </FormikProvider>
  );
}
