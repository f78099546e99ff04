import { useWindowDimensions } from 'react-native';

/** The kiosk asks for landscape, which Android 16 tablets may ignore. */
export function useIsPortrait() {
  const { width, height } = useWindowDimensions();
  return height > width;
}
