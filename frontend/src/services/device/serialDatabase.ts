import { Mutex } from 'async-mutex';

import type { Database, SqlReader, SqlTransaction } from '../database';

interface SqliteDriver<Connection> {
  openConnection(): Promise<Connection>;
  runTransaction(
    connection: Connection,
    body: (transaction: SqlTransaction) => Promise<void>
  ): Promise<void>;
}

/**
 * Opens the connection on first use, and again after a failed open. Operations run one at a time:
 * a second concurrent writer would fail with "database is locked", and each read sees every write
 * requested before it. A transaction body must therefore read through its `transaction` parameter.
 */
export function createSerialDatabase<Connection extends SqlReader>(
  driver: SqliteDriver<Connection>
): Database {
  const mutex = new Mutex();
  let sharedConnection: Connection | undefined;

  function runSerially<Result>(
    operation: (connection: Connection) => Promise<Result>
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      sharedConnection ??= await driver.openConnection();
      return operation(sharedConnection);
    });
  }

  return {
    getAllAsync: (sql, params) => runSerially(connection => connection.getAllAsync(sql, params)),
    getFirstAsync: (sql, params) =>
      runSerially(connection => connection.getFirstAsync(sql, params)),
    runTransaction: body => runSerially(connection => driver.runTransaction(connection, body)),
  };
}
