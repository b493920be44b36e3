import { expect, it } from 'vitest';
import { buildArrayUpdate } from '../../../test/buildArrayUpdate';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { arrayArgumentCopied } from './arrayArgumentCopied';

it('explains a shared array', () => {
  expect(listDiagnoses(arrayArgumentCopied, buildArrayUpdate('b'))).toEqual([
    '2: 1 is what you get if `f` works on a copy of the list `a`. But `b` is just another name for `a`, so storing 9 in `b` changes `a`.',
  ]);
});

it('cites var in Pascal', () => {
  expect(listDiagnoses(arrayArgumentCopied, buildArrayUpdate('var b'), 'pas')).toEqual([
    expect.stringMatching(/: 1 is .* Because of `var`, `b` is/),
  ]);
});

it('yields nothing in Pascal without var, where the array is copied', () => {
  expect(listDiagnoses(arrayArgumentCopied, buildArrayUpdate('b'), 'pas')).toEqual([]);
});
