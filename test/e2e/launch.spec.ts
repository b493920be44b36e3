import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device, page }) => {
  await device.launchApp('/languages');
  await page.getByRole('checkbox', { name: 'Java' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Your rating')).toBeVisible();
});

test('keeps saved settings after a relaunch in airplane mode', async ({ device, page }) => {
  await device.setConnected(false);

  await device.launchApp();

  await expect(page.getByText('Python, Java')).toBeVisible();
});

test('keeps the settings of two devices apart', async ({ openDevice }) => {
  const { page } = await openDevice('/languages');

  await expect(page.getByRole('checkbox', { name: 'Java' })).not.toBeChecked();
});
