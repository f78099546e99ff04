import { ISO_WEEKDAYS } from '@shiftmark/domain';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { useFormField } from '../../hooks/common/useFormField.js';
import { useWeekdayText } from '../../hooks/setup/useWeekdayText.js';
import { ChoiceChip } from '../common/ChoiceChip.jsx';
import { FieldFrame } from '../common/form/FieldFrame.jsx';

export function WeekdaysField({ name, ...frameProps }) {
  const { value: weekdays, error, setValue } = useFormField(name);
  const { formatWeekday } = useWeekdayText();

  function toggleWeekday(weekday) {
    if (weekdays.includes(weekday)) setValue(weekdays.filter((other) => other !== weekday));
    else setValue([...weekdays, weekday].sort((first, second) => first - second));
  }

  return (
    <FieldFrame error={error} {...frameProps}>
      <View style={styles.chips}>
        {ISO_WEEKDAYS.map((weekday) => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            selected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.chip}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: { minWidth: '22%' },
});
