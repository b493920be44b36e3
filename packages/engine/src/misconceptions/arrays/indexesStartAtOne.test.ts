import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  allocateArray,
  assignValue,
  createBranch,
  createForLoop,
  declareArray,
  declareMatrix,
  declareVariable,
  printArray,
  printValues,
} from '../../templates/authoring';
import { indexesStartAtOne } from './indexesStartAtOne';

it('explains an element of an array', () => {
  const items = [declareArray('a', [4, 7, 9]), printValues('a[1]')];
  expect(listDiagnoses(indexesStartAtOne, items)).toEqual([
    '2: 4 is what you get if indexes start at 1. They start at 0, so `a[1]` is the 2nd element, 7.',
  ]);
});

it('explains an element of a matrix', () => {
  const items = [
    declareMatrix('a', [
      [1, 2, 3],
      [4, 5, 6],
    ]),
    printValues('a[1][2]'),
  ];
  expect(listDiagnoses(indexesStartAtOne, items)).toEqual([
    expect.stringMatching(
      /: 2 is .* `a\[1]\[2]` is in the 2nd row and the 3rd column, and holds 6\.$/
    ),
  ]);
});

it('misreads only the output after a loop from index 0', () => {
  const items = [
    allocateArray('a', 3),
    createForLoop({ counter: 'i', start: 0, end: 3 }, [assignValue('a[i]', '=', 'i * 5')]),
    printValues('a[2]'),
  ];
  expect(listDiagnoses(indexesStartAtOne, items)).toEqual([
    '4: 5 is what you get if indexes start at 1 on line 4. They start at 0, so `a[2]` is the 3rd element, 10.',
  ]);
});

it('explains the index that a search prints', () => {
  const items = [
    declareArray('a', [4, 7, 9]),
    declareVariable('k', 0),
    createForLoop({ counter: 'i', start: 0, end: 3 }, [
      createBranch('a[i] == 7', [assignValue('k', '=', 'i')]),
    ]),
    printValues('k'),
  ];
  expect(listDiagnoses(indexesStartAtOne, items)).toEqual([
    '6: 2 is what you get if indexes start at 1. They start at 0, so `k` is 1, not 2.',
  ]);
});

it('yields nothing when the misreading indexes out of bounds', () => {
  const items = [declareArray('a', [4, 7, 9]), printArray('a')];
  expect(listDiagnoses(indexesStartAtOne, items)).toEqual([]);
});
