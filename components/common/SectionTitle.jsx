import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';

export function SectionTitle({ title, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: SPACE.xs },
  title: { flex: 1 },
});
