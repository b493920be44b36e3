import { completePractice } from './steps/completePractice';
import { enterAnswers, enterJoinCode, joinAndSubmit, joinTest, submitTest } from './steps/takeTest';
import { expect, test } from './support/fixtures';

const SUBMISSION_URL = '**/tests/*/submissions';

test('acceptance check 12: in airplane mode practice works and Join shows "Connection needed"', async ({
  device,
  page,
}) => {
  await device.setConnected(false);

  await completePractice(page, 'for-loop');
  await expect(page.getByText('1 of 10 topics rated')).toBeVisible();

  await enterJoinCode(page, 'K7M4QX');
  await expect(page.getByText('Connection needed', { exact: true })).toBeVisible();
});

test('reaches the backend after a launch in airplane mode and a reconnect', async ({
  device,
  page,
}) => {
  await device.setConnected(false);
  await device.launchApp('/join');
  await device.setConnected(true);

  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await page.getByLabel('QR code text').fill('dryrun://join?code=K7M4QX');
  await page.getByRole('button', { name: 'Simulate scan' }).click();

  await expect(page.getByText('No test with this code')).toBeVisible();
});

test('grades every answer that the student entered', async ({ backend, page }) => {
  const published = await backend.publishTest({ topics: ['for-loop', 'conditions'], count: 10 });
  const answers = published.tasks.map(task => task.expected);

  await joinAndSubmit(page, backend, { joinCode: published.test.joinCode, answers });

  await expect(page.getByLabel('Score: 10 of 10')).toBeVisible();
});

test('opens the trace of a revealed task', async ({ backend, page }) => {
  const published = await backend.publishTest({ shuffle: true });
  await joinAndSubmit(page, backend, published.test);

  await page.getByRole('button', { name: /^Task 1,.*the correct answer/ }).click();

  await expect(page.getByRole('heading', { name: 'Step through' })).toBeVisible();
});

test.describe('after two correct answers of five', () => {
  let published;

  test.beforeEach(async ({ backend, page }) => {
    published = await backend.publishTest({ timeLimitMin: 5 });
    await joinTest(page, backend, published.test);
    await enterAnswers(page, [published.tasks[0].expected, published.tasks[1].expected]);
  });

  test('resumes offline after the app is killed', async ({ device, page }) => {
    await device.setConnected(false);

    await device.launchApp();
    await page.getByRole('button', { name: 'Continue test' }).click();
    await page.getByRole('button', { name: 'All tasks' }).click();

    await expect(page.getByText('2 of 5 answered')).toBeVisible();
  });

  test('submits on launch when the server says that time is up', async ({ backend, device }) => {
    backend.clock.advanceBy({ minutes: 5 });

    await device.launchApp();

    await expect(device.page.getByText('Test delivered')).toBeVisible();
    const { submissions } = await published.getResults();
    expect(submissions).toMatchObject([{ score: 2, endedBy: 'timeout' }]);
  });

  test('delivers a test finished offline on reconnect before closing', async ({ device, page }) => {
    await device.setConnected(false);
    await submitTest(page);
    await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();

    await device.setConnected(true);

    await expect(page.getByLabel('Score: 2 of 5')).toBeVisible();
  });

  test('shows the notice on reconnect after closing', async ({ backend, device, page }) => {
    await device.setConnected(false);
    await submitTest(page);
    backend.clock.advanceBy({ minutes: 8 });

    await device.setConnected(true);

    await expect(page.getByText('This test is closed')).toBeVisible();
  });

  test('ends as a success when a retry follows a lost response', async ({ page }) => {
    await page.route(
      SUBMISSION_URL,
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 }
    );
    await submitTest(page);
    await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();

    await page.getByRole('button', { name: 'Send now' }).click();

    await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
    expect((await published.getResults()).submissions).toHaveLength(1);
  });

  for (const status of [201, 401, 403, 409]) {
    test(`keeps the submission queued after a web filter’s bare ${status}`, async ({ page }) => {
      const filterPage = { status, contentType: 'text/html', body: '<h1>Blocked</h1>' };
      await page.route(SUBMISSION_URL, route => route.fulfill(filterPage), { times: 1 });
      await submitTest(page);
      await expect(page.getByText('This network is not letting Dry Run through')).toBeVisible();

      await page.getByRole('button', { name: 'Send now' }).click();

      await expect(page.getByLabel('Score: 2 of 5')).toBeVisible();
    });
  }
});
