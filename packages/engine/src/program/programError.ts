/** A fault in a template's program. Unlike an EvaluationError, it never causes a redraw. */
export class ProgramError extends Error {
  override name = 'ProgramError';
}
