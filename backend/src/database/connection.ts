import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { isDatabaseUnavailable } from './availability';

const POOL_SIZE = 10;
/** Below the app's 10-second timeout, so that the app learns the cause. */
const DATABASE_TIMEOUT_MS = 8000;

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The pool, or the connection of a transaction. */
export type Executor = NodePgDatabase;

/** A connection keeps its executor, and with it its prepared queries. */
const executorsByClient = new WeakMap<pg.PoolClient, Executor>();

export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // An unhandled 'error' event ends the process. The pool's covers only its idle clients.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  return drizzle(pool);
}

/** Replaces `database.transaction`, which never releases its connection if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Executor) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect();
  const executor = executorsByClient.get(client) ?? drizzle(client);
  executorsByClient.set(client, executor);
  try {
    const result = await executor.transaction(() => runQueries(executor));
    client.release();
    return result;
  } catch (error) {
    const shouldDiscardConnection = isDatabaseUnavailable(error);
    client.release(shouldDiscardConnection);
    throw error;
  }
}
