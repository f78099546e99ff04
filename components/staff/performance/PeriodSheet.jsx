import { reportPeriodSchema } from '@shiftmark/domain';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSubmitForm } from '../../../hooks/common/useSubmitForm.js';
import { AppButton } from '../../common/AppButton.jsx';
import { FormDateField } from '../../common/form/FormDateTimeFields.jsx';
import { ModalSheet } from '../../common/ModalSheet.jsx';

/** Picks a custom `{ fromDate, toDate }`, starting from `period`. */
export function PeriodSheet({ period, maxDate, onSelect, onClose }) {
  const { t } = useTranslation('performance');
  const form = useSubmitForm({
    initialValues: { from_date: period.fromDate, to_date: period.toDate },
    schema: reportPeriodSchema,
    submit: (values) => {
      onSelect({ fromDate: values.from_date, toDate: values.to_date });
      onClose();
    },
  });

  return (
    <ModalSheet
      title={t('period.title')}
      onClose={onClose}
      footer={<AppButton label={t('period.apply')} onPress={() => form.submitForm()} />}
    >
      <FormikProvider value={form}>
        <FormDateField name="from_date" label={t('columns.from_date')} maxDate={maxDate} />
        <FormDateField
          name="to_date"
          label={t('columns.to_date')}
          hint={t('period.hint')}
          maxDate={maxDate}
        />
      </FormikProvider>
    </ModalSheet>
  );
}
