import { useNavigation, useRoute } from '@react-navigation/native';
import { workOrderSchema } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/common/form/FormDateTimeFields.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { EditedRecordLoader } from '../../components/setup/EditedRecordLoader.jsx';
import { FieldCard, SetupForm } from '../../components/setup/SetupForm.jsx';
import { WorkOrderDetails } from '../../components/setup/WorkOrderDetails.jsx';
import { getNextCardValues } from '../../hooks/setup/useJobCardForm.js';
import { useRecordForm } from '../../hooks/setup/useSetupForm.js';
import { SETUP_ROUTES } from '../../navigation/routes/setupRoutes.js';

function WorkOrderForm({ workOrder }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const isForJobCard = useRoute().params?.isForJobCard;
  const form = useRecordForm({
    callableName: 'saveWorkOrder',
    schema: workOrderSchema,
    record: workOrder,
    defaults: { number: '', product: '', qty_ordered: '', due_date: null },
    onSaved(savedOrder) {
      const presetValues = getNextCardValues(savedOrder, []);
      if (isForJobCard) navigation.popTo(SETUP_ROUTES.jobCardForm, { presetValues });
      else navigation.goBack();
    },
  });

  return (
    <SetupForm
      form={form}
      title={workOrder?.number ?? t('workOrders.new')}
      isArchived={workOrder?.archived}
    >
      {workOrder?.status === 'closed' && !workOrder.archived && (
        <NoticeBanner
          tone="neutral"
          icon="lock-closed-outline"
          message={t('workOrders.closedNotice')}
        />
      )}
      <FieldCard>
        <FormTextField
          name="number"
          label={t('fields.workOrderNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField name="product" label={t('fields.product')} />
        <FormTextField name="qty_ordered" label={t('fields.quantityOrdered')} inputMode="numeric" />
        <FormDateField
          name="due_date"
          label={t('fields.dueDate')}
          placeholder={t('workOrders.noDueDate')}
          clearable
        />
      </FieldCard>
      {workOrder && <WorkOrderDetails workOrder={workOrder} />}
    </SetupForm>
  );
}

export function WorkOrderFormScreen() {
  return (
    <EditedRecordLoader collectionName="workOrders">
      {(workOrder) => <WorkOrderForm workOrder={workOrder} />}
    </EditedRecordLoader>
  );
}
