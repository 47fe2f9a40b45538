import {lt} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import {media} from '../../database/schema';
import type {JobDefinition} from '../../jobs/job';
import {deleteUnreferencedMedia} from './queries';

const UNREFERENCED_RETENTION_MS = 24 * 60 * 60 * 1000;

async function removeUnreferencedUploads({
  database,
  integrations: {mediaStorage},
}: ServerContext): Promise<void> {
  const cutoffTime = new Date(Date.now() - UNREFERENCED_RETENTION_MS);
  const mediaKeys = await database.transaction(transaction =>
    deleteUnreferencedMedia(
      transaction,
      lt(media.createdAt, cutoffTime.toISOString()),
    ),
  );
  await mediaStorage.removeFiles(mediaKeys);
  await mediaStorage.removeStagingDirectories(cutoffTime);
}

export const mediaCleanupJob = {
  name: 'remove_unreferenced_uploads',
  schedule: '17 * * * *',
  run: removeUnreferencedUploads,
} satisfies JobDefinition;
