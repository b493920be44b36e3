import { diagnoseAnswer, TOPIC_NAMES, type GeneratedTask } from '@dry-run/engine';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { createWrongAnswer } from '../../dev/fakeApi/sampleAnswers';
import { TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import type { TestBackend } from '../support/testBackend';
import { getButton } from './steps/learner';
import { openTest, openTestList } from './steps/manageTests';
import { expect, test } from './support/fixtures';

const TASK_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** Three students have each score from 1 to 10, and answer only tasks 1 to `score` correctly. */
const ROSTER = Array.from({ length: 30 }, (_, index) => ({
  displayName: `Student ${String(index + 1).padStart(2, '0')}`,
  score: (index % 10) + 1,
  durationSec: 590 - 10 * index,
}));

function getTaskNumber(task: GeneratedTask) {
  return Number(task.id.replace('task-', ''));
}

function getCorrectPercent(taskNumber: number) {
  return 110 - 10 * taskNumber;
}

/** Reads the student's shuffled tasks from the database, since the API hides their answers. */
async function joinWithAnswers(backend: TestBackend, testId: string, entry: (typeof ROSTER)[0]) {
  const student = await backend.joinStudent(testId, entry.displayName);
  const [{ tasks }] = await backend.database.runQuery(
    `SELECT tasks FROM participations WHERE user_id = '${student.userId}'`
  );
  const answers = tasks.map((task: GeneratedTask) => ({
    taskId: task.id,
    given: getTaskNumber(task) <= entry.score ? task.expected : createWrongAnswer(task),
  }));
  return { ...entry, ...student, tasks, answers };
}

/** Matches the end of the task's row: the count of its most common misconception, if it has one. */
function getMisconceptionPattern(students, taskId: string) {
  const ids = students.flatMap(({ tasks, answers }) => {
    const index = tasks.findIndex(task => task.id === taskId);
    return diagnoseAnswer(tasks[index], answers[index].given)?.misconceptionId ?? [];
  });
  const counts = ids.map(id => ids.filter(otherId => otherId === id).length);
  return ids.length === 0 ? /correct\W*$/ : new RegExp(`correct${Math.max(...counts)} students? `);
}

test('a lesson with 30 students: the figures and the exported file agree with the submissions', async ({
  backend,
  page,
}) => {
  const { test: sharedTest, tasks } = await backend.publishTest(
    { topics: ['for-loop', 'math'], count: 10, timeLimitMin: 20, shuffle: true },
    TEACHER_EMAIL
  );
  await openTestList(page, backend);
  await openTest(page, sharedTest.title);
  await page.getByRole('radio', { name: 'Results' }).click();
  const students = await Promise.all(
    ROSTER.map(entry => joinWithAnswers(backend, sharedTest.id, entry))
  );
  const [unfinishedStudent, ...finishingStudents] = students;

  await test.step('students join', async () => {
    await expect(getButton(page, '30 working')).toBeVisible();
    await expect(page.getByText('No submissions yet')).toBeVisible();
  });

  await test.step('all but one submit', async () => {
    backend.clock.advanceBy({ minutes: 10 });
    await unfinishedStudent.saveAnswers(unfinishedStudent.answers);
    await Promise.all(
      finishingStudents.map(({ submitTest, answers, durationSec }) =>
        submitTest({ answers, durationSec })
      )
    );
    await expect(page.getByText('29submitted')).toBeVisible();
    await expect(getButton(page, '1 working')).toBeVisible();
  });

  await test.step('closing grades the last student', async () => {
    await getButton(page, 'Close test').click();
    await expect(page.getByText('1 student is still working')).toBeVisible();
    await getButton(page, 'Close now').click();
    await expect(page.getByText('30submitted')).toBeVisible();
    await expect(page.getByText('55%average')).toBeVisible();
    await expect(getButton(page, /^Student 01, 1 of 10,.+Marked at closing$/)).toBeVisible();
  });

  await test.step('the list has every score', async () => {
    for (const { displayName, score } of ROSTER) {
      const row = getButton(page, new RegExp(`^${displayName},`));
      await row.scrollIntoViewIfNeeded();
      await expect(row).toContainText(`${score} / 10`);
    }
  });

  await test.step('the exported file has every mark', async () => {
    const downloadPromise = page.waitForEvent('download');
    await getButton(page, 'Export').click();
    const content = await readFile(await (await downloadPromise).path());

    expect(parse(content, { bom: true, columns: true, cast: true })).toEqual(
      students.map(({ displayName, score, durationSec }, index) => ({
        Name: displayName,
        Score: score,
        Total: 10,
        Percent: 10 * score,
        Seconds: index === 0 ? expect.any(Number) : durationSec,
        'Submitted at': expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/),
        ...Object.fromEntries(
          TASK_NUMBERS.map(taskNumber => [`Task ${taskNumber}`, Number(taskNumber <= score)])
        ),
      }))
    );
  });

  await test.step('the charts match answers across shuffled variants', async () => {
    await getButton(page, /^What went wrong/).click();
    const bars = TASK_NUMBERS.map(number => `Task ${number}: ${getCorrectPercent(number)}%`);
    await expect(page.getByText('Class average')).toBeVisible();
    await expect(page.getByRole('img', { name: bars.join(', ') })).toBeVisible();

    for (const topic of sharedTest.topics) {
      const topicTasks = tasks.filter(task => task.topic === topic);
      const percents = topicTasks.map(getTaskNumber).map(getCorrectPercent);
      const mean = percents.reduce((sum, percent) => sum + percent) / percents.length;
      await expect(
        page.getByRole('img', { name: `${TOPIC_NAMES[topic]}: ${mean}%` })
      ).toBeVisible();
    }
  });

  await test.step('each task names its most common misconception', async () => {
    for (const task of tasks) {
      const row = getButton(page, new RegExp(`^Task ${getTaskNumber(task)},`));
      await expect(row).toContainText(getMisconceptionPattern(students, task.id));
    }
  });
});
