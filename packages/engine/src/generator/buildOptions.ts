import { normalizeAnswer } from '../grading/answerMatching';
import { findWrongAnswers } from '../misconceptions/wrongAnswers';
import { createMutator } from './nearAnswers';
import { hasSameShape, isPlausibleOption } from './optionPlausibility';
import { drawInteger, drawItem, shuffleItems, type Random } from './random';
import type { TaskInstance } from './taskInstance';
import { MAX_ANSWER_VALUE_COUNT, splitAnswer } from './taskLimits';

const OPTION_COUNT = 4;
const MUTATIONS_PER_PASS = 24;

/** Orders answers by their first differing value: numbers by size, words alphabetically. */
function isSmaller(answer: string, other: string): boolean {
  const values = splitAnswer(answer);
  const otherValues = splitAnswer(other);
  const index = otherValues.findIndex(
    (otherValue, valueIndex) => otherValue !== values[valueIndex]
  );
  const value = values[index];
  const otherValue = otherValues[index];
  if (value === undefined || otherValue === undefined) {
    return values.length < otherValues.length;
  }
  const difference = Number(value) - Number(otherValue);
  return Number.isNaN(difference) ? value < otherValue : difference < 0;
}

/** Collects distinct options, of which `smallerCount` are smaller than the expected answer. */
class OptionSet {
  readonly options: string[];
  /** Candidates that were refused only because their side of the expected answer was full. */
  readonly surplus: string[] = [];
  private readonly expected: string;
  private readonly normalizedAnswers: Set<string>;
  private readonly vacancies: { smaller: number; larger: number };

  constructor(expected: string, smallerCount: number) {
    this.expected = expected;
    this.options = [expected];
    // The real matcher equates the most spellings, so these are distinct under every matcher.
    this.normalizedAnswers = new Set([normalizeAnswer(expected, 'real')]);
    this.vacancies = { smaller: smallerCount, larger: OPTION_COUNT - 1 - smallerCount };
  }

  get isFull(): boolean {
    return this.options.length === OPTION_COUNT;
  }

  offerCandidate(values: string[]): void {
    const candidate = values.join(' ');
    const normalized = normalizeAnswer(candidate, 'real');
    if (values.length > MAX_ANSWER_VALUE_COUNT || this.normalizedAnswers.has(normalized)) {
      return;
    }
    this.normalizedAnswers.add(normalized);
    const side = isSmaller(candidate, this.expected) ? 'smaller' : 'larger';
    (this.vacancies[side] > 0 ? this.options : this.surplus).push(candidate);
    this.vacancies[side] -= 1;
  }
}

function fillWithMisconceptionAnswers(optionSet: OptionSet, instance: TaskInstance): void {
  const expectedValues = splitAnswer(instance.expected);
  for (const { answer, misreading } of findWrongAnswers(instance)) {
    const values = splitAnswer(answer);
    if (!misreading.isTypedOnly && isPlausibleOption(values, expectedValues)) {
      optionSet.offerCandidate(values);
    }
    if (optionSet.isFull) {
      return;
    }
  }
}

/**
 * Mutates any option of the expected answer's shape, and at first only at one index. Otherwise the
 * expected answer would be the option that has the most, or the least, in common with the others.
 */
function fillWithNearAnswers(optionSet: OptionSet, instance: TaskInstance, random: Random): void {
  const mutateValues = createMutator(instance, random);
  const expectedValues = splitAnswer(instance.expected);
  const lastIndex = expectedValues.length - 1;
  // The first value of a value-sequence can be read off the listing.
  const firstIndex = instance.question.kind === 'value-sequence' ? Math.min(1, lastIndex) : 0;
  let index = drawInteger(random, firstIndex, lastIndex);
  for (let attempt = 0; attempt < 2 * MUTATIONS_PER_PASS && !optionSet.isFull; attempt += 1) {
    if (attempt >= MUTATIONS_PER_PASS) {
      index = drawInteger(random, firstIndex, lastIndex);
    }
    const sources = optionSet.options
      .map(splitAnswer)
      .filter(values => hasSameShape(values, expectedValues));
    optionSet.offerCandidate(mutateValues(drawItem(random, sources), index));
  }
}

/**
 * Returns four one-line options in random order, or null if there are fewer. The expected answer's
 * rank by size is drawn first; misconception answers, then near values, fill the ranks around it.
 */
export function buildOptions(instance: TaskInstance, random: Random): string[] | null {
  const expected = splitAnswer(instance.expected).join(' ');
  const optionSet = new OptionSet(expected, drawInteger(random, 0, OPTION_COUNT - 1));
  fillWithMisconceptionAnswers(optionSet, instance);
  fillWithNearAnswers(optionSet, instance, random);
  const options = [...optionSet.options, ...optionSet.surplus].slice(0, OPTION_COUNT);
  return options.length === OPTION_COUNT ? shuffleItems(random, options) : null;
}
