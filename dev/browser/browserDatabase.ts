import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createSerialDatabase } from '@dry-run/frontend/src/services/device/serialDatabase';

/** Stored in the origin's private file system, which one tab can open at a time. */
export const browserDatabase = createSerialDatabase<SQLiteDatabase>({
  openConnection: () => openDatabaseAsync('dry-run.db'),
  runTransaction: (connection, body) => connection.withTransactionAsync(() => body(connection)),
});
