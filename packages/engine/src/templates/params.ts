import { splitRows } from '../evaluator/values';
import type { TaskParams } from '../task';

/** Both ends are inclusive. */
interface IntegerRange {
  min: number;
  max: number;
}

interface ArraySpec extends IntegerRange {
  length: number | IntegerRange;
  isDistinct?: boolean;
}

interface MatrixSpec extends IntegerRange {
  rowCount: number;
  columnCount: number;
  isDistinct?: boolean;
}

type ParamSpec = IntegerRange | ArraySpec | MatrixSpec | { choices: readonly unknown[] };

/** A template's parameters as its author declares them. */
export type ParamSpecs = Record<string, ParamSpec>;

type NumericValue<Spec> = Spec extends MatrixSpec ? number[][] : ArrayOrNumber<Spec>;
type ArrayOrNumber<Spec> = Spec extends ArraySpec ? number[] : number;

/** A template's parameters as its callbacks receive them. */
export type ParamValues<Specs extends ParamSpecs> = {
  [Name in keyof Specs]: Specs[Name] extends { choices: readonly (infer Choice)[] }
    ? Choice
    : NumericValue<Specs[Name]>;
};

/** A parameter as it is drawn and stored: a choice is an index, and a matrix is a flat array. */
export interface ParamSchema extends IntegerRange {
  name: string;
  /** Present for an array. */
  length?: IntegerRange;
  isDistinct?: boolean;
}

function getLengthRange(spec: ArraySpec | MatrixSpec): IntegerRange {
  const length = 'rowCount' in spec ? spec.rowCount * spec.columnCount : spec.length;
  return typeof length === 'number' ? { min: length, max: length } : length;
}

export function createParamSchema(name: string, spec: ParamSpec): ParamSchema {
  if ('choices' in spec) {
    return { name, min: 0, max: spec.choices.length - 1 };
  }
  const { min, max } = spec;
  if ('rowCount' in spec || 'length' in spec) {
    return { name, min, max, length: getLengthRange(spec), isDistinct: spec.isDistinct };
  }
  return { name, min, max };
}

function resolveParam(spec: ParamSpec, stored: TaskParams[string] | undefined): unknown {
  if ('choices' in spec) {
    return spec.choices[Number(stored)];
  }
  if (!Array.isArray(stored)) {
    return stored;
  }
  // The copy lets a template sort an array without changing the task's params.
  return 'rowCount' in spec ? splitRows(stored, spec.columnCount) : [...stored];
}

export function resolveParams<Specs extends ParamSpecs>(
  specs: Specs,
  params: TaskParams
): ParamValues<Specs> {
  const values: Record<string, unknown> = {};
  for (const [name, spec] of Object.entries(specs)) {
    values[name] = resolveParam(spec, params[name]);
  }
  return values as ParamValues<Specs>;
}
