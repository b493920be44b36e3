import { expect, type Page } from '@playwright/test';

import { createUniqueEmail } from '../../support/scenarios';
import type { TestBackend } from '../../support/testBackend';
import { completeSignIn } from './signIn';

interface JoinOptions {
  joinCode: string;
  displayName?: string;
  email?: string;
}

/** Opens Join from Home and types `joinCode`. */
export async function enterJoinCode(page: Page, joinCode: string) {
  await page.getByRole('button', { name: 'Join a test' }).click();
  await page.getByRole('textbox', { name: 'Join code' }).fill(joinCode);
}

/** Goes from Home, signed out, to the first task. */
export async function joinTest(
  page: Page,
  backend: TestBackend,
  { joinCode, displayName = 'Student 01', email = createUniqueEmail() }: JoinOptions
) {
  await enterJoinCode(page, joinCode);
  await page.getByRole('button', { name: 'Sign in to start' }).click();
  await completeSignIn(page, backend, email);
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('progressbar', { name: 'Task 1 of' })).toBeVisible();
}

async function selectOption(page: Page, option: string) {
  const radios = page.getByRole('radio');
  // Each text is the option's letter, then the option.
  const optionIndex = (await radios.allTextContents()).findIndex(text => text.slice(1) === option);
  expect(optionIndex, `index of option "${option}"`).not.toBe(-1);
  await radios.nth(optionIndex).click();
}

/** Answers the tasks in order, from the first. An empty string leaves a task unanswered. */
export async function enterAnswers(page: Page, answers: readonly string[]) {
  for (const [taskIndex, given] of answers.entries()) {
    await expect(page.getByRole('progressbar', { name: `Task ${taskIndex + 1} of` })).toBeVisible();
    const answerField = page.getByRole('textbox', { name: 'Your answer' });
    if (await answerField.isVisible()) {
      await answerField.fill(given.replaceAll('\n', ' '));
    } else if (given !== '') {
      await selectOption(page, given);
    }
    await page.getByRole('button', { name: /^(Next|Review)$/ }).click();
  }
}

/** Submits from a task or from the overview. */
export async function submitTest(page: Page) {
  const overviewButton = page.getByRole('button', { name: 'All tasks' });
  if (await overviewButton.isVisible()) {
    await overviewButton.click();
  }
  await page.getByRole('button', { name: 'Submit test' }).click();
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
}

/** Goes from Home, signed out, to the delivered result. */
export async function joinAndSubmit(
  page: Page,
  backend: TestBackend,
  { answers = [], ...options }: JoinOptions & { answers?: readonly string[] }
) {
  await joinTest(page, backend, options);
  await enterAnswers(page, answers);
  await submitTest(page);
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
}
