import { isAnswerCorrect, type GeneratedTask } from '@dry-run/engine';
import { afterAll, it } from 'vitest';
import { findActualAnswers } from './actualAnswers';
import { collapseWhitespace } from './answerChecks';
import { findListingOffset } from './listingOffset';
import { expectNoMismatches, type Mismatch } from './mismatchReport';
import { generateBatchTasks, listBatches } from './taskBatches';

const programCounts = new Map<string, number>();

function isExpectedAnswer(
  { questionKind, expected, options }: GeneratedTask,
  actual: string
): boolean {
  if (questionKind !== 'output') {
    // The program does not print these numbers, so 5 and 5.00 are the same answer.
    return expected.split(/\s+/).map(Number).join(' ') === actual;
  }
  return expected === (options === undefined ? actual : collapseWhitespace(actual));
}

function listMismatches(task: GeneratedTask, actual: string): Mismatch[] {
  const { expected, options, resultType } = task;
  if (!isExpectedAnswer(task, actual) || !isAnswerCorrect(task, actual)) {
    return [{ task, expected, actual }];
  }
  const matchingOptions = options?.filter(option =>
    isAnswerCorrect({ expected: actual, resultType }, option)
  );
  if (matchingOptions !== undefined && matchingOptions.length !== 1) {
    return [{ task, expected: `exactly one of ${JSON.stringify(options)}`, actual }];
  }
  return [];
}

for (const batch of listBatches()) {
  it.concurrent(`${batch.name}: runnableSource contains the listing`, () => {
    const tasks = generateBatchTasks(batch).filter(task => findListingOffset(task) < 0);

    expectNoMismatches(
      tasks.map(task => ({ task, expected: 'the lines above', actual: task.runnableSource }))
    );
  });

  it.concurrent(`${batch.name}: the real program gives the expected answer`, async () => {
    const tasks = generateBatchTasks(batch);

    const actualAnswers = await findActualAnswers(batch.lang, tasks);

    for (const { questionKind } of tasks) {
      programCounts.set(questionKind, (programCounts.get(questionKind) ?? 0) + 1);
    }
    expectNoMismatches(tasks.flatMap((task, index) => listMismatches(task, actualAnswers[index])));
  });
}

afterAll(() => {
  const totalCount = [...programCounts.values()].reduce((sum, count) => sum + count, 0);
  const kindLines = [...programCounts].map(([kind, count]) => `  ${kind}: ${count}\n`).sort();
  process.stdout.write(`\nPrograms checked: ${totalCount}\n${kindLines.join('')}`);
});
