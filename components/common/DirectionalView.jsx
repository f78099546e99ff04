import { View } from 'react-native';
import { useLocale } from '../../hooks/common/useLocale.js';

/**
 * Lays its children out in the direction of the language on screen. `I18nManager.forceRTL` needs a
 * restart, which a kiosk cannot do between operators. Set `direction="ltr"` for number pads and
 * time axes.
 */
export function DirectionalView({ direction, style, ...viewProps }) {
  const locale = useLocale();
  const layoutDirection = direction ?? locale.direction;
  return (
    <View dir={layoutDirection} style={[{ direction: layoutDirection }, style]} {...viewProps} />
  );
}
