import {sql} from 'drizzle-orm';
import {vi} from 'vitest';

const BLOCKED_QUERY_TIMEOUT_MS = 15_000;

export async function waitForBlockedQuery({database}) {
  const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(
    async () => (await database.execute(blockedQueries)).rowCount,
    BLOCKED_QUERY_TIMEOUT_MS,
  );
}

/**
 * Runs `acquireLock` in a transaction, starts `startOperation`, commits once a query waits for the
 * lock, and returns the operation's result.
 */
export async function runBehindLock(server, acquireLock, startOperation) {
  const {operation} = await server.database.transaction(async transaction => {
    await acquireLock(transaction);
    const pending = {operation: startOperation()};
    await waitForBlockedQuery(server);
    return pending;
  });
  return operation;
}
