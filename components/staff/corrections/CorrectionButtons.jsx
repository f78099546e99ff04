import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme.js';
import { useCorrectionActions } from '../../../hooks/staff/corrections/useCorrectionActions.js';
import { AppButton } from '../../common/AppButton.jsx';

function getButtonVariant({ isDestructive }, index) {
  if (isDestructive) return 'danger';
  return index === 0 ? 'primary' : 'secondary';
}

/** A button for each correction that the user may make to `record`. Managers get none. */
export function CorrectionButtons({ collection, record }) {
  const actions = useCorrectionActions(collection, record);
  if (actions.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {actions.map((action, index) => (
        <AppButton
          key={action.name}
          label={action.label}
          icon={action.icon}
          variant={getButtonVariant(action, index)}
          onPress={action.open}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  // Two to a row, unless a label needs more than half of it.
  button: { minWidth: '47%', flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
});
