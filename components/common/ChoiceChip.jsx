import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { TouchSurface } from './TouchSurface.jsx';

/** One choice among several. `role` is 'checkbox' when several can be on at once. */
export function ChoiceChip({ label, selected, icon, role = 'radio', style, ...surfaceProps }) {
  const styles = useThemedStyles(createStyles);
  const color = selected ? 'brand' : 'text';
  return (
    <TouchSurface
      label={label}
      role={role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...surfaceProps}
    >
      {icon && <AppIcon name={icon} color={color} size={18} />}
      <AppText
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchSurface>
  );
}

const createStyles = ({ colors, tones, radii, sizes, space, isKiosk }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: isKiosk ? sizes.gap + space.xs : space.md,
    backgroundColor: colors.fill,
    borderColor: colors.hairline,
    borderRadius: radii.field,
    borderWidth: isKiosk ? 2 : 1,
  },
  selected: { backgroundColor: tones.brand.tint, borderColor: colors.brand },
  label: { flexShrink: 1 },
});
