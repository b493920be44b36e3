import type { ErrorResponse, ServerErrorCode } from '../schemas/errorResponse';

/** UNEXPECTED_RESPONSE is a response that is not the backend's, such as a web filter's page. */
const CONNECTION_ERROR_CODES = ['NO_CONNECTION', 'TIMEOUT', 'UNEXPECTED_RESPONSE'] as const;

export type ApiErrorCode = ServerErrorCode | (typeof CONNECTION_ERROR_CODES)[number];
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

/** Returns true if no response came from the backend. The request may still have reached it. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, ...CONNECTION_ERROR_CODES);
}
