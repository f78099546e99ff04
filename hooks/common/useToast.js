import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from './useServices.js';

/** Returns `showSuccess` and `showError`, which take `{ title, message, durationMs }`. */
export function useToast() {
  const { haptics } = useServices();

  return useMemo(() => {
    function showToast(type, { title, message, durationMs = 4000 }) {
      haptics[type]();
      Toast.show({ type, text1: title, text2: message, visibilityTime: durationMs });
    }
    return {
      showSuccess: (content) => showToast('success', content),
      showError: (content) => showToast('error', content),
    };
  }, [haptics]);
}
