import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RESULT_TYPES } from '../task';
import { isAnswerCorrect } from './answerMatching';
import cases from './answerMatchingCases.json';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe('isAnswerCorrect', () => {
  it.each(cases)('returns $correct for $description', ({ given, correct, ...task }) => {
    expect(isAnswerCorrect(task, given)).toBe(correct);
  });

  it('ignores a zero-width space', () => {
    expect(isAnswerCorrect({ expected: '7', resultType: 'integer' }, '7\u200b')).toBe(true);
  });

  it.each(['-', '.', ',', '+.'])('does not read "%s" as zero', given => {
    expect(isAnswerCorrect({ expected: '0', resultType: 'real' }, given)).toBe(false);
  });

  it('accepts any expected answer as given', () => {
    const property = fc.property(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...RESULT_TYPES),
      (expected, resultType) => isAnswerCorrect({ expected, resultType }, expected)
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('accepts any whitespace between and around values', () => {
    const whitespace = fc.string({
      unit: fc.constantFrom(' ', '\n', '\t', '\u00a0'),
      minLength: 1,
    });
    const property = fc.property(fc.array(fc.integer()), whitespace, (values, separator) =>
      isAnswerCorrect(
        { expected: values.join(' '), resultType: 'integer' },
        ['', ...values, ''].join(separator)
      )
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('rejects any other integer, however large', () => {
    const property = fc.property(
      fc.bigInt(),
      fc.constantFrom(...RESULT_TYPES),
      (value, resultType) =>
        !isAnswerCorrect({ expected: String(value), resultType }, String(value + 1n))
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
