import { listPrintedValues } from '../questions/printedValues';
import { drawInteger, drawItem, type Random } from './random';
import type { TaskInstance } from './taskInstance';
import { splitAnswer } from './taskLimits';

/** Returns `values` with a plausible error at `index`. */
export type Mutator = (values: string[], index: number) => string[];

/** From this many values an answer is a sequence, in which an error carries forward. */
const MIN_SEQUENCE_LENGTH = 4;
const MIN_SPREAD = 4;
const MAX_SPREAD = 20;
const RELATIVE_SPREAD = 0.25;

/** Returns the sets of words that can replace each other: the strings, and the two Booleans. */
function listWordSets({ program, semantics }: TaskInstance): string[][] {
  const printedValues = listPrintedValues(program);
  const strings = printedValues.flatMap(({ expression }) =>
    expression.kind === 'literal' && typeof expression.value === 'string'
      ? splitAnswer(expression.value)
      : []
  );
  const printsBoolean = printedValues.some(({ type }) => type === 'boolean');
  return [strings, printsBoolean ? [true, false].map(semantics.formatBoolean) : []];
}

/** Returns whether `values` all come from one array, so that any other number would stand out. */
function isRearrangement(values: string[], { program }: TaskInstance): boolean {
  return program.main.body.some(
    statement =>
      statement.kind === 'array-declaration' &&
      values.every(value => statement.cells?.includes(Number(value)))
  );
}

/** Returns the limits that the question or the expected `numbers` set on a plausible value. */
function getPlausibleRange(
  numbers: number[],
  { question }: TaskInstance
): { min: number; max: number } {
  return {
    min: numbers.some(number => number < 0) ? -Infinity : 0,
    max: question.kind === 'matching-input-count' ? question.inputs.length : Infinity,
  };
}

function drawOffset(random: Random, value: number): number {
  const spread = Math.round(Math.abs(value) * RELATIVE_SPREAD);
  return (
    drawItem(random, [-1, 1]) *
    drawInteger(random, 1, Math.min(Math.max(spread, MIN_SPREAD), MAX_SPREAD))
  );
}

function createReorderingMutator(random: Random): Mutator {
  return values => {
    const mutated = [...values];
    const movedValues = mutated.splice(drawInteger(random, 0, values.length - 1), 1);
    mutated.splice(drawInteger(random, 0, mutated.length), 0, ...movedValues);
    return mutated;
  };
}

export function createMutator(instance: TaskInstance, random: Random): Mutator {
  const expectedValues = splitAnswer(instance.expected);
  const isSequence = expectedValues.length >= MIN_SEQUENCE_LENGTH;
  if (isSequence && isRearrangement(expectedValues, instance)) {
    return createReorderingMutator(random);
  }
  const wordSets = listWordSets(instance);
  const { min, max } = getPlausibleRange(expectedValues.map(Number), instance);

  function shiftValue(value: string, offset: number): string {
    const shifted = Number(value) + offset;
    const isPlausible = shifted >= min && shifted <= max && !wordSets.flat().includes(value);
    return isPlausible ? shifted.toFixed(value.split('.')[1]?.length ?? 0) : value;
  }

  return (values, index) => {
    const target = values[index] ?? '';
    const words = wordSets.find(wordSet => wordSet.includes(target));
    if (words !== undefined) {
      return values.map((value, valueIndex) =>
        valueIndex === index ? drawItem(random, words) : value
      );
    }
    const offset = drawOffset(random, Number(target) || 0);
    return values.map((value, valueIndex) =>
      valueIndex === index || (isSequence && valueIndex > index) ? shiftValue(value, offset) : value
    );
  };
}
