import type {ListingFilters} from '@porchnote/contracts';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {listings} from '../../database/schema';

function matchAnyOf(column: PgColumn, values: SQLWrapper): SQL {
  return sql`(coalesce(cardinality(${values}::text[]), 0) = 0 or ${column} = any(${values}::text[]))`;
}

/** A minimum of 0 also admits a listing without a value, such as land without bedrooms. */
function matchMinimum(column: PgColumn, minimum: SQLWrapper): SQL {
  const typedMinimum = sql`${minimum}::${sql.raw(column.getSQLType())}`;
  return sql`(coalesce(${typedMinimum}, 0) = 0 or ${column} >= ${typedMinimum})`;
}

function matchMaximum(column: PgColumn, maximum: SQLWrapper): SQL {
  return sql`(${maximum}::float8 is null or ${column} <= ${maximum}::float8)`;
}

function matchBoundingBox(bbox: SQLWrapper): SQL {
  const [west, south, east, north] = ['1', '2', '3', '4'].map(
    index => sql`(${bbox}::float8[])[${sql.raw(index)}]`,
  );
  return sql`(${west} is null or (
    ${listings.lat} between ${south} and ${north} and
    case
      when ${west} <= ${east} then ${listings.lng} between ${west} and ${east}
      else ${listings.lng} >= ${west} or ${listings.lng} <= ${east}
    end
  ))`;
}

/**
 * The one definition of a match. `getFilter` returns a parameter for a single search, or a column
 * for a join with many. With parameters, the planner removes the tests of the null filters.
 */
export function buildFilterCondition(
  getFilter: (name: keyof ListingFilters) => SQLWrapper,
): SQL {
  return sql`(${sql.join(
    [
      matchMinimum(listings.price, getFilter('minPrice')),
      matchMaximum(listings.price, getFilter('maxPrice')),
      matchMinimum(listings.beds, getFilter('minBeds')),
      matchMinimum(listings.baths, getFilter('minBaths')),
      matchBoundingBox(getFilter('bbox')),
      matchAnyOf(listings.status, getFilter('statuses')),
      matchAnyOf(listings.type, getFilter('types')),
    ],
    sql` and `,
  )})`;
}

export function matchFilters(filters: ListingFilters): SQL {
  return buildFilterCondition(name => sql.param(filters[name] ?? null));
}
