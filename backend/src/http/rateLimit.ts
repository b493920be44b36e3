import { ApiError, MINUTE_MS, SECOND_MS } from '@dry-run/domain';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

/** Four tries each for 300 students who share a school's address. */
const MAX_REQUESTS_PER_MINUTE = 1200;

/** Limits public routes by address and the others by account. Counters are per instance. */
export async function registerRateLimit(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    hook: 'preValidation',
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: request => request.userId || request.ip,
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ApiError('RATE_LIMITED', `The limit is ${max} requests a minute`, {
        retryAfterSec: Math.ceil(ttl / SECOND_MS),
      }),
  });
}
