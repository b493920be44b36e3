import type { Database } from '../services/database';
import { CREATE_HISTORY } from './migrations/001-createHistory';

/** Append only: SQLite's `user_version` is the number of migrations applied. */
const MIGRATIONS = [CREATE_HISTORY];

export async function migrateDatabase(database: Database): Promise<void> {
  await database.runTransaction(async transaction => {
    const row = await transaction.getFirstAsync<{ user_version: number }>(
      'PRAGMA user_version',
      []
    );
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > MIGRATIONS.length) {
      throw new Error(
        `database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`
      );
    }
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index >= storedVersion) {
        await transaction.execAsync(`${migration} PRAGMA user_version = ${index + 1};`);
      }
    }
  });
}
