import { expect, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

export async function captureSkeleton(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, name);
}
