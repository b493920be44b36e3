import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  assignValue,
  createForLoop,
  createWhileLoop,
  declareVariable,
  printInline,
  printValues,
} from '../../templates/authoring';
import { loopMissingIteration } from './loopMissingIteration';

it('explains a stepped for loop', () => {
  const items = [createForLoop({ counter: 'i', start: 9, end: 2, step: -3 }, [printInline('i')])];
  expect(listDiagnoses(loopMissingIteration, items)).toEqual([
    '1: 9 6 is what you get if the loop stops before `i = 3`. `range(9, 2, -3)` includes 3.',
  ]);
});

it('explains a while loop', () => {
  const items = [
    declareVariable('x', 1),
    createWhileLoop('x <= 8', [assignValue('x', '*=', 2)]),
    printValues('x'),
  ];
  expect(listDiagnoses(loopMissingIteration, items)).toEqual([
    '2: 8 is what you get if the loop skips its last step. `8 <= 8` is still true, so the loop runs once more.',
  ]);
});
