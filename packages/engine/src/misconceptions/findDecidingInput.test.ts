import { expect, it } from 'vitest';
import { listDiagnoses } from '../../test/listDiagnoses';
import { createBranch, printValues, readInput } from '../templates/authoring';
import { comparisonBoundary } from './conditions/comparisonBoundary';

const THRESHOLD_TEST = [
  readInput('x'),
  createBranch('x > 5', [printValues('"YES"')], [printValues('"NO"')]),
];

it.each([
  { kind: 'smallest-input', min: 1, max: 9, output: 'YES' },
  { kind: 'matching-input-count', inputs: [[9], [5], [1]], output: 'YES' },
])('names the input that changes the answer to $kind', question => {
  expect(listDiagnoses(comparisonBoundary, THRESHOLD_TEST, 'py', question)).toEqual([
    expect.stringContaining('(try the input `x = 5`)'),
  ]);
});
