import pg from 'pg';

/** SQLSTATE classes: connection, transaction rollback, resources and operator intervention. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57)/;
/** The driver reports these conditions by message alone. */
const DRIVER_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** Returns true if `error` comes from the database's state, so that a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQL_STATE.test(error.code ?? '');
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseUnavailable);
  }
  return (
    error instanceof Error &&
    ('syscall' in error ||
      DRIVER_CONNECTION_MESSAGE.test(error.message) ||
      isDatabaseUnavailable(error.cause))
  );
}
