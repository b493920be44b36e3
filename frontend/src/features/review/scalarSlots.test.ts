import { getPrimer } from '@dry-run/engine';
import { expect, it } from 'vitest';

import { collectScalarSlots } from './scalarSlots';

it('lists scalars in order of first assignment, with the length of their longest value', () => {
  const slots = collectScalarSlots(getPrimer('for-loop', 'py').trace.runs[0]);

  expect([...slots.get(null)]).toEqual([
    ['s', 2],
    ['i', 1],
  ]);
});

it('keeps the variables of a function out of the main program', () => {
  const slots = collectScalarSlots(getPrimer('recursion', 'py').trace.runs[0]);

  expect([...slots.get('f').keys()]).toEqual(['n']);
  expect(slots.get(null).size).toBe(0);
});
