import {
  ALL_LANGUAGES,
  diagnoseAnswer,
  listMisconceptionAnswers,
  traceTask,
} from '@dry-run/engine';

import { isCellWrite, openPlayer, pressStep, storePreferences } from '../e2e/steps/tracePlayer';
import { expect, test } from '../e2e/support/fixtures';
import { findLargestTask } from '../support/findLargestTask';
import { captureScreen } from './support/captureScreen';

function countArrayCells(task) {
  const { variables } = traceTask(task).runs[0].steps.at(-1);
  return variables.flatMap(variable => variable.cells ?? []).length;
}

function findDiagnosedAnswer(task) {
  const answers = task.options ?? listMisconceptionAnswers(task).map(({ answer }) => answer);
  return answers.find(answer => diagnoseAnswer(task, answer) !== null);
}

// A change of viewport scrolls the panes; without the animation, no picture is taken halfway.
test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('player with a diagnosis', async ({ device, page }) => {
  await openPlayer(device, { templateId: 'for-loop/sum-of-terms', getAnswer: findDiagnosedAnswer });
  await captureScreen(page, 'player-diagnosis');

  await pressStep(page, 4);
  await captureScreen(page, 'player-loop');
});

test('player with a sort', async ({ device, page }) => {
  const { steps } = await openPlayer(device, { templateId: 'arrays-1d/bubble-sort-passes' });
  await pressStep(page, steps.findIndex(isCellWrite));
  await captureScreen(page, 'player-sort');

  await page.getByRole('radio', { name: 'Trace table' }).click();
  await captureScreen(page, 'player-sort-table');
});

test('player with a matrix', async ({ device, page }) => {
  const { steps } = await openPlayer(device, {
    templateId: 'arrays-2d/transpose-and-swap-rows',
    lang: 'pas',
    getAnswer: task => task.expected,
  });
  await pressStep(page, steps.findIndex(isCellWrite));

  await captureScreen(page, 'player-matrix');
});

test('player with a recursion', async ({ device, page }) => {
  const { steps } = await openPlayer(device, {
    templateId: 'recursion/linear-recurrence',
    lang: 'java',
  });
  await pressStep(page, steps.findIndex(step => step.kind === 'return') + 1);
  await captureScreen(page, 'player-recursion');

  await page.getByRole('radio', { name: 'Trace table' }).click();
  await captureScreen(page, 'player-recursion-table');
});

test('player with several inputs and the longest answer', async ({ device, page }) => {
  await openPlayer(device, {
    templateId: 'conditions/matching-pairs',
    lang: 'cpp',
    getAnswer: () => '1234567890'.repeat(20),
  });

  await captureScreen(page, 'player-inputs');
});

test('player with the longest listing at code size 22', async ({ device, page }) => {
  const { templateId, lang } = findLargestTask(task => task.code.split('\n').length);
  const { steps } = await openPlayer(device, { templateId, lang, fontSize: 22 });
  await pressStep(page, steps.length - 1);

  await captureScreen(page, 'player-longest-listing');
});

test('player with the longest array', async ({ device, page }) => {
  const { templateId, lang } = findLargestTask(countArrayCells);
  await openPlayer(device, { templateId, lang });
  await pressStep(page, 8);

  await captureScreen(page, 'player-longest-array');
});

test('player without an answer', async ({ device, page }) => {
  await device.launchApp('/attempts/unknown/0');
  await expect(page.getByText('Nothing to step through')).toBeVisible();

  await captureScreen(page, 'player-missing');
});

test('primers', async ({ device, page }) => {
  await storePreferences(page, { langs: ALL_LANGUAGES });
  await device.launchApp('/primers/arrays-2d');
  await captureScreen(page, 'primer');

  await page.getByRole('button', { name: 'Step through the example' }).click();
  await pressStep(page, 5);
  await captureScreen(page, 'primer-example');

  await storePreferences(page, { langs: ['pas'] });
  await device.launchApp('/primers/recursion');
  await captureScreen(page, 'primer-without-tasks');

  await device.launchApp('/primers/unknown');
  await captureScreen(page, 'primer-not-found');
});
