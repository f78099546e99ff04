import { StyleSheet, View } from 'react-native';
import {
  DowntimeSheetContext,
  useDowntimeSheetState,
} from '../../../hooks/kiosk/useDowntimeSheet.js';
import { DowntimeSheet } from './DowntimeSheet.jsx';

/** Shows the Downtime sheet over any of the screens in `children`. */
export function DowntimeSheetHost({ children }) {
  const sheet = useDowntimeSheetState();
  return (
    <DowntimeSheetContext value={sheet}>
      <View collapsable={false} aria-hidden={sheet.isOpen} style={styles.fill}>
        {children}
      </View>
      {sheet.isOpen && <DowntimeSheet />}
    </DowntimeSheetContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
