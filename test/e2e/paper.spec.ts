import { MAX_TASK_COUNT } from '@dry-run/domain';
import { generateTask, TEMPLATES, TOPIC_IDS } from '@dry-run/engine';
import type { Page } from '@playwright/test';

import { TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import { renderAnswerKey } from '../../frontend/src/features/shared-tests/paper/answerKey';
import { renderWorksheets } from '../../frontend/src/features/shared-tests/paper/worksheets';
import type { TestBackend } from '../support/testBackend';
import { getButton } from './steps/learner';
import { openTest, openTestList } from './steps/manageTests';
import { expect, test } from './support/fixtures';

const TITLE = '<b>9B</b> & co';

async function printThreeVariants(page: Page, backend: TestBackend, documentName: string) {
  const { teacher, test: sharedTest } = await backend.publishTest(
    { title: TITLE, topics: [...TOPIC_IDS], langs: ['cpp', 'pas'], count: 15, shuffle: true },
    TEACHER_EMAIL
  );
  await openTestList(page, backend);
  await openTest(page, TITLE);
  await getButton(page, /^Print paper variants/).click();
  await getButton(page, 'More variants').click();
  await page.getByRole('radio', { name: documentName }).click();
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, 'Print').click();
  const printout = await popupPromise;
  await printout.waitForLoadState();
  const { variants } = await backend.api.getVariants(teacher.token, sharedTest.id, 3);
  return { printout, tasks: variants.flatMap(variant => variant.tasks) };
}

test('worksheets hold the listings of every variant, in order', async ({ backend, page }) => {
  const { printout, tasks } = await printThreeVariants(page, backend, 'Worksheets');

  expect(await printout.locator('.gutter + pre').allTextContents()).toEqual(
    tasks.map(task => task.code)
  );
  await expect(printout.locator('.page:has(.name-line) header')).toHaveText([
    /Variant 1 · page 1 of/,
    /Variant 2 · page 1 of/,
    /Variant 3 · page 1 of/,
  ]);
});

test('every page of the PDF has the title as typed and the attribution notice', async ({
  backend,
  page,
}) => {
  const { printout } = await printThreeVariants(page, backend, 'Worksheets');

  const pdf = await printout.pdf({ preferCSSPageSize: true });

  const pdfPages = [...pdf.toString('latin1').matchAll(/\/Type \/Page\b/g)];
  await expect(printout.locator('h1')).toHaveText(pdfPages.map(() => TITLE));
  await expect(printout.locator('footer')).toHaveText(
    pdfPages.map(() => /^Tasks from Dry Run\..+ https:\/\//)
  );
});

test('the answer key matches the tasks of every variant', async ({ backend, page }) => {
  const { printout, tasks } = await printThreeVariants(page, backend, 'Answer key');

  await expect(printout.locator('code')).toHaveText(
    tasks.map(({ options, expected }) =>
      options ? `${'ABCD'[options.indexOf(expected)]} (${expected})` : expected
    )
  );
});

for (const renderPaper of [renderWorksheets, renderAnswerKey]) {
  test(`${renderPaper.name} fits every template, in every language, inside its pages`, async ({
    context,
  }) => {
    const tasks = TEMPLATES.flatMap(({ id, languages }, seed) =>
      languages.map(lang => generateTask({ templateId: id, lang, seed }))
    );
    const variants = Array.from(
      { length: Math.ceil(tasks.length / MAX_TASK_COUNT) },
      (_, index) => ({
        tasks: tasks.slice(index * MAX_TASK_COUNT, (index + 1) * MAX_TASK_COUNT),
      })
    );
    const installUrl = `https://example.com/${'a'.repeat(60)}`;
    const printout = await context.newPage();
    await printout.setContent(renderPaper({ title: TITLE, installUrl, variants }).html);

    const overflowingTexts = await printout
      .locator('main, footer, .listing')
      .evaluateAll(elements =>
        elements
          .filter(box => box.scrollHeight > box.clientHeight || box.scrollWidth > box.clientWidth)
          .map(box => box.textContent)
      );

    expect(overflowingTexts).toEqual([]);
  });
}
