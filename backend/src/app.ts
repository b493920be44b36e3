import { MAX_REQUEST_BODY_BYTES, type Clock } from '@dry-run/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { connectDatabase } from './database/connection';
import { registerAuthentication } from './http/authentication';
import { registerCompression } from './http/compression';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { CompletionLogController, createLoggerOptions, type LogStream } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { registerRateLimit } from './http/rateLimit';
import * as inProcessJobs from './jobs/engineJobs';
import type { EngineJobs } from './jobs/workerPool';
import type { Mailer } from './mail/smtpMailer';
import { accountRoutes } from './routes/accountRoutes';
import { healthRoutes } from './routes/healthRoutes';
import { participationRoutes } from './routes/participationRoutes';
import { ratingRoutes } from './routes/ratingRoutes';
import { testRoutes } from './routes/testRoutes';
import { createDiagnosisService } from './services/diagnosisService';

const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

export interface AppOptions {
  databaseUrl: string;
  authSecret: string;
  mailer: Mailer;
  clock: Clock;
  trustProxy?: string;
  /** Defaults to running them on the calling thread. */
  engineJobs?: EngineJobs;
  /** Nothing is logged without it. */
  logStream?: LogStream;
}

/** Builds the app without listening. Closing it closes its database pool and `options.mailer`. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { authSecret, clock, mailer, engineJobs = inProcessJobs } = options;
  const app = Fastify({
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: options.trustProxy ?? false,
    logger: options.logStream ? createLoggerOptions(options.logStream) : false,
    logController: new CompletionLogController(),
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  const database = connectDatabase(options.databaseUrl, error => {
    app.log.warn({ err: error }, 'database connection lost');
  });
  const diagnosisService = createDiagnosisService(database, engineJobs, error => {
    app.log.error({ err: error }, 'diagnosis failed');
  });
  const context = { database, engineJobs, diagnosisService, mailer, authSecret };
  app.addHook('preClose', async () => {
    // A connection that is busy now would otherwise delay the exit by the keep-alive timeout.
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', async () => {
    mailer.close();
    await diagnosisService.close();
    await database.$client.end();
  });
  app.addHook('onRequest', async (_request, reply) => {
    // A phone's HTTP stack otherwise writes responses, answer keys included, to its disk cache.
    reply.header('Cache-Control', 'no-store');
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  await registerRateLimit(app);
  registerAuthentication(app, database, clock);
  await registerCompression(app);
  await registerOpenApi(app);

  for (const routes of [
    healthRoutes,
    accountRoutes,
    testRoutes,
    participationRoutes,
    ratingRoutes,
  ]) {
    app.register(routes, context);
  }
  return app;
}
