import { completePractice } from '../e2e/steps/completePractice';
import { requestCode, signIn } from '../e2e/steps/signIn';
import { joinTest } from '../e2e/steps/takeTest';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

const LONG_EMAIL = 'student.with.a.long.address@secondary-school.example.com';
const LONG_NAME = 'Student 01 of the Thursday evening group';

test('sign-in', async ({ backend, page }) => {
  await completePractice(page, 'conditions');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await captureScreen(page, 'sign-in-email');

  await page.getByRole('textbox', { name: 'Email' }).fill('student@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Enter an email address').waitFor();
  await captureScreen(page, 'sign-in-invalid-email');

  await requestCode(page, LONG_EMAIL);
  const codeField = page.getByLabel('Sign-in code');
  const code = backend.readSignInCode(LONG_EMAIL);
  await codeField.fill('481');
  await captureScreen(page, 'sign-in-code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await page.getByText('That code is wrong').waitFor();
  await captureScreen(page, 'sign-in-wrong-code');

  await codeField.fill(code);
  await page.getByRole('button', { name: 'Add it' }).waitFor();
  await captureScreen(page, 'sign-in-import');
});

test('account', async ({ backend, device, page }) => {
  const { joinCode } = (await backend.publishTest()).test;
  await joinTest(page, backend, { joinCode, email: LONG_EMAIL, displayName: LONG_NAME });
  await device.launchApp('/settings');
  await captureScreen(page, 'account-signed-in');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'account-sign-out');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'account-delete');
});

test('expired session', async ({ backend, device, page }) => {
  await signIn(page, backend, LONG_EMAIL);
  backend.clock.advanceBy({ days: 181 });
  await device.launchApp('/settings');
  await page.getByText('Sign in again').waitFor();
  await captureScreen(page, 'account-expired');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'account-delete-expired');

  await device.setConnected(false);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Connection needed', { exact: true }).waitFor();
  await captureScreen(page, 'sign-in-offline');
});
