import { expect, it } from 'vitest';

import { summarizeResults } from './resultsSummary';

const tasks = [
  { id: 'a', topic: 'for-loop' },
  { id: 'b', topic: 'for-loop' },
  { id: 'c', topic: 'math' },
];

/** Each outcome is true for a correct answer, or else a misconception ID or null. */
function createSubmission(outcomesByTaskId) {
  const answers = Object.entries(outcomesByTaskId).map(([taskId, outcome]) => ({
    taskId,
    correct: outcome === true,
    misconceptionId: outcome === true ? null : outcome,
  }));
  return { answers, score: answers.filter(answer => answer.correct).length };
}

const summary = summarizeResults({
  tasks,
  submissions: [
    createSubmission({ a: true, b: true, c: true }),
    createSubmission({ c: true, a: 'missing-step', b: true }),
    createSubmission({ b: null, c: true, a: 'missing-step' }),
    createSubmission({ b: null, a: 'extra-step', c: null }),
  ],
});

it('averages the scores', () => {
  expect(summary.averagePercent).toBe(50);
});

it('matches answers to tasks by ID across shuffled orders', () => {
  expect(summary.tasks.map(task => task.correctPercent)).toEqual([25, 50, 75]);
});

it('groups tasks by topic', () => {
  expect(summary.topics).toEqual([
    { topic: 'math', taskCount: 1, correctPercent: 75 },
    { topic: 'for-loop', taskCount: 2, correctPercent: 37.5 },
  ]);
});

it("finds each task's most common misconception", () => {
  expect(summary.tasks.map(task => task.commonMisconception)).toEqual([
    { misconceptionId: 'missing-step', studentCount: 2 },
    null,
    null,
  ]);
});

it('has no average before the first submission', () => {
  expect(summarizeResults({ tasks, submissions: [] }).averagePercent).toBeNull();
});
