import { ScrollView, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useIsPortrait } from '../../../hooks/kiosk/useIsPortrait.js';

/** In landscape each column scrolls by itself, so tall `fields` never push Submit out of view. */
export function EntryLayout({ fields, pad }) {
  const isPortrait = useIsPortrait();
  const styles = useThemedStyles(createStyles);
  const scrollProps = {
    alwaysBounceVertical: false,
    // Otherwise a tap in the remark editor or the reason search would only close the keyboard.
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
  };

  if (isPortrait) {
    return (
      <ScrollView {...scrollProps}>
        {fields}
        {pad}
      </ScrollView>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.fieldsColumn}>
        <ScrollView {...scrollProps}>{fields}</ScrollView>
      </View>
      <View style={styles.padColumn}>
        <ScrollView {...scrollProps}>{pad}</ScrollView>
      </View>
    </View>
  );
}

const createStyles = ({ sizes, space, isCompact }) => ({
  columns: { flex: 1, flexDirection: 'row', gap: sizes.gap },
  fieldsColumn: { flex: 1 },
  padColumn: { width: '31%' },
  content: { flexGrow: 1, gap: isCompact ? space.sm : space.md },
});
