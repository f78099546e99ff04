import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerPresenter } from '../../common/form/PickerPresenter.jsx';
import { IconButton } from '../../common/IconButton.jsx';

/** A header button that picks a `YYYY-MM-DD` date up to `maxDate`. */
export function DayPickerButton({ date, maxDate, onChange }) {
  const { t } = useTranslation('floor');
  const [pickerDates, setPickerDates] = useState(null);
  const label = t('machine.chooseDay');

  function handlePick(pickedDate) {
    setPickerDates(null);
    onChange(format(pickedDate, 'yyyy-MM-dd'));
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={label}
        onPress={() =>
          setPickerDates({ initialValue: parseISO(date), maximumDate: parseISO(maxDate) })
        }
      />
      {pickerDates && (
        <PickerPresenter
          mode="date"
          title={label}
          {...pickerDates}
          onPick={handlePick}
          onClose={() => setPickerDates(null)}
        />
      )}
    </>
  );
}
