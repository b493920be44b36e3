import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { printValues } from '../../templates/authoring';
import { negativeDivisionRounding } from './negativeDivisionRounding';

it.each([
  [
    'py',
    '-7 // 2',
    '1: -3 is what you get if `-7 // 2` is rounded toward zero. Python rounds it down, to -4.',
  ],
  [
    'cpp',
    '-7 % 2',
    '1: 1 is what you get if `-7 % 2` is 1. In C++ a remainder has the sign of the first number, so it is -1.',
  ],
])('in %s, explains %s', (lang, source, expected) => {
  expect(listDiagnoses(negativeDivisionRounding, [printValues(source)], lang)).toEqual([expected]);
});

it('yields nothing for positive operands', () => {
  expect(listDiagnoses(negativeDivisionRounding, [printValues('7 // 2')])).toEqual([]);
});
