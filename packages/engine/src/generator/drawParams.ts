import type { TaskParams } from '../task';
import type { ParamSchema } from '../templates/params';
import { drawInteger, type Random } from './random';

function drawParam(
  random: Random,
  { name, min, max, length, isDistinct }: ParamSchema
): number | number[] {
  if (length === undefined) {
    return drawInteger(random, min, max);
  }
  if (isDistinct && length.max > max - min + 1) {
    throw new RangeError(
      `parameter "${name}" needs ${length.max} distinct values from ${min}..${max}`
    );
  }
  const valueCount = drawInteger(random, length.min, length.max);
  const values: number[] = [];
  while (values.length < valueCount) {
    const value = drawInteger(random, min, max);
    if (!isDistinct || !values.includes(value)) {
      values.push(value);
    }
  }
  return values;
}

export function drawParams(random: Random, schemas: ParamSchema[]): TaskParams {
  const params: TaskParams = {};
  for (const schema of schemas) {
    params[schema.name] = drawParam(random, schema);
  }
  return params;
}
