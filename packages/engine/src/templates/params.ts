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

export function createParamSchema(name: string, spec: ParamSpec): ParamSchema {
  if ('choices' in spec) {
    return { name, min: 0, max: spec.choices.length - 1 };
  }
  if ('rowCount' in spec) {
    const { rowCount, columnCount, ...cellSpec } = spec;
    return createParamSchema(name, { ...cellSpec, length: rowCount * columnCount });
  }
  if ('length' in spec) {
    const { length } = spec;
    return {
      ...spec,
      name,
      length: typeof length === 'number' ? { min: length, max: length } : length,
    };
  }
  return { ...spec, name };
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
  const entries = Object.entries(specs).map(([name, spec]) => [
    name,
    resolveParam(spec, params[name]),
  ]);
  return Object.fromEntries(entries) as ParamValues<Specs>;
}
