import {foldForSearch} from '@porchnote/contracts';
import {z} from 'zod';
import type {FeedListing} from './listingFeed';
import {
  allowUnusable,
  createNumberSchema,
  lineSchema,
  optionalLineSchema,
} from './resoFields';

// Agents fill a mandatory SubdivisionName or UnitNumber with these.
const PLACEHOLDER_TEXT =
  /^(n\/?a|none|other|unknown|no subdivision|not .*|[\W0]+)$/i;
const UNIT_PREFIX = /^(unit|apartment|apt)?[ .#]*/i;
const OPTIONAL_DIRECTION = '(n|north|s|south)?(e|east|w|west)?';
// A cell is about 1 km wide.
const GRID_CELLS_PER_DEGREE = 100;

const nonPlaceholderLineSchema = allowUnusable(
  lineSchema.refine(text => !PLACEHOLDER_TEXT.test(text)),
);

export const locationFieldsSchema = z.object({
  UnparsedAddress: optionalLineSchema,
  StreetNumber: optionalLineSchema,
  StreetDirPrefix: optionalLineSchema,
  StreetName: optionalLineSchema,
  StreetSuffix: optionalLineSchema,
  StreetDirSuffix: optionalLineSchema,
  UnitNumber: nonPlaceholderLineSchema,
  City: optionalLineSchema,
  StateOrProvince: optionalLineSchema,
  PostalCode: optionalLineSchema,
  SubdivisionName: nonPlaceholderLineSchema,
  Latitude: allowUnusable(createNumberSchema(-90, 90)),
  Longitude: allowUnusable(createNumberSchema(-180, 180)),
});
type LocationFields = z.infer<typeof locationFieldsSchema>;

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Some feeds end UnparsedAddress with the city, state and ZIP code, with or without commas. */
function removeLocality(
  address: string,
  {City, StateOrProvince}: LocationFields,
): string {
  const cityIndex = [
    ` ${City}, ${StateOrProvince} `,
    ` ${City} ${StateOrProvince} `,
    `, ${City}`,
  ]
    .map(text => `${address} `.toLowerCase().lastIndexOf(text.toLowerCase()))
    .find(index => index > 0);
  return address.slice(0, cityIndex).replace(/[ ,]+$/, '');
}

function formatStreetAddress(record: LocationFields): string {
  if (record.UnparsedAddress && !(record.StreetNumber && record.StreetName)) {
    return removeLocality(record.UnparsedAddress, record);
  }
  return joinParts(
    [
      record.StreetNumber,
      record.StreetDirPrefix,
      record.StreetName,
      record.StreetSuffix,
      record.StreetDirSuffix,
      record.UnitNumber && record.UnitNumber.replace(UNIT_PREFIX, '#'),
    ],
    ' ',
  );
}

function formatCity(record: LocationFields): string {
  return joinParts([record.City, record.StateOrProvince], ', ');
}

function formatLocality(record: LocationFields): string {
  return joinParts([formatCity(record), record.PostalCode], ' ');
}

export function mapLocation(
  record: LocationFields,
): Pick<
  FeedListing,
  'address' | 'hasStreetAddress' | 'city' | 'neighborhood' | 'lat' | 'lng'
> {
  const streetAddress = formatStreetAddress(record);
  // A listing that was never geocoded has null or 0 as a coordinate.
  const hasPosition = Boolean(record.Latitude && record.Longitude);
  return {
    address: joinParts([streetAddress, formatLocality(record)], ', '),
    hasStreetAddress: streetAddress !== '',
    city: record.City && formatCity(record),
    neighborhood: record.SubdivisionName,
    lat: hasPosition ? record.Latitude : null,
    lng: hasPosition ? record.Longitude : null,
  };
}

function snapToCellCenter(coordinate: number | null): number | null {
  return (
    coordinate &&
    (Math.floor(coordinate * GRID_CELLS_PER_DEGREE) + 0.5) /
      GRID_CELLS_PER_DEGREE
  );
}

function keepAlphanumerics(text: string): string {
  return foldForSearch(text).replace(/%20|[^a-z0-9]/g, '');
}

/** Looks for the house number followed by one of the address's next two words, with any spelling of a direction between them. */
function containsAddress(text: string, record: LocationFields): boolean {
  const [houseNumber, ...words] = formatStreetAddress(record)
    .split(' ')
    .map(keepAlphanumerics);
  return words
    .slice(0, 2)
    .some(word =>
      new RegExp(houseNumber + OPTIONAL_DIRECTION + word).test(
        keepAlphanumerics(text),
      ),
    );
}

/** Removes all that locates the home. It is never stored, so no response or bounding box can reveal it. */
export function withholdAddress(
  listing: FeedListing,
  record: LocationFields,
): FeedListing {
  return {
    ...listing,
    address: formatLocality(record),
    hasStreetAddress: false,
    // A subdivision can be a single building, and a tour page is titled with its address.
    neighborhood: null,
    tourUrl: null,
    lat: snapToCellCenter(listing.lat),
    lng: snapToCellCenter(listing.lng),
    description: containsAddress(listing.description, record)
      ? ''
      : listing.description,
    photos: listing.photos.filter(url => !containsAddress(url, record)),
    videoUrl: containsAddress(listing.videoUrl ?? '', record)
      ? null
      : listing.videoUrl,
  };
}
