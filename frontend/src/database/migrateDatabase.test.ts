import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';

import { createMigratedDatabase, storePractice } from '../../test/fixtures/practiceHistory';
import { createSqlJsDatabase } from '../../test/support/sqlJsDatabase';
import { listAnsweredTasks } from '../features/attempts/answerQueries';
import { listAttempts } from '../features/attempts/attemptQueries';
import { migrateDatabase } from './migrateDatabase';

it('keeps the data when it runs again', async () => {
  const database = await createMigratedDatabase();
  const attemptId = await storePractice(database);

  await migrateDatabase(database);

  expect(await listAnsweredTasks(database, attemptId)).toHaveLength(5);
});

it('opens a version 1 database with all its answers', async () => {
  const dump = await readFile(
    new URL('../../test/fixtures/databaseVersion1.sql', import.meta.url),
    'utf8'
  );
  const database = createSqlJsDatabase();
  await database.runTransaction(transaction => transaction.execAsync(dump));

  await migrateDatabase(database);

  const [attempt] = await listAttempts(database, 'local', null);
  const answers = await listAnsweredTasks(database, attempt.id);
  expect(answers.map(answer => answer.correct)).toEqual([true, false, true, true, true]);
});

it('refuses a database from a newer version of the app', async () => {
  const database = await createMigratedDatabase();
  await database.runTransaction(transaction => transaction.execAsync('PRAGMA user_version = 99'));

  await expect(migrateDatabase(database)).rejects.toThrow('database version 99 is newer');
});
