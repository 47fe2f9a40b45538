import {randomUUID} from 'node:crypto';
import {stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {MediaKind} from '@porchnote/contracts';
import {fileTypeFromFile} from 'file-type';
import type {ServerContext} from '../../context';
import {media} from '../../database/schema';
import {ApiError} from '../../errors';
import type {VariantPaths} from '../../integrations/mediaStorage';
import {encodePhoto} from './photo';
import type {UploadedFile} from './uploadedFile';

interface MediaDescription {
  mime: string;
  fileName: string;
  width?: number;
  height?: number;
}

/** Inspects the bytes at `paths.original`, and may replace them. */
type UploadProcessor = (
  file: UploadedFile,
  paths: VariantPaths,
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
  file: async ({fileName, declaredMime}) => ({fileName, mime: declaredMime}),

  async photo({fileName}, paths) {
    const {format, width, height, original, thumbnail} = await encodePhoto(
      paths.original,
    );
    await writeFile(paths.original, original, {flush: true});
    await writeFile(paths.thumbnail, thumbnail, {flush: true});
    return {
      fileName: matchExtension(fileName, format),
      mime: `image/${format}`,
      width,
      height,
    };
  },

  async audio({fileName}, paths) {
    const mime = (await fileTypeFromFile(paths.original))?.mime ?? 'unknown';
    if (!AUDIO_MIME.test(mime)) {
      throw new ApiError(
        'unsupported_audio',
        `The detected type ${mime} is not a supported audio type`,
      );
    }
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
    await writeFile(paths.original, file.chunks, {flush: true});
    const description = await PROCESSOR_BY_KIND[kind](file, paths);
    const {size: byteCount} = await stat(paths.original);
    await database
      .insert(media)
      .values({key, ownerId, kind, byteCount, ...description});
    return {mediaKey: key, mediaMime: description.mime};
  });
}
