import { hasErrorCode, type Caller, type Clock } from '@dry-run/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../database/connection';
import { authenticateToken } from '../services/sessionService';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no bearer token. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Empty on a public route. */
    userId: string;
    /** The time at which the whole request had arrived. */
    now: Date;
  }
}

/** A public route has its own rate limit counter for each address. */
export const PUBLIC_ROUTE = { isPublic: true, rateLimit: {} };

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function getCaller({ userId, now }: FastifyRequest): Caller {
  return { userId, now };
}

/** Requires a session on every route that is not marked public. Needs the rate limit plugin. */
export function registerAuthentication(
  app: FastifyInstance,
  database: Database,
  clock: Clock
): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('now');
  // Only a failed request reaches this limiter, so it cannot refuse a classmate's valid token.
  const limitFailures = app.rateLimit({ keyGenerator: request => request.ip }).bind(app);

  // The clock is read after the body, so that a slow upload cannot hold a time before a deadline,
  // and before the first query, so that waiting for the database cannot make a submission late.
  app.addHook('preValidation', async (request, reply) => {
    request.now = clock.getNow();
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    try {
      request.userId = await authenticateToken(database, getBearerToken(request), request.now);
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHENTICATED')) {
        await limitFailures(request, reply);
      }
      throw error;
    }
  });
}
