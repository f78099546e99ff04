import { join } from 'node:path';
import { FIXED_COLORS } from '../constants/colors.js';
import { LOGO_BARS, LOGO_GRID_SIZE } from '../constants/logo.js';
import { REPOSITORY_ROOT } from './lib/backgroundProcess.js';
import { launchChromium } from './lib/chromium.js';
import { runScript } from './lib/runScript.js';

const ICON_SIZE_PX = 1024;

// Android masks an adaptive icon to its middle two thirds, and supplies the background itself.
const ICONS = [
  { fileName: 'icon.png', background: FIXED_COLORS.brand, cornerRadius: 0, margin: 0 },
  { fileName: 'splash-icon.png', background: FIXED_COLORS.brand, cornerRadius: 28, margin: 0 },
  { fileName: 'adaptive-icon.png', background: 'none', cornerRadius: 0, margin: 25 },
];

function buildSvg({ background, cornerRadius, margin }) {
  const side = LOGO_GRID_SIZE + 2 * margin;
  const bars = LOGO_BARS.map(
    ({ x, y, width, height, rx }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${FIXED_COLORS.white}"/>`,
  );
  return `<svg viewBox="${-margin} ${-margin} ${side} ${side}" style="position: fixed; inset: 0">
    <rect width="${LOGO_GRID_SIZE}" height="${LOGO_GRID_SIZE}" rx="${cornerRadius}" fill="${background}"/>${bars.join('')}</svg>`;
}

runScript(async ({ addCleanup }) => {
  const browser = await launchChromium({ addCleanup });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const icon of ICONS) {
    await page.setContent(buildSvg(icon));
    await page.screenshot({
      path: join(REPOSITORY_ROOT, 'assets', icon.fileName),
      omitBackground: true,
    });
  }
});
