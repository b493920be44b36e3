import { expect, type Page } from '@playwright/test';

import { TEACHER_EMAIL } from '../../../dev/fakeApi/testLogins';
import { getButton, openTab } from './learner';
import { completeSignIn } from './signIn';

/** Signs the teacher in from the Tests tab, and ends on their list. */
export async function openTestList(page: Page, mailbox: Parameters<typeof completeSignIn>[1]) {
  await openTab(page, 'Tests');
  await expect(page.getByText('Sign in to create tests')).toBeVisible();
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, mailbox, TEACHER_EMAIL);
}

export async function openTest(page: Page, title: string) {
  await page.getByRole('button').filter({ hasText: title }).click();
}

/** Opens the form from the list, for a teacher who has not accepted the Terms yet. */
export async function openFirstTestForm(page: Page) {
  await getButton(page, 'New test').click();
  await getButton(page, 'Accept and continue').click();
}

/** Creates and publishes the teacher's first test from the list, and ends on its Share tab. */
export async function publishFirstTest(page: Page, title: string) {
  await openFirstTestForm(page);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('checkbox', { name: 'For loop' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await expect(page.getByRole('heading', { name: /^Join code/ })).toBeVisible();
}

/** Closes the test whose Results tab is open. */
export async function closeTest(page: Page) {
  await getButton(page, 'Close test').click();
  await getButton(page, 'Close now').click();
  await expect(getButton(page, /missing$/)).toBeVisible();
}
