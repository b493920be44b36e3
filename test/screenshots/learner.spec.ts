import { listMisconceptionAnswers } from '@dry-run/engine';

import {
  checkAnswer,
  findPracticeRequest,
  getButton,
  openTab,
  selectLanguages,
  startPractice,
} from '../e2e/steps/learner';
import { expect, test } from '../e2e/support/fixtures';
import { findLargestTask } from '../support/findLargestTask';
import { captureScreen } from './support/captureScreen';

function findExplainedOption(task) {
  return listMisconceptionAnswers(task).find(({ answer }) => task.options?.includes(answer))
    ?.answer;
}

test('first launch', async ({ device, page }) => {
  await captureScreen(page, 'home-first-launch');
  await openTab(page, 'History');
  await captureScreen(page, 'history-empty');
  await openTab(page, 'Practice');
  await captureScreen(page, 'picker-no-topic');
  await device.launchApp('/no-such-screen');
  await captureScreen(page, 'not-found');
});

test('languages', async ({ page }) => {
  await getButton(page, /^Languages:/).click();
  await page.getByRole('checkbox', { name: 'Python' }).uncheck();
  await captureScreen(page, 'languages-none');
  await page.getByRole('checkbox', { name: 'Pascal' }).check();
  await captureScreen(page, 'languages');
  await getButton(page, 'Save').click();
  await openTab(page, 'Practice');
  await page.getByRole('checkbox', { name: 'Recursion' }).check();
  await getButton(page, 'Start').click();
  await captureScreen(page, 'picker-unavailable');
});

test('settings', async ({ page }) => {
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await getButton(page, /Reset progress/).click();
  await captureScreen(page, 'settings-reset');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Terms of use').click();
  await captureScreen(page, 'terms');
});

test('typed task', async ({ page }) => {
  await selectLanguages(page, ['cpp']);
  const request = findPracticeRequest(
    { topics: ['while-loop'], langs: ['cpp'] },
    task => task.algorithm.startsWith('gcd') && !task.options
  );
  const [task] = await startPractice(page, request);
  await page.getByRole('textbox').fill('12 4');
  await captureScreen(page, 'task-typed');
  await checkAnswer(page, task);
  await captureScreen(page, 'task-correct');
  await getButton(page, 'Quit practice').click();
  await captureScreen(page, 'task-quit');
});

test('task with inputs', async ({ page }) => {
  await startPractice(
    page,
    findPracticeRequest(
      { topics: ['conditions'] },
      task => task.questionKind === 'matching-input-count'
    )
  );
  await captureScreen(page, 'task-inputs');
});

test('choice task', async ({ page }) => {
  const request = findPracticeRequest(
    { topics: ['for-loop'] },
    task => task.code.split('\n').length <= 5 && findExplainedOption(task) !== undefined
  );
  const [task] = await startPractice(page, request);
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'task-choice');
  await checkAnswer(page, task, findExplainedOption(task));
  await captureScreen(page, 'task-incorrect');
});

test('longest listing at code size 22', async ({ page }) => {
  const { templateId, topic, lang, difficulty } = findLargestTask(task => task.code.length);
  await selectLanguages(page, [lang]);
  await openTab(page, 'Settings');
  const slider = page.getByRole('slider', { name: 'Code size' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 1, y: height / 2 } });
  await expect(page.getByText('22 pt')).toBeVisible();
  await startPractice(
    page,
    findPracticeRequest(
      { topics: [topic], langs: [lang], difficulty },
      task => task.templateId === templateId
    )
  );
  await captureScreen(page, 'task-long-listing');
});
