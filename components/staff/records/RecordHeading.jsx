import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { AppText } from '../../common/AppText.jsx';

/** The first line of a summary card: a `leading` chip or avatar, two texts and a `trailing` node. */
export function RecordHeading({ leading, title, subtitle, trailing }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
