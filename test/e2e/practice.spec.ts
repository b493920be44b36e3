import { ALL_LANGUAGES, LANGUAGE_NAMES, TOPIC_IDS } from '@dry-run/engine';

import {
  answerTasks,
  checkAnswer,
  findPracticeRequest,
  getButton,
  openTab,
  selectLanguages,
  startPractice,
  swipeLeft,
} from './steps/learner';
import { expect, test } from './support/fixtures';

async function finishConditionsWithOneMistake(page) {
  const tasks = await startPractice(page, { topics: ['conditions'], difficulty: 2 });
  await answerTasks(page, tasks, 1);
  await getButton(page, 'Done').click();
}

test('acceptance check 1: a fresh install shows no rating and the empty-history message', async ({
  page,
}) => {
  await expect(page.getByRole('img', { name: 'No overall rating yet' })).toHaveText('—');
  await expect(page.getByText('No attempts yet — start practice')).toBeVisible();
});

test('acceptance check 2: Save is disabled when no language is selected', async ({ page }) => {
  await getButton(page, 'Languages: Python').click();

  await page.getByRole('checkbox', { name: 'Python' }).uncheck();

  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance check 3: five for-loop tasks are all labelled Python', async ({ page }) => {
  await startPractice(page, { topics: ['for-loop'], count: 5 });

  for (const taskNumber of [1, 2, 3, 4, 5]) {
    await expect(page.getByRole('progressbar', { name: `Task ${taskNumber} of 5` })).toBeVisible();
    await expect(page.getByText('Python', { exact: true }).filter({ visible: true })).toBeVisible();
    await getButton(page, 'Skip').click();
    await getButton(page, 'Next').click();
  }

  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
});

test('acceptance check 4: " 7 " is correct when the expected output is 7', async ({ page }) => {
  const request = findPracticeRequest(
    { difficulty: 1 },
    task => task.expected === '7' && !task.options
  );
  const [task] = await startPractice(page, request);

  await checkAnswer(page, task, ' 7 ');

  await expect(page.getByRole('heading', { name: 'Correct', exact: true })).toBeVisible();
});

for (const { lang, code, expected } of [
  { lang: 'py', code: 'print(-7 // 2)', expected: '-4' },
  { lang: 'java', code: 'System.out.println(-7 / 2);', expected: '-3' },
]) {
  test(`acceptance check 5: ${code} expects ${expected}`, async ({ page }) => {
    await selectLanguages(page, [lang]);
    const request = findPracticeRequest(
      { langs: [lang], difficulty: 1 },
      task => task.code === code
    );
    const [task] = await startPractice(page, request);
    await expect(page.getByRole('listitem')).toContainText(code);

    await checkAnswer(page, task, expected);

    await expect(page.getByRole('heading', { name: 'Correct', exact: true })).toBeVisible();
  });
}

test('acceptance check 6: recursion in Pascal is not yet available', async ({ page }) => {
  await selectLanguages(page, ['pas']);
  await openTab(page, 'Practice');
  await page.getByRole('checkbox', { name: 'Recursion' }).check();

  await getButton(page, 'Start').click();

  await expect(page.getByText('Pascal tasks are not yet available for these topics')).toBeVisible();
});

test('acceptance check 7: four of five correct in conditions gives a score of 80', async ({
  page,
}) => {
  await finishConditionsWithOneMistake(page);

  await expect(page.getByRole('checkbox', { name: /^Conditions/ })).toContainText('80');
});

test('acceptance check 8: deleting the attempt returns the topic score to a dash', async ({
  page,
}) => {
  await finishConditionsWithOneMistake(page);
  await openTab(page, 'History');

  await swipeLeft(page, getButton(page, /4 of 5/));
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await openTab(page, 'Practice');

  await expect(page.getByRole('checkbox', { name: /^Conditions/ })).toContainText('—');
});

for (const lang of ALL_LANGUAGES) {
  test(`a new user finishes a practice in ${LANGUAGE_NAMES[lang]}`, async ({ page }) => {
    await selectLanguages(page, [lang]);

    await answerTasks(page, await startPractice(page, { topics: TOPIC_IDS, langs: [lang] }));

    await expect(page.getByRole('img', { name: 'Score: 5 of 5' })).toBeVisible();
  });
}

test('a checked answer survives killing the app', async ({ device, page }) => {
  const [firstTask, ...otherTasks] = await startPractice(page);
  await checkAnswer(page, firstTask);
  await expect(getButton(page, 'Next')).toBeVisible();

  await device.launchApp();
  await getButton(page, /Continue practice/).click();
  await answerTasks(page, otherTasks);

  await expect(page.getByRole('img', { name: 'Score: 5 of 5' })).toBeVisible();
});
