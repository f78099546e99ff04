import { useRoute } from '@react-navigation/native';
import { REASON_KINDS, reasonSchema } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/common/form/FormSelectField.jsx';
import { FormSwitchField } from '../../components/common/form/FormSwitchField.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ArchiveRow } from '../../components/setup/ArchiveRow.jsx';
import { EditedRecordLoader } from '../../components/setup/EditedRecordLoader.jsx';
import { ReasonIconField } from '../../components/setup/ReasonIconField.jsx';
import { FieldCard, SetupForm } from '../../components/setup/SetupForm.jsx';
import { useRecordForm } from '../../hooks/setup/useSetupForm.js';

function ReasonForm({ reason }) {
  const { t } = useTranslation('setup');
  const { params } = useRoute();
  const form = useRecordForm({
    callableName: 'saveReason',
    schema: reasonSchema,
    record: reason,
    defaults: { kind: params.kind, label: '', planned: false, icon: null },
  });
  const isDowntime = form.values.kind === 'downtime';
  const kindOptions = REASON_KINDS.map((value) => ({ value, label: t(`reasons.kinds.${value}`) }));

  return (
    <SetupForm
      form={form}
      title={reason?.label ?? t('reasons.new')}
      subtitle={reason && t(`reasons.kinds.${reason.kind}`)}
      isArchived={reason?.active === false}
    >
      <FieldCard>
        {!reason && (
          <FormSelectField name="kind" label={t('fields.reasonKind')} options={kindOptions} />
        )}
        <FormTextField name="label" label={t('fields.name')} hint={t('reasons.labelHint')} />
        {isDowntime && <ReasonIconField name="icon" label={t('fields.icon')} />}
      </FieldCard>
      <RowGroup>
        {isDowntime && (
          <FormSwitchField
            name="planned"
            icon="calendar-outline"
            label={t('fields.plannedStop')}
            hint={t('reasons.plannedHint')}
          />
        )}
        {reason && <ArchiveRow collectionName="reasons" record={reason} name={reason.label} />}
      </RowGroup>
    </SetupForm>
  );
}

export function ReasonFormScreen() {
  return (
    <EditedRecordLoader collectionName="reasons">
      {(reason) => <ReasonForm reason={reason} />}
    </EditedRecordLoader>
  );
}
