import {
  generateTaskSet,
  TEMPLATES,
  traceTask,
  type GeneratedTask,
  type Lang,
  type TraceStep,
} from '@dry-run/engine';
import { expect, type Page } from '@playwright/test';

import type { Device } from '../support/device';

interface PlayerOptions {
  templateId: string;
  lang?: Lang;
  fontSize?: number;
  /** Without it, the task is skipped. */
  getAnswer?: (task: GeneratedTask) => string;
}

/** Returns the options and the first seed of a practice that starts with `templateId`. */
function findPractice(templateId: string, lang: Lang) {
  const [{ topic, difficulty }] = TEMPLATES.filter(template => template.id === templateId);
  const practiceOptions = { topics: [topic], difficulty, count: 5 };
  for (let seed = 0; ; seed++) {
    const [task] = generateTaskSet({ ...practiceOptions, langs: [lang], seed });
    if (task.templateId === templateId) {
      return { practiceOptions, seed, task };
    }
  }
}

async function stubNextRandomValue(page: Page, value: number) {
  await page.evaluate(nextValue => {
    crypto.getRandomValues = array => {
      delete crypto.getRandomValues;
      return array.fill(nextValue);
    };
  }, value);
}

async function checkAnswer(page: Page, { options }: GeneratedTask, answer: string) {
  if (options) {
    await page
      .getByRole('radiogroup', { name: 'Options' })
      .getByRole('radio')
      .nth(options.indexOf(answer))
      .click();
  } else {
    await page.getByRole('textbox', { name: 'Your answer' }).fill(answer);
  }
  await page.getByRole('button', { name: 'Check' }).click();
}

/** Takes effect at the next launch. */
export async function storePreferences(page: Page, preferences: object) {
  await page.evaluate(
    json => localStorage.setItem('preferences', json),
    JSON.stringify(preferences)
  );
}

/** Answers the first task of a new practice, and opens it in the player. */
export async function openPlayer(
  { page, launchApp }: Device,
  { templateId, lang = 'py', fontSize, getAnswer }: PlayerOptions
) {
  const { practiceOptions, seed, task } = findPractice(templateId, lang);
  await storePreferences(page, { langs: [lang], fontSize, practiceOptions });
  await launchApp('/practice');
  await stubNextRandomValue(page, seed);
  await page.getByRole('button', { name: 'Start' }).click();
  if (getAnswer) {
    await checkAnswer(page, task, getAnswer(task));
  } else {
    await page.getByRole('button', { name: 'Skip' }).click();
  }
  await page.getByRole('button', { name: 'Step through' }).click();
  const { runs } = traceTask(task);
  await expect(page.getByText(`Step 1 of ${runs[0].steps.length}`)).toBeVisible();
  return { task, runs, steps: runs[0].steps };
}

export async function pressStep(page: Page, pressCount = 1) {
  for (let index = 0; index < pressCount; index++) {
    await page.getByRole('button', { name: 'Step', exact: true }).click();
  }
}

export function isCellWrite({ kind, expression }: TraceStep) {
  return kind === 'assignment' && /^\w+\[/.test(expression);
}
