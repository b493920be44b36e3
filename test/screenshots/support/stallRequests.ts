import type { Page } from '@playwright/test';

/** Leaves requests to `urlPattern` pending, with no client timeout until the next launch. */
export async function stallRequests(page: Page, urlPattern: string) {
  await page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} });
  });
  await page.route(urlPattern, () => {});
}
