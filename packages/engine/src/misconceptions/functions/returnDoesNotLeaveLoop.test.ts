import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  createBranch,
  createForLoop,
  defineFunction,
  printValues,
  returnValue,
} from '../../templates/authoring';
import { returnDoesNotLeaveLoop } from './returnDoesNotLeaveLoop';

function buildSearch(limit) {
  return [
    defineFunction(
      'f',
      ['x'],
      [
        createForLoop({ counter: 'i', start: 1, last: 5, step: 2 }, [
          createBranch('i > x', [returnValue('i')]),
        ]),
        returnValue(0),
      ]
    ),
    printValues(`f(${limit})`),
  ];
}

it('explains a search with several matches', () => {
  expect(listDiagnoses(returnDoesNotLeaveLoop, buildSearch(2))).toEqual([
    '4: 5 is what you get if the loop goes on after `return i` and the last match counts. That line leaves `f` at the first match, here with the result 3.',
  ]);
});

it('quotes exit in Pascal', () => {
  expect(listDiagnoses(returnDoesNotLeaveLoop, buildSearch(2), 'pas')).toEqual([
    expect.stringMatching(/after `exit\(i\)`/),
  ]);
});

it('yields nothing for a search without a match', () => {
  expect(listDiagnoses(returnDoesNotLeaveLoop, buildSearch(9))).toEqual([]);
});
