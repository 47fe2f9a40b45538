import {
  removeUnstorableCharacters,
  type ListingStatus,
} from '@porchnote/contracts';
import {z} from 'zod';
import type {FeedListing, InvalidRecord, ListingChange} from './listingFeed';
import {factFieldsSchema, mapFacts} from './resoFacts';
import {
  allowUnusable,
  createNumberSchema,
  enumerationSchema,
  lineSchema,
  optionalFlagSchema,
  optionalLineSchema,
} from './resoFields';
import {
  locationFieldsSchema,
  mapLocation,
  withholdAddress,
} from './resoLocation';
import {mapMedia, mediaFieldsSchema} from './resoMedia';

/** Any other `StandardStatus` withdraws the listing. */
const LISTING_STATUSES = new Map<string, ListingStatus>([
  ['active', 'active'],
  ['comingsoon', 'coming_soon'],
  ['activeundercontract', 'pending'],
  ['pending', 'pending'],
  ['closed', 'sold'],
]);

/** Parsed apart from the content, so that a withdrawal takes effect whatever the other fields hold. */
const headerSchema = z.object({
  ListingKey: lineSchema,
  ModificationTimestamp: optionalLineSchema,
  StandardStatus: enumerationSchema,
  PropertyType: enumerationSchema,
  InternetEntireListingDisplayYN: optionalFlagSchema,
  InternetAddressDisplayYN: optionalFlagSchema,
  MlgCanView: optionalFlagSchema,
});
type RecordHeader = z.infer<typeof headerSchema>;

const contentSchema = z.object({
  ListingId: optionalLineSchema,
  StandardStatus: enumerationSchema
    .transform(status => LISTING_STATUSES.get(status))
    .nonoptional('expected a status'),
  ListPrice: createNumberSchema(1, 1e12),
  PublicRemarks: allowUnusable(z.string()),
  ListOfficeName: optionalLineSchema,
  ...factFieldsSchema.shape,
  ...locationFieldsSchema.shape,
  ...mediaFieldsSchema.shape,
});

const ratingSchema = allowUnusable(createNumberSchema(0, 5));

function isExcluded(header: RecordHeader): boolean {
  return (
    header.InternetEntireListingDisplayYN === false ||
    header.MlgCanView === false ||
    /lease|rental/.test(header.PropertyType) ||
    (header.StandardStatus !== '' &&
      !LISTING_STATUSES.has(header.StandardStatus))
  );
}

function describeIssues(error: z.ZodError): string {
  return error.issues
    .map(({path, message}) => `${path.join('.') || 'record'}: ${message}`)
    .join('; ');
}

function mapContent(
  content: z.infer<typeof contentSchema>,
): Omit<FeedListing, 'id' | 'rating'> {
  return {
    mlsNumber: content.ListingId,
    status: content.StandardStatus,
    price: content.ListPrice,
    description: removeUnstorableCharacters(content.PublicRemarks ?? '').trim(),
    officeName: content.ListOfficeName,
    ...mapFacts(content),
    ...mapLocation(content),
    ...mapMedia(content),
  };
}

/** Maps one record of the RESO Property resource. `ratingField` names the field that holds a rating from 0 to 5. */
export function mapResoRecord(
  record: unknown,
  ratingField?: string,
): ListingChange | InvalidRecord {
  const header = headerSchema.safeParse(record);
  if (!header.success) {
    return {listingId: null, reason: describeIssues(header.error)};
  }
  const listingId = header.data.ListingKey;
  const modifiedAtMs = Date.parse(header.data.ModificationTimestamp ?? '') || 0;
  const isAddressWithheld = header.data.InternetAddressDisplayYN === false;
  const content = contentSchema.safeParse(record);

  // Skipping an invalid record that withholds its address would leave the stored address visible.
  if (isExcluded(header.data) || (isAddressWithheld && !content.success)) {
    return {listingId, modifiedAtMs, listing: null};
  }
  if (!content.success) {
    return {listingId, reason: describeIssues(content.error)};
  }
  const listing = {
    id: listingId,
    rating: ratingSchema.parse(
      ratingField && (record as Record<string, unknown>)[ratingField],
    ),
    ...mapContent(content.data),
  };
  return {
    listingId,
    modifiedAtMs,
    listing: isAddressWithheld
      ? withholdAddress(listing, content.data)
      : listing,
  };
}
