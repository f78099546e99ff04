import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppText } from './AppText.jsx';
import { TouchSurface } from './TouchSurface.jsx';

/** `options` are `{ value, label }`. Tabs that do not fit on one line move to a second. */
export function SegmentedTabs({ options, value, onChange, style }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchSurface
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                centered
              >
                {option.label}
              </AppText>
            </View>
          </TouchSurface>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, space, shadow, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: isDark ? colors.card : colors.hairline,
    borderRadius: radii.field + 2,
  },
  tab: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderRadius: radii.field - 1,
  },
  selectedThumb: { backgroundColor: isDark ? colors.hairline : colors.card, ...shadow },
});
