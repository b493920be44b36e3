import type { TestCreation } from '@dry-run/domain';
import type { Page } from '@playwright/test';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { getButton, openTab } from '../e2e/steps/learner';
import { completeSignIn } from '../e2e/steps/signIn';
import { enterAnswers, joinTest, submitTest } from '../e2e/steps/takeTest';
import { expect, test } from '../e2e/support/fixtures';
import type { TestBackend } from '../support/testBackend';
import { captureScreen } from './support/captureScreen';
import { captureWhenVisible } from './support/captureWhenVisible';
import { LONG_TITLE } from './support/longestTexts';
import { stallRequests } from './support/stallRequests';
import { rejectAsyncStorageWrites } from './support/storageFaults';

async function startTest(page: Page, backend: TestBackend, settings: Partial<TestCreation> = {}) {
  const published = await backend.publishTest({
    title: 'Loops check, 9B',
    topics: ['for-loop', 'while-loop', 'loops-with-conditions'],
    ...settings,
  });
  await joinTest(page, backend, { joinCode: published.test.joinCode, email: STUDENT_EMAIL });
  const expectedAnswers = published.tasks.map(task => task.expected);
  return {
    ...published,
    path: `/participations/${published.test.id}`,
    answerTasks: (taskCount: number) => enterAnswers(page, expectedAnswers.slice(0, taskCount)),
    waitForSavedAnswers: (answeredCount: number) =>
      expect.poll(published.getResults).toMatchObject({ participants: [{ answeredCount }] }),
  };
}

test('running test', async ({ backend, page }) => {
  const { answerTasks } = await startTest(page, backend, { timeLimitMin: 20 });
  await answerTasks(4);
  await getButton(page, 'Previous task').click();
  await captureScreen(page, 'participation-task');

  await getButton(page, 'All tasks').click();
  await captureScreen(page, 'participation-overview');

  await getButton(page, 'Submit test').click();
  await captureScreen(page, 'participation-submit');

  await stallRequests(page, '**/submissions');
  await getButton(page, 'Submit').click();
  await captureWhenVisible(page, 'Sending your answers', 'participation-sending');
});

test('delivered test', async ({ backend, page }) => {
  const { answerTasks, closeTest } = await startTest(page, backend);
  await answerTasks(4);
  await submitTest(page);
  await captureWhenVisible(page, 'Check now', 'participation-hidden');

  await getButton(page, /^Task 1,/).click();
  await captureScreen(page, 'participation-own-answer');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await closeTest();
  await getButton(page, 'Check now').click();
  await captureWhenVisible(page, 'Wrong tasks', 'participation-revealed');
});

test('running test offline', async ({ backend, device, page }) => {
  const settings = { title: LONG_TITLE, count: 50, timeLimitMin: 90 };
  const { answerTasks } = await startTest(page, backend, settings);
  await device.setConnected(false);
  await answerTasks(1);
  await captureWhenVisible(page, 'saved on this phone', 'participation-task-offline');

  await getButton(page, 'Leave test').click();
  await captureScreen(page, 'participation-leave');

  await getButton(page, 'Leave').click();
  await captureScreen(page, 'home-running-test');
});

test('running test on a full phone', async ({ backend, page }) => {
  const { answerTasks } = await startTest(page, backend);
  await page.evaluate(rejectAsyncStorageWrites);
  await answerTasks(1);
  await captureWhenVisible(page, 'Not saved', 'participation-storage-full');
});

test('rejected test', async ({ backend, device, page }) => {
  const { answerTasks, closeTest } = await startTest(page, backend, { title: LONG_TITLE });
  await device.setConnected(false);
  await answerTasks(3);
  await submitTest(page);
  await captureWhenVisible(page, /^Waiting to send/, 'participation-waiting');

  await getButton(page, 'Leave').click();
  await openTab(page, 'History');
  await captureScreen(page, 'history-waiting-test');

  await page.getByRole('button', { name: LONG_TITLE }).click();
  await closeTest();
  await device.setConnected(true);
  await captureWhenVisible(page, 'This test is closed', 'participation-rejected');
});

test('session that ends during a test', async ({ backend, page }) => {
  const {
    answerTasks,
    closeTest,
    correctAnswers,
    test: sharedTest,
  } = await startTest(page, backend);
  const otherPhone = await backend.joinStudent(sharedTest.id, 'Student 01', STUDENT_EMAIL);
  await otherPhone.saveAnswers(correctAnswers.slice(-1));
  await backend.database.runQuery(`DELETE FROM sessions WHERE user_id = '${otherPhone.userId}'`);
  await answerTasks(3);
  await captureWhenVisible(page, 'Saved only on this phone', 'participation-task-signed-out');

  await submitTest(page);
  await captureWhenVisible(page, /^Sign in to send$/, 'participation-sign-in-needed');

  await closeTest();
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, backend, STUDENT_EMAIL);
  await captureWhenVisible(page, 'Wrong tasks', 'participation-partly-counted');
});

test('test that the teacher closes', async ({ backend, device, page }) => {
  const { answerTasks, closeTest, path, waitForSavedAnswers } = await startTest(page, backend);
  await answerTasks(3);
  await waitForSavedAnswers(3);
  await closeTest();
  await device.launchApp(path);
  await captureWhenVisible(page, 'Wrong tasks', 'participation-graded-at-closing');
});

test('test that is not on this phone', async ({ device, page }) => {
  await device.launchApp('/participations/unknown');
  await captureScreen(page, 'participation-not-joined');
});

test('timeout', async ({ backend, device, page }) => {
  const openUntil = backend.clock.getTimestampIn({ minutes: 60 });
  const { answerTasks, path } = await startTest(page, backend, { timeLimitMin: 5, openUntil });
  await answerTasks(3);
  backend.clock.advanceBy({ minutes: 4 });
  await page.clock.install();
  await device.launchApp(path);
  await page.getByRole('timer', { name: /^\d+ s left/ }).waitFor();
  await stallRequests(page, `${backend.url}/**`);
  await captureScreen(page, 'participation-last-minute');

  backend.clock.advanceBy({ minutes: 1 });
  await page.clock.fastForward('01:00');
  await captureWhenVisible(page, 'Time is up', 'participation-time-up');

  await page.unrouteAll();
  await device.launchApp(path);
  await captureWhenVisible(page, 'Time ran out', 'participation-timeout');
});
