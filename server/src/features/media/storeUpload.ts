import {randomUUID} from 'node:crypto';
import {rename, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {MediaKind} from '@porchnote/contracts';
import {fileTypeFromFile} from 'file-type';
import mimeTypes from 'mime';
import type {ServerContext} from '../../context';
import {media} from '../../database/schema';
import {ApiError} from '../../errors';
import type {StagingPaths} from '../../integrations/mediaStorage';
import {encodePhoto} from './photo';
import type {UploadedFile} from './uploadedFile';

interface MediaDescription {
  mime: string;
  fileName: string;
  width?: number;
  height?: number;
}

/** Makes the variants from the bytes at `paths.upload`. */
type UploadProcessor = (
  file: UploadedFile,
  paths: StagingPaths,
) => Promise<MediaDescription>;

// A recording shares its container format with video, and is detected as such.
const AUDIO_MIME = /^audio\/|^video\/(mp4|3gpp|webm)$/;

function matchExtension(fileName: string, format: 'jpeg' | 'png'): string {
  const {name, ext} = path.parse(fileName);
  const extensions = format === 'png' ? ['.png'] : ['.jpg', '.jpeg'];
  return extensions.includes(ext.toLowerCase())
    ? fileName
    : `${name}${extensions[0]}`;
}

const PROCESSOR_BY_KIND: Record<MediaKind, UploadProcessor> = {
  async file({fileName}, paths) {
    await rename(paths.upload, paths.original);
    // Phones declare no type, and Android chooses the viewer by it.
    return {
      fileName,
      mime: mimeTypes.getType(fileName) ?? 'application/octet-stream',
    };
  },

  async photo({fileName}, paths) {
    const {format, width, height} = await encodePhoto(paths);
    return {
      fileName: matchExtension(fileName, format),
      mime: `image/${format}`,
      width,
      height,
    };
  },

  async audio({fileName}, paths) {
    const mime = (await fileTypeFromFile(paths.upload))?.mime ?? 'unknown';
    if (!AUDIO_MIME.test(mime)) {
      throw new ApiError(
        'unsupported_audio',
        `The detected type ${mime} is not a supported audio type`,
      );
    }
    await rename(paths.upload, paths.original);
    return {fileName, mime: mime.replace('video/', 'audio/')};
  },
};

export function storeUpload(
  {database, integrations}: ServerContext,
  ownerId: string,
  kind: MediaKind,
  file: UploadedFile,
): Promise<{mediaKey: string; mediaMime: string}> {
  const key = randomUUID();
  return integrations.mediaStorage.storeFiles(key, async paths => {
    await writeFile(paths.upload, file.chunks);
    const description = await PROCESSOR_BY_KIND[kind](file, paths);
    const {size: byteCount} = await stat(paths.original);
    await database
      .insert(media)
      .values({key, ownerId, kind, byteCount, ...description});
    return {mediaKey: key, mediaMime: description.mime};
  });
}
