import { expect, it } from 'vitest';
import { hasSameShape, isPlausibleOption } from './optionPlausibility';
import { splitAnswer } from './taskLimits';

it.each([
  ['1', '120', true],
  ['3.5', '3', true],
  ['2 2', '2 1', true],
  ['1196', '57', false],
  ['6 8 8 8', '6 8 16 26', false],
  ['37 12.33 4.11', '37 12 4', false],
])('isPlausibleOption of "%s" for the answer "%s" is %s', (candidate, answer, expected) => {
  expect(isPlausibleOption(splitAnswer(candidate), splitAnswer(answer))).toBe(expected);
});

it.each([
  ['24', '20', true],
  ['NO', 'YES', true],
  ['20.17', '20', false],
  ['239', '54', false],
  ['14 16', '14 7 9 16', false],
])('hasSameShape of "%s" and the answer "%s" is %s', (candidate, answer, expected) => {
  expect(hasSameShape(splitAnswer(candidate), splitAnswer(answer))).toBe(expected);
});
