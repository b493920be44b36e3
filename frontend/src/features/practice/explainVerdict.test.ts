import { expect, it } from 'vitest';

import { explainVerdict } from './explainVerdict';

const TASK = { expected: '32 2', resultType: 'integer' };

function explainWrongAnswer(given) {
  return explainVerdict(TASK, { given, correct: false, diagnosis: null });
}

it.each(['32, 2', '32;2', '[32, 2]', '“32 2”', '32 2.'])('names the punctuation in %s', given => {
  expect(explainWrongAnswer(given)).toMatch(/^Only the punctuation differs/);
});

it.each(['32, 3', '32.2'])('offers the trace for the wrong values in %s', given => {
  expect(explainWrongAnswer(given)).toMatch(/^Step through the program/);
});
