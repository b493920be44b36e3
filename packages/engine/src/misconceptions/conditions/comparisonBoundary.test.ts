import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { declareVariable, printValues } from '../../templates/authoring';
import { comparisonBoundary } from './comparisonBoundary';

it('explains a strict comparison', () => {
  const items = [printValues('3 < 3')];
  expect(listDiagnoses(comparisonBoundary, items)).toEqual([
    '1: True is what you get if `3 < 3` is read as `3 <= 3`. But `<` does not accept equal values, so `3 < 3` is false.',
  ]);
});

it('explains an inclusive comparison', () => {
  const items = [declareVariable('x', 3), printValues('x >= 3')];
  expect(listDiagnoses(comparisonBoundary, items)).toEqual([
    '2: False is what you get if `x >= 3` is read as `x > 3`. But `>=` also accepts equal values, so `3 >= 3` is true.',
  ]);
});

it('misreads each comparison alone, then both', () => {
  const items = [printValues('3 < 3'), printValues('4 > 4')];
  expect(listDiagnoses(comparisonBoundary, items)).toEqual([
    expect.stringMatching(/^1: True False is/),
    expect.stringMatching(/^2: False True is/),
    expect.stringMatching(/^1: True True is .*, and the same elsewhere\./),
  ]);
});

it('misreads equal comparisons together', () => {
  const items = [printValues('3 < 3'), printValues('!(3 < 3)')];
  expect(listDiagnoses(comparisonBoundary, items)).toEqual([
    expect.stringMatching(/^1: True False is/),
  ]);
});

it('yields nothing for unequal operands', () => {
  const items = [printValues('2 < 3')];
  expect(listDiagnoses(comparisonBoundary, items)).toEqual([]);
});
