export type SqlValue = string | number | null;

export interface SqlReader {
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
}

export interface SqlTransaction extends SqlReader {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
}

export interface Database extends SqlReader {
  /** The only way to write. Transactions run one at a time, and roll back when `body` rejects. */
  runTransaction(body: (transaction: SqlTransaction) => Promise<void>): Promise<void>;
}
