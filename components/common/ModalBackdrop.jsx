import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../hooks/common/useTheme.js';
import { DirectionalView } from './DirectionalView.jsx';

/**
 * The scrim under dialogs and sheets. A tap on it, or Android's back button, calls `onClose`.
 * iOS presents one modal at a time: render a second one inside the first, not beside it.
 */
export function ModalBackdrop({ visible = true, onClose, style, children }) {
  const { colors } = useTheme();
  const prefersReducedMotion = useReducedMotion();
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={prefersReducedMotion ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <DirectionalView style={[styles.fill, style]}>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </DirectionalView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
