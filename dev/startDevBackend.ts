import { buildApp } from '@dry-run/backend/src/app';
import { applyMigrations } from '@dry-run/backend/src/database/migrations';
import { createSmtpMailer } from '@dry-run/backend/src/mail/smtpMailer';
import { systemClock } from '@dry-run/domain';
import cors from '@fastify/cors';
import { randomBytes } from 'node:crypto';

import { startMailCatcher } from './mailCatcher';

export interface DevBackend {
  port: string;
  stop(): Promise<void>;
}

/** Starts the backend on a free port, with a mail catcher that prints each sign-in code. */
export async function startDevBackend(databaseUrl: string): Promise<DevBackend> {
  await applyMigrations(databaseUrl).catch((cause: unknown) => {
    throw new Error('Could not connect to or migrate the database at DATABASE_URL', { cause });
  });
  const mailCatcher = await startMailCatcher({
    onSignInCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  const app = await buildApp({
    databaseUrl,
    authSecret: randomBytes(32).toString('hex'),
    mailer: createSmtpMailer(mailCatcher.url, 'no-reply@example.com'),
    clock: systemClock,
  });
  app.addHook('onError', async (request, _reply, error) => {
    console.error(`${request.method} ${request.url}: ${error.message}`);
  });
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  // Every interface, like Expo's server, so that a phone on the same network can connect.
  const url = await app.listen({ host: '0.0.0.0', port: 0 });

  return {
    port: new URL(url).port,
    async stop() {
      await app.close();
      await mailCatcher.stop();
    },
  };
}
