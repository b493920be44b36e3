import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { declareVariable, printValues } from '../../templates/authoring';
import { operatorsLeftToRight } from './operatorsLeftToRight';

it('explains a sum with a product', () => {
  expect(listDiagnoses(operatorsLeftToRight, [printValues('2 + 3 * 4')])).toEqual([
    '1: 20 is what you get if `2 + 3 * 4` is worked out from left to right. But `3 * 4` comes first, before the `+`.',
  ]);
});

it('cites the first expression whose value changes', () => {
  const items = [declareVariable('x', '0 + 1 * 2'), printValues('x + 3 * 4')];
  expect(listDiagnoses(operatorsLeftToRight, items)).toEqual([
    '2: 20 is what you get if `x + 3 * 4` is worked out from left to right. But `3 * 4` comes first, before the `+`.',
  ]);
});

it('respects parentheses', () => {
  expect(listDiagnoses(operatorsLeftToRight, [printValues('30 - (2 + 3 * 4)')])).toEqual([
    expect.stringMatching(/^1: 10 is/),
  ]);
});
