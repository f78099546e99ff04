import Ionicons from '@expo/vector-icons/Ionicons.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { resolveColor } from './AppText.jsx';

const DIRECTIONAL_ICON_PATTERN = /-(back|forward)|^log-(in|out)|^arrow-undo/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Ionicon. Arrows and chevrons mirror in right-to-left languages. */
export function AppIcon({ name, size, color = 'text' }) {
  const theme = useTheme();
  const { isRtl } = useLocale();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size ?? theme.sizes.icon}
      color={resolveColor(theme, color)}
      style={isRtl && DIRECTIONAL_ICON_PATTERN.test(name) ? MIRRORED_STYLE : undefined}
    />
  );
}
