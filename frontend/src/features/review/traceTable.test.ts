import { generateTask, getPrimer, traceTask } from '@dry-run/engine';
import { expect, it } from 'vitest';

import { buildTraceColumns } from './traceTable';

function buildTable(trace) {
  const columns = buildTraceColumns(trace.runs[0]);
  return Object.fromEntries(columns.map(({ title, cells }) => [title, cells]));
}

it('writes a value only in the row of the step that sets it', () => {
  const table = buildTable(getPrimer('for-loop', 'py').trace);

  expect(table).toEqual({
    Line: ['1', '2', '3', '2', '3', '2', '3', '2', '4'],
    s: ['0', '', '2', '', '6', '', '12', '', ''],
    i: ['', '1', '', '2', '', '3', '', '', ''],
    Test: ['', '', '', '', '', '', '', 'done', ''],
    Output: ['', '', '', '', '', '', '', '', '12'],
  });
});

it('writes the outcome of a condition as a word in C++', () => {
  const table = buildTable(getPrimer('conditions', 'cpp').trace);

  expect(table.Test).toEqual(['', 'false', 'true', '']);
});

it('pairs each return value with its call', () => {
  const table = buildTable(getPrimer('recursion', 'py').trace);

  const returns = table.Returns.flatMap((value, index) =>
    value ? `${table.Call[index]} ${value}` : []
  );

  expect(returns).toEqual(['f(1) 1', 'f(2) 2', 'f(3) 6']);
});

it('omits an array that the program only reads', () => {
  const table = buildTable(getPrimer('arrays-1d', 'py').trace);

  expect(table).not.toHaveProperty('a');
});

it('writes the assigned cell in the column of its array', () => {
  const templateId = 'arrays-2d/transpose-and-swap-rows';

  const table = buildTable(traceTask(generateTask({ templateId, lang: 'py', seed: 1 })));

  expect(table.a.find(Boolean)).toMatch(/^a\[\d\]\[\d\] = \d+$/);
});

it('gives a parameter its own column beside an outer variable with its name', () => {
  const table = buildTable(getPrimer('functions', 'py').trace);

  expect(table.a).toEqual(['2', '', '', '', '']);
  expect(table['a in f']).toEqual(['', '', '5', '', '']);
});
