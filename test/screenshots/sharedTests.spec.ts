import { SAMPLE_SIGN_IN_CODE, TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import { getButton, openTab } from '../e2e/steps/learner';
import { openFirstTestForm, openTest, openTestList } from '../e2e/steps/manageTests';
import { test } from '../e2e/support/fixtures';
import { captureSkeleton, captureWhenVisible } from './support/captureWhenVisible';
import { LONG_TITLE } from './support/longestTexts';
import { stallRequests } from './support/stallRequests';

test.describe('the sample class', () => {
  test.use({ apiKind: 'sample' });
  test.beforeEach(({ page }) => openTestList(page, { readSignInCode: () => SAMPLE_SIGN_IN_CODE }));

  test('list and menu', async ({ page }) => {
    await captureWhenVisible(page, 'Arrays homework', 'teacher-list');
    await getButton(page, 'Actions for Loops check, 9B').click();
    await captureWhenVisible(page, 'Duplicate', 'teacher-menu');
    await getButton(page, 'Delete').click();
    await captureWhenVisible(page, 'Delete this test?', 'teacher-delete');
  });

  test('draft', async ({ page }) => {
    await openTest(page, 'Arrays homework');
    await captureWhenVisible(page, 'Task 1 of 10', 'teacher-tasks');
    await page.getByRole('radio', { name: 'Share' }).click();
    await captureWhenVisible(page, 'Publish to get a join code', 'teacher-share-draft');
    await getButton(page, /^Print paper variants/).click();
    await page.getByRole('radio', { name: 'Answer key' }).click();
    await captureWhenVisible(page, 'Print the key before you edit', 'teacher-print-key');
    await getButton(page, 'Go back').click();
    await getButton(page, 'Publish').click();
    await page.getByRole('radio', { name: 'On a date' }).click();
    await getButton(page, 'Done').click();
    await captureWhenVisible(page, 'Change the date or time', 'teacher-publish');
  });

  test('sharing', async ({ page }) => {
    await openTest(page, 'Loops check, 9B');
    await page.getByRole('radio', { name: 'Share' }).click();
    await captureWhenVisible(page, 'Join code', 'teacher-share');
    await getButton(page, /^Show full screen/).click();
    await captureWhenVisible(page, '24 submitted · 4 working', 'teacher-projector');
    await page.setViewportSize({ width: 844, height: 390 });
    await page.screenshot({ path: 'screenshots/teacher-projector/landscape.png' });
    await getButton(page, 'Exit full screen').click();
    await getButton(page, /^Print paper variants/).click();
    await captureWhenVisible(page, 'Save as PDF', 'teacher-print');
  });
});

test('first test', async ({ backend, device, page }) => {
  await openTab(page, 'Tests');
  await captureWhenVisible(page, 'Sign in to create tests', 'teacher-signed-out');
  await openTestList(page, backend);
  await captureWhenVisible(page, 'No tests yet', 'teacher-list-empty');
  await getButton(page, 'New test').click();
  await captureWhenVisible(page, 'Before your first test', 'teacher-terms');
  await getButton(page, 'Accept and continue').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Loops check, 9B');
  await page.getByRole('checkbox', { name: 'For loop' }).click();
  await captureWhenVisible(page, 'Topics', 'teacher-form');
  await device.setConnected(false);
  await getButton(page, 'Save').click();
  await captureWhenVisible(page, 'Connection needed', 'teacher-form-offline');
  await getButton(page, 'Go back').click();
  await captureWhenVisible(page, 'Discard your changes?', 'teacher-form-discard');
});

test('invalid form', async ({ backend, page }) => {
  await openTestList(page, backend);
  await openFirstTestForm(page);
  await getButton(page, 'Save').click();
  await captureWhenVisible(page, 'Enter a title', 'teacher-form-invalid');
  for (const name of ['Recursion', 'Pascal', 'Python']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureWhenVisible(page, 'Pascal tasks are not yet available', 'teacher-form-pascal');
});

test('published test with the longest title', async ({ backend, device, page }) => {
  const openUntil = backend.clock.getTimestampIn({ minutes: 3000 });
  await backend.publishTest(
    { title: LONG_TITLE, langs: ['py', 'cpp', 'java'], timeLimitMin: 20, openUntil },
    TEACHER_EMAIL
  );
  await openTestList(page, backend);
  await captureWhenVisible(page, LONG_TITLE, 'teacher-list-long');
  await openTest(page, LONG_TITLE);
  await stallRequests(page, '**/variants?*');
  await page.getByRole('radio', { name: 'Tasks' }).click();
  await captureSkeleton(page, 'teacher-tasks-loading');
  await getButton(page, 'Test actions').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'When everyone’s time is up' }).click();
  await captureWhenVisible(page, 'Saving may close the test', 'teacher-form-published');
  await device.launchApp('/tests/unknown');
  await captureWhenVisible(page, 'This test was not found', 'teacher-not-found');
});

test('list that is loading', async ({ backend, page }) => {
  await stallRequests(page, '**/tests/mine');
  await openTestList(page, backend);
  await captureSkeleton(page, 'teacher-list-loading');
});
