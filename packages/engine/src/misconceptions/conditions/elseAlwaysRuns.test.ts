import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { createBranch, createLadder, printValues } from '../../templates/authoring';
import { elseAlwaysRuns } from './elseAlwaysRuns';

it('explains the else of a true if', () => {
  const items = [createBranch('5 > 3', [printValues('"A"')], [printValues('"B"')])];
  expect(listDiagnoses(elseAlwaysRuns, items)).toEqual([
    '1: A B is what you get if the `else` part always runs. But `5 > 3` is true, so the `else` part below it is skipped.',
  ]);
});

it('cites the true arm of a ladder', () => {
  const items = [
    createLadder(
      [
        ['5 > 7', [printValues('"A"')]],
        ['5 > 3', [printValues('"B"')]],
      ],
      [printValues('"C"')]
    ),
  ];
  expect(listDiagnoses(elseAlwaysRuns, items)).toEqual([expect.stringMatching(/^3: B C is/)]);
});

it('yields nothing for a false if', () => {
  const items = [createBranch('5 < 3', [printValues('"A"')], [printValues('"B"')])];
  expect(listDiagnoses(elseAlwaysRuns, items)).toEqual([]);
});
