import { Switch, View } from 'react-native';
import { FIXED_COLORS } from '../../../constants/colors.js';
import { useFormField } from '../../../hooks/common/useFormField.js';
import { useTheme } from '../../../hooks/common/useTheme.js';
import { ListRow } from '../ListRow.jsx';

/** A row that toggles as a whole, since a bare switch is smaller than a touch target. */
export function SwitchRow({ label, hint, value, onChange, ...rowProps }) {
  const { tones } = useTheme();
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        thumbColor={FIXED_COLORS.white}
        // react-native-web's name for the thumb's colour while the switch is on.
        activeThumbColor={FIXED_COLORS.white}
        trackColor={{ true: tones.planned.chart, false: tones.neutral.chart }}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={label}
      title={label}
      subtitle={hint}
      trailing={indicator}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

export function FormSwitchField({ name, ...rowProps }) {
  const { value, setValue } = useFormField(name);
  return <SwitchRow value={Boolean(value)} onChange={setValue} {...rowProps} />;
}
