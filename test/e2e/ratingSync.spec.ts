import { signIn } from './steps/signIn';
import { completePractice } from './steps/completePractice';
import type { Device } from './support/device';
import { test as baseTest, expect } from './support/fixtures';

const EMAIL = 'student@example.com';

/** Relaunches `device` until it has synced the other device's upload. */
async function expectAfterSync(device: Device, expectedText: string) {
  await expect(async () => {
    await device.launchApp();
    await expect(device.page.getByText(expectedText)).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 30_000 });
}

/** `device` has practised Conditions, and `otherDevice`, on the same account, has synced it. */
const test = baseTest.extend<{ otherDevice: Device }>({
  otherDevice: async ({ backend, page, openDevice }, provide) => {
    await signIn(page, backend, EMAIL);
    await completePractice(page, 'conditions');
    const otherDevice = await openDevice();
    await signIn(otherDevice.page, backend, EMAIL);
    await expect(otherDevice.page.getByText('1 of 10 topics rated')).toBeVisible();
    await provide(otherDevice);
  },
});

test('combines the practice of two devices', async ({ device, otherDevice }) => {
  await completePractice(otherDevice.page, 'for-loop');

  await expectAfterSync(device, '2 of 10 topics rated');
});

test('drops a deleted attempt from the other device’s rating', async ({ page, otherDevice }) => {
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /Conditions.*5 of 5/ }).click({ delay: 1500 });

  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expectAfterSync(otherDevice, 'No attempts yet — start practice');
});

test('sends a reset made offline on reconnect', async ({ device, otherDevice }) => {
  await otherDevice.setConnected(false);
  await otherDevice.page.getByRole('tab', { name: 'Settings' }).click();
  await otherDevice.page.getByRole('button', { name: 'Reset progress' }).click();
  await otherDevice.page.getByRole('button', { name: 'Reset', exact: true }).click();
  await expect(otherDevice.page.getByText('Your progress was reset')).toBeVisible();

  await otherDevice.setConnected(true);

  await expectAfterSync(device, 'Answer 5 tasks in a topic');
});

test('uploads local practice that is added at sign-in', async ({ backend, page, openDevice }) => {
  await completePractice(page, 'conditions');
  await signIn(page, backend, EMAIL);

  await page.getByRole('button', { name: 'Add it' }).click();

  const otherDevice = await openDevice();
  await signIn(otherDevice.page, backend, EMAIL);
  await expect(otherDevice.page.getByText('1 of 10 topics rated')).toBeVisible();
});
