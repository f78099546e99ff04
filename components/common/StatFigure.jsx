import { View } from 'react-native';
import { AppText } from './AppText.jsx';

/** A caption above a figure. `value` is already formatted. */
export function StatFigure({ label, value, color, variant = 'figure', style }) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={style}>
      <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
  );
}
