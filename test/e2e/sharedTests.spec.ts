import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import { getButton } from './steps/learner';
import {
  closeTest,
  openFirstTestForm,
  openTest,
  openTestList,
  publishFirstTest,
} from './steps/manageTests';
import { enterJoinCode, joinAndSubmit } from './steps/takeTest';
import { expect, test } from './support/fixtures';

function readJoinCode(page: Page) {
  return page.getByRole('heading', { name: /^Join code/ }).innerText();
}

async function decodeQrCode(page: Page) {
  const screenshot = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const { data, width, height } = PNG.sync.read(screenshot);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test('acceptance check 9: publishing shows a code and a QR code, and the share text has the attribution notice', async ({
  backend,
  page,
}) => {
  await openTestList(page, backend);

  await publishFirstTest(page, 'Loops check');

  const joinCode = await readJoinCode(page);
  expect(joinCode).toMatch(/^[A-Z\d]{6}$/);
  expect(await decodeQrCode(page)).toBe(`dryrun://join?code=${joinCode}`);

  await getButton(page, 'Share').click();

  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toContainText(`Code: ${joinCode}`);
  await expect(shareSheet).toContainText(/Tasks from Dry Run\..+ link is included: https:\/\//);
});

test('acceptance check 10: a submission from a second device appears in Results with its score', async ({
  backend,
  openDevice,
  page,
}) => {
  const { test: sharedTest, tasks } = await backend.publishTest({}, TEACHER_EMAIL);
  await openTestList(page, backend);
  await openTest(page, sharedTest.title);
  const joinCode = await readJoinCode(page);
  await page.getByRole('radio', { name: 'Results' }).click();
  await expect(page.getByText('No submissions yet')).toBeVisible();

  const secondDevice = await openDevice();
  const answers = tasks.slice(0, 3).map(task => task.expected);
  await joinAndSubmit(secondDevice.page, backend, { joinCode, answers });

  await expect(getButton(page, /^Student 01/)).toContainText('3 / 5');
});

test('acceptance check 11: after the teacher closes a test, its code gives "This test is closed"', async ({
  backend,
  openDevice,
  page,
}) => {
  await openTestList(page, backend);
  await publishFirstTest(page, 'Loops check');
  const joinCode = await readJoinCode(page);
  await page.getByRole('radio', { name: 'Results' }).click();
  await closeTest(page);

  const otherDevice = await openDevice();
  await enterJoinCode(otherDevice.page, joinCode);

  await expect(otherDevice.page.getByText('This test is closed')).toBeVisible();
});

test('the full-screen QR code decodes to the join link in the dark theme', async ({
  backend,
  page,
}) => {
  const { test: sharedTest } = await backend.publishTest({}, TEACHER_EMAIL);
  await page.emulateMedia({ colorScheme: 'dark' });
  await openTestList(page, backend);
  await openTest(page, sharedTest.title);

  await getButton(page, /^Show full screen/).click();

  await expect(getButton(page, 'Exit full screen')).toBeVisible();
  expect(await decodeQrCode(page)).toBe(`dryrun://join?code=${sharedTest.joinCode}`);
});

test('saving again after a lost response creates one test', async ({ backend, page }) => {
  await openTestList(page, backend);
  await openFirstTestForm(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('First title');
  await page.getByRole('checkbox', { name: 'For loop' }).click();
  await page.route(`${backend.url}/tests`, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Connection needed')).toBeVisible();

  await page.getByRole('textbox', { name: 'Title' }).fill('Second title');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Second title' })).toBeVisible();
  expect(await backend.database.runQuery('SELECT title FROM tests')).toEqual([
    { title: 'Second title' },
  ]);
});
