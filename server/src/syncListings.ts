import {readConfig} from './config';
import {StartupError} from './errors';
import {runListingJob} from './features/listings/listingJob';
import type {SyncProgress} from './features/listings/syncListingFeed';
import {ensureGazetteer} from './features/places/gazetteer';
import {ListingFeedError} from './integrations/listingFeed/listingFeed';
import {runCommand} from './runCommand';
import {runProgram} from './runProgram';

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
  await runCommand(config, async context => {
    await runListingJob(context, {onProgress: printProgress}).catch(error => {
      throw error instanceof ListingFeedError
        ? new StartupError(error.message)
        : error;
    });
    // Loading it in this short-lived process spares the server the memory.
    await ensureGazetteer(context.database);
  });
  console.log('The listing sync is complete.');
});
