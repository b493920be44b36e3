import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createSerialDatabase } from './serialDatabase';

export const sqliteDatabase = createSerialDatabase<SQLiteDatabase>({
  async openConnection() {
    const connection = await openDatabaseAsync('dry-run.db');
    await connection.execAsync('PRAGMA journal_mode = WAL');
    return connection;
  },
  // Each exclusive transaction gets a new connection, on which SQLite does not enforce foreign
  // keys: a deletion does not cascade.
  runTransaction: (connection, body) => connection.withExclusiveTransactionAsync(body),
});
