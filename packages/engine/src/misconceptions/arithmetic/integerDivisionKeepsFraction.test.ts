import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  assignValue,
  createWhileLoop,
  declareVariable,
  printValues,
} from '../../templates/authoring';
import { integerDivisionKeepsFraction } from './integerDivisionKeepsFraction';

it.each([
  ['py', '`//` keeps the fraction. It always gives a whole number: `7 // 2` is 3.'],
  [
    'java',
    '`/` between two integers keeps the fraction. It always gives a whole number: `7 / 2` is 3.',
  ],
])('explains the fraction in %s', (lang, text) => {
  expect(listDiagnoses(integerDivisionKeepsFraction, [printValues('7 // 2')], lang)).toEqual([
    `1: 3.5 is what you get if ${text}`,
  ]);
});

it('yields nothing for an exact division', () => {
  expect(listDiagnoses(integerDivisionKeepsFraction, [printValues('8 // 2')])).toEqual([]);
});

it('yields nothing when the misreading loops for ever', () => {
  const items = [
    declareVariable('n', 7),
    createWhileLoop('n > 0', [assignValue('n', '//=', 2)]),
    printValues('n'),
  ];
  expect(listDiagnoses(integerDivisionKeepsFraction, items)).toEqual([]);
});
