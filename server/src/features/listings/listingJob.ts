import {sql} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import type {JobHelpers} from 'graphile-worker';
import type {ServerContext} from '../../context';
import type {Database, QueryExecutor} from '../../database/connection';
import type {JobDefinition} from '../../jobs/job';
import {sendPushes} from '../notifications/pushes';
import {rebuildListingAreas} from '../places/listingAreas';
import {storeListingAlerts} from './searchAlerts';
import {
  findSyncState,
  syncListingFeed,
  type SyncOptions,
} from './syncListingFeed';

const JOB_NAME = 'sync_listings';

/**
 * Waits for any other run, also of another process. The work uses the connection that holds
 * the lock, so a run that loses its lock cannot write any more.
 */
async function runWithJobLock(
  database: Database,
  runWork: (connection: QueryExecutor) => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    const connection = drizzle({client, casing: 'snake_case'});
    await connection.execute(
      sql`select pg_advisory_lock(hashtext(${JOB_NAME}))`,
    );
    await runWork(connection);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** Syncs the listing feed, if one is configured, then sends the alerts. Rejects if the sync is incomplete. */
export async function runListingJob(
  context: ServerContext,
  options: SyncOptions = {},
): Promise<void> {
  const feed = context.integrations.listingFeed;
  if (!feed) {
    return;
  }
  await runWithJobLock(context.database, async connection => {
    const state = await findSyncState(connection, feed);
    try {
      await syncListingFeed(
        {...options, connection, feed, logger: context.logger},
        state,
      );
    } finally {
      // The pages that were stored before a failure alert too. No page of the first import does.
      if (state) {
        await sendPushes(context, await storeListingAlerts(connection));
      }
      await rebuildListingAreas(connection);
    }
  });
}

export const listingJob = {
  name: JOB_NAME,
  schedule: '*/15 * * * *',
  run: (context, _payload?: unknown, helpers?: JobHelpers) =>
    runListingJob(context, {signal: helpers?.abortSignal}),
} satisfies JobDefinition;
