import {and, eq, sql} from 'drizzle-orm';
import type {FastifyBaseLogger} from 'fastify';
import type {QueryExecutor} from '../../database/connection';
import {listings, listingSyncState} from '../../database/schema';
import type {ListingFeed} from '../../integrations/listingFeed/listingFeed';
import {markSearchesChecked} from './searchAlerts';
import {storeChanges} from './storeChanges';

const HOUR_MS = 60 * 60 * 1000;
// A source can publish a record after newer ones. The overlap finds most of those, and the full pass the rest.
const OVERLAP_MS = 2 * HOUR_MS;
const FULL_PASS_INTERVAL_MS = 6 * HOUR_MS;
// One pass can miss a record, because offset paging shifts when the source deletes another.
const MAX_MISSED_PASS_COUNT = 1;

type SyncState = typeof listingSyncState.$inferSelect;

export interface SyncProgress {
  recordCount: number;
  skippedCount: number;
}

export interface SyncOptions {
  signal?: AbortSignal;
  /** Called after each stored page, with the totals of the current pass. */
  onProgress?: (progress: SyncProgress) => void;
}

interface SyncRun extends SyncOptions {
  /** A single connection that is closed after the run, which drops its temporary table. */
  connection: QueryExecutor;
  feed: ListingFeed;
  logger: FastifyBaseLogger;
}

/** Returns undefined until the first import from `feed` is complete. */
export async function findSyncState(
  executor: QueryExecutor,
  feed: ListingFeed,
): Promise<SyncState | undefined> {
  const [state] = await executor
    .select()
    .from(listingSyncState)
    .where(eq(listingSyncState.feedId, feed.id));
  return state;
}

/** Returns the latest modification time of the stored records in epoch milliseconds, or 0. */
async function storePages(
  {connection, feed, logger, signal, onProgress}: SyncRun,
  modifiedSince: Date | null,
): Promise<number> {
  let recordCount = 0;
  let skippedCount = 0;
  let latestModifiedAtMs = 0;

  for await (const {changes, invalidRecords} of feed.readPages(
    modifiedSince,
    signal,
  )) {
    const seenIds = [...changes, ...invalidRecords].map(
      record => record.listingId,
    );
    await storeChanges(connection, changes);
    await connection.execute(
      sql`insert into seen_listings select unnest(${sql.param(seenIds)}::text[])`,
    );
    for (const invalidRecord of invalidRecords) {
      logger.warn(invalidRecord, 'Skipped an invalid listing feed record');
    }
    for (const {modifiedAtMs} of changes) {
      latestModifiedAtMs = Math.max(latestModifiedAtMs, modifiedAtMs);
    }
    recordCount += seenIds.length;
    skippedCount += invalidRecords.length;
    onProgress?.({recordCount, skippedCount});
  }
  return latestModifiedAtMs;
}

/** Returns the new value of `syncedUntil`, or null if no record had a modification time. */
async function runPass(
  run: SyncRun,
  modifiedSince: Date | null,
): Promise<string | null> {
  const startedAtMs = Date.now();
  const latestModifiedAtMs = await storePages(run, modifiedSince);
  // A record on an earlier page may have changed during the pass, and a timestamp may lie in the future.
  return latestModifiedAtMs > 0
    ? new Date(Math.min(latestModifiedAtMs, startedAtMs)).toISOString()
    : null;
}

async function withdrawUnseenListings(
  connection: QueryExecutor,
): Promise<void> {
  await connection
    .update(listings)
    .set({
      missedPassCount: sql`${listings.missedPassCount} + 1`,
      isAvailable: sql`${listings.missedPassCount} < ${MAX_MISSED_PASS_COUNT}`,
    })
    .where(
      and(
        listings.isAvailable,
        sql`not exists (select from seen_listings where seen_listings.id = ${listings.id})`,
      ),
    );
}

async function runFullPass(
  run: SyncRun,
  isFirstImport: boolean,
): Promise<void> {
  const syncedUntil = await runPass(run, null);
  // Searches need statistics, and index-only scans a current visibility map, sooner than autovacuum provides them.
  await run.connection.execute(sql`vacuum (analyze) listings, seen_listings`);
  await run.connection.transaction(async transaction => {
    await withdrawUnseenListings(transaction);
    await transaction.delete(listingSyncState);
    await transaction.insert(listingSyncState).values({
      feedId: run.feed.id,
      syncedUntil,
      lastFullPassAt: new Date().toISOString(),
    });
    if (isFirstImport) {
      await markSearchesChecked(transaction);
    }
  });
}

async function runIncrementalPass(
  run: SyncRun,
  previousSyncedUntil: string,
): Promise<void> {
  const syncedUntil = await runPass(
    run,
    new Date(Date.parse(previousSyncedUntil) - OVERLAP_MS),
  );
  if (syncedUntil) {
    await run.connection.update(listingSyncState).set({syncedUntil});
  }
}

/** The state advances only after the last page, so the next run repeats a pass that failed. */
export async function syncListingFeed(
  run: SyncRun,
  state: SyncState | undefined,
): Promise<void> {
  await run.connection.execute(
    sql`create temporary table seen_listings (id text)`,
  );
  if (!state?.syncedUntil) {
    return runFullPass(run, state === undefined);
  }
  // Recent changes come first, so that a full pass that keeps failing cannot delay them.
  await runIncrementalPass(run, state.syncedUntil);
  if (Date.now() - Date.parse(state.lastFullPassAt) >= FULL_PASS_INTERVAL_MS) {
    await runFullPass(run, false);
  }
}
