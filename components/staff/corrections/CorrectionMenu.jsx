import { View } from 'react-native';
import { ListRow } from '../../common/ListRow.jsx';
import { ModalSheet } from '../../common/ModalSheet.jsx';

/** A sheet of the `actions` from `useCorrectionActions`. */
export function CorrectionMenu({ title, actions, onClose }) {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ name, label, icon, isDestructive, open }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={isDestructive ? 'down' : 'brand'}
            title={label}
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
