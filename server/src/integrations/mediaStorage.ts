import {mkdir, open, readdir, rename, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import type {MediaVariant} from '@porchnote/contracts';

/** `upload` is for the received bytes, and is not kept. */
export type StagingPaths = Record<MediaVariant | 'upload', string>;

export interface MediaStorage {
  getFilePath(mediaKey: string, variant?: MediaVariant): string;
  /** `writeFiles` gets paths in a staging directory. Its files are kept only if it resolves. */
  storeFiles<Result>(
    mediaKey: string,
    writeFiles: (paths: StagingPaths) => Promise<Result>,
  ): Promise<Result>;
  removeFiles(mediaKeys: string[]): Promise<void>;
  /** Removes the staging directories that a killed process left before `cutoffTime`. */
  removeStagingDirectories(cutoffTime: Date): Promise<void>;
}

function removeDirectory(directory: string): Promise<void> {
  return rm(directory, {recursive: true, force: true});
}

async function flushFiles(directory: string): Promise<void> {
  for (const name of await readdir(directory)) {
    const file = await open(path.join(directory, name), 'r+');
    await file.sync().finally(() => file.close());
  }
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const stagingRoot = path.resolve(mediaDirectory, 'staging');

  function getDirectory(mediaKey: string): string {
    return path.resolve(mediaDirectory, mediaKey.slice(0, 2), mediaKey);
  }

  return {
    getFilePath: (mediaKey, variant = 'original') =>
      path.join(getDirectory(mediaKey), variant),

    async storeFiles(mediaKey, writeFiles) {
      const stagingDirectory = path.join(stagingRoot, mediaKey);
      await mkdir(stagingDirectory, {recursive: true});
      const paths = {
        upload: path.join(stagingDirectory, 'upload'),
        original: path.join(stagingDirectory, 'original'),
        thumbnail: path.join(stagingDirectory, 'thumbnail'),
      };
      try {
        const result = await writeFiles(paths);
        await rm(paths.upload, {force: true});
        await flushFiles(stagingDirectory);
        await mkdir(path.dirname(getDirectory(mediaKey)), {recursive: true});
        await rename(stagingDirectory, getDirectory(mediaKey));
        return result;
      } finally {
        await removeDirectory(stagingDirectory);
      }
    },

    async removeFiles(mediaKeys) {
      for (const mediaKey of mediaKeys) {
        await removeDirectory(getDirectory(mediaKey));
      }
    },

    async removeStagingDirectories(cutoffTime) {
      await mkdir(stagingRoot, {recursive: true});
      for (const name of await readdir(stagingRoot)) {
        const directory = path.join(stagingRoot, name);
        // A running upload can finish between readdir and stat.
        const stats = await stat(directory).catch(() => undefined);
        if (stats && stats.mtime < cutoffTime) {
          await removeDirectory(directory);
        }
      }
    },
  };
}
