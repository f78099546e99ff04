import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { joinSpokenParts, joinTextParts } from '../../../utils/textParts.js';
import { AppText } from '../../common/AppText.jsx';
import { ProgressBar } from '../../common/ProgressBar.jsx';

/** A name and its `value` above a bar. `tag` follows the name, and `note` follows the bar. */
export function LabelledBar({ name, tag, value, note, ratio, tone }) {
  const label = joinSpokenParts([name, tag, value, note]);
  return (
    <View accessible aria-label={label} style={styles.item}>
      <View style={styles.line}>
        <AppText variant="caption" weight="medium" numberOfLines={2} style={styles.fill}>
          {joinTextParts([name, tag])}
        </AppText>
        <AppText variant="caption" weight="semibold" tabular>
          {value}
        </AppText>
      </View>
      <View style={styles.line}>
        <ProgressBar ratio={ratio} tone={tone} style={styles.fill} />
        {note ? (
          <View style={styles.note}>
            <AppText variant="small" color="textMuted" tabular>
              {note}
            </AppText>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
  note: { minWidth: 64, alignItems: 'flex-end' },
});
