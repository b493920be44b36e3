import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  assignValue,
  createWhileLoop,
  declareVariable,
  printValues,
} from '../../templates/authoring';
import { whileRunsOnce } from './whileRunsOnce';

function buildDoubling(start) {
  return [
    declareVariable('x', start),
    createWhileLoop('x < 10', [assignValue('x', '*=', 2)]),
    printValues('x'),
  ];
}

it('explains a loop with several iterations', () => {
  expect(listDiagnoses(whileRunsOnce, buildDoubling(1))).toEqual([
    '2: 2 is what you get if `while` runs only once, like `if`. After the first step `2 < 10` is still true, so the loop runs again.',
  ]);
});

it('yields nothing for a loop with one iteration', () => {
  expect(listDiagnoses(whileRunsOnce, buildDoubling(6))).toEqual([]);
});
