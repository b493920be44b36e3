import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { createBranch, defineFunction, printValues, returnValue } from '../../templates/authoring';
import { baseCaseIsWholeResult } from './baseCaseIsWholeResult';

it('explains a factorial', () => {
  const items = [
    defineFunction(
      'f',
      ['n'],
      [createBranch('n == 1', [returnValue(1)]), returnValue('n * f(n - 1)')]
    ),
    printValues('f(4)'),
  ];
  expect(listDiagnoses(baseCaseIsWholeResult, items)).toEqual([
    '4: 1 is what you get if the first value to be returned is the final result. The earlier calls are still waiting to finish their own calculations, starting with `2 * 1`.',
  ]);
});

it('yields nothing for a call that is not recursive', () => {
  const items = [
    defineFunction('f', ['n'], [returnValue('n + 2')]),
    defineFunction('g', ['n'], [returnValue('n * f(n)')]),
    printValues('g(4)'),
  ];
  expect(listDiagnoses(baseCaseIsWholeResult, items)).toEqual([]);
});
