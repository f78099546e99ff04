import { toLocalDate, toLocalTime, toTimestamp } from '@shiftmark/domain';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { TimezoneContext } from '../../../hooks/common/useFormatters.js';
import { useFormField } from '../../../hooks/common/useFormField.js';
import { useMessageText } from '../../../hooks/common/useMessageText.js';
import { useServices } from '../../../hooks/common/useServices.js';
import { AppText } from '../../common/AppText.jsx';
import { DateTimeField } from '../../common/form/DateTimeField.jsx';

/**
 * Picks the epoch milliseconds of the field `name` as a plant-local date and time. While the value
 * is null it shows `fallbackAt`, or the current time.
 */
export function FormTimestampField({ name, fallbackAt }) {
  const { t } = useTranslation('floor');
  const { clock } = useServices();
  const timezone = useContext(TimezoneContext);
  const getMessageText = useMessageText();
  const { value, error, setValue } = useFormField(name);
  const timestamp = value ?? fallbackAt ?? clock.now();
  const date = toLocalDate(timestamp, timezone);
  const time = toLocalTime(timestamp, timezone);

  function setLocalTime(pickedDate, pickedTime) {
    // Confirming the same minute keeps the stored seconds.
    if (pickedDate === date && pickedTime === time) return;
    setValue(toTimestamp(pickedDate, pickedTime, timezone));
  }

  return (
    <View style={styles.field}>
      <View style={styles.pickers}>
        <DateTimeField
          mode="date"
          label={t(`timeFields.${name}.date`)}
          value={date}
          maxDate={toLocalDate(clock.now(), timezone)}
          onChange={(pickedDate) => setLocalTime(pickedDate, time)}
          style={styles.date}
        />
        <DateTimeField
          mode="time"
          label={t(`timeFields.${name}.time`)}
          value={time}
          onChange={(pickedTime) => setLocalTime(date, pickedTime)}
          style={styles.time}
        />
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color="down">
          {getMessageText(error)}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs + 2 },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACE.md },
  date: { flexGrow: 5, flexShrink: 1 },
  time: { flexGrow: 3 },
});
