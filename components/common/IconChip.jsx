import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/common/useTheme.js';
import { AppIcon } from './AppIcon.jsx';

/** An outline icon in a rounded square, recessed or tinted by `tone`. */
export function IconChip({ icon, tone, size }) {
  const { colors, tones, sizes } = useTheme();
  const side = size ?? sizes.chip;
  const backgroundColor = tone ? tones[tone].tint : colors.fill;
  return (
    <View
      style={[
        styles.chip,
        { width: side, height: side, borderRadius: side * 0.3, backgroundColor },
      ]}
    >
      <AppIcon name={icon} color={tone} size={Math.round(side * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: 'center', justifyContent: 'center' } });
