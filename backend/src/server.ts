import { systemClock } from '@dry-run/domain';

import { buildApp } from './app';
import { ConfigError, parseConfig } from './config';
import { applyMigrations } from './database/migrations';
import { startWorkerPool } from './jobs/workerPool';
import { createSmtpMailer } from './mail/smtpMailer';

/** Node's default of 511 would drop connections when a full test submits at once. */
const CONNECTION_BACKLOG = 2048;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await applyMigrations(config.DATABASE_URL);
  const app = await buildApp({
    databaseUrl: config.DATABASE_URL,
    authSecret: config.AUTH_SECRET,
    trustProxy: config.TRUST_PROXY,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    engineJobs: startWorkerPool(new URL('jobs/engineJobs.js', import.meta.url)),
    clock: systemClock,
    logStream: process.stdout,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close());
  }
  await app.listen({ host: config.HOST, port: config.PORT, backlog: CONNECTION_BACKLOG });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
