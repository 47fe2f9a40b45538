import {MAX_PHOTO_SIDE_PIXELS} from '@porchnote/contracts';
import {fileTypeFromFile} from 'file-type';
import sharp from 'sharp';
import {ApiError} from '../../errors';
import type {StagingPaths} from '../../integrations/mediaStorage';

/** Covers a 260-point bubble on a 3x screen. */
const THUMBNAIL_SHORT_SIDE_PIXELS = 780;
const MAX_INPUT_PIXELS = 120_000_000;
const PHOTO_MIME = /^image\/(jpeg|png|webp|gif|avif|tiff)$/;
// Optimized JPEG coding holds the whole image in memory.
const ENCODER_OPTIONS = {optimizeCoding: false};

interface EncodedPhoto {
  format: 'jpeg' | 'png';
  width: number;
  height: number;
}

// Decoded pixels are large: photos are encoded one at a time, on one thread, and none is cached.
// `npm start` sets MALLOC_ARENA_MAX, without which glibc keeps the freed pixels once for each thread.
sharp.cache(false);
sharp.concurrency(1);
let encodingQueue: Promise<unknown> = Promise.resolve();

/** sharp writes no metadata unless asked to, which removes the GPS tags. */
async function encodeVariants(
  paths: StagingPaths,
  format: EncodedPhoto['format'],
): Promise<EncodedPhoto> {
  const {width, height} = await sharp(paths.upload, {
    autoOrient: true,
    // Some phone cameras write JPEGs that decode correctly but with a warning.
    failOn: 'error',
    limitInputPixels: MAX_INPUT_PIXELS,
  })
    .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .toFormat(format, ENCODER_OPTIONS)
    .toFile(paths.original);
  await sharp(paths.original)
    .resize(THUMBNAIL_SHORT_SIDE_PIXELS, THUMBNAIL_SHORT_SIDE_PIXELS, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg(ENCODER_OPTIONS)
    .toFile(paths.thumbnail);
  return {format, width, height};
}

/** A PNG, usually a screenshot with text, stays lossless. Any other photo becomes a JPEG. */
export async function encodePhoto(paths: StagingPaths): Promise<EncodedPhoto> {
  const mime = (await fileTypeFromFile(paths.upload))?.mime ?? 'unknown';
  if (!PHOTO_MIME.test(mime)) {
    throw new ApiError(
      'unsupported_photo',
      `The detected type ${mime} is not a supported photo type`,
    );
  }
  const encoding = encodingQueue
    .then(() => encodeVariants(paths, mime === 'image/png' ? 'png' : 'jpeg'))
    .catch(() => undefined);
  encodingQueue = encoding;
  const photo = await encoding;
  if (!photo) {
    throw new ApiError(
      'unsupported_photo',
      `The ${mime} data is corrupt or exceeds ${MAX_INPUT_PIXELS} pixels`,
    );
  }
  return photo;
}
