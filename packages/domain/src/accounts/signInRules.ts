import { ApiError } from '../api/apiError';
import {
  MAX_SIGN_IN_CODE_TRY_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '../limits';
import { generateRandomText, type DrawInteger } from '../random';
import { addMilliseconds, countSecondsBetween, DAY_MS, MINUTE_MS } from '../time';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** No limit on code requests looks further back than this. */
export const CODE_REQUEST_RETENTION_MS = DAY_MS;

const CODE_REQUEST_LIMITS = [
  { maxCount: 20, windowMs: CODE_REQUEST_RETENTION_MS },
  { maxCount: 5, windowMs: 15 * MINUTE_MS },
];

export interface SignInCodeState {
  requestedAt: Date;
  tryCount: number;
  isUsed: boolean;
}

export function generateSignInCode(drawInteger: DrawInteger): string {
  return generateRandomText('0123456789', SIGN_IN_CODE_LENGTH, drawInteger);
}

/** Throws RATE_LIMITED if one address's `earlierCodes`, oldest first, have reached a limit. */
export function assertCodeRequestAllowed(
  earlierCodes: readonly SignInCodeState[],
  now: Date
): void {
  const delaysSec = CODE_REQUEST_LIMITS.map(({ maxCount, windowMs }) => {
    const oldestCounted = earlierCodes[earlierCodes.length - maxCount];
    return oldestCounted
      ? countSecondsBetween(now, addMilliseconds(oldestCounted.requestedAt, windowMs))
      : 0;
  });
  const retryAfterSec = Math.max(...delaysSec);
  if (retryAfterSec > 0) {
    const message = `Too many codes were requested for this email; retry in ${retryAfterSec} s`;
    throw new ApiError('RATE_LIMITED', message, { retryAfterSec });
  }
}

export function isSignInCodeUsable(code: SignInCodeState, now: Date): boolean {
  const expiresAt = addMilliseconds(code.requestedAt, SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS);
  return !code.isUsed && code.tryCount < MAX_SIGN_IN_CODE_TRY_COUNT && now < expiresAt;
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('INVALID_SIGN_IN_CODE', 'The code is wrong, expired or already used');
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError('UNAUTHENTICATED', 'The bearer token is missing, unknown or expired');
}

export function assertSessionActive<StoredSession extends { lastUsedAt: Date }>(
  session: StoredSession | undefined,
  now: Date
): asserts session is StoredSession {
  if (!session || now >= addMilliseconds(session.lastUsedAt, SESSION_IDLE_TIMEOUT_MS)) {
    throw createUnauthenticatedError();
  }
}
