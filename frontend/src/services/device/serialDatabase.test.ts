import { setTimeout as delay } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';

import { createSqlJsDatabase } from '../../../test/support/sqlJsDatabase';
import { createSerialDatabase } from './serialDatabase';

it('runs concurrent transactions and reads in the order of their calls', async () => {
  const database = createSqlJsDatabase();

  void database.runTransaction(async transaction => {
    await delay(10);
    await transaction.execAsync('CREATE TABLE numbers (value INTEGER)');
  });
  void database.runTransaction(transaction =>
    transaction.execAsync('INSERT INTO numbers VALUES (7)')
  );

  expect(await database.getAllAsync('SELECT value FROM numbers', [])).toEqual([{ value: 7 }]);
});

it('opens the connection again after a failed open', async () => {
  const openConnection = vi
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue({ getFirstAsync: async () => ({ value: 7 }) });
  const database = createSerialDatabase({ openConnection, runTransaction: vi.fn() });
  await expect(database.getFirstAsync('SELECT 7 AS value', [])).rejects.toThrow('disk I/O error');

  expect(await database.getFirstAsync('SELECT 7 AS value', [])).toEqual({ value: 7 });
});
