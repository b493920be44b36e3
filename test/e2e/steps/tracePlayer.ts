import {
  TEMPLATES,
  traceTask,
  type GeneratedTask,
  type Lang,
  type TraceStep,
} from '@dry-run/engine';
import { expect, type Page } from '@playwright/test';

import type { Device } from '../support/device';
import { checkAnswer, findPracticeRequest, getButton, startPractice } from './learner';

interface PlayerOptions {
  templateId: string;
  lang?: Lang;
  fontSize?: number;
  /** Without it, the task is skipped. */
  getAnswer?: (task: GeneratedTask) => string;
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
  const { topic, difficulty } = TEMPLATES.find(template => template.id === templateId);
  const request = findPracticeRequest(
    { topics: [topic], langs: [lang], difficulty },
    task => task.templateId === templateId
  );
  await storePreferences(page, {
    langs: [lang],
    fontSize,
    practiceOptions: { topics: [topic], difficulty, count: 5 },
  });
  await launchApp();
  const [task] = await startPractice(page, request);
  if (getAnswer) {
    await checkAnswer(page, task, getAnswer(task));
  } else {
    await getButton(page, 'Skip').click();
  }
  await getButton(page, 'Step through').click();
  const [run] = traceTask(task).runs;
  const steps = run.steps.concat(run.exitStep ?? []);
  await expect(page.getByText(`Step 1 of ${steps.length}`)).toBeVisible();
  return { task, steps };
}

export async function pressStep(page: Page, pressCount = 1) {
  for (let index = 0; index < pressCount; index++) {
    await getButton(page, 'Step').click();
  }
}

export function isCellWrite({ kind, expression }: TraceStep) {
  return kind === 'assignment' && /^\w+\[/.test(expression);
}
