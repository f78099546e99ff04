import { useNavigation } from '@react-navigation/native';
import { machineSchema } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ArchiveRow } from '../../components/setup/ArchiveRow.jsx';
import { EditedRecordLoader } from '../../components/setup/EditedRecordLoader.jsx';
import { FieldCard, SetupForm } from '../../components/setup/SetupForm.jsx';
import { useRecordForm } from '../../hooks/setup/useSetupForm.js';
import { INTEGRATIONS_ROUTES } from '../../navigation/routes/integrationsRoutes.js';

function MachineForm({ machine }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const form = useRecordForm({
    callableName: 'saveMachine',
    schema: machineSchema,
    record: machine,
    defaults: { code: '', name: '', ideal_cycle_sec: '' },
  });

  return (
    <SetupForm
      form={form}
      title={machine?.code ?? t('machines.new')}
      isArchived={machine?.archived}
    >
      <FieldCard>
        <FormTextField
          name="code"
          label={t('fields.code')}
          hint={t('machines.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField name="name" label={t('fields.name')} />
        <FormTextField
          name="ideal_cycle_sec"
          label={t('fields.idealCycle')}
          hint={t('machines.cycleHint')}
          inputMode="decimal"
        />
      </FieldCard>
      {machine && (
        <RowGroup>
          {!machine.archived && (
            <ListRow
              icon="pulse-outline"
              title={t('machines.signals')}
              subtitle={machine.has_signal_key ? t('machines.hasKey') : t('machines.hasNoKey')}
              onPress={() =>
                navigation.navigate(INTEGRATIONS_ROUTES.signalKey, { machineId: machine.id })
              }
            />
          )}
          <ArchiveRow collectionName="machines" record={machine} name={machine.code} />
        </RowGroup>
      )}
    </SetupForm>
  );
}

export function MachineFormScreen() {
  return (
    <EditedRecordLoader collectionName="machines">
      {(machine) => <MachineForm machine={machine} />}
    </EditedRecordLoader>
  );
}
