// Each test deletes the rows that an earlier dump would lack.

import { createUniqueEmail } from '../support/scenarios';
import { getButton } from './steps/learner';
import { completeSignIn } from './steps/signIn';
import { enterAnswers, joinTest, submitTest } from './steps/takeTest';
import { expect, test } from './support/fixtures';

const STUDENT_EMAIL = createUniqueEmail();

let published;

test.beforeEach(async ({ backend, page }) => {
  published = await backend.publishTest({ shuffle: false });
  await joinTest(page, backend, { joinCode: published.test.joinCode, email: STUDENT_EMAIL });
  await enterAnswers(page, [published.tasks[0].expected, published.tasks[1].expected]);
});

async function startAgain({ page, launchApp }) {
  await expect(page.getByText('Join this test again')).toBeVisible();
  await launchApp(`/join?code=${published.test.joinCode}`);
  await getButton(page, 'Start').click();
}

test('delivers a submission whose participation was lost', async ({ backend, device, page }) => {
  await backend.database.runQuery('DELETE FROM participations');
  await submitTest(page);

  await startAgain(device);

  await expect.poll(published.getResults).toMatchObject({ submissions: [{ score: 2 }] });
});

test('delivers a submission whose account was lost', async ({ backend, device, page }) => {
  await backend.database.runQuery(`DELETE FROM users WHERE email = '${STUDENT_EMAIL}'`);
  await submitTest(page);
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, backend, STUDENT_EMAIL);

  await startAgain(device);

  await expect.poll(published.getResults).toMatchObject({ submissions: [{ score: 2 }] });
});
