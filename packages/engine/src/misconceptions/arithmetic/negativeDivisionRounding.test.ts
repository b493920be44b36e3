import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { printValues } from '../../templates/authoring';
import { negativeDivisionRounding } from './negativeDivisionRounding';

it.each([
  [
    'py',
    '-7 // 2',
    '1: -3 is what you get if a negative quotient is rounded toward zero. Python rounds down: `-7 // 2` is -4, not -3.',
  ],
  [
    'cpp',
    '-7 % 2',
    '1: 1 is what you get if a remainder has the sign of the second number. In C++ it has the sign of the first: `-7 % 2` is -1, not 1.',
  ],
])('in %s, explains %s', (lang, source, expected) => {
  expect(listDiagnoses(negativeDivisionRounding, [printValues(source)], lang)).toEqual([expected]);
});

it('yields nothing for positive operands', () => {
  expect(listDiagnoses(negativeDivisionRounding, [printValues('7 // 2')])).toEqual([]);
});
