import {MAX_PHOTO_SIDE_PIXELS} from '@porchnote/contracts';
import {fileTypeFromFile} from 'file-type';
import sharp from 'sharp';
import {ApiError} from '../../errors';

/** Covers a 260-point bubble on a 3x screen. */
const THUMBNAIL_SHORT_SIDE_PIXELS = 780;
const MAX_INPUT_PIXELS = 120_000_000;
const PHOTO_MIME = /^image\/(jpeg|png|webp|gif|avif|tiff)$/;

export interface EncodedPhoto {
  format: 'jpeg' | 'png';
  width: number;
  height: number;
  original: Buffer;
  thumbnail: Buffer;
}

// Decoded pixels are large: photos are encoded one at a time, on one thread, and none is cached.
sharp.cache(false);
sharp.concurrency(1);
let encodingQueue: Promise<unknown> = Promise.resolve();

/** sharp writes no metadata unless asked to, which removes the GPS tags. */
async function encodeVariants(
  filePath: string,
  format: EncodedPhoto['format'],
): Promise<EncodedPhoto> {
  const {data: original, info} = await sharp(filePath, {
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
    .toFormat(format)
    .toBuffer({resolveWithObject: true});
  const thumbnail = await sharp(original)
    .resize(THUMBNAIL_SHORT_SIDE_PIXELS, THUMBNAIL_SHORT_SIDE_PIXELS, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer();
  return {format, width: info.width, height: info.height, original, thumbnail};
}

/** A PNG, usually a screenshot with text, stays lossless. Any other photo becomes a JPEG. */
export async function encodePhoto(filePath: string): Promise<EncodedPhoto> {
  const mime = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  if (!PHOTO_MIME.test(mime)) {
    throw new ApiError(
      'unsupported_photo',
      `The detected type ${mime} is not a supported photo type`,
    );
  }
  const encoding = encodingQueue
    .then(() => encodeVariants(filePath, mime === 'image/png' ? 'png' : 'jpeg'))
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
