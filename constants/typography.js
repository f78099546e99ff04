export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Layouts are designed for text up to this multiple of its size. */
export const MAX_FONT_SCALE = 1.3;

const TEXT_VARIANTS = {
  hero: { weight: 'bold', phone: 44, kioskCompact: 60, kiosk: 84 },
  display: { weight: 'bold', phone: 28, kioskCompact: 32, kiosk: 42 },
  figure: { weight: 'bold', phone: 23, kioskCompact: 32, kiosk: 40 },
  title: { weight: 'bold', phone: 20, kioskCompact: 24, kiosk: 29 },
  heading: { weight: 'semibold', phone: 17, kioskCompact: 20, kiosk: 22 },
  button: { weight: 'semibold', phone: 15, kioskCompact: 18, kiosk: 20 },
  label: { weight: 'semibold', phone: 15, kioskCompact: 17, kiosk: 18 },
  body: { weight: 'regular', phone: 15, kioskCompact: 17, kiosk: 18 },
  caption: { weight: 'regular', phone: 13, kioskCompact: 15, kiosk: 16 },
  small: { weight: 'medium', phone: 12, kioskCompact: 14, kiosk: 15 },
};

/** Returns the text style of each variant for `density`. */
export function createTextStyles(density) {
  const entries = Object.entries(TEXT_VARIANTS).map(([name, variant]) => {
    const fontSize = variant[density];
    const isLarge = fontSize >= 23;
    const style = {
      fontFamily: FONT_FAMILIES[variant.weight],
      fontSize,
      lineHeight: Math.round(fontSize * (isLarge ? 1.22 : 1.36)),
      letterSpacing: isLarge ? fontSize * -0.02 : 0,
    };
    return [name, style];
  });
  return Object.fromEntries(entries);
}
