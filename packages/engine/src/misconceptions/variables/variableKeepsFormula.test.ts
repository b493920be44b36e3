import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { assignValue, declareVariable, printValues } from '../../templates/authoring';
import { variableKeepsFormula } from './variableKeepsFormula';

it('explains an operand that changes later', () => {
  const items = [
    declareVariable('a', 1),
    declareVariable('b', 'a + 1'),
    assignValue('a', '=', 5),
    printValues('b'),
  ];
  expect(listDiagnoses(variableKeepsFormula, items)).toEqual([
    '2: 6 is what you get if `b` is updated whenever `a + 1` changes. But `b = a + 1` stores only the value 2, so changing `a` later does not change `b`.',
  ]);
});

it('drops the formula when its variable is assigned again', () => {
  const items = [
    declareVariable('a', 1),
    declareVariable('b', 'a + 1'),
    assignValue('b', '=', 3),
    assignValue('a', '=', 5),
    printValues('b'),
  ];
  expect(listDiagnoses(variableKeepsFormula, items)).toEqual([]);
});
