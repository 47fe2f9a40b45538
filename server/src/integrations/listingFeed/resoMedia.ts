import {z} from 'zod';
import type {FeedListing} from './listingFeed';
import {
  allowUnusable,
  enumerationSchema,
  optionalAmountSchema,
  optionalUrlSchema,
} from './resoFields';

const PLAYABLE_URL = /^[^?#]+\.(mp4|m4v|mov|m3u8)([?#]|$)/i;
const IMAGE_URL = /^[^?#]+\.(jpe?g|png|webp|gif)([?#]|$)/i;

const mediaItemSchema = z.object({
  MediaURL: optionalUrlSchema,
  MediaCategory: enumerationSchema,
  MimeType: enumerationSchema,
  Order: optionalAmountSchema,
});
type MediaItem = z.infer<typeof mediaItemSchema>;

export const mediaFieldsSchema = z.object({
  Media: allowUnusable(z.array(allowUnusable(mediaItemSchema))),
  VirtualTourURLUnbranded: optionalUrlSchema,
  VirtualTourURLBranded: optionalUrlSchema,
});

function isPhoto({MediaCategory, MimeType, MediaURL}: MediaItem): boolean {
  return MediaCategory
    ? ['photo', 'image'].includes(MediaCategory)
    : MimeType.startsWith('image') || IMAGE_URL.test(MediaURL ?? '');
}

function isVideoOrTour({MediaCategory, MediaURL}: MediaItem): boolean {
  return /video|tour/.test(MediaCategory) || PLAYABLE_URL.test(MediaURL ?? '');
}

function getSortOrder(item: MediaItem): number {
  return item.Order ?? Number.MAX_SAFE_INTEGER;
}

export function mapMedia(
  record: z.infer<typeof mediaFieldsSchema>,
): Pick<FeedListing, 'photos' | 'videoUrl' | 'tourUrl'> {
  const items = (record.Media ?? [])
    .filter(item => item !== null)
    .sort((first, second) => getSortOrder(first) - getSortOrder(second));
  const videoAndTourUrls = [
    record.VirtualTourURLUnbranded,
    ...items.filter(isVideoOrTour).map(item => item.MediaURL),
    record.VirtualTourURLBranded,
  ].filter(url => url !== null);

  return {
    photos: [
      ...new Set(items.filter(isPhoto).flatMap(item => item.MediaURL ?? [])),
    ],
    videoUrl: videoAndTourUrls.find(url => PLAYABLE_URL.test(url)) ?? null,
    tourUrl: videoAndTourUrls.find(url => !PLAYABLE_URL.test(url)) ?? null,
  };
}
