import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { RowGroup } from '../../common/RowGroup.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';

function FactRow({ label, value, onPress }) {
  const content = (
    <>
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText weight="medium" style={styles.value}>
        {value}
      </AppText>
    </>
  );
  const spokenLabel = `${label}, ${value}`;

  return onPress ? (
    <TouchSurface label={spokenLabel} onPress={onPress} style={styles.row}>
      {content}
      <AppIcon name="chevron-forward" size={16} color="textMuted" />
    </TouchSurface>
  ) : (
    <View accessible aria-label={spokenLabel} style={styles.row}>
      {content}
    </View>
  );
}

/** A card of `{ label, value, onPress }` rows. Facts without a value are left out. */
export function FactList({ facts }) {
  return (
    <RowGroup>
      {facts
        .filter((fact) => fact.value)
        .map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  label: { width: '35%' },
  value: { flex: 1 },
});
