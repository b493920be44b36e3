import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  declareVariable,
  defineFunction,
  printValues,
  returnValue,
} from '../../templates/authoring';
import { andAsOr } from './andAsOr';

it('explains a conjunction', () => {
  const items = [
    declareVariable('p', 'true'),
    declareVariable('q', 'false'),
    printValues('p && q'),
  ];
  expect(listDiagnoses(andAsOr, items)).toEqual([
    '3: True is what you get if `and` is read as `or` in `p and q`. But `and` needs both sides to be true, but `q` is false.',
  ]);
});

it('explains a disjunction', () => {
  const items = [declareVariable('x', 5), printValues('x < 2 || x > 4')];
  expect(listDiagnoses(andAsOr, items, 'java')).toEqual([
    '2: false is what you get if `||` is read as `&&` in `x < 2 || x > 4`. But `||` needs only one true side, and `5 > 4` is true.',
  ]);
});

it('names the call that short-circuit evaluation skips', () => {
  const items = [defineFunction('f', ['n'], [returnValue('n > 0')]), printValues('f(1) || f(0)')];
  expect(listDiagnoses(andAsOr, items)).toEqual([
    expect.stringContaining('`f(1)` is true, so `f(0)` is not called.'),
  ]);
});

it('yields nothing when both operands are false', () => {
  const items = [printValues('1 > 2 && 1 > 3')];
  expect(listDiagnoses(andAsOr, items)).toEqual([]);
});
