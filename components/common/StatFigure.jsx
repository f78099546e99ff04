import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.jsx';

/** A caption above a figure. `value` is already formatted. */
export function StatFigure({ label, value, color, variant = 'figure', style }) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={[styles.figure, style]}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
  );
}

// The figures of a row stay level when one of their captions wraps.
const styles = StyleSheet.create({ figure: { justifyContent: 'space-between' } });
