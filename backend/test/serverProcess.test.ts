import { readdirSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';

import { startMailCatcher } from '../../dev/mailCatcher';
import { createHttpApiClient } from '../../frontend/src/services/httpApiClient';
import { createScenarios } from '../../test/support/scenarios';
import { startServerProcess } from '../../test/support/serverProcess';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase';
import { applyMigrations } from '../src/database/migrations';

async function createDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database;
}

async function startInstance(database, onSignInCode?) {
  const mailCatcher = await startMailCatcher({ onSignInCode });
  onTestFinished(mailCatcher.stop);
  const server = await startServerProcess(database.url, mailCatcher.url);
  onTestFinished(server.stop);
  return {
    ...server,
    ...createScenarios(createHttpApiClient(server.url), mailCatcher.readSignInCode),
  };
}

it('applies every migration file once when five instances migrate together', async () => {
  const database = await createDatabase();

  await Promise.all(Array.from({ length: 5 }, () => applyMigrations(database.url)));

  const fileNames = readdirSync(new URL('../migrations', import.meta.url));
  const appliedRows = await database.runQuery('SELECT * FROM drizzle.__drizzle_migrations');
  expect(appliedRows).toHaveLength(fileNames.filter(name => name.endsWith('.sql')).length);
});

it('serves one test from two instances that start together', async () => {
  const database = await createDatabase();
  const [first, second] = await Promise.all([startInstance(database), startInstance(database)]);
  const { test, correctAnswers, getResults } = await first.publishTest();

  const student = await second.joinStudent(test.id);
  await student.submitTest({ answers: correctAnswers });

  expect((await getResults()).submissions).toMatchObject([{ score: 5 }]);
});

it('answers the request in progress and exits with code 0 on SIGTERM', async () => {
  let exitCode;
  const server = await startInstance(await createDatabase(), () => {
    exitCode = server.stop();
  });

  expect(await server.requestCode()).toHaveProperty('code');
  expect(await exitCode).toBe(0);
});
