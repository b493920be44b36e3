import cors from '@fastify/cors';
import { randomBytes } from 'node:crypto';

import { buildApp } from '../../backend/src/app';
import { applyMigrations } from '../../backend/src/database/migrations';
import { createSmtpMailer } from '../../backend/src/mail/smtpMailer';
import { startMailCatcher } from '../../dev/mailCatcher';
import { createHttpApiClient } from '../../frontend/src/services/httpApiClient';
import { createScenarios } from './scenarios';
import { createTemporaryDatabase } from './temporaryDatabase';
import { createTestClock, type TestClock } from './testClock';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

interface TestBackendOptions {
  clock?: TestClock;
  /** Migrated at start and dropped at stop. Defaults to an empty one. */
  database?: Awaited<ReturnType<typeof createTemporaryDatabase>>;
  port?: number;
  trustProxy?: string;
}

/** Starts the backend in this process, with CORS, its own database and its own SMTP server. */
export async function startTestBackend(options: TestBackendOptions = {}) {
  const { clock = createTestClock(), port = 0, trustProxy } = options;
  const database = options.database ?? (await createTemporaryDatabase());
  await applyMigrations(database.url);
  let mailCatcher = await startMailCatcher();
  const logLines: string[] = [];
  const app = await buildApp({
    databaseUrl: database.url,
    authSecret: randomBytes(32).toString('hex'),
    mailer: createSmtpMailer(mailCatcher.url, 'no-reply@example.com'),
    clock,
    trustProxy,
    logStream: { write: line => logLines.push(line) },
  });
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  const url = await app.listen({ host: '127.0.0.1', port });

  return {
    ...createScenarios(createHttpApiClient(url), email => mailCatcher.readSignInCode(email)),
    url,
    app,
    clock,
    database,
    logLines,
    async setMailAvailable(isAvailable: boolean) {
      await mailCatcher.stop();
      if (isAvailable) {
        mailCatcher = await startMailCatcher({ port: mailCatcher.port });
      }
    },
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await mailCatcher.stop();
      await database.drop();
    },
  };
}
