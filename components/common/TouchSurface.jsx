import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/common/useServices.js';
import { useTheme } from '../../hooks/common/useTheme.js';

/**
 * The base of everything that can be tapped: at least the minimum target size, with visual and
 * haptic feedback. `label` is what a screen reader says. Other props go to `Pressable`.
 */
export function TouchSurface({
  label,
  role = 'button',
  onPress,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { haptics } = useServices();
  const { sizes } = useTheme();

  function handlePress(event) {
    haptics.tap();
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        { minHeight: sizes.target, minWidth: sizes.target },
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
