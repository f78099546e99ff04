import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/typography.js';
import { useTheme } from '../common/useTheme.js';
import { useIsPortrait } from './useIsPortrait.js';
import { useOpenDowntime } from './useOpenDowntime.js';

// Widths are in multiples of the buttons' font size.
const OPEN_DOWNTIME_WIDTH = 10;
const MIN_WIDTH_FOR_CALL_LABEL = 47;
const MIN_WIDTH_FOR_ICONS = 42;

/** Returns what the action bar can show and still be one row. In portrait it has room to wrap. */
export function useActionBarDensity({ hasScreenActions }) {
  const isPortrait = useIsPortrait();
  const { width, fontScale } = useWindowDimensions();
  const { text } = useTheme();
  const { downtime } = useOpenDowntime();
  if (isPortrait || !hasScreenActions) return { hasCallLabel: true, hasIcons: true };

  const windowWidth = width / (text.button.fontSize * Math.min(fontScale, MAX_FONT_SCALE));
  const availableWidth = windowWidth - (downtime ? OPEN_DOWNTIME_WIDTH : 0);
  return {
    hasCallLabel: availableWidth >= MIN_WIDTH_FOR_CALL_LABEL,
    hasIcons: availableWidth >= MIN_WIDTH_FOR_ICONS,
  };
}
