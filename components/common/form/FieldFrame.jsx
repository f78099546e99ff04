import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useMessageText } from '../../../hooks/common/useMessageText.js';
import { AppText } from '../AppText.jsx';

/** A field's label above it, and its error or hint below. `error` is a `{ key, params }` message. */
export function FieldFrame({ label, hint, error, style, children }) {
  const getMessageText = useMessageText();
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="caption" weight="medium" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="down">
          {getMessageText(error)}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACE.xs + 2 } });
