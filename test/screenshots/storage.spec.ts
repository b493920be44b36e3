import { checkAnswer, getButton, openTab, startPractice } from '../e2e/steps/learner';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';
import {
  rejectAsyncStorageWrites,
  rejectDatabaseCalls,
  suspendDatabaseCalls,
} from './support/storageFaults';

test('pending reads', async ({ device, page }) => {
  await device.launchApp('/tests');
  await page.evaluate(suspendDatabaseCalls);

  await openTab(page, 'Home');
  await captureScreen(page, 'home-loading');
  await openTab(page, 'Practice');
  await captureScreen(page, 'picker-loading');
  await openTab(page, 'History');
  await captureScreen(page, 'history-loading');
});

test('failed read', async ({ page }) => {
  await page.evaluate(rejectDatabaseCalls);

  await openTab(page, 'History');

  await page.getByText('Could not load your history').waitFor();
  await captureScreen(page, 'history-read-failed');
});

test('failed write of an answer', async ({ page }) => {
  const [task] = await startPractice(page);
  await page.evaluate(rejectDatabaseCalls);

  await checkAnswer(page, task);

  await page.getByText('Your answer was not saved').waitFor();
  await captureScreen(page, 'task-save-failed');
});

test('failed writes in Settings', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.evaluate(rejectAsyncStorageWrites);
  await page.getByLabel('Display name').fill('Student 01');
  await page.getByText('Your name was not saved').waitFor();
  await captureScreen(page, 'settings-save-failed');

  await page.evaluate(rejectDatabaseCalls);
  await getButton(page, /Reset progress/).click();
  await getButton(page, 'Reset').click();
  await page.getByText('Your progress was not reset').waitFor();
  await captureScreen(page, 'settings-reset-failed');
});

test('failed launch', async ({ device, page }) => {
  await page.addInitScript(rejectDatabaseCalls);

  await device.launchApp();

  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});
