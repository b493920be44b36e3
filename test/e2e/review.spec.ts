import { traceTask } from '@dry-run/engine';

import { findLargestTask } from '../support/findLargestTask';
import { isCellWrite, openPlayer, pressStep } from './steps/tracePlayer';
import { expect, test } from './support/fixtures';

const SMALL_PHONE = { width: 320, height: 568 };
const FULLY_VISIBLE = { ratio: 0.95 };

test.beforeEach(({ page }) => page.setViewportSize(SMALL_PHONE));

test('keeps the current line and its values in view through the longest listing', async ({
  device,
  page,
}) => {
  const { templateId, lang } = findLargestTask(task => task.code.split('\n').length);
  const { steps } = await openPlayer(device, { templateId, lang });

  for (const { lines } of steps.slice(1)) {
    await pressStep(page);

    await expect(
      page.getByLabel(new RegExp(`^Line ${lines.first},.*current line$`))
    ).toBeInViewport({ ratio: 0.4 });
    await expect(page.getByLabel(`Line ${lines.first}: `)).toBeInViewport(FULLY_VISIBLE);
  }
});

for (const templateId of ['arrays-1d/bubble-sort-passes', 'arrays-2d/transpose-and-swap-rows']) {
  test(`shows every variable at a cell write of ${templateId}`, async ({ device, page }) => {
    const { steps } = await openPlayer(device, { templateId, lang: 'pas' });

    await pressStep(page, steps.findIndex(isCellWrite));

    await expect(page.getByLabel(/index \d changed from/)).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByLabel(/^t is \d+$/)).toBeInViewport(FULLY_VISIBLE);
  });
}

test('scrubs to the end of the longest trace table without rendering every row', async ({
  device,
  page,
}) => {
  const { templateId, lang } = findLargestTask(task => traceTask(task).runs[0].steps.length);
  const { steps } = await openPlayer(device, { templateId, lang });
  await page.getByRole('button', { name: 'Trace table' }).click();

  await page.getByRole('slider').dragTo(page.getByText(/^Step \d+ of/));

  await expect(
    page.getByLabel(new RegExp(`^Row ${steps.length}:.*current step$`))
  ).toBeInViewport();
  expect(await page.getByLabel(/^Row \d+:/).count()).toBeLessThan(60);
});

test('returns to the verdict of the same task', async ({ device, page }) => {
  await openPlayer(device, { templateId: 'for-loop/sum-of-terms' });

  await page.getByRole('button', { name: 'Go back' }).click();

  await expect(page.getByRole('heading', { name: 'Incorrect' })).toBeVisible();
});

test('plays the example of a primer to its end offline', async ({ device, page }) => {
  await device.setConnected(false);
  await device.launchApp('/practice');
  await page.getByRole('button', { name: 'Primer: Mathematical operations' }).click();
  await page.getByRole('button', { name: 'Step through the example' }).click();

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByLabel('Printed so far: 18')).toBeInViewport();
});
