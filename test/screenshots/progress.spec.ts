import { TOPIC_IDS } from '@dry-run/engine';

import { completePractice } from '../e2e/steps/completePractice';
import {
  answerTasks,
  checkAnswer,
  findPracticeRequest,
  getButton,
  openTab,
  selectLanguages,
  startPractice,
  swipeLeft,
} from '../e2e/steps/learner';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

const DAY_MS = 24 * 60 * 60 * 1000;

test('after a month of practice', async ({ page }) => {
  test.slow();
  const now = Date.now();
  for (const { daysAgo, topics, wrongCount } of [
    { daysAgo: 26, topics: ['recursion'], wrongCount: 3 },
    { daysAgo: 17, topics: ['while-loop'], wrongCount: 2 },
    { daysAgo: 9, topics: ['math'], wrongCount: 0 },
    { daysAgo: 1, topics: ['for-loop'], wrongCount: 1 },
  ]) {
    await page.clock.setSystemTime(now - daysAgo * DAY_MS);
    await answerTasks(page, await startPractice(page, { topics }), wrongCount);
    await getButton(page, 'Done').click();
  }
  await page.clock.setSystemTime(now);
  await answerTasks(
    page,
    await startPractice(page, { topics: ['for-loop', 'while-loop'], count: 10 }),
    2
  );
  await captureScreen(page, 'result');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'picker');
  await openTab(page, 'Home');
  await captureScreen(page, 'home');
  await openTab(page, 'History');
  await captureScreen(page, 'history');
  await swipeLeft(page, getButton(page, /8 of 10/));
  await captureScreen(page, 'history-swiped');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'history-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, /5 of 5/).click();
  await captureScreen(page, 'result-earlier-day');
});

test('unfinished practice', async ({ device, page }) => {
  const [task] = await startPractice(page, { topics: TOPIC_IDS });
  await checkAnswer(page, task);
  await getButton(page, 'Next').click();
  await device.launchApp();
  await captureScreen(page, 'home-unfinished-practice');
  await openTab(page, 'History');
  await captureScreen(page, 'history-unrated');
});

test('first rated day', async ({ page }) => {
  await completePractice(page, 'math');
  await selectLanguages(page, ['py', 'java', 'pas']);
  await captureScreen(page, 'home-three-languages');
  await openTab(page, 'History');
  await captureScreen(page, 'history-first-day');
});

test('practice quit after the longest answer', async ({ page }) => {
  const request = findPracticeRequest({ topics: ['math'] }, task => !task.options);
  const [task] = await startPractice(page, request);
  await checkAnswer(page, task, '1234567890'.repeat(20));
  await getButton(page, 'Next').click();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Quit practice').click();
  await getButton(page, 'Quit').click();

  await page.getByText('Wrong tasks').waitFor();
  await captureScreen(page, 'result-ended-early');
});

test('deleted attempt', async ({ device, page }) => {
  await device.launchApp('/attempts/unknown');

  await page.getByText('This attempt is gone').waitFor();
  await captureScreen(page, 'result-missing');
});
