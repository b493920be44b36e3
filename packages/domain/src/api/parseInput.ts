import type { z } from 'zod';

import { ApiError } from './apiError';

export function createInputError(field: string, reason: string): ApiError {
  return new ApiError('INVALID_INPUT', `${field}: ${reason}`, { field });
}

/** Returns the parsed input, or throws INVALID_INPUT with the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw createInputError(issue?.path.join('.') || 'body', issue?.message ?? 'Invalid input');
}
