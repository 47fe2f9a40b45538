import type {BoundingBox, ListingFilters, MapPin} from '@porchnote/contracts';
import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {QueryExecutor} from '../../database/connection';
import {listings} from '../../database/schema';
import {matchFilters} from './filterCondition';

// As many price pills as fit an upright phone.
const MAX_COLUMN_COUNT = 6;
const MAX_ROW_COUNT = 10;
const MAX_PIN_COUNT = MAX_COLUMN_COUNT * MAX_ROW_COUNT;

const WORLD: BoundingBox = [-180, -90, 180, 90];
const MIN_SPAN_DEGREES = 1e-6;

/**
 * Returns the index of a coordinate's cell in a grid of which `spanDegrees` touches at most `maxCellCount` cells.
 * The grid is fixed to the globe and its resolution changes in steps, so panning does not regroup the clusters.
 */
function selectCellIndex(
  coordinate: PgColumn,
  spanDegrees: number,
  maxCellCount: number,
): SQL {
  const maxResolution =
    (360 * (maxCellCount - 1)) / Math.max(spanDegrees, MIN_SPAN_DEGREES);
  const resolution = Math.floor(
    2 ** (Math.floor(4 * Math.log2(maxResolution)) / 4),
  );
  return sql`floor((${coordinate} + 180) * ${resolution / 360})`;
}

// OFFSET 0 hides the coordinates' statistics. With them, the planner expects a group per row and sorts on disk.
async function groupIntoPins(
  executor: QueryExecutor,
  filters: ListingFilters,
  groupKey: SQL,
): Promise<MapPin[]> {
  const {rows} = await executor.execute<MapPin>(sql`
    select sum(lat) / count(*) as lat, sum(lng) / count(*) as lng, count(*)::integer as "listingCount",
      case when count(*) = 1 then min(id collate "C") end as "listingId",
      min(price) as price, array[min(lng), min(lat), max(lng), max(lat)] as bbox
    from (
      select id, lat, lng, price, ${groupKey} as group_key
      from listings
      where is_available and lat is not null and ${matchFilters(filters)}
      offset 0
    ) as matches
    group by group_key`);
  return rows;
}

export async function listMapPins(
  executor: QueryExecutor,
  filters: ListingFilters,
): Promise<MapPin[]> {
  const [west, south, east, north] = filters.bbox ?? WORLD;
  const widthDegrees = west <= east ? east - west : east - west + 360;
  const columnIndex = selectCellIndex(
    listings.lng,
    widthDegrees,
    MAX_COLUMN_COUNT,
  );
  const rowIndex = selectCellIndex(listings.lat, north - south, MAX_ROW_COUNT);
  const pins = await groupIntoPins(
    executor,
    filters,
    sql`${columnIndex} * ${MAX_ROW_COUNT} + ${rowIndex}`,
  );
  const matchCount = pins.reduce((total, pin) => total + pin.listingCount, 0);
  const canSplitClusters =
    pins.length < matchCount && matchCount <= MAX_PIN_COUNT;
  return canSplitClusters
    ? groupIntoPins(executor, filters, sql`array[lat, lng]`)
    : pins;
}
