import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { declareMatrix, printValues } from '../../templates/authoring';
import { columnFirst } from './columnFirst';

it('explains an element off the diagonal', () => {
  const items = [
    declareMatrix('a', [
      [1, 2],
      [3, 4],
    ]),
    printValues('a[0][1]'),
  ];
  expect(listDiagnoses(columnFirst, items)).toEqual([
    '3: 3 is what you get if the first index picks the column. The row comes first: `a[0][1]` is in row 0, column 1, and holds 2.',
  ]);
});

it('yields nothing when the misreading indexes out of bounds', () => {
  const items = [
    declareMatrix('a', [
      [1, 2, 3],
      [4, 5, 6],
    ]),
    printValues('a[0][2]'),
  ];
  expect(listDiagnoses(columnFirst, items)).toEqual([]);
});
