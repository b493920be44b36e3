import type { ErrorResponse, ServerErrorCode } from '../schemas/errorResponse';

/** UNEXPECTED_RESPONSE is a response that is not the backend's, such as a web filter's page. */
type ConnectionErrorCode = 'NO_CONNECTION' | 'TIMEOUT' | 'UNEXPECTED_RESPONSE';

export type ApiErrorCode = ServerErrorCode | ConnectionErrorCode;
export type ApiErrorDetails = Omit<ErrorResponse, 'code' | 'message'>;

/** A failed API call. `message` is for developers; the app chooses its words by `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some(code => code === error.code);
}
