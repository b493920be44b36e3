import {
  generateTaskSet,
  LANGUAGE_NAMES,
  TOPIC_NAMES,
  type GeneratedTask,
  type Lang,
  type TaskSetRequest,
} from '@dry-run/engine';
import { expect, type Locator, type Page } from '@playwright/test';

const WRONG_ANSWER = '987654';
const DEFAULT_REQUEST: TaskSetRequest = {
  topics: ['math'],
  langs: ['py'],
  difficulty: 'mixed',
  count: 5,
  seed: 1,
};

export function getButton(page: Page | Locator, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function selectLanguages(page: Page, langs: readonly Lang[]) {
  await getButton(page, /^Languages:/).click();
  for (const [lang, name] of Object.entries(LANGUAGE_NAMES)) {
    await page.getByRole('checkbox', { name }).setChecked(langs.includes(lang as Lang));
  }
  await getButton(page, 'Save').click();
}

/** Returns `request` with the lowest seed whose first task satisfies `isMatch`. */
export function findPracticeRequest(
  request: Partial<TaskSetRequest>,
  isMatch: (task: GeneratedTask) => boolean
) {
  for (let seed = 0; seed < 50_000; seed += 1) {
    if (isMatch(generateTaskSet({ ...DEFAULT_REQUEST, ...request, seed })[0])) {
      return { ...request, seed };
    }
  }
  throw new Error(`no seed gives a matching first task for request ${JSON.stringify(request)}`);
}

async function setTaskCount(page: Page, count: number) {
  const shownCount = Number(await page.getByRole('status', { name: /tasks$/ }).textContent());
  const button = getButton(page, count < shownCount ? 'Fewer tasks' : 'More tasks');
  for (let step = 0; step < Math.abs(count - shownCount); step += 1) {
    await button.click();
  }
}

/** Starts practice from the picker with a fixed random seed, and returns the tasks that it gives. */
export async function startPractice(page: Page, changes: Partial<TaskSetRequest> = {}) {
  const request = { ...DEFAULT_REQUEST, ...changes };
  await openTab(page, 'Practice');
  for (const [topic, name] of Object.entries(TOPIC_NAMES)) {
    await page
      .getByRole('checkbox', { name: new RegExp(`^${name}`) })
      .setChecked(request.topics.includes(topic));
  }
  await page.getByRole('radio', { name: String(request.difficulty) }).click();
  await setTaskCount(page, request.count);
  await page.evaluate(seed => {
    crypto.getRandomValues = array => {
      delete crypto.getRandomValues;
      return array.fill(seed);
    };
  }, request.seed);
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Check')).toBeVisible();
  return generateTaskSet(request);
}

export function getWrongAnswer(task: GeneratedTask) {
  return task.options?.find(option => option !== task.expected) ?? WRONG_ANSWER;
}

export async function checkAnswer(page: Page, task: GeneratedTask, given = task.expected) {
  if (task.options) {
    await page.getByRole('radio').nth(task.options.indexOf(given)).click();
  } else {
    await page.getByRole('textbox', { name: 'Your answer' }).fill(given.replaceAll('\n', ' '));
  }
  await getButton(page, 'Check').click();
}

/** Answers every task, the first `wrongCount` of them wrongly, and ends on Result. */
export async function answerTasks(page: Page, tasks: GeneratedTask[], wrongCount = 0) {
  for (const [index, task] of tasks.entries()) {
    await checkAnswer(page, task, index < wrongCount ? getWrongAnswer(task) : task.expected);
    await getButton(page, 'Next').click();
  }
  await expect(page.getByRole('img', { name: /^Score:/ })).toBeVisible();
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 140, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
