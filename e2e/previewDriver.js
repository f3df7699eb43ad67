import { DOUBLE_TAP_MS } from 'constants/tokens';

import { storeDataset } from '../dev/storeDataset';
import { NOW } from '../test/factories';
import { createFakeStore } from '../test/fakeStore';

/**
 * Opens the preview at the time NOW, with `dataset` in its store.
 * @param {import('@playwright/test').Page} page
 * @param {object} [dataset] Plain arrays of records. `rawEntries` replaces stored values by key.
 * @param {string} [query] The URL's query string.
 */
export async function openApp(page, { rawEntries, ...dataset } = {}, query = '') {
  const store = createFakeStore();
  await storeDataset(store, dataset);
  await page.clock.setSystemTime(NOW);
  await page.addInitScript(seedLocalStorage, { ...store.getEntries(), ...rawEntries });
  await page.goto(`/${query}`);
}

// Runs in the page before every load, but seeds only the first, so that a reload keeps changes.
function seedLocalStorage(entries) {
  if (sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  Object.entries(entries).forEach(([key, text]) => localStorage.setItem(key, text));
}

/** Returns the first control with this role and name. A string must match the whole name. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first();
}

async function tapControl(page, role, name) {
  await getControl(page, role, name).tap();
  // A screen or dialog that the tap opens ignores touches for this long.
  await page.waitForTimeout(DOUBLE_TAP_MS);
}

/** Taps buttons by name, one after another. */
export async function tapButtons(page, ...names) {
  for (const name of names) await tapControl(page, 'button', name);
}

export const tapRadio = (page, name) => tapControl(page, 'radio', name);
export const tapSwitch = (page, name) => tapControl(page, 'switch', name);
export const fillField = (page, label, text) => getControl(page, 'textbox', label).fill(text);

/** Sets the date or time field with this label to 'YYYY-MM-DD' or 'HH:mm'. */
export async function pickDateTime(page, label, value) {
  await tapButtons(page, new RegExp(`^${label}:`));
  await page.getByLabel(/^(Date|Time) value$/).fill(value);
  await tapButtons(page, 'Done');
}

/** Taps the button that opens the file picker, and picks a file with this name and content. */
export async function pickFile(page, buttonName, { name, content }) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButtons(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Swipes left across an element with touch events, for which Playwright has no call of its own. */
export async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width - 20 - distance, y: y + height / 2 }],
    });

  await sendTouch('touchStart', 0);
  for (let distance = 20; distance <= 160; distance += 20) await sendTouch('touchMove', distance);
  // Lifting a moving finger starts a fling, and Chromium drops the tap that would stop one.
  await page.waitForTimeout(200);
  await sendTouch('touchEnd', 160);
}
