import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppIcon } from '../common/AppIcon.jsx';
import { AppText } from '../common/AppText.jsx';
import { TouchSurface } from '../common/TouchSurface.jsx';

const TAB_ICONS = {
  Live: 'pulse',
  Operators: 'people',
  Performance: 'bar-chart',
  Setup: 'settings',
};

/** The `tabBar` of the staff tabs. */
export function StaffTabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'textSecondary';
        const label = t(`tabs.${name}`);
        return (
          <TouchSurface
            key={key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.iconPill, isSelected && styles.selectedPill]}>
              <AppIcon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={color}
              />
            </View>
            <AppText
              variant="small"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </TouchSurface>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, tones, radii, space }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    boxShadow: '0 -2px 12px rgba(16, 20, 31, 0.07)',
  },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 2 },
  iconPill: { paddingHorizontal: 17, paddingVertical: space.xs, borderRadius: radii.pill },
  selectedPill: { backgroundColor: tones.brand.tint },
});
