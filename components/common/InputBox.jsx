import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/typography.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppIcon } from './AppIcon.jsx';

/** A bordered text input, outside Formik. `label` is what a screen reader says. */
export function InputBox({
  label,
  icon,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const { isRtl } = useLocale();
  const styles = useThemedStyles(createInputBoxStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <AppIcon name={icon} color="textMuted" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { textAlign: isRtl ? 'right' : 'left' },
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

export const createInputBoxStyles = ({ colors, tones, radii, sizes, space, text }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderColor: tones.neutral.border,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: tones.down.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: text.body.fontFamily,
    fontSize: text.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // An icon button's own padding replaces that of the box.
  trailing: { marginEnd: -space.md },
  multiline: { minHeight: sizes.control * 2, paddingTop: space.md, textAlignVertical: 'top' },
});
