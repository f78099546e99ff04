import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme.js';
import { useTheme } from '../../hooks/common/useTheme.js';

/**
 * A bar filled to `ratio` (0 to 1, or null). Set `onTint` on a surface tinted by the same `tone`.
 * Without a `label` it is decorative, for a figure that also stands as text.
 */
export function ProgressBar({ ratio, tone = 'brand', onTint = false, height, label, style }) {
  const { colors, tones, isKiosk } = useTheme();
  const percent = Math.min(1, Math.max(0, ratio ?? 0)) * 100;
  const track = {
    height: height ?? (isKiosk ? 12 : 7),
    backgroundColor: onTint ? tones[tone].border : colors.fill,
  };
  const fill = { width: `${percent}%`, backgroundColor: tones[tone][onTint ? 'text' : 'chart'] };
  const accessibility = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      }
    : { 'aria-hidden': true };

  return (
    <View style={[styles.track, track, style]} {...accessibility}>
      <View style={[styles.fill, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { borderRadius: RADII.pill },
});
