import { expect, test } from './support/fixtures';

test('reaches the backend after a launch in airplane mode and a reconnect', async ({
  device,
  page,
}) => {
  await device.setConnected(false);
  await device.launchApp('/join');
  await device.setConnected(true);

  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await page.getByLabel('QR code text').fill('dryrun://join?code=K7M4QX');
  await page.getByRole('button', { name: 'Simulate scan' }).click();

  await expect(page.getByText('No test with this code')).toBeVisible();
});
