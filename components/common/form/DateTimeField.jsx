import { format, parse } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useServices } from '../../../hooks/common/useServices.js';
import { IconButton } from '../IconButton.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { PickerButton } from './PickerButton.jsx';
import { PickerPresenter } from './PickerPresenter.jsx';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', icon: 'calendar-outline' },
  time: { pattern: 'HH:mm', icon: 'time-outline' },
};

// A time is shown on a day on which no time zone changes its offset.
const TIME_REFERENCE_DATE = new Date(2001, 0, 17);

/** Picks a `YYYY-MM-DD` date or an `HH:mm` time, by `mode`, with the platform's picker. */
export function DateTimeField({
  mode,
  label,
  value,
  onChange,
  placeholder,
  minDate,
  maxDate,
  clearable = false,
  ...frameProps
}) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const [pickerValue, setPickerValue] = useState(null);
  const { pattern, icon } = MODES[mode];
  const parseValue = (text) => (text ? parse(text, pattern, TIME_REFERENCE_DATE) : undefined);

  function handlePick(date) {
    setPickerValue(null);
    onChange(format(date, pattern));
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <PickerButton
            label={label}
            icon={icon}
            valueText={value && mode === 'date' ? formatDate(value, 'long') : value || null}
            placeholder={placeholder}
            hasError={Boolean(frameProps.error)}
            onPress={() => setPickerValue(parseValue(value) ?? new Date(clock.now()))}
          />
        </View>
        {clearable && value ? (
          <IconButton
            icon="close"
            variant="filled"
            label={t('actions.clearField', { label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {pickerValue && (
        <PickerPresenter
          title={label}
          mode={mode}
          initialValue={pickerValue}
          minimumDate={parseValue(minDate)}
          maximumDate={parseValue(maxDate)}
          onPick={handlePick}
          onClose={() => setPickerValue(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  picker: { flex: 1 },
});
