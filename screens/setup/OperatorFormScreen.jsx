import { useNavigation } from '@react-navigation/native';
import { operatorSchema } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/common/form/FormSelectField.jsx';
import { FormSwitchField } from '../../components/common/form/FormSwitchField.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ArchiveRow } from '../../components/setup/ArchiveRow.jsx';
import { EditedRecordLoader } from '../../components/setup/EditedRecordLoader.jsx';
import { FieldCard, SetupForm } from '../../components/setup/SetupForm.jsx';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useRecordForm } from '../../hooks/setup/useSetupForm.js';
import { LANGUAGE_OPTIONS } from '../../localization/languages.js';
import { FACE_ROUTES } from '../../navigation/routes/faceRoutes.js';

function FaceEnrolmentRow({ operator }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const isEnrolled = operator.enrolled_at !== null;
  return (
    <ListRow
      icon="scan-outline"
      tone={isEnrolled ? 'running' : 'idle'}
      title={t('operators.face')}
      subtitle={
        isEnrolled
          ? t('operators.enrolledOn', { date: formatDay(operator.enrolled_at) })
          : t('operators.enrolHint')
      }
      onPress={() => navigation.navigate(FACE_ROUTES.enrolment, { operatorId: operator.id })}
    />
  );
}

function OperatorForm({ operator }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const form = useRecordForm({
    callableName: 'saveOperator',
    schema: operatorSchema,
    record: operator,
    defaults: { full_name: '', badge_no: '', language: null, active: true, opensEnrolment: false },
    onSaved({ id, opensEnrolment }) {
      if (opensEnrolment) navigation.replace(FACE_ROUTES.enrolment, { operatorId: id });
      else navigation.goBack();
    },
  });

  return (
    <SetupForm
      form={form}
      title={operator?.full_name ?? t('operators.new')}
      isArchived={operator?.archived}
    >
      <FieldCard>
        <FormTextField
          name="full_name"
          label={t('fields.fullName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          name="badge_no"
          label={t('fields.badge')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormSelectField
          name="language"
          label={t('fields.language')}
          hint={t('operators.languageHint')}
          options={[{ value: null, label: t('operators.kioskLanguage') }, ...LANGUAGE_OPTIONS]}
        />
      </FieldCard>
      {operator ? (
        <RowGroup>
          {!operator.archived && (
            <FormSwitchField
              name="active"
              icon="log-in-outline"
              label={t('fields.active')}
              hint={t('operators.activeHint')}
            />
          )}
          {!operator.archived && <FaceEnrolmentRow operator={operator} />}
          <ArchiveRow collectionName="operators" record={operator} name={operator.full_name} />
        </RowGroup>
      ) : (
        <RowGroup>
          <FormSwitchField
            name="opensEnrolment"
            icon="scan-outline"
            label={t('operators.enrolNext')}
            hint={t('operators.enrolNextHint')}
          />
        </RowGroup>
      )}
    </SetupForm>
  );
}

export function OperatorFormScreen() {
  return (
    <EditedRecordLoader collectionName="operators">
      {(operator) => <OperatorForm operator={operator} />}
    </EditedRecordLoader>
  );
}
