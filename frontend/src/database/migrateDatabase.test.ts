import { expect, it } from 'vitest';

import { createMigratedDatabase, storePractice } from '../../test/fixtures/practiceHistory';
import { listAnsweredTasks } from '../features/attempts/answerQueries';
import { migrateDatabase } from './migrateDatabase';

it('keeps the data when it runs again', async () => {
  const database = await createMigratedDatabase();
  const attemptId = await storePractice(database);

  await migrateDatabase(database);

  expect(await listAnsweredTasks(database, attemptId)).toHaveLength(5);
});

it('refuses a database from a newer version of the app', async () => {
  const database = await createMigratedDatabase();
  await database.runTransaction(transaction => transaction.execAsync('PRAGMA user_version = 99'));

  await expect(migrateDatabase(database)).rejects.toThrow('database version 99 is newer');
});
