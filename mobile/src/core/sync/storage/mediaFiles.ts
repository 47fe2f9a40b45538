import type {SyncContext} from '../syncContext';
import {getUserPath} from './userStorage';

// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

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

export function getMediaPath(
  userId: string,
  {mediaKey, variant, fileName}: MediaReference,
): string {
  return `${getUserPath(userId)}/media/${mediaKey}/${variant}/${sanitizeFileName(fileName)}`;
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
