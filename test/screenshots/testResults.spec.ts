import { TOPIC_IDS } from '@dry-run/engine';

import { SAMPLE_SIGN_IN_CODE, TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import { getButton } from '../e2e/steps/learner';
import { closeTest, openTest, openTestList } from '../e2e/steps/manageTests';
import { test } from '../e2e/support/fixtures';
import { captureSkeleton, captureWhenVisible } from './support/captureWhenVisible';
import { LONG_NAME, LONG_TITLE } from './support/longestTexts';
import { stallRequests } from './support/stallRequests';

const RESULTS_URL = '**/tests/*/submissions';

test.describe('the sample class', () => {
  test.use({ apiKind: 'sample' });

  test('results', async ({ page }) => {
    await openTestList(page, { readSignInCode: () => SAMPLE_SIGN_IN_CODE });
    await openTest(page, 'Loops check, 9B');
    await captureWhenVisible(page, 'Student 01', 'teacher-results');
    await getButton(page, 'Close test').click();
    await captureWhenVisible(page, 'Close this test?', 'teacher-close');
    await getButton(page, 'Keep open').click();
    await getButton(page, /^What went wrong/).click();
    await captureWhenVisible(page, 'Class average', 'teacher-analysis');
    await getButton(page, 'Go back').click();
    await getButton(page, /^Student 04/).click();
    await captureWhenVisible(page, /^Answers$/, 'teacher-submission');
    await getButton(page, /the correct answer is/)
      .first()
      .click();
    await captureWhenVisible(page, 'Their answer', 'teacher-submitted-answer');
  });
});

test('results without a submission', async ({ backend, device, page }) => {
  const { test: sharedTest } = await backend.publishTest({}, TEACHER_EMAIL);
  await openTestList(page, backend);
  await openTest(page, sharedTest.title);
  await device.setConnected(false);
  await page.getByRole('radio', { name: 'Results' }).click();
  await captureWhenVisible(page, 'Connection needed', 'teacher-results-offline');
  await device.setConnected(true);
  await captureWhenVisible(page, 'No submissions yet', 'teacher-results-empty');
  await getButton(page, '0 working').click();
  await captureWhenVisible(page, 'Nobody is working', 'teacher-participants-empty');
});

test('results that are loading', async ({ backend, page }) => {
  const { test: sharedTest } = await backend.publishTest({}, TEACHER_EMAIL);
  await openTestList(page, backend);
  await openTest(page, sharedTest.title);
  await stallRequests(page, RESULTS_URL);
  await page.getByRole('radio', { name: 'Results' }).click();
  await captureSkeleton(page, 'teacher-results-loading');
});

test('results whose diagnosis is pending', async ({ backend, page }) => {
  const { test: sharedTest, correctAnswers } = await backend.publishTest({}, TEACHER_EMAIL);
  for (const score of [2, 4, 5]) {
    const student = await backend.joinStudent(sharedTest.id, `Student 0${score}`);
    await student.submitTest({ answers: correctAnswers.slice(0, score) });
  }
  // The backend's diagnosis queue drains before a capture ends.
  await page.route(RESULTS_URL, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), isDiagnosisPending: true },
    });
  });

  await openTestList(page, backend);
  await openTest(page, sharedTest.title);
  await captureWhenVisible(page, 'Still finding', 'teacher-results-diagnosing');
  await getButton(page, /^What went wrong/).click();
  await captureWhenVisible(page, 'Class average', 'teacher-analysis-diagnosing');
  await page.unrouteAll({ behavior: 'wait' });
});

test('results of the largest test', async ({ backend, device, page }) => {
  const { test: sharedTest, correctAnswers } = await backend.publishTest(
    { title: LONG_TITLE, topics: [...TOPIC_IDS], count: 50, timeLimitMin: 20 },
    TEACHER_EMAIL
  );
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
  await captureWhenVisible(page, 'Time ran out for 1 student', 'teacher-results-timed-out');
  await getButton(page, '3 working').click();
  await captureWhenVisible(page, 'Student 03', 'teacher-participants');
  await getButton(page, 'Go back').click();
  await closeTest(page);
  await captureWhenVisible(page, 'Student 03', 'teacher-results-closed');
  await getButton(page, /^Student 01/).click();
  await captureWhenVisible(page, /^Answers$/, 'teacher-submission-late');
  await device.setConnected(false);
  await getButton(page, 'Go back').click();
  await captureWhenVisible(page, 'Connection needed', 'teacher-results-stale');
  await page.getByRole('radio', { name: 'Share' }).click();
  await captureWhenVisible(page, 'This test is closed', 'teacher-share-closed');
});
