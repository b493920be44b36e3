/** A run that gives no single valid answer. The generator responds with a redraw. */
export class EvaluationError extends Error {
  override name = 'EvaluationError';
}

/** Returns the result of `evaluate`, or the EvaluationError that it throws. */
export function catchEvaluationError<Result>(evaluate: () => Result): Result | EvaluationError {
  try {
    return evaluate();
  } catch (error) {
    if (error instanceof EvaluationError) {
      return error;
    }
    throw error;
  }
}
