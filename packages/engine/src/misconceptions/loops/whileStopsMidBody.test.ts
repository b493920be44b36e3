import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import {
  assignValue,
  createWhileLoop,
  declareVariable,
  printValues,
} from '../../templates/authoring';
import { whileStopsMidBody } from './whileStopsMidBody';

it('explains an update before the end of the body', () => {
  const items = [
    declareVariable('i', 0),
    createWhileLoop('i < 3', [assignValue('i', '+=', 1), printValues('i')]),
  ];
  expect(listDiagnoses(whileStopsMidBody, items)).toEqual([
    '2: 1 2 is what you get if the loop stops in mid-step, the moment `i < 3` turns false. The condition is tested only between steps, so the whole step runs before `3 < 3` ends the loop.',
  ]);
});

it('yields nothing when the update ends the body', () => {
  const items = [
    declareVariable('i', 0),
    createWhileLoop('i < 3', [printValues('i'), assignValue('i', '+=', 1)]),
  ];
  expect(listDiagnoses(whileStopsMidBody, items)).toEqual([]);
});
