import { join } from 'node:path';
import { setAppearance, setLanguage } from '../../redux/slices/preferencesSlice.js';

const WINDOW_SIZES = {
  tablet: { width: 1280, height: 800 },
  smallTablet: { width: 960, height: 600 },
  portraitTablet: { width: 800, height: 1280 },
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
};

/** Options of `capture` for a single picture of a staff screen. */
export const LIGHT_PHONE = { sizes: ['phone'], schemes: ['light'] };
export const LIGHT_SMALL_PHONE = { sizes: ['smallPhone'], schemes: ['light'] };
export const ARABIC_PHONE = { ...LIGHT_PHONE, language: 'ar' };
export const SPANISH_PHONE = { ...LIGHT_SMALL_PHONE, language: 'es' };

const KIOSK_SIZE_NAMES = ['tablet', 'smallTablet'];
const STAFF_SIZE_NAMES = ['phone', 'smallPhone'];
const LAYOUT_DELAY_MS = 350;

const dispatchInPage = (page, action) =>
  page.evaluate((value) => globalThis.shiftmark?.store.dispatch(value), action);

/** react-native-web can miss a media change during a resize, so the preference is set as well. */
async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await dispatchInPage(page, setAppearance(colorScheme));
}

/** Returns what a scene needs to open the app and photograph it, and `closePages` for afterwards. */
export function createSceneTools({ browser, metroUrl, outputDirectory }) {
  const sizeNamesByPage = new Map();

  /**
   * Opens the app on a new device. `account` comes from test-utils/testAccounts.js, and without it
   * the device is signed out. `beforeLoad(page)` can install routes, a clock or init scripts.
   */
  async function openApp({ account, query = 'device=new-device', beforeLoad } = {}) {
    const sizeNames = account?.pairing ? KIOSK_SIZE_NAMES : STAFF_SIZE_NAMES;
    const page = await browser.newPage({
      viewport: WINDOW_SIZES[sizeNames[0]],
      locale: 'en-GB',
      reducedMotion: 'reduce',
    });
    sizeNamesByPage.set(page, sizeNames);
    page.setDefaultTimeout(30_000);
    page.on('pageerror', (error) => console.warn(`  page error: ${error.stack?.slice(0, 600)}`));
    page.on('console', (message) => {
      const isLibraryLog = /Failed to load resource|@firebase|WebSocket|^(INFO|WARNING):/.test(
        message.text(),
      );
      if (message.type() === 'error' && !isLibraryLog)
        console.warn(`  console: ${message.text().slice(0, 300)}`);
    });
    if (account)
      await page.addInitScript((value) => (globalThis.shiftmarkTestAccount = value), account);
    await beforeLoad?.(page);
    await page.goto(`${metroUrl}/?${query}`, { timeout: 180_000 });
    return page;
  }

  /** Writes `<name>-<size>-<scheme>.png` for each of `sizes` (keys of WINDOW_SIZES) and `schemes`. */
  async function capture(
    page,
    name,
    { sizes = sizeNamesByPage.get(page), schemes = ['light', 'dark'], language } = {},
  ) {
    const originalSize = page.viewportSize();
    if (language) await dispatchInPage(page, setLanguage(language));
    for (const size of sizes) {
      await page.setViewportSize(WINDOW_SIZES[size]);
      for (const colorScheme of schemes) {
        await setColorScheme(page, colorScheme);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const fileName = [name, language, size, colorScheme].filter(Boolean).join('-');
        await page.screenshot({ path: join(outputDirectory, `${fileName}.png`) });
      }
    }
    if (language) await dispatchInPage(page, setLanguage(null));
    await page.setViewportSize(originalSize);
    await setColorScheme(page, 'light');
  }

  async function closePages({ failedSceneName }) {
    for (const [index, page] of [...sizeNamesByPage.keys()].entries()) {
      if (failedSceneName)
        await page.screenshot({
          path: join(outputDirectory, `FAILED-${failedSceneName}-${index}.png`),
        });
      await page.close();
    }
  }

  return { openApp, capture, closePages };
}

/** Clicks the visible control with this accessible `name`. */
export function clickControl(page, name, role = 'button') {
  const options = typeof name === 'string' ? { name, exact: true } : { name };
  return page.getByRole(role, options).last().click();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
