import type {Place} from '@porchnote/contracts';
import {
  and,
  desc,
  eq,
  isNotNull,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {gazetteerPlaces, listingAreas, listings} from '../../database/schema';
import {createBoundingBox} from './geometry';
import {createMlsKey, createSearchPatterns} from './searchKey';

const MAX_CANDIDATE_COUNT = 100;
const MAX_HOME_COUNT = 5;
const HOME_RADIUS_KILOMETERS = 0.4;
const MIN_CITY_RADIUS_KILOMETERS = 3;
const RESIDENTS_PER_SQUARE_KILOMETER = 1500;
const RESIDENTS_PER_LISTING = 100;

const MLS_NUMBER =
  /^(mls\W*(no|number|id)?)?\W*[a-z]{0,4}[ -]?\d[\da-z-]{3,}$/i;
const TRAILING_ZIP_CODE = /\b\d{5}(?=(-\d{0,4})?$)/;

export interface Area extends Place {
  searchKey: string;
  population: number;
}

function matchQuery(searchKey: SQLWrapper, query: string): SQL {
  return (
    or(
      ...createSearchPatterns(query).map(
        pattern => sql`${searchKey} ~ ${pattern}`,
      ),
    ) ?? sql`false`
  );
}

function selectListingAreas(
  executor: QueryExecutor,
  condition: SQL,
): Promise<Area[]> {
  const {searchKey, label, lat, lng, bbox, listingCount} = listingAreas;
  return executor
    .select({
      searchKey,
      label,
      lat,
      lng,
      bbox,
      population: sql<number>`${listingCount} * ${RESIDENTS_PER_LISTING}`,
    })
    .from(listingAreas)
    .where(condition)
    .orderBy(desc(listingCount))
    .limit(MAX_CANDIDATE_COUNT);
}

/** The cities with the most listings come first. */
export function listListingCities(executor: QueryExecutor): Promise<Area[]> {
  return selectListingAreas(executor, eq(listingAreas.kind, 'city'));
}

export function findListingAreas(
  executor: QueryExecutor,
  query: string,
): Promise<Area[]> {
  return selectListingAreas(
    executor,
    matchQuery(listingAreas.searchKey, query),
  );
}

export async function findGazetteerAreas(
  executor: QueryExecutor,
  query: string,
): Promise<Area[]> {
  const areaQuery = TRAILING_ZIP_CODE.exec(query)?.[0] ?? query;
  // Up to four digits are more likely a house number than the start of a ZIP code.
  if (/^\d{1,4}$/.test(areaQuery)) {
    return [];
  }
  const places = await executor
    .select()
    .from(gazetteerPlaces)
    .where(matchQuery(gazetteerPlaces.searchKey, areaQuery))
    .orderBy(desc(gazetteerPlaces.population))
    .limit(MAX_CANDIDATE_COUNT);
  return places.map(place => {
    const radiusKilometers =
      Math.sqrt(place.population / RESIDENTS_PER_SQUARE_KILOMETER) / 2;
    return {
      ...place,
      bbox: createBoundingBox(
        place,
        Math.max(radiusKilometers, MIN_CITY_RADIUS_KILOMETERS),
      ),
    };
  });
}

/** A listing without a position is located at its city. */
async function selectHomes(
  executor: QueryExecutor,
  condition: SQL,
): Promise<Place[]> {
  const lat = sql<number>`coalesce(${listings.lat}, ${listingAreas.lat})`;
  const lng = sql<number>`coalesce(${listings.lng}, ${listingAreas.lng})`;
  const homes = await executor
    .select({listingId: listings.id, label: listings.address, lat, lng})
    .from(listings)
    .leftJoin(
      listingAreas,
      and(
        eq(listingAreas.kind, 'city'),
        eq(listingAreas.searchKey, listings.cityKey),
      ),
    )
    .where(and(listings.isAvailable, isNotNull(lat), condition))
    // This operator is the order of the address index.
    .orderBy(sql`${listings.addressKey} using ~<~`)
    .limit(MAX_HOME_COUNT);
  return homes.map(home => ({
    ...home,
    bbox: createBoundingBox(home, HOME_RADIUS_KILOMETERS),
  }));
}

export async function findHomesByMlsNumber(
  executor: QueryExecutor,
  query: string,
): Promise<Place[]> {
  return MLS_NUMBER.test(query)
    ? selectHomes(executor, eq(listings.mlsKey, createMlsKey(query)))
    : [];
}

export function findHomesByAddress(
  executor: QueryExecutor,
  query: string,
): Promise<Place[]> {
  return selectHomes(executor, matchQuery(listings.addressKey, query));
}
