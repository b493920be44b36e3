import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createSerialDatabase } from '@dry-run/frontend/src/services/device/serialDatabase';

/** Stored in the origin's private file system, which one tab can open at a time. */
export const browserDatabase = createSerialDatabase<SQLiteDatabase>({
  async openConnection() {
    const connection = await openDatabaseAsync('dry-run.db');
    // A browser has no shared memory for WAL, which then requires exclusive locking.
    await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
    return connection;
  },
  runTransaction: (connection, body) => connection.withTransactionAsync(() => body(connection)),
});
