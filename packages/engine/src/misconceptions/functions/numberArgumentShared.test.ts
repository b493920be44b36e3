import { expect, it } from 'vitest';
import { buildArrayUpdate } from '../../../test/buildArrayUpdate';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  assignValue,
  callProcedure,
  declareArray,
  declareVariable,
  defineFunction,
  printValues,
} from '../../templates/authoring';
import { numberArgumentShared } from './numberArgumentShared';

it('explains a variable argument', () => {
  const items = [
    defineFunction('f', ['n'], [assignValue('n', '+=', 1)]),
    declareVariable('x', 1),
    callProcedure('f(x)'),
    printValues('x'),
  ];
  expect(listDiagnoses(numberArgumentShared, items)).toEqual([
    '5: 2 is what you get if changing `n` inside `f` also changes `x` outside it. But `f` gets only a copy of the number, so the call leaves `x` at 1.',
  ]);
});

it('explains an element argument', () => {
  const items = [
    defineFunction('f', ['n'], [assignValue('n', '+=', 1)]),
    declareArray('a', [4, 7]),
    callProcedure('f(a[1])'),
    printValues('a[1]'),
  ];
  expect(listDiagnoses(numberArgumentShared, items)).toEqual([
    expect.stringMatching(/^5: 8 is .* leaves `a\[1]` at 7\.$/),
  ]);
});

it('explains a Pascal array without var', () => {
  expect(listDiagnoses(numberArgumentShared, buildArrayUpdate('b'), 'pas')).toEqual([
    expect.stringMatching(/: 9 is .* Without `var`, `f` gets only a copy of the array/),
  ]);
});

it('yields nothing for a shared array', () => {
  expect(listDiagnoses(numberArgumentShared, buildArrayUpdate('b'))).toEqual([]);
});
