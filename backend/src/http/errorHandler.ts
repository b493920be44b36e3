import {
  ApiError,
  createInputError,
  MAX_REQUEST_BODY_BYTES,
  type ApiErrorCode,
  type ServerErrorCode,
} from '@dry-run/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../database/availability';

type StatusByCode = Partial<Record<ApiErrorCode, number>>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Statuses that differ on this route from STATUS_BY_CODE. */
    statusByCode?: StatusByCode;
  }
}

const STATUS_BY_CODE: StatusByCode = {
  INVALID_INPUT: 400,
  NO_MATCHING_TEMPLATE: 400,
  OPEN_UNTIL_PASSED: 400,
  INVALID_SIGN_IN_CODE: 401,
  UNAUTHENTICATED: 401,
  NOT_TEST_OWNER: 403,
  TEST_CLOSED: 403,
  TIME_EXPIRED: 403,
  PARTICIPATION_NOT_FOUND: 404,
  ROUTE_NOT_FOUND: 404,
  SUBMISSION_NOT_FOUND: 404,
  TEST_NOT_FOUND: 404,
  ALREADY_SUBMITTED: 409,
  INVALID_TEST_STATE: 409,
  TEST_FULL: 409,
  TOO_MANY_TESTS: 409,
  BODY_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  DATABASE_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
} satisfies Record<ServerErrorCode, number>;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    return createInputError(field, issue.message ?? 'Invalid input');
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `body: the limit is ${MAX_REQUEST_BODY_BYTES / 1024} KiB`;
    return new ApiError('BODY_TOO_LARGE', message, { field: 'body' });
  }
  if (error.code === 'FST_ERR_BAD_URL' || error.code === 'FST_ERR_MAX_PARAM_LENGTH') {
    return createInputError('url', 'The path is malformed or too long');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createInputError('body', 'Expected valid JSON with Content-Type application/json');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('DATABASE_UNAVAILABLE', 'The database is not available');
  }
  return new ApiError('INTERNAL_ERROR', 'The server failed to handle the request');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { code, message, details, cause } = toApiError(error);
  const status = request.routeOptions.config?.statusByCode?.[code] ?? STATUS_BY_CODE[code] ?? 500;
  if (status >= 500 || cause !== undefined) {
    request.log.error({ err: error }, code);
  }
  if (details.retryAfterSec !== undefined) {
    reply.header('Retry-After', details.retryAfterSec);
  }
  reply.status(status).send({ code, message, ...details });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('ROUTE_NOT_FOUND', `No ${request.method} route has this path`);
}
