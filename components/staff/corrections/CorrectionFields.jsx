import {
  DEFECT_FIELDS,
  DEFECT_REASON_KINDS,
  MAX_REMARKS_LENGTH,
  OPERATION_TYPES,
  QUANTITY_FIELDS,
} from '@shiftmark/domain';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useReasonOptions } from '../../../hooks/staff/corrections/useCorrectionOptions.js';
import { getReviewSubject } from '../../../utils/floor/reviewSubjects.js';
import { FormSelectField } from '../../common/form/FormSelectField.jsx';
import { FormTextField } from '../../common/form/FormTextField.jsx';
import { FormJobCardField } from './FormJobCardField.jsx';
import { FormTimestampField } from './FormTimestampField.jsx';

function ReasonSelectField({ name, kind }) {
  const { t } = useTranslation('floor');
  const { initialValues } = useFormikContext();
  const options = useReasonOptions(kind, initialValues[name]);
  return (
    <FormSelectField
      name={name}
      label={t(`fields.${name}`)}
      options={options}
      disabled={options.length === 0}
      hint={options.length === 0 ? t('corrections.noReasons') : undefined}
    />
  );
}

function RemarksField() {
  const { t } = useTranslation('floor');
  return (
    <FormTextField name="remarks" label={t('fields.remarks')} maxLength={MAX_REMARKS_LENGTH} />
  );
}

function EditEntryFields({ record }) {
  const { t } = useTranslation('floor');
  const { values } = useFormikContext();
  return (
    <>
      <View style={styles.quantities}>
        {QUANTITY_FIELDS.map((field) => (
          <FormTextField
            key={field}
            name={field}
            label={t(`fields.${field}`)}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.quantity}
          />
        ))}
      </View>
      {DEFECT_FIELDS.filter((field) => Number(values[field]) > 0).map((field) => (
        <ReasonSelectField
          key={field}
          name={`${field}_reason_id`}
          kind={DEFECT_REASON_KINDS[field]}
        />
      ))}
      <FormJobCardField machineId={record.machine_id} />
      <FormTimestampField name="recorded_at" />
      <RemarksField />
    </>
  );
}

function ExplainDowntimeFields() {
  return (
    <>
      <ReasonSelectField name="reason_id" kind="downtime" />
      <RemarksField />
    </>
  );
}

/** A start and an end. An open record has no end to correct. */
function TimeSpanFields({ startField, endField }) {
  const { initialValues } = useFormikContext();
  return (
    <>
      <FormTimestampField name={startField} />
      {initialValues[endField] !== null && <FormTimestampField name={endField} />}
    </>
  );
}

function AcceptReviewItemFields({ record }) {
  const { type, occurredAt, fields } = getReviewSubject(record);
  const needsJobCard = type === OPERATION_TYPES.entryRecorded || type.startsWith('job_card_');
  return (
    <>
      {needsJobCard && (
        <FormJobCardField machineId={record.machine_id} fallbackId={fields.job_card_id} />
      )}
      <FormTimestampField name="occurred_at" fallbackAt={occurredAt} />
    </>
  );
}

/** The fields that the correction `name` has besides its reason. */
export function CorrectionFields({ name, record }) {
  switch (name) {
    case 'editEntry':
      return <EditEntryFields record={record} />;
    case 'explainDowntime':
      return <ExplainDowntimeFields />;
    case 'endDowntime':
      return <FormTimestampField name="end_at" />;
    case 'retimeDowntime':
      return <TimeSpanFields startField="start_at" endField="end_at" />;
    case 'checkOutOperator':
      return <FormTimestampField name="check_out_at" />;
    case 'retimeSession':
      return <TimeSpanFields startField="check_in_at" endField="check_out_at" />;
    case 'acceptReviewItem':
      return <AcceptReviewItemFields record={record} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  quantities: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  quantity: { flexBasis: '40%', flexGrow: 1 },
});
