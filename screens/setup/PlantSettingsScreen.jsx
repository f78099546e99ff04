import { MAX_MATCH_THRESHOLD, MIN_MATCH_THRESHOLD, plantSettingsSchema } from '@shiftmark/domain';
import { rawTimeZones } from '@vvo/tzdb';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/common/form/FormSelectField.jsx';
import { FormTextField } from '../../components/common/form/FormTextField.jsx';
import { NoticeBanner } from '../../components/common/NoticeBanner.jsx';
import { FieldCard, SetupForm } from '../../components/setup/SetupForm.jsx';
import { useRecordForm } from '../../hooks/setup/useSetupForm.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';
import { sortByText } from '../../utils/textSorting.js';
import { formatTimezoneName } from '../../utils/timezoneName.js';

const toTimezoneOption = (name, description) => ({
  value: name,
  label: formatTimezoneName(name),
  description,
});

/** The list holds one name for each group of equal zones, so the plant's own may need adding. */
function listTimezoneOptions(currentTimezone) {
  const options = rawTimeZones.map(({ name, countryName, mainCities }) =>
    toTimezoneOption(name, [countryName, ...mainCities].join(', ')),
  );
  const current =
    options.find(({ value }) => value === currentTimezone) ?? toTimezoneOption(currentTimezone);
  const otherOptions = options.filter((option) => option !== current);
  return [current, ...sortByText(otherOptions, 'label')];
}

export function PlantSettingsScreen() {
  const { t } = useTranslation('setup');
  const { plant } = usePlantData();
  const timezoneOptions = useMemo(() => listTimezoneOptions(plant.timezone), [plant.timezone]);
  const form = useRecordForm({
    callableName: 'savePlantSettings',
    schema: plantSettingsSchema,
    record: plant,
    defaults: { name: '', timezone: null, match_threshold: MIN_MATCH_THRESHOLD },
  });

  return (
    <SetupForm form={form} title={t('plantSettings.title')}>
      <FieldCard>
        <FormTextField name="name" label={t('fields.plantName')} />
        <FormSelectField
          name="timezone"
          label={t('fields.timezone')}
          hint={t('plantSettings.timezoneHint')}
          options={timezoneOptions}
        />
      </FieldCard>
      {form.values.timezone !== plant.timezone && (
        <NoticeBanner tone="idle" message={t('plantSettings.timezoneWarning')} />
      )}
      <FieldCard>
        <FormTextField
          name="match_threshold"
          label={t('fields.matchThreshold')}
          hint={t('plantSettings.thresholdHint', {
            min: MIN_MATCH_THRESHOLD,
            max: MAX_MATCH_THRESHOLD,
          })}
          inputMode="decimal"
        />
      </FieldCard>
    </SetupForm>
  );
}
