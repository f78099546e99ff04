import { useNavigation } from '@react-navigation/native';
import { OPEN_CARD_STATUSES } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton.jsx';
import { FormSelectField } from '../../components/common/form/FormSelectField.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { PlaceholderBlock } from '../../components/common/ListSkeleton.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { QueryStateView } from '../../components/common/QueryStateView.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { SectionTitle } from '../../components/common/SectionTitle.jsx';
import { ArchiveRow } from '../../components/setup/ArchiveRow.jsx';
import { ConfirmedActionRow } from '../../components/setup/ConfirmedActionRow.jsx';
import { EditedRecordLoader } from '../../components/setup/EditedRecordLoader.jsx';
import { JobCardSummary } from '../../components/setup/JobCardSummary.jsx';
import { FieldCard, FieldRow, SetupForm } from '../../components/setup/SetupForm.jsx';
import { useAssignmentOptions } from '../../hooks/setup/useAssignmentOptions.js';
import { useJobCardForm } from '../../hooks/setup/useJobCardForm.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';
import { getJobCardTitle } from '../../utils/textParts.js';

function WorkOrderChoice({ workOrders, options }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const hasNoOpenOrder = options.length === 0;
  return (
    <FieldCard>
      <QueryStateView query={workOrders} skeleton={<PlaceholderBlock height={72} />}>
        <FormSelectField
          name="work_order_id"
          label={t('fields.workOrder')}
          options={options}
          disabled={hasNoOpenOrder}
          placeholder={hasNoOpenOrder ? t('jobCards.noOpenOrder') : undefined}
        />
      </QueryStateView>
      <AppButton
        variant="tinted"
        icon="add"
        label={t('workOrders.new')}
        onPress={() => navigation.navigate(SETUP_ROUTES.workOrderForm, { isForJobCard: true })}
      />
    </FieldCard>
  );
}

function JobCardActions({ jobCard }) {
  const { t } = useTranslation('setup');
  const name = getJobCardTitle(jobCard);
  return (
    <RowGroup>
      {OPEN_CARD_STATUSES.includes(jobCard.status) ? (
        <ConfirmedActionRow
          textKey="jobCards.cancel"
          textParams={{ name }}
          message={t('jobCards.cancel.message')}
          icon="close-circle-outline"
          destructive
          callableName="cancelJobCard"
          data={{ id: jobCard.id }}
        >
          {jobCard.status === 'active' && (
            <NoticeBanner tone="idle" message={t('jobCards.cancel.activeWarning')} />
          )}
        </ConfirmedActionRow>
      ) : (
        <ArchiveRow collectionName="jobCards" record={jobCard} name={name} />
      )}
    </RowGroup>
  );
}

function JobCardForm({ jobCard }) {
  const { t } = useTranslation('setup');
  const { form, workOrders, workOrderOptions } = useJobCardForm(jobCard);
  const { machines, shifts, operators } = useAssignmentOptions(jobCard);

  return (
    <SetupForm
      form={form}
      title={jobCard?.operation ?? t('jobCards.new')}
      isArchived={jobCard?.archived}
    >
      {jobCard ? (
        <JobCardSummary jobCard={jobCard} />
      ) : (
        <WorkOrderChoice workOrders={workOrders} options={workOrderOptions} />
      )}
      <FieldCard>
        <FormTextField name="operation" label={t('fields.operation')} />
        <FieldRow>
          <FormTextField
            name="qty_planned"
            label={t('fields.quantityPlanned')}
            inputMode="numeric"
          />
          <FormTextField name="seq" label={t('fields.step')} inputMode="numeric" />
        </FieldRow>
        <FormTextField
          name="ideal_cycle_sec"
          label={t('fields.idealCycle')}
          placeholder={t('jobCards.machineCycle')}
          inputMode="decimal"
        />
      </FieldCard>
      <SectionTitle title={t('jobCards.assignment')} />
      <FieldCard>
        <FormSelectField
          name="machine_id"
          label={t('fields.machine')}
          options={[{ value: null, label: t('jobCards.anyMachine') }, ...machines]}
        />
        <FormSelectField
          name="shift_id"
          label={t('fields.shift')}
          options={[{ value: null, label: t('jobCards.anyShift') }, ...shifts]}
        />
        <FormSelectField
          name="assigned_operator_id"
          label={t('fields.operator')}
          hint={t('jobCards.assignmentHint')}
          options={[{ value: null, label: t('jobCards.anyOperator') }, ...operators]}
        />
      </FieldCard>
      {jobCard && <JobCardActions jobCard={jobCard} />}
    </SetupForm>
  );
}

export function JobCardFormScreen() {
  return (
    <EditedRecordLoader collectionName="jobCards">
      {(jobCard) => <JobCardForm jobCard={jobCard} />}
    </EditedRecordLoader>
  );
}
