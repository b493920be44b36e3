import { expect, it } from 'vitest';

import { explainVerdict } from './explainVerdict';

const TASK = { expected: '32 2', resultType: 'integer' };

function explainWrongAnswer(given, task = TASK) {
  return explainVerdict(task, { given, correct: false, diagnosis: null });
}

it.each(['32, 2', '32;2', '[32, 2]', '“32 2”', '32 2.'])('names the punctuation in %s', given => {
  expect(explainWrongAnswer(given)).toMatch(/^Only the punctuation differs/);
});

it('names the letter case when it is the only difference', () => {
  const task = { expected: '9 True', resultType: 'text' };

  expect(explainWrongAnswer('9 true', task)).toMatch(/^Only the capital letters differ/);
});

it.each(['32, 3', '32.2'])('offers the trace for the wrong values in %s', given => {
  expect(explainWrongAnswer(given)).toMatch(/^Step through the program/);
});
