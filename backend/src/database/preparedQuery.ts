import type { Executor } from './connection';

/**
 * Returns a getter for the prepared statement `name`, built once per executor. Building a query
 * costs more CPU time than running it, which matters on the routes that a whole class calls.
 */
export function definePreparedQuery<Statement>(
  name: string,
  buildQuery: (executor: Executor) => { prepare(name: string): Statement }
): (executor: Executor) => Statement {
  const statements = new WeakMap<Executor, Statement>();
  return executor => {
    const statement = statements.get(executor) ?? buildQuery(executor).prepare(name);
    statements.set(executor, statement);
    return statement;
  };
}
