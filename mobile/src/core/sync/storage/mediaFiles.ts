import {MEDIA_RETENTION_MS} from '@shared/constants/sync.config';
import type {SyncContext} from '../syncContext';
import {getUserPath} from './userStorage';

// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;
const MEDIA_KEY_PREFIX = 'media/';

/** One for each media directory, since the FileStore cannot list them. */
interface MediaRecord {
  mediaKey: string;
  savedAt: number;
}

export interface MediaReference {
  mediaKey: string;
  fileName: string;
  variant: 'original' | 'thumbnail';
}

/** Returns a name that is one path segment. It keeps the end, since viewers go by the extension. */
export function sanitizeFileName(fileName: string): string {
  const characters = [...fileName.replace(/[\\/:*?"<>|%#]/g, '_')];
  return characters
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/^\.*$/, 'file');
}

function getMediaDirectory(userId: string, mediaKey: string): string {
  return `${getUserPath(userId)}/media/${mediaKey}`;
}

export function getMediaPath(
  userId: string,
  {mediaKey, variant, fileName}: MediaReference,
): string {
  return `${getMediaDirectory(userId, mediaKey)}/${variant}/${sanitizeFileName(fileName)}`;
}

/** Call it before a file of `mediaKey` is written, so that the file expires even after a kill. */
export function saveMediaRecord(
  {storage}: SyncContext,
  mediaKey: string,
): Promise<void> {
  const record: MediaRecord = {mediaKey, savedAt: Date.now()};
  return storage.writeRecord(MEDIA_KEY_PREFIX + mediaKey, record);
}

export async function deleteMediaFiles(
  {device, storage, userId}: SyncContext,
  owners: {mediaKey: string | null}[],
): Promise<void> {
  for (const {mediaKey} of owners) {
    if (mediaKey) {
      await device.files.deletePath(getMediaDirectory(userId, mediaKey));
      await storage.removeRecords([MEDIA_KEY_PREFIX + mediaKey]);
    }
  }
}

export async function deleteExpiredMediaFiles(
  sync: SyncContext,
): Promise<void> {
  const records = await sync.storage.readRecords<MediaRecord>(MEDIA_KEY_PREFIX);
  await deleteMediaFiles(
    sync,
    records.filter(({savedAt}) => Date.now() - savedAt > MEDIA_RETENTION_MS),
  );
}

/** Resolves the relative path of a local copy, which is downloaded only if the phone has none. */
export async function ensureMediaFile(
  sync: SyncContext,
  media: MediaReference,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const relativePath = getMediaPath(sync.userId, media);
  await sync.runCoalesced(relativePath, async () => {
    if (!(await sync.device.files.hasFile(relativePath))) {
      await saveMediaRecord(sync, media.mediaKey);
      await sync.api.downloadMedia(
        {
          params: {mediaKey: media.mediaKey},
          querystring: {variant: media.variant},
        },
        {relativePath, onProgress, signal: sync.signal},
      );
    }
  });
  return relativePath;
}
