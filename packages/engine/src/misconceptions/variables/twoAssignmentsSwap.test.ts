import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { assignValue, declareVariable, printValues, swapValues } from '../../templates/authoring';
import { twoAssignmentsSwap } from './twoAssignmentsSwap';

it('explains two mirrored assignments', () => {
  const items = [
    declareVariable('a', 1),
    declareVariable('b', 2),
    assignValue('a', '=', 'b'),
    assignValue('b', '=', 'a'),
    printValues('a', 'b'),
  ];
  expect(listDiagnoses(twoAssignmentsSwap, items)).toEqual([
    '3: 2 1 is what you get if `a = b` and `b = a` swap the two values. The first one overwrites the old value of `a`, so both end up as 2.',
  ]);
});

it('yields nothing for a swap through a temporary', () => {
  const items = [
    declareVariable('a', 1),
    declareVariable('b', 2),
    ...swapValues('a', 'b'),
    printValues('a', 'b'),
  ];
  expect(listDiagnoses(twoAssignmentsSwap, items)).toEqual([]);
});
