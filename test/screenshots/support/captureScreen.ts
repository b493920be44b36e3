import { expect, type Page, type ViewportSize } from '@playwright/test';
import path from 'node:path';

import { emulateFontScale } from './emulateFontScale';
import { findAccessibilityViolations } from './findAccessibilityViolations';
import { saveOverviewImage } from './saveOverviewImage';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [{ width: 320, height: 568 }, { width: 768, height: 1024 }, PHONE_VIEWPORT];
const MAX_FULL_HEIGHT = 2400;

/** Waits for onLayout callbacks, and for the render that they cause. */
async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Waits until no script has changed the document for 300 ms; an endless animation times out. */
async function waitForAnimations(page: Page) {
  await page.evaluate(
    () =>
      new Promise(resolve => {
        let idleTimer = setTimeout(resolve, 300);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, 300);
        });
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(() => resolve(observer.disconnect()), 3000);
      })
  );
}

async function measureVerticalOverflow(page: Page) {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

async function saveScreenshot(page: Page, viewport: ViewportSize, filePath: string) {
  await page.setViewportSize(viewport);
  await waitForLayout(page);
  return page.screenshot({ path: filePath, animations: 'disabled' });
}

/** Leaves the viewport tall enough for all the content, so that axe can measure every contrast. */
async function captureViewports(page: Page, pathPrefix: string) {
  const images = [];
  for (const viewport of VIEWPORTS) {
    images.push(await saveScreenshot(page, viewport, `${pathPrefix}-${viewport.width}.png`));
  }
  const overflowHeight = await measureVerticalOverflow(page);
  if (overflowHeight > 0) {
    const height = Math.min(PHONE_VIEWPORT.height + overflowHeight, MAX_FULL_HEIGHT);
    await saveScreenshot(page, { ...PHONE_VIEWPORT, height }, `${pathPrefix}-full.png`);
  }
  return images;
}

async function captureLargeText(page: Page, filePath: string) {
  await page.setViewportSize(PHONE_VIEWPORT);
  await waitForLayout(page);
  const restoreFontScale = await emulateFontScale(page, 2);
  await saveScreenshot(page, PHONE_VIEWPORT, filePath);
  await restoreFontScale();
}

/**
 * Saves the current state as screenshots/<name>/<scheme>-<width>.png, and all of them side by side
 * as screenshots/<name>.png. An accessibility violation fails the test without stopping it.
 */
export async function captureScreen(page: Page, name: string) {
  const initialViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const imageRows = [];
  await waitForAnimations(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    imageRows.push(await captureViewports(page, path.join(OUTPUT_DIRECTORY, name, colorScheme)));
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `accessibility of "${name}" (${colorScheme})`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await captureLargeText(page, path.join(OUTPUT_DIRECTORY, name, 'large-text.png'));
  await page.setViewportSize(initialViewport);
  await saveOverviewImage(imageRows, path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
