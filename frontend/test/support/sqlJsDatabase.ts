import initSqlJs from 'sql.js';

import type { Database, SqlTransaction, SqlValue } from '../../src/services/database';
import { createSerialDatabase } from '../../src/services/device/serialDatabase';

async function openConnection(): Promise<SqlTransaction> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database();

  function selectRows<Row>(sql: string, params: SqlValue[]) {
    const rows: Row[] = [];
    sqlite.each(sql, params, (row: Row) => rows.push(row));
    return rows;
  }

  return {
    getAllAsync: async (sql, params) => selectRows(sql, params),
    getFirstAsync: async (sql, params) => selectRows(sql, params)[0] ?? null,
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, params) {
      sqlite.run(sql, params);
      return { changes: sqlite.getRowsModified() };
    },
  };
}

/** Creates an empty in-memory SQLite database. It imports nothing from React Native. */
export function createSqlJsDatabase(): Database {
  return createSerialDatabase({
    openConnection,
    async runTransaction(connection, body) {
      await connection.execAsync('BEGIN');
      try {
        await body(connection);
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
  });
}
