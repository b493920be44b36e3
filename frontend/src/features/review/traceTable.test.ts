import { generateTask, getPrimer, traceTask } from '@dry-run/engine';
import { expect, it } from 'vitest';

import { buildTraceColumns } from './traceTable';

function buildTable(trace, lang) {
  const columns = buildTraceColumns(trace.runs[0], lang);
  return Object.fromEntries(columns.map(({ title, cells }) => [title, cells]));
}

it('writes a value only in the row of the step that sets it', () => {
  const table = buildTable(getPrimer('for-loop', 'py').trace, 'py');

  expect(table).toEqual({
    Line: ['1', '2', '3', '2', '3', '2', '3', '2', '4'],
    s: ['0', '', '2', '', '6', '', '12', '', ''],
    i: ['', '1', '', '2', '', '3', '', '', ''],
    Output: ['', '', '', '', '', '', '', '', '12'],
  });
});

it('writes the outcome of a condition as a word in C++', () => {
  const table = buildTable(getPrimer('conditions', 'cpp').trace, 'cpp');

  expect(table.Test).toEqual(['', 'false', 'true', '']);
});

it('pairs each return value with its call', () => {
  const table = buildTable(getPrimer('recursion', 'py').trace, 'py');

  const returns = table.Returns.flatMap((value, index) =>
    value ? `${table.Call[index]} ${value}` : []
  );

  expect(returns).toEqual(['f(1) 1', 'f(2) 2', 'f(3) 6']);
});

it('omits an array that the program only reads', () => {
  const table = buildTable(getPrimer('arrays-1d', 'py').trace, 'py');

  expect(table).not.toHaveProperty('a');
});

it.each([
  ['java', 'a[2][0] = '],
  ['pas', 'a[2, 0] := '],
])('writes a matrix cell in the syntax of %s', (lang, target) => {
  const task = generateTask({ templateId: 'arrays-2d/transpose-and-swap-rows', lang, seed: 1 });

  const table = buildTable(traceTask(task), lang);

  expect(table.a.find(Boolean)).toBe(target + task.params.rows[2]);
});
