import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  assignValue,
  breakLoop,
  continueLoop,
  createBranch,
  createForLoop,
  createWhileLoop,
  declareVariable,
  printValues,
} from '../../templates/authoring';
import { breakAsContinue } from './breakAsContinue';

function buildLoop(jump) {
  return [
    createForLoop({ counter: 'i', start: 1, last: 4 }, [
      createBranch('i == 3', [jump]),
      printValues('i'),
    ]),
  ];
}

it('explains break', () => {
  expect(listDiagnoses(breakAsContinue, buildLoop(breakLoop()))).toEqual([
    '3: 1 2 4 is what you get if `break` is read as `continue`. When `3 == 3` is true, `break` ends the whole loop, not just that step.',
  ]);
});

it('explains continue', () => {
  expect(listDiagnoses(breakAsContinue, buildLoop(continueLoop()))).toEqual([
    '3: 1 2 is what you get if `continue` is read as `break`. When `3 == 3` is true, `continue` skips the rest of that step, but the loop goes on.',
  ]);
});

it('yields nothing when the misreading loops for ever', () => {
  const items = [
    declareVariable('i', 1),
    createWhileLoop('i < 5', [createBranch('i == 3', [breakLoop()]), assignValue('i', '+=', 1)]),
    printValues('i'),
  ];
  expect(listDiagnoses(breakAsContinue, items)).toEqual([]);
});
