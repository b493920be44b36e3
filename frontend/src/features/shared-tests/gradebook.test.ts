import { parse } from 'csv-parse/sync';
import { afterEach, expect, it, vi } from 'vitest';

import { createGradebook } from './gradebook';

const SUBMISSION = {
  displayName: 'Student 01',
  score: 2,
  total: 3,
  durationSec: 662,
  submittedAt: new Date(2030, 0, 31, 9, 5, 7).toISOString(),
  answers: [
    { taskId: 'task-3', correct: false },
    { taskId: 'task-1', correct: true },
    { taskId: 'task-2', correct: true },
  ],
};

function createResults(displayNames = ['Student 01']) {
  return {
    test: { title: 'Loops check' },
    tasks: [{ id: 'task-1' }, { id: 'task-2' }, { id: 'task-3' }],
    submissions: displayNames.map(displayName => ({ ...SUBMISSION, displayName })),
  };
}

function exportNames(displayNames: string[]) {
  const { content } = createGradebook(createResults(displayNames));
  const rows = parse(content, { bom: true, columns: true, delimiter: [',', ';'] });
  return rows.map(row => row.Name);
}

afterEach(() => vi.unstubAllGlobals());

it('writes a byte-order mark, the header and the marks in the order of the test', () => {
  expect(createGradebook(createResults()).content).toBe(
    '\uFEFFName,Score,Total,Percent,Seconds,Submitted at,Task 1,Task 2,Task 3\r\n' +
      'Student 01,2,3,67,662,2030-01-31 09:05:07,1,1,0\r\n'
  );
});

it.each([
  'Ученик Ёж',
  'Student, 01',
  'Student "01"',
  'Student;=1+1',
  '学生 🙂',
  '9B Student',
  'May',
  'May (2)',
  'Mars 2',
])('reads the name %s back intact', displayName => {
  expect(exportNames([displayName])).toEqual([displayName]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '007', '7/10', '1e5', '.5', '(2)', '$5', 'May 5', 'TRUE'])(
  'marks the name %s as text',
  displayName => {
    expect(exportNames([displayName])).toEqual([`'${displayName}`]);
  }
);

it('sorts rows by name, ignoring case and comparing numbers by value', () => {
  expect(exportNames(['Student 10', 'student 2', 'Student 1'])).toEqual([
    'Student 1',
    'student 2',
    'Student 10',
  ]);
});

it('needs no global Buffer', () => {
  vi.stubGlobal('Buffer', undefined);

  const { content } = createGradebook(createResults());

  expect(content).toContain('Student 01');
});
