import { View } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';

export function TonePill({ label, tone = 'neutral', icon, style }) {
  const { tones, text, isKiosk } = useTheme();
  const styles = useThemedStyles(createStyles);
  const variant = isKiosk ? 'caption' : 'small';
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: tones[tone].tint, borderColor: tones[tone].border },
        style,
      ]}
    >
      {icon && <AppIcon name={icon} color={tone} size={text[variant].fontSize} />}
      <AppText
        variant={variant}
        weight="semibold"
        color={tone}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ radii, space, isKiosk }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: isKiosk ? 6 : space.xs,
    paddingHorizontal: isKiosk ? 14 : 10,
    paddingVertical: isKiosk ? 6 : 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
