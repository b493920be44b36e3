import { expect, type Page } from '@playwright/test';

interface Mailbox {
  readSignInCode(email: string): string;
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Sign-in code' })).toBeVisible();
}

/** Completes the sign-in screen, which must be open. */
export async function completeSignIn(page: Page, mailbox: Mailbox, email: string) {
  await requestCode(page, email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill(mailbox.readSignInCode(email));
  await expect(codeField).toBeHidden();
}

/** Signs in from Home. Ends on Home, or on the offer to add the phone's practice if it has any. */
export async function signIn(page: Page, mailbox: Mailbox, email: string) {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await completeSignIn(page, mailbox, email);
}
