/** Smaller magnitudes count as this one, since no ratio between small numbers stands out. */
const MIN_MAGNITUDE = 10;
const MAX_OPTION_RATIO = 8;
const MAX_SAME_SHAPE_RATIO = 2;
const MAX_FRACTIONAL_VALUE_COUNT = 2;

function getMagnitude(values: string[]): number {
  return Math.max(MIN_MAGNITUDE, ...values.map(value => Math.abs(Number(value)) || 0));
}

function hasFraction(values: string[]): boolean {
  return values.some(value => value.includes('.'));
}

function countDuplicates(values: string[]): number {
  return values.length - new Set(values).size;
}

/**
 * Returns false for `values` that a learner can rule out without tracing: far too large, full of
 * duplicates, or a long sequence of fractions.
 */
export function isPlausibleOption(values: string[], expectedValues: string[]): boolean {
  const addsFractions = hasFraction(values) && !hasFraction(expectedValues);
  return (
    getMagnitude(values) <= MAX_OPTION_RATIO * getMagnitude(expectedValues) &&
    countDuplicates(values) <= countDuplicates(expectedValues) + 1 &&
    (!addsFractions || values.length <= MAX_FRACTIONAL_VALUE_COUNT)
  );
}

/** Returns whether `values` resemble `expectedValues` in count, number format and magnitude. */
export function hasSameShape(values: string[], expectedValues: string[]): boolean {
  const ratio = getMagnitude(values) / getMagnitude(expectedValues);
  return (
    values.length === expectedValues.length &&
    hasFraction(values) === hasFraction(expectedValues) &&
    Math.max(ratio, 1 / ratio) <= MAX_SAME_SHAPE_RATIO
  );
}
