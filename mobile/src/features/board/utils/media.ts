import type {MediaReference, TimelineItem} from '@core/sync';

const BYTES_PER_KILOBYTE = 1024;

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}

/** Returns width divided by height, or 1 if the picker did not report them. */
export function getAspectRatio({media}: TimelineItem): number {
  return media?.width && media.height ? media.width / media.height : 1;
}

/** Returns null until the server has stored the item. */
export function getMediaReference(
  {mediaKey, media}: TimelineItem,
  variant: MediaReference['variant'],
): MediaReference | null {
  return mediaKey && media
    ? {mediaKey, fileName: media.fileName, variant}
    : null;
}
