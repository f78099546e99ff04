import { DARK_PALETTE, LIGHT_PALETTE } from '../../../constants/colors.js';

const WCAG_AA_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast({ text, background }) {
  const luminances = [computeLuminance(text), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones }) {
  const surfaces = [colors.page, colors.card, colors.fill];
  const tints = Object.values(tones).map(({ tint }) => tint);
  const combine = (texts, backgrounds) =>
    texts.flatMap((text) => backgrounds.map((background) => ({ text, background })));
  return [
    ...combine([colors.text, colors.textSecondary, colors.textMuted], [...surfaces, ...tints]),
    ...Object.values(tones).flatMap(({ text, tint }) => combine([text], [...surfaces, tint])),
    { text: colors.onBrand, background: colors.brand },
  ];
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('every text colour of the %s palette meets WCAG AA on its backgrounds', (_name, palette) => {
  expect(listTextPairs(palette).filter((pair) => computeContrast(pair) < WCAG_AA_CONTRAST)).toEqual(
    [],
  );
});
