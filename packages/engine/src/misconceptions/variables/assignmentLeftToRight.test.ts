import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  assignValue,
  createForLoop,
  declareVariable,
  printValues,
} from '../../templates/authoring';
import { assignmentLeftToRight } from './assignmentLeftToRight';

it('explains a reversed copy', () => {
  const items = [
    declareVariable('a', 1),
    declareVariable('b', 2),
    assignValue('a', '=', 'b'),
    printValues('a', 'b'),
  ];
  expect(listDiagnoses(assignmentLeftToRight, items)).toEqual([
    '3: 1 1 is what you get if `a = b` copies `a` into `b`. An assignment copies from right to left, so here `a` becomes 2.',
  ]);
});

it('does not assign a for counter', () => {
  const items = [
    declareVariable('k', 0),
    createForLoop({ counter: 'i', start: 1, end: 3 }, [assignValue('k', '=', 'i')]),
    printValues('k'),
  ];
  expect(listDiagnoses(assignmentLeftToRight, items)).toEqual([]);
});
