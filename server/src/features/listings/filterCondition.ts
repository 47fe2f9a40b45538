import type {ListingFilters} from '@porchnote/contracts';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {listings} from '../../database/schema';

function matchAnyOf(column: SQLWrapper, values: SQLWrapper): SQL {
  return sql`(coalesce(cardinality(${values}::text[]), 0) = 0 or ${column} = any(${values}::text[]))`;
}

function matchBound(
  column: SQLWrapper,
  operator: '>=' | '<=',
  bound: SQLWrapper,
  sqlType = 'float8',
): SQL {
  const typedBound = sql`${bound}::${sql.raw(sqlType)}`;
  return sql`(${typedBound} is null or ${column} ${sql.raw(operator)} ${typedBound})`;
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
      matchBound(listings.price, '>=', getFilter('minPrice')),
      matchBound(listings.price, '<=', getFilter('maxPrice')),
      matchBound(listings.beds, '>=', getFilter('minBeds'), 'integer'),
      matchBound(listings.baths, '>=', getFilter('minBaths')),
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
