import { completeSignIn } from '../e2e/steps/signIn';
import {
  enterAnswers,
  enterJoinCode,
  joinAndSubmit,
  joinTest,
  submitTest,
} from '../e2e/steps/takeTest';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

const LONG_TITLE =
  'End-of-term check on loops, conditions and two-dimensional arrays for class 9B-2';
const LONG_NAME = 'Student 01 of the Thursday evening group';

test('join', async ({ backend, device, page }) => {
  const published = await backend.publishTest();
  await published.closeTest();
  await enterJoinCode(page, '');
  await captureScreen(page, 'join-empty');

  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await page.getByLabel('QR code text').fill('https://example.com/menu');
  await page.getByRole('button', { name: 'Simulate scan' }).click();
  await captureScreen(page, 'join-scan');

  await page.getByRole('button', { name: 'Type the code instead' }).click();
  await page.getByLabel('Join code').fill(published.test.joinCode);
  await page.getByText('This test is closed').waitFor();
  await captureScreen(page, 'join-closed');

  await device.setConnected(false);
  await page.getByLabel('Join code').fill('K7M4QX');
  await page.getByText('Connection needed', { exact: true }).waitFor();
  await captureScreen(page, 'join-offline');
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
  await page.getByText(LONG_TITLE).waitFor();
  await captureScreen(page, 'join-signed-out');

  await page.getByRole('button', { name: 'Sign in to start' }).click();
  await completeSignIn(page, backend, 'student@example.com');
  await page.getByLabel('Display name').fill(LONG_NAME);
  await captureScreen(page, 'join-start');
});

test('running test', async ({ backend, page }) => {
  const published = await backend.publishTest({ title: 'Loops check, 9B', timeLimitMin: 20 });
  await joinTest(page, backend, published.test);
  await enterAnswers(
    page,
    published.tasks.slice(0, 4).map(task => task.expected)
  );
  await page.getByRole('button', { name: 'Previous task' }).click();
  await captureScreen(page, 'participation-task');

  await page.getByRole('button', { name: 'All tasks' }).click();
  await captureScreen(page, 'participation-overview');

  await page.getByRole('button', { name: 'Submit test' }).click();
  await captureScreen(page, 'participation-submit');
});

test('delivered test', async ({ backend, page }) => {
  const published = await backend.publishTest({ title: 'Loops check, 9B' });
  const answers = published.tasks.slice(0, 4).map(task => task.expected);
  await joinAndSubmit(page, backend, { joinCode: published.test.joinCode, answers });
  await page.getByText('Check now').waitFor();
  await captureScreen(page, 'participation-hidden');

  await page.getByRole('button', { name: /^Task 1,/ }).click();
  await captureScreen(page, 'participation-own-answer');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await published.closeTest();
  await page.getByText('Check now').click();
  await page.getByText('Wrong tasks').waitFor();
  await captureScreen(page, 'participation-revealed');
});

test('running test offline', async ({ backend, device, page }) => {
  const published = await backend.publishTest({ title: LONG_TITLE, count: 50, timeLimitMin: 90 });
  await joinTest(page, backend, published.test);
  await device.setConnected(false);
  await enterAnswers(page, [published.tasks[0].expected]);
  await page.getByText('Answers are kept on this phone').waitFor();
  await captureScreen(page, 'participation-task-offline');

  await page.getByRole('button', { name: 'Leave test' }).click();
  await captureScreen(page, 'participation-leave');

  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await captureScreen(page, 'home-running-test');
});

test('rejected test', async ({ backend, device, page }) => {
  const published = await backend.publishTest({ title: LONG_TITLE });
  await joinTest(page, backend, published.test);
  await device.setConnected(false);
  await enterAnswers(
    page,
    published.tasks.slice(0, 3).map(task => task.expected)
  );
  await submitTest(page);
  await page.getByRole('heading', { name: 'Waiting to send' }).waitFor();
  await captureScreen(page, 'participation-waiting');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'history-waiting-test');

  await page.getByRole('button', { name: LONG_TITLE }).click();
  await published.closeTest();
  await device.setConnected(true);
  await page.getByText('This test is closed').waitFor();
  await captureScreen(page, 'participation-rejected');
});

test('expired session during a test', async ({ backend, page }) => {
  const published = await backend.publishTest({ timeLimitMin: 20 });
  await joinTest(page, backend, {
    joinCode: published.test.joinCode,
    email: 'student@example.com',
  });
  const saveResponse = page.waitForResponse('**/participation/answers');
  await enterAnswers(page, [published.tasks[0].expected]);
  await saveResponse;
  backend.clock.advanceBy({ days: 181 });
  await submitTest(page);
  await page.getByRole('heading', { name: 'Sign in to send' }).waitFor();
  await captureScreen(page, 'participation-sign-in-needed');

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await completeSignIn(page, backend, 'student@example.com');
  await page.getByText('Wrong tasks').waitFor();
  await captureScreen(page, 'participation-graded-at-closing');
});

test('test that is not on this phone', async ({ device, page }) => {
  await device.launchApp('/participations/unknown');
  await captureScreen(page, 'participation-not-joined');
});

test('timeout', async ({ backend, device, page }) => {
  const published = await backend.publishTest({ timeLimitMin: 5 });
  const path = `/participations/${published.test.id}`;
  await joinTest(page, backend, published.test);
  await enterAnswers(
    page,
    published.tasks.slice(0, 3).map(task => task.expected)
  );
  backend.clock.advanceBy({ minutes: 4 });
  await device.launchApp(path);
  await page.getByRole('timer', { name: /^\d+ s left/ }).waitFor();
  await captureScreen(page, 'participation-last-minute');

  backend.clock.advanceBy({ minutes: 1 });
  await device.launchApp(path);
  await page.getByText('Time ran out').waitFor();
  await captureScreen(page, 'participation-timeout');
});
