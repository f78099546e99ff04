export const LOGO_GRID_SIZE = 100;

/** The mark's four bars, on a square grid. The app icons are drawn from these too. */
export const LOGO_BARS = [
  { x: 25, y: 54, width: 9.5, height: 21, rx: 3.5 },
  { x: 38.5, y: 25, width: 9.5, height: 50, rx: 3.5 },
  { x: 52, y: 45, width: 9.5, height: 30, rx: 3.5 },
  { x: 65.5, y: 33, width: 9.5, height: 42, rx: 3.5 },
];
