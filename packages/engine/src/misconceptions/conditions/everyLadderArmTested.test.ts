import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { createLadder, printValues } from '../../templates/authoring';
import { everyLadderArmTested } from './everyLadderArmTested';

it.each([
  ['py', 'elif'],
  ['cpp', 'else if'],
])('explains two true arms in %s', (lang, keyword) => {
  const items = [
    createLadder([
      ['5 > 3', [printValues('"A"')]],
      ['5 > 1', [printValues('"B"')]],
    ]),
  ];
  expect(listDiagnoses(everyLadderArmTested, items, lang)).toEqual([
    `1: A B is what you get if \`${keyword}\` is read as a separate \`if\`. Only the first true branch runs: \`5 > 3\` is true, so the branches after it are skipped.`,
  ]);
});

it('yields nothing when only the last arm is true', () => {
  const items = [
    createLadder([
      ['5 > 7', [printValues('"A"')]],
      ['5 > 1', [printValues('"B"')]],
    ]),
  ];
  expect(listDiagnoses(everyLadderArmTested, items)).toEqual([]);
});
