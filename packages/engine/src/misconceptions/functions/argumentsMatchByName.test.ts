import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  declareVariable,
  defineFunction,
  printValues,
  returnValue,
} from '../../templates/authoring';
import { argumentsMatchByName } from './argumentsMatchByName';

function buildDifference(call) {
  return [
    defineFunction('f', ['a', 'b'], [returnValue('a - b')]),
    declareVariable('a', 5),
    declareVariable('b', 2),
    printValues(call),
  ];
}

it('explains arguments in another order than their names', () => {
  expect(listDiagnoses(argumentsMatchByName, buildDifference('f(b, a)'))).toEqual([
    '6: 3 is what you get if the arguments of `f(b, a)` are matched by name. They are matched in order, so inside `f`, `a` is 2 and `b` is 5.',
  ]);
});

it('yields nothing for arguments in the order of their names', () => {
  expect(listDiagnoses(argumentsMatchByName, buildDifference('f(a, b)'))).toEqual([]);
});
