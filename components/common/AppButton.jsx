import { ActivityIndicator } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText, resolveColor } from './AppText.jsx';
import { TouchSurface } from './TouchSurface.jsx';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'text',
  tinted: 'brand',
  danger: 'down',
  plain: 'brand',
};

/** `variant` is primary (one a screen), secondary, tinted, danger or plain. */
export function AppButton({
  label,
  icon,
  variant = 'primary',
  large = false,
  loading = false,
  disabled = false,
  style,
  ...surfaceProps
}) {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = LABEL_COLORS[variant];

  return (
    <TouchSurface
      label={label}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[variant], large && styles.large, style]}
      {...surfaceProps}
    >
      {loading && <ActivityIndicator color={resolveColor(theme, color)} />}
      {icon && !loading && <AppIcon name={icon} color={color} />}
      <AppText
        variant={large ? 'heading' : 'button'}
        color={color}
        centered
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchSurface>
  );
}

const createStyles = ({ colors, tones, sizes, space, radii, isKiosk }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: sizes.gap + space.xs,
    paddingVertical: space.xs,
    borderRadius: isKiosk ? radii.tile : radii.field,
    borderWidth: 1,
  },
  large: { minHeight: sizes.largeControl },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand, borderColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderColor: tones.neutral.border },
  tinted: { backgroundColor: tones.brand.tint, borderColor: tones.brand.border },
  danger: { backgroundColor: tones.down.tint, borderColor: tones.down.border },
  plain: { borderColor: 'transparent' },
});
