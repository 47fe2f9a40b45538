import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {listingAreas, listings} from '../../database/schema';

const MIN_PADDING_DEGREES = 0.005;
// A few listings cover only part of their area, and a saved search must also match the next one.
const SINGLE_LISTING_PADDING_DEGREES = {city: 0.04, neighborhood: 0.01};

function selectPercentile(column: SQLWrapper, fraction: number): SQL {
  return sql`percentile_disc(${fraction}::float8) within group (order by ${column})`;
}

// Percentiles keep a wrongly geocoded listing from stretching its area.
function selectAreas(
  kind: typeof listingAreas.$inferSelect.kind,
  searchKey: SQLWrapper,
  label: SQLWrapper,
): SQL {
  const padding = sql`greatest(${SINGLE_LISTING_PADDING_DEGREES[kind]} / sqrt(count(*)), ${MIN_PADDING_DEGREES})`;
  return sql`
    select ${searchKey}, max(${label} collate "C"),
      ${selectPercentile(listings.lat, 0.5)},
      ${selectPercentile(listings.lng, 0.5)},
      array[
        greatest(${selectPercentile(listings.lng, 0.01)} - ${padding}, -180),
        greatest(${selectPercentile(listings.lat, 0.01)} - ${padding}, -90),
        least(${selectPercentile(listings.lng, 0.99)} + ${padding}, 180),
        least(${selectPercentile(listings.lat, 0.99)} + ${padding}, 90)
      ],
      ${kind}, count(*)
    from ${listings}
    where ${listings.isAvailable} and ${listings.lat} is not null and ${searchKey} is not null
    group by ${searchKey}`;
}

export async function rebuildListingAreas(
  executor: QueryExecutor,
): Promise<void> {
  const neighborhoodLabel = sql`concat_ws(', ', ${listings.neighborhood}, ${listings.city})`;
  await executor.transaction(async transaction => {
    await transaction.delete(listingAreas);
    await transaction
      .insert(listingAreas)
      .select(selectAreas('city', listings.cityKey, listings.city));
    await transaction
      .insert(listingAreas)
      .select(
        selectAreas(
          'neighborhood',
          listings.neighborhoodKey,
          neighborhoodLabel,
        ),
      );
  });
}
