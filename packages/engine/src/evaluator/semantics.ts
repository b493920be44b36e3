import type { Parameter } from '../program/tree';
import type { Lang } from '../task';

/** Everything that the evaluator does differently by language. A misconception can override it. */
export interface Semantics {
  calculateQuotient: (dividend: number, divisor: number) => number;
  calculateRemainder: (dividend: number, divisor: number) => number;
  formatBoolean: (value: boolean) => string;
  formatReal: (value: number) => string;
  isArrayCopied: (parameter: Parameter) => boolean;
  /** Whether a call copies each scalar parameter back to the variable or element passed to it. */
  copiesScalarsBack: boolean;
  /** Whether a `for` counter also takes the value that fails the loop's test. */
  assignsCounterPastBound: boolean;
  /** Whether a real that is not exact in two decimals stops the run. */
  requiresExactReals: boolean;
}

type Division = Pick<Semantics, 'calculateQuotient' | 'calculateRemainder'>;

export const FLOORED_DIVISION: Division = {
  calculateQuotient: (dividend, divisor) => Math.floor(dividend / divisor),
  calculateRemainder: (dividend, divisor) => dividend - divisor * Math.floor(dividend / divisor),
};

export const TRUNCATED_DIVISION: Division = {
  calculateQuotient: (dividend, divisor) => Math.trunc(dividend / divisor),
  calculateRemainder: (dividend, divisor) => dividend % divisor,
};

/** Returns "5.0" for 5 and "2.25" for 2.25. */
export function formatWithFraction(value: number): string {
  return Number.isInteger(value) ? value.toFixed(1) : String(value);
}

export const SEMANTICS: Record<Lang, Semantics> = {
  py: {
    ...FLOORED_DIVISION,
    formatBoolean: value => (value ? 'True' : 'False'),
    formatReal: formatWithFraction,
    isArrayCopied: () => false,
    copiesScalarsBack: false,
    assignsCounterPastBound: false,
    requiresExactReals: true,
  },
  cpp: {
    ...TRUNCATED_DIVISION,
    formatBoolean: value => (value ? '1' : '0'),
    formatReal: String,
    isArrayCopied: () => false,
    copiesScalarsBack: false,
    assignsCounterPastBound: true,
    requiresExactReals: true,
  },
  java: {
    ...TRUNCATED_DIVISION,
    formatBoolean: String,
    formatReal: formatWithFraction,
    isArrayCopied: () => false,
    copiesScalarsBack: false,
    assignsCounterPastBound: true,
    requiresExactReals: true,
  },
  pas: {
    ...TRUNCATED_DIVISION,
    formatBoolean: value => (value ? 'TRUE' : 'FALSE'),
    formatReal: value => value.toFixed(2),
    isArrayCopied: parameter => !parameter.isVar,
    copiesScalarsBack: false,
    assignsCounterPastBound: false,
    requiresExactReals: true,
  },
};
