import { ALL_LANGUAGES, TOPIC_IDS } from '@dry-run/engine';
import type { Page } from '@playwright/test';

import { SAMPLE_SIGN_IN_CODE, TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import { getButton, openTab } from '../e2e/steps/learner';
import { closeTest, openFirstTestForm, openTest, openTestList } from '../e2e/steps/manageTests';
import { expect, test } from '../e2e/support/fixtures';
import type { TestBackend } from '../support/testBackend';
import { captureScreen } from './support/captureScreen';

const LONG_TITLE =
  'End of term revision on loops, conditions, arrays and functions for the 9B group';
const LONG_NAME = 'Student 01 with a very long display name';

function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `teacher-${name}`);
}

function publishLargestTest(backend: TestBackend) {
  const topics = [...TOPIC_IDS];
  const langs = ALL_LANGUAGES.slice(0, 3);
  return backend.publishTest(
    { title: LONG_TITLE, topics, langs, count: 50, timeLimitMin: 20 },
    TEACHER_EMAIL
  );
}

test.describe('the sample class', () => {
  test.use({ apiKind: 'sample' });
  test.beforeEach(({ page }) => openTestList(page, { readSignInCode: () => SAMPLE_SIGN_IN_CODE }));

  test('list and menu', async ({ page }) => {
    await captureWhenVisible(page, 'Arrays homework', 'list');
    await pressButton(page, 'Actions for Loops check, 9B');
    await captureWhenVisible(page, 'Duplicate', 'menu');
    await pressButton(page, 'Delete');
    await captureWhenVisible(page, 'Delete this test?', 'delete');
  });

  test('draft', async ({ page }) => {
    await openTest(page, 'Arrays homework');
    await captureWhenVisible(page, 'Task 1 of 10', 'tasks');
    await page.getByRole('radio', { name: 'Share' }).click();
    await captureWhenVisible(page, 'Publish to get a join code', 'share-draft');
    await pressButton(page, 'Publish');
    await page.getByRole('radio', { name: 'On a date' }).click();
    await pressButton(page, 'Done');
    await captureWhenVisible(page, 'Change the date or time', 'publish');
  });

  test('sharing', async ({ page }) => {
    await openTest(page, 'Loops check, 9B');
    await page.getByRole('radio', { name: 'Share' }).click();
    await captureWhenVisible(page, 'Join code', 'share');
    await pressButton(page, /^Show full screen/);
    await captureWhenVisible(page, '4 working · 24 submitted', 'projector');
    await page.setViewportSize({ width: 844, height: 390 });
    await page.screenshot({ path: 'screenshots/teacher-projector/landscape.png' });
    await pressButton(page, 'Exit full screen');
    await pressButton(page, /^Print paper variants/);
    await captureWhenVisible(page, 'Save as PDF', 'print');
  });

  test('results', async ({ page }) => {
    await openTest(page, 'Loops check, 9B');
    await captureWhenVisible(page, 'Student 01', 'results');
    await pressButton(page, 'Close test');
    await captureWhenVisible(page, 'Close this test?', 'close');
    await pressButton(page, 'Keep open');
    await pressButton(page, /^What went wrong/);
    await captureWhenVisible(page, 'Class average', 'analysis');
    await pressButton(page, 'Go back');
    await pressButton(page, /^Student 04/);
    await captureWhenVisible(page, /^Answers$/, 'submission');
    await pressButton(page, /the correct answer is/);
    await captureWhenVisible(page, 'Their answer', 'submitted-answer');
  });
});

test('first test', async ({ backend, device, page }) => {
  await openTab(page, 'Tests');
  await captureWhenVisible(page, 'Sign in to create tests', 'signed-out');
  await openTestList(page, backend);
  await captureWhenVisible(page, 'No tests yet', 'list-empty');
  await pressButton(page, 'New test');
  await captureWhenVisible(page, 'Before your first test', 'terms');
  await pressButton(page, 'Accept and continue');
  await page.getByRole('textbox', { name: 'Title' }).fill('Loops check, 9B');
  await page.getByRole('checkbox', { name: 'For loop' }).click();
  await captureWhenVisible(page, 'Topics', 'form');
  await device.setConnected(false);
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'Connection needed', 'form-offline');
  await pressButton(page, 'Go back');
  await captureWhenVisible(page, 'Discard your changes?', 'form-discard');
});

test('invalid form', async ({ backend, page }) => {
  await openTestList(page, backend);
  await openFirstTestForm(page);
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'Enter a title', 'form-invalid');
  for (const name of ['Recursion', 'Pascal', 'Python']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureWhenVisible(page, 'Pascal tasks are not yet available', 'form-pascal');
});

test('results before the first submission', async ({ backend, device, page }) => {
  await publishLargestTest(backend);
  await openTestList(page, backend);
  await captureWhenVisible(page, LONG_TITLE, 'list-long');
  await openTest(page, LONG_TITLE);
  await device.setConnected(false);
  await page.getByRole('radio', { name: 'Results' }).click();
  await captureWhenVisible(page, 'Connection needed', 'results-offline');
  await device.setConnected(true);
  await captureWhenVisible(page, 'No submissions yet', 'results-empty');
  await page.route('**/variants?*', () => {});
  await page.getByRole('radio', { name: 'Tasks' }).click();
  await captureScreen(page, 'teacher-tasks-loading');
  await pressButton(page, 'Test actions');
  await pressButton(page, 'Edit');
  await captureWhenVisible(page, 'Fixed since publishing', 'form-published');
});

test('results of the largest test', async ({ backend, device, page }) => {
  const { test: sharedTest, correctAnswers } = await publishLargestTest(backend);
  const lateStudent = await backend.joinStudent(sharedTest.id, LONG_NAME);
  await backend.joinStudent(sharedTest.id, LONG_NAME.replace('01', '02'));
  backend.clock.advanceBy({ minutes: 15 });
  for (const studentNumber of [3, 4, 5]) {
    const student = await backend.joinStudent(sharedTest.id, `Student 0${studentNumber}`);
    await student.saveAnswers(correctAnswers.filter((_, index) => index % studentNumber > 0));
  }
  backend.clock.advanceBy({ minutes: 10 });
  await lateStudent.submitTest({ durationSec: 1200, answers: correctAnswers.slice(9) });

  await openTestList(page, backend);
  await openTest(page, LONG_TITLE);
  await captureWhenVisible(page, 'Time ran out for 1 student', 'results-timed-out');
  await pressButton(page, '3 working');
  await captureWhenVisible(page, 'Student 03', 'participants');
  await pressButton(page, 'Go back');
  await closeTest(page);
  await captureWhenVisible(page, 'Student 03', 'results-closed');
  await pressButton(page, /^Student 01/);
  await captureWhenVisible(page, /^Answers$/, 'submission-late');
  await device.setConnected(false);
  await pressButton(page, 'Go back');
  await captureWhenVisible(page, 'Connection needed', 'results-stale');
  await page.getByRole('radio', { name: 'Share' }).click();
  await captureWhenVisible(page, 'This test is closed', 'share-closed');
});
