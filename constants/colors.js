// A tone is a set of colours that are legible together: `text` on `tint`, inside `border`.
// `chart` is the tone's colour in bars and timelines.

export const LIGHT_PALETTE = {
  colors: {
    page: '#F3F5F8',
    card: '#FFFFFF',
    fill: '#EEF1F5',
    hairline: '#E3E7EE',
    text: '#10141F',
    textSecondary: '#4F586B',
    textMuted: '#626C80',
    brand: '#2440C8',
    onBrand: '#FFFFFF',
    scrim: 'rgba(16, 20, 31, 0.6)',
  },
  tones: {
    brand: { text: '#2440C8', tint: '#EAEEFF', border: '#C3CDFB', chart: '#2440C8' },
    running: { text: '#0B7A43', tint: '#E6F6EC', border: '#B3E2C5', chart: '#1BA560' },
    idle: { text: '#8F5400', tint: '#FFF3DF', border: '#F8DBA3', chart: '#F0A622' },
    down: { text: '#B4161B', tint: '#FDEBEB', border: '#F8C4C5', chart: '#E0393E' },
    planned: { text: '#2440C8', tint: '#EAEEFF', border: '#C3CDFB', chart: '#6C8CF5' },
    neutral: { text: '#4F586B', tint: '#EEF1F5', border: '#DDE2EA', chart: '#667085' },
  },
};

export const DARK_PALETTE = {
  colors: {
    page: '#0B0D12',
    card: '#181B23',
    fill: '#232733',
    hairline: '#2A2F3C',
    text: '#F3F5F9',
    textSecondary: '#B2B9C9',
    textMuted: '#8E97AA',
    brand: '#9DB0FF',
    onBrand: '#0D1330',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    brand: { text: '#9DB0FF', tint: '#1A2247', border: '#323F80', chart: '#9DB0FF' },
    running: { text: '#62DB96', tint: '#11301F', border: '#1E4D33', chart: '#2FBF77' },
    idle: { text: '#F3B95F', tint: '#34250D', border: '#533B14', chart: '#F0A622' },
    down: { text: '#FA9093', tint: '#391618', border: '#5A2327', chart: '#F0565B' },
    planned: { text: '#9DB0FF', tint: '#1A2247', border: '#323F80', chart: '#6C8CF5' },
    neutral: { text: '#B2B9C9', tint: '#232733', border: '#343A4A', chart: '#8E97AA' },
  },
};

/** Colours that stay the same in both schemes: the logo, QR codes and the light around a face. */
export const FIXED_COLORS = { brand: '#2440C8', white: '#FFFFFF', black: '#000000' };
