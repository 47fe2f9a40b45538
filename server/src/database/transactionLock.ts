import {sql} from 'drizzle-orm';
import type {Transaction} from './connection';

/** Serializes the transactions that pass the same `lockName`, where no row exists to lock. */
export async function acquireTransactionLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
  );
}
