import { DARK_PALETTE, LIGHT_PALETTE } from './colors.js';
import { createTextStyles } from './typography.js';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADII = { chip: 8, field: 12, tile: 16, card: 20, sheet: 28, pill: 999 };

// `target` is the smallest touch target, `control` a button or field, `gutter` the page margin.
const SIZES = {
  phone: { target: 44, control: 48, largeControl: 52, icon: 20, chip: 38, gutter: 16, gap: 12 },
  kioskCompact: {
    target: 56,
    control: 56,
    largeControl: 60,
    icon: 22,
    chip: 48,
    gutter: 12,
    gap: 8,
  },
  kiosk: { target: 56, control: 64, largeControl: 76, icon: 26, chip: 56, gutter: 24, gap: 16 },
};

/** Returns the density for a kiosk or a staff device whose window has `width` and `height`. */
export function getDensity({ isKiosk, width, height }) {
  if (!isKiosk) return 'phone';
  return Math.min(width, height) < 740 ? 'kioskCompact' : 'kiosk';
}

export function createTheme({ scheme, density }) {
  const isDark = scheme === 'dark';
  return {
    ...(isDark ? DARK_PALETTE : LIGHT_PALETTE),
    isDark,
    isKiosk: density !== 'phone',
    isCompact: density === 'kioskCompact',
    text: createTextStyles(density),
    sizes: SIZES[density],
    space: SPACE,
    radii: RADII,
    shadow: isDark ? null : { boxShadow: '0 3px 10px rgba(16, 20, 31, 0.05)' },
  };
}
