import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  callProcedure,
  createBranch,
  defineFunction,
  printValues,
} from '../../templates/authoring';
import { codeAfterCallRunsFirst } from './codeAfterCallRunsFirst';

function buildCountdown(body) {
  return [defineFunction('f', ['n'], [createBranch('n > 0', body)]), callProcedure('f(3)')];
}

it('explains an output statement after the call', () => {
  expect(
    listDiagnoses(
      codeAfterCallRunsFirst,
      buildCountdown([callProcedure('f(n - 1)'), printValues('n')])
    )
  ).toEqual([
    '4: 3 2 1 is what you get if `print(n)` runs before the call above it. It waits until that call has completely finished, so the first value it prints is 1.',
  ]);
});

it('yields nothing for an output statement before the call', () => {
  expect(
    listDiagnoses(
      codeAfterCallRunsFirst,
      buildCountdown([printValues('n'), callProcedure('f(n - 1)')])
    )
  ).toEqual([]);
});
