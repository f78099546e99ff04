import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { TouchSurface } from './TouchSurface.jsx';

/** `variant` is raised (a round card, for headers), filled (a recessed square) or plain. */
export function IconButton({ icon, color, variant = 'raised', style, ...surfaceProps }) {
  const styles = useThemedStyles(createStyles);
  return (
    <TouchSurface style={[styles.button, styles[variant], style]} {...surfaceProps}>
      <AppIcon name={icon} color={color} />
    </TouchSurface>
  );
}

const createStyles = ({ colors, radii, shadow }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  raised: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radii.pill,
    borderWidth: 1,
    ...shadow,
  },
  filled: { backgroundColor: colors.fill, borderRadius: radii.field },
});
