import {readConfig} from './config';
import {connectDatabase} from './database/connection';
import {StartupError} from './errors';
import {runListingJob} from './features/listings/listingJob';
import type {SyncProgress} from './features/listings/syncListingFeed';
import {ensureGazetteer} from './features/places/gazetteer';
import {createIntegrations} from './integrations';
import {ListingFeedError} from './integrations/listingFeed/listingFeed';
import {migrateDatabase} from './migrate';
import {runProgram} from './runProgram';
import {buildServer} from './server';

function printProgress({recordCount, skippedCount}: SyncProgress): void {
  console.log(
    `Records read: ${recordCount}, skipped as invalid: ${skippedCount}`,
  );
}

await runProgram(async () => {
  const config = readConfig(process.env);
  if (!config.LISTING_FEED_URL) {
    throw new StartupError('Environment variable LISTING_FEED_URL is not set.');
  }
  const database = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);
  // This process has no connected phones. They read the stored alerts from the running server.
  const integrations = {
    ...createIntegrations(config),
    createPushSender: () => ({sendPush: async () => {}}),
  };
  const {context} = await buildServer({config, database, integrations});

  await runListingJob(context, {onProgress: printProgress}).catch(error => {
    throw error instanceof ListingFeedError
      ? new StartupError(error.message)
      : error;
  });
  // Loading it in this short-lived process spares the server the memory.
  await ensureGazetteer(database);
  await database.$client.end();
  console.log('The listing sync is complete.');
});
