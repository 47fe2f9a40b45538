import type {QueryExecutor} from '../../database/connection';

/** Builds a statement once for each executor, because one prepared on the database runs outside any transaction. */
export function memoizeStatement<Statement>(
  prepareStatement: (executor: QueryExecutor) => Statement,
): (executor: QueryExecutor) => Statement {
  const statements = new WeakMap<QueryExecutor, Statement>();
  return executor => {
    const statement = statements.get(executor) ?? prepareStatement(executor);
    statements.set(executor, statement);
    return statement;
  };
}
