import {
  listingIdSchema,
  timestampSchema,
  type BoundingBox,
  type Listing,
  type ListingFilters,
} from '@porchnote/contracts';
import {
  and,
  desc,
  eq,
  inArray,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {z} from 'zod';
import type {QueryExecutor} from '../../database/connection';
import {createPage, parseCursor} from '../../database/pagination';
import {listings} from '../../database/schema';
import {requireRow} from '../../errors';
import {matchFilters} from './filterCondition';

const MAX_BANDED_WIDTH_DEGREES = 2;

const LISTING_COLUMNS = {
  id: listings.id,
  mlsNumber: listings.mlsNumber,
  status: listings.status,
  price: listings.price,
  address: listings.address,
  lat: listings.lat,
  lng: listings.lng,
  beds: listings.beds,
  baths: listings.baths,
  sqft: listings.sqft,
  type: listings.type,
  taxAnnual: listings.taxAnnual,
  hoaMonthly: listings.hoaMonthly,
  photos: listings.photos,
  videoUrl: listings.videoUrl,
  tourUrl: listings.tourUrl,
  description: listings.description,
  officeName: listings.officeName,
  rating: listings.rating,
  updatedAt: listings.updatedAt,
};

// ISO 8601 has a year 0000, which PostgreSQL rejects.
const sortKeySchema = z.tuple([
  timestampSchema.regex(/^(?!0000)/),
  listingIdSchema,
]);

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface ListingPage {
  listings: Listing[];
  nextCursor: string | null;
}

export function matchAfterCursor(
  [sortedAt, listingId]: [SQLWrapper, SQLWrapper],
  cursor: string | undefined,
): SQL | undefined {
  const sortKey = parseCursor(cursor, sortKeySchema);
  return (
    sortKey && sql`(${sortedAt}, ${listingId}) < (${sortKey[0]}, ${sortKey[1]})`
  );
}

/** Selects only indexed columns, so that the rows that are scanned and rejected are never read from the table. */
export function selectNewestSortKeys(
  executor: QueryExecutor,
  condition: SQL | undefined,
  {cursor, limit}: PageRequest,
): SQLWrapper {
  return executor
    .select({sortedAt: listings.updatedAt, id: listings.id})
    .from(listings)
    .where(
      and(
        listings.isAvailable,
        condition,
        matchAfterCursor([listings.updatedAt, listings.id], cursor),
      ),
    )
    .orderBy(desc(listings.updatedAt), desc(listings.id))
    .limit(limit + 1);
}

/** Loads the newest listings of `sortKeys`, a query with the columns (time, listing id). */
export async function loadListingPage(
  executor: QueryExecutor,
  sortKeys: SQLWrapper,
  limit: number,
): Promise<ListingPage> {
  const sortedAt = sql`sort_keys.sorted_at`.mapWith(listings.updatedAt);
  const rows = await executor
    .select({listing: LISTING_COLUMNS, sortedAt})
    .from(listings)
    .innerJoin(
      sql`(${sortKeys}) as sort_keys(sorted_at, id)`,
      eq(listings.id, sql`sort_keys.id`),
    )
    .orderBy(desc(sortedAt), desc(listings.id))
    .limit(limit + 1);
  const page = createPage(rows, limit, row => [row.sortedAt, row.listing.id]);
  return {
    listings: page.rows.map(row => row.listing),
    nextCursor: page.nextCursor,
  };
}

/** Returns a condition for each whole degree of longitude that `bbox` touches, or undefined if it is wider than a metro area. */
function matchLongitudeBands([west, , east]: BoundingBox): SQL[] | undefined {
  if (west > east || east - west > MAX_BANDED_WIDTH_DEGREES) {
    return undefined;
  }
  const firstBand = Math.floor(west);
  return Array.from({length: Math.floor(east) - firstBand + 1}, (_, index) =>
    eq(listings.longitudeBand, firstBand + index),
  );
}

/** A narrow search scans each of its bands separately, so that a rare match does not cause a scan of all listings. */
export function searchListings(
  executor: QueryExecutor,
  query: ListingFilters & PageRequest,
): Promise<ListingPage> {
  const bandConditions = query.bbox && matchLongitudeBands(query.bbox);
  const sortKeyQueries = (bandConditions ?? [sql`true`]).map(isInBand =>
    selectNewestSortKeys(executor, and(isInBand, matchFilters(query)), query),
  );
  return loadListingPage(
    executor,
    sql.join(sortKeyQueries, sql` union all `),
    query.limit,
  );
}

export function findListings(
  executor: QueryExecutor,
  listingIds: string[],
): Promise<Listing[]> {
  return executor
    .select(LISTING_COLUMNS)
    .from(listings)
    .where(and(listings.isAvailable, inArray(listings.id, listingIds)));
}

export async function getListing(
  executor: QueryExecutor,
  listingId: string,
): Promise<Listing> {
  const [listing] = await findListings(executor, [listingId]);
  return requireRow(listing, `Listing ${listingId}`);
}
