import {describeHome, describeLot} from './descriptions';
import {NEIGHBORHOODS, type Neighborhood} from './neighborhoods';
import {PICTURE_VARIANT_COUNT, type SceneName} from './pictures/renderPicture';
import {Random} from './random';

export type ResoRecord = Record<string, unknown>;

const FIRST_MLS_NUMBER = 2_400_000;

// prettier-ignore
const HOME_KINDS = [
  {weight: 28, type: 'Residential', subType: 'Single Family Residence', noun: 'house', scene: 'house', beds: [2, 5], priceFactor: 1},
  {weight: 9, type: 'Residential', subType: 'Condominium', noun: 'condo', scene: 'condo', beds: [1, 3], priceFactor: 0.85},
  {weight: 8, type: 'Residential', subType: 'Townhouse', noun: 'townhome', scene: 'townhouse', beds: [2, 3], priceFactor: 0.9},
  {weight: 2, type: 'Residential Income', subType: 'Triplex', noun: 'triplex', scene: 'townhouse', beds: [5, 6], priceFactor: 0.85},
  {weight: 1, type: 'Residential', subType: 'Manufactured Home', noun: 'manufactured home', scene: 'bungalow', beds: [2, 3], priceFactor: 0.45},
  {weight: 1, type: 'Land', subType: 'Unimproved Land', noun: 'lot', scene: 'land', beds: [0, 0], priceFactor: 1.8},
] as const;
type HomeKind = (typeof HOME_KINDS)[number];

const STATUSES = [
  {weight: 14, name: 'Active'},
  {weight: 2, name: 'Coming Soon'},
  {weight: 1, name: 'Active Under Contract'},
  {weight: 2, name: 'Pending'},
  {weight: 2, name: 'Closed'},
];
const OFFICE_NAMES = [
  'Alder & Tide Realty',
  'Fernwhistle Homes',
  'Salal Lane Properties',
  'Gray Heron Brokers',
  'Ferrylight Real Estate',
];
const ROOM_SCENES: SceneName[] = [
  'living-room',
  'kitchen',
  'bedroom',
  'bathroom',
];

export function formatListingKey(index: number): string {
  return `SEA${FIRST_MLS_NUMBER + index}`;
}

export function parseListingIndex(listingKey: string): number {
  return parseInt(listingKey.replace('SEA', ''), 10) - FIRST_MLS_NUMBER;
}

function generateLocation(
  random: Random,
  neighborhood: Neighborhood,
  kind: HomeKind,
): ResoRecord {
  const [
    name,
    city,
    zipCode,
    ,
    [west, south, east, north],
    firstHouseNumber,
    streets,
  ] = neighborhood;
  const unit =
    kind.scene === 'condo'
      ? ` #${random.getInteger(1, 5)}0${random.getInteger(1, 8)}`
      : '';
  return {
    UnparsedAddress: `${firstHouseNumber + random.getInteger(0, 1200)} ${random.pickItem(streets)}${unit}`,
    City: city,
    StateOrProvince: 'WA',
    PostalCode: zipCode,
    SubdivisionName: name,
    Latitude: Number(random.getNumber(south, north).toFixed(6)),
    Longitude: Number(random.getNumber(west, east).toFixed(6)),
  };
}

function generateFacts(
  random: Random,
  [neighborhoodName, , , pricePerSqft]: Neighborhood,
  kind: HomeKind,
): ResoRecord {
  const bedCount = random.getInteger(kind.beds[0], kind.beds[1]);
  const sqft = bedCount * 420 + random.getInteger(20, 65) * 10;
  const value =
    sqft * pricePerSqft * kind.priceFactor * random.getNumber(0.88, 1.15);
  const costs = {
    ListPrice:
      Math.round(value / 5000) * 5000 - random.pickItem([0, 0, 50, 1000]),
    TaxAnnualAmount: Math.round(value * 0.0085),
  };
  if (kind.scene === 'land') {
    return {...costs, PublicRemarks: describeLot(random, neighborhoodName)};
  }
  return {
    ...costs,
    BedroomsTotal: bedCount,
    BathroomsFull: Math.ceil(bedCount / 2),
    BathroomsHalf: random.getInteger(0, 1),
    LivingArea: sqft,
    AssociationFee: ['Condominium', 'Townhouse'].includes(kind.subType)
      ? random.getInteger(50, 140) * 5
      : null,
    AssociationFeeFrequency:
      kind.subType === 'Townhouse' ? 'Quarterly' : 'Monthly',
    PublicRemarks: describeHome(random, kind.noun, neighborhoodName),
  };
}

function generateMedia(
  random: Random,
  kind: HomeKind,
  mediaOrigin: string,
): ResoRecord {
  const variant = random.getInteger(0, PICTURE_VARIANT_COUNT - 1);
  const hasRooms = kind.scene !== 'land';
  const photos = [kind.scene, ...(hasRooms ? ROOM_SCENES : [])].map(
    (scene, index) => ({
      MediaCategory: 'Photo',
      MediaURL: `${mediaOrigin}/photos/${scene}/${variant}.jpg`,
      Order: index,
    }),
  );
  const video = {
    MediaCategory: 'Video',
    MediaURL: `${mediaOrigin}/walkthrough.mp4`,
  };
  return {
    Media: hasRooms && random.getBoolean(0.25) ? [...photos, video] : photos,
    VirtualTourURLUnbranded:
      hasRooms && random.getBoolean(0.2) ? `${mediaOrigin}/tour.html` : null,
  };
}

/** The same `seed` and `index` always give the same record. */
export function generateRecord(
  seed: number,
  index: number,
  mediaOrigin: string,
): ResoRecord {
  const random = new Random(`${seed}/${index}`);
  const neighborhood = random.pickItem(NEIGHBORHOODS);
  const kind = random.pickWeightedItem(HOME_KINDS);
  return {
    ListingKey: formatListingKey(index),
    ListingId: String(FIRST_MLS_NUMBER + index),
    StandardStatus: random.pickWeightedItem(STATUSES).name,
    PropertyType: kind.type,
    PropertySubType: kind.subType,
    ListOfficeName: random.pickItem(OFFICE_NAMES),
    InternetAddressDisplayYN: random.getBoolean(0.99),
    Rating: random.getBoolean(0.85) ? random.getInteger(34, 50) / 10 : null,
    ...generateLocation(random, neighborhood, kind),
    ...generateFacts(random, neighborhood, kind),
    ...generateMedia(random, kind, mediaOrigin),
  };
}
