import { View } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';

/** A padded surface whose children stack with a gap. A `tone` tints it. */
export function Card({ tone, style, ...viewProps }) {
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const surface = tone
    ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].border }
    : styles.raised;
  return <View style={[styles.card, surface, style]} {...viewProps} />;
}

const createStyles = ({ colors, radii, sizes, space, shadow }) => ({
  card: { borderRadius: radii.card, borderWidth: 1, padding: sizes.gap + space.xs, gap: sizes.gap },
  raised: { backgroundColor: colors.card, borderColor: colors.hairline, ...shadow },
});
