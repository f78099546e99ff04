import { getShiftLengthMinutes, ISO_WEEKDAYS, MINUTE_MS, shiftSchema } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { FormTimeField } from '../../components/common/form/FormDateTimeFields.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ArchiveRow } from '../../components/setup/ArchiveRow.jsx';
import { EditedRecordLoader } from '../../components/setup/EditedRecordLoader.jsx';
import { FieldCard, FieldRow, SetupForm } from '../../components/setup/SetupForm.jsx';
import { WeekdaysField } from '../../components/setup/WeekdaysField.jsx';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useRecordForm } from '../../hooks/setup/useSetupForm.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { sortByText } from '../../utils/textSorting.js';

/** A new shift starts where the day's latest one ends, on the same days and with the same break. */
function getDefaults(shifts) {
  const latestShift = sortByText(
    shifts.filter((shift) => !shift.archived),
    'start_time',
  ).pop();
  return {
    name: '',
    start_time: latestShift?.end_time ?? null,
    end_time: null,
    weekdays: latestShift?.weekdays ?? ISO_WEEKDAYS,
    planned_break_min: latestShift?.planned_break_min ?? 30,
    break_start_time: null,
  };
}

function ShiftForm({ shift }) {
  const { t } = useTranslation('setup');
  const { shifts } = usePlantData();
  const { formatDuration } = useFormatters();
  const form = useRecordForm({
    callableName: 'saveShift',
    schema: shiftSchema,
    record: shift,
    defaults: getDefaults(shifts),
  });

  function describeLength({ start_time: startTime, end_time: endTime }) {
    if (!startTime || !endTime || startTime === endTime) return null;
    const length = formatDuration(getShiftLengthMinutes(form.values) * MINUTE_MS);
    return endTime < startTime ? t('shifts.lengthOvernight', { length }) : length;
  }

  return (
    <SetupForm form={form} title={shift?.name ?? t('shifts.new')} isArchived={shift?.archived}>
      {shift && !shift.archived && <NoticeBanner message={t('shifts.editNotice')} />}
      <FieldCard>
        <FormTextField name="name" label={t('fields.name')} />
        <FieldRow>
          <FormTimeField name="start_time" label={t('fields.starts')} />
          <FormTimeField
            name="end_time"
            label={t('fields.ends')}
            hint={describeLength(form.values)}
          />
        </FieldRow>
        <WeekdaysField name="weekdays" label={t('fields.weekdays')} />
      </FieldCard>
      <FieldCard>
        <FormTextField
          name="planned_break_min"
          label={t('fields.breakMinutes')}
          inputMode="numeric"
        />
        <FormTimeField
          name="break_start_time"
          label={t('fields.breakStarts')}
          placeholder={t('shifts.noFixedBreak')}
          hint={t('shifts.breakHint')}
          clearable
        />
      </FieldCard>
      {shift && (
        <RowGroup>
          <ArchiveRow collectionName="shifts" record={shift} name={shift.name} />
        </RowGroup>
      )}
    </SetupForm>
  );
}

export function ShiftFormScreen() {
  return (
    <EditedRecordLoader collectionName="shifts">
      {(shift) => <ShiftForm shift={shift} />}
    </EditedRecordLoader>
  );
}
