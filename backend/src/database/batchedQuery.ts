import DataLoader from 'dataloader';

import type { Database } from './connection';

const MAX_BATCH_SIZE = 100;

/**
 * Returns a lookup by key. The calls of one event loop iteration share one `loadRows` query, so a
 * request costs less the busier the server is. Nothing is cached: the query starts after the call.
 */
export function defineBatchedQuery<Key, Row, Result>(
  loadRows: (database: Database, keys: readonly Key[]) => Promise<Row[]>,
  selectResult: (rows: Row[], key: Key) => Result
): (database: Database, key: Key) => Promise<Result> {
  const loaders = new WeakMap<Database, DataLoader<Key, Result>>();

  function createLoader(database: Database): DataLoader<Key, Result> {
    return new DataLoader(
      async keys => {
        const rows = await loadRows(database, keys);
        return keys.map(key => selectResult(rows, key));
      },
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate }
    );
  }

  return (database, key) => {
    const loader = loaders.get(database) ?? createLoader(database);
    loaders.set(database, loader);
    return loader.load(key);
  };
}
