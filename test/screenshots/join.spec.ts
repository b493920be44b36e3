import { getButton } from '../e2e/steps/learner';
import { completeSignIn } from '../e2e/steps/signIn';
import { enterJoinCode } from '../e2e/steps/takeTest';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';
import { captureWhenVisible } from './support/captureWhenVisible';
import { LONG_NAME, LONG_TITLE } from './support/longestTexts';

test('typed code', async ({ backend, device, page }) => {
  const published = await backend.publishTest();
  await published.closeTest();
  await enterJoinCode(page, '');
  await captureScreen(page, 'join-empty');

  await page.getByLabel('Join code').fill('K7M4Q0');
  await captureWhenVisible(page, 'No test with this code', 'join-unknown');

  await page.getByLabel('Join code').fill(published.test.joinCode);
  await captureWhenVisible(page, 'This test is closed', 'join-closed');

  await device.setConnected(false);
  await page.getByLabel('Join code').fill('K7M4QX');
  await captureWhenVisible(page, 'Connection needed', 'join-offline');
});

test('camera', async ({ device, page }) => {
  await device.launchApp('/join');
  await getButton(page, 'Scan QR code').click();
  await captureWhenVisible(page, 'Scan the QR code', 'join-scan');

  await page.getByLabel('QR code text').fill('example.com');
  await getButton(page, 'Simulate scan').click();
  await captureWhenVisible(page, 'not a Dry Run test', 'join-scan-other-code');

  await getButton(page, 'Type the code instead').click();
  await page.evaluate(() => localStorage.setItem('isCameraBlocked', 'true'));
  await getButton(page, 'Scan QR code').click();
  await captureWhenVisible(page, 'No access to the camera', 'join-camera-refused');
});

test('start', async ({ backend, page }) => {
  const published = await backend.publishTest({
    title: LONG_TITLE,
    topics: ['conditions', 'for-loop', 'arrays-2d'],
    langs: ['py', 'cpp'],
    timeLimitMin: 20,
    openUntil: backend.clock.getTimestampIn({ minutes: 3000 }),
  });
  await enterJoinCode(page, published.test.joinCode);
  await captureWhenVisible(page, LONG_TITLE, 'join-signed-out');

  await getButton(page, 'Sign in to start').click();
  await completeSignIn(page, backend, 'student@example.com');
  await page.getByLabel('Display name').fill(LONG_NAME);
  await captureScreen(page, 'join-start');

  await published.closeTest();
  await getButton(page, 'Start').click();
  await captureWhenVisible(page, 'This test is closed', 'join-start-refused');
});
