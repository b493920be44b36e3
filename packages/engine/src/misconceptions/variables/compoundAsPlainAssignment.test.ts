import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { assignValue, declareVariable, printValues } from '../../templates/authoring';
import { compoundAsPlainAssignment } from './compoundAsPlainAssignment';

function buildAddition(addend) {
  return [declareVariable('s', 10), assignValue('s', '+=', addend), printValues('s')];
}

it('explains +=', () => {
  expect(listDiagnoses(compoundAsPlainAssignment, buildAddition(3))).toEqual([
    '2: 3 is what you get if `s += 3` is read as `s = 3`. But `+=` adds to the old value: `10 + 3` is 13.',
  ]);
});

it('yields nothing in Pascal, which has no +=', () => {
  expect(listDiagnoses(compoundAsPlainAssignment, buildAddition(3), 'pas')).toEqual([]);
});

it('yields nothing for an addition printed as s++', () => {
  expect(listDiagnoses(compoundAsPlainAssignment, buildAddition(1), 'java')).toEqual([]);
});
