import { Platform, Text } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../../constants/typography.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { useTheme } from '../../hooks/common/useTheme.js';

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

// Android and iOS mirror 'left' inside a right-to-left view. A browser names that side 'start'.
const START_ALIGNMENT = Platform.select({ native: 'left', default: 'start' });

/** `color` names a theme colour (`textMuted`) or a tone (`down`). */
export function resolveColor(theme, color) {
  return theme.colors[color] ?? theme.tones[color]?.text ?? color;
}

/**
 * All text in the app. `variant` and `weight` are keys of constants/typography.js. Text starts at
 * the reading side of the language on screen, whatever script it is in, unless it is `centered`.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  centered = false,
  tabular = false,
  style,
  ...textProps
}) {
  const theme = useTheme();
  const { direction, isRtl } = useLocale();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      dir={direction}
      style={[
        theme.text[variant],
        { color: resolveColor(theme, color), writingDirection: direction },
        { textAlign: centered ? 'center' : START_ALIGNMENT },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        tabular && TABULAR_STYLE,
        // Letter spacing breaks the joins of Arabic script.
        isRtl && { letterSpacing: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
