import { clickControl, waitForText } from '../sceneTools.js';
import { createKioskPlant } from './createKioskPlant.js';

const ARABIC = { language: 'ar', sizes: ['tablet'], schemes: ['light'] };
const SPANISH = { language: 'es', sizes: ['smallTablet'], schemes: ['light'] };
const PORTRAIT = { sizes: ['portraitTablet'], schemes: ['light'] };

/** Captures the standard sizes and schemes, then Arabic, Spanish and portrait. */
export async function captureVariants(capture, page, name) {
  for (const options of [undefined, ARABIC, SPANISH, PORTRAIT]) await capture(page, name, options);
}

export async function openKiosk(openApp, plantOptions) {
  const plant = await createKioskPlant(plantOptions);
  const page = await openApp({ account: plant.account });
  await waitForText(page, /Tap to (check in|continue)/);
  return { plant, page };
}

export const callCamera = (page, method, ...values) =>
  page.evaluate(([name, args]) => globalThis.shiftmarkCamera[name](...args), [method, values]);

export const dispatchAction = (page, action) =>
  page.evaluate((value) => void globalThis.shiftmark.store.dispatch(value), action);

export async function presentFace(page, faceName) {
  await callCamera(page, 'showFace', faceName);
  await clickControl(page, /Tap to (check in|continue)/);
}

/** Opens the kiosk with Priya verified and the Turning card on screen. */
export async function openEntryForm(openApp) {
  const { plant, page } = await openKiosk(openApp, { isCheckedIn: true });
  await waitForText(page, '412 of 600 done');
  await presentFace(page, 'face1');
  await waitForText(page, 'Last entry');
  return { plant, page };
}

export async function typeDigits(page, digits) {
  for (const digit of String(digits)) await clickControl(page, digit);
}

export async function typeQuantity(page, label, quantity) {
  await clickControl(page, new RegExp(`^${label} \\d`), 'radio');
  await clickControl(page, 'Clear');
  await typeDigits(page, quantity);
}

export const waitForToastToHide = (page) => page.waitForTimeout(4500);
