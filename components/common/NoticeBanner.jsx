import { View } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { joinSpokenParts } from '../../utils/textParts.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { TouchSurface } from './TouchSurface.jsx';

const DEFAULT_ICONS = {
  running: 'checkmark-circle-outline',
  idle: 'warning-outline',
  down: 'alert-circle-outline',
};

/** A tinted message. With `onPress` it is a button; otherwise `trailing` may hold one. */
export function NoticeBanner({ tone = 'brand', icon, title, message, trailing, onPress, style }) {
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const bannerStyle = [
    styles.banner,
    { backgroundColor: tones[tone].tint, borderColor: tones[tone].border },
    style,
  ];
  const content = (
    <>
      <AppIcon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'} color={tone} />
      <View style={styles.texts}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        {message ? (
          <AppText variant={title ? 'caption' : 'body'} color={title ? 'textSecondary' : 'text'}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress ? <AppIcon name="chevron-forward" size={18} /> : trailing}
    </>
  );

  if (onPress) {
    const label = joinSpokenParts([title, message]);
    return (
      <TouchSurface label={label} onPress={onPress} style={bannerStyle}>
        {content}
      </TouchSurface>
    );
  }
  return (
    <View role={tone === 'down' ? 'alert' : undefined} aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
}

const createStyles = ({ radii, sizes, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: sizes.gap + space.xs,
    paddingVertical: sizes.gap,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  texts: { flex: 1 },
});
