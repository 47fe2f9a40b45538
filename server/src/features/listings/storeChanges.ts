import {removeUnstorableCharacters} from '@porchnote/contracts';
import {and, getTableColumns, sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {QueryExecutor} from '../../database/connection';
import {listings} from '../../database/schema';
import type {
  FeedListing,
  ListingChange,
} from '../../integrations/listingFeed/listingFeed';
import {createMlsKey, createSearchKey} from '../places/searchKey';

// Keeps an index entry below PostgreSQL's limit of about 2,700 bytes, whatever a record holds.
const MAX_INDEXED_KEY_LENGTH = 300;

type SyncedRow = Omit<
  typeof listings.$inferSelect,
  'updatedAt' | 'longitudeBand'
>;

function listSyncedColumns(
  formatColumn: (name: string, sqlType: string) => string,
): SQL {
  return sql.raw(
    Object.entries(getTableColumns(listings))
      .filter(([name, column]) => name !== 'updatedAt' && !column.generated)
      .map(([name, column]) => formatColumn(name, column.getSQLType()))
      .join(', '),
  );
}

const JSON_FIELDS = listSyncedColumns(
  (name, sqlType) => `"${name}" ${sqlType}`,
);
const COLUMN_NAMES = listSyncedColumns(toSnakeCase);
const STORED_VALUES = listSyncedColumns(
  name => `listings.${toSnakeCase(name)}`,
);
const NEW_VALUES = listSyncedColumns(name => `excluded.${toSnakeCase(name)}`);

function createIndexedKey(text: string): string {
  return removeUnstorableCharacters(
    createSearchKey(text).slice(0, MAX_INDEXED_KEY_LENGTH),
  );
}

function createRow({hasStreetAddress, ...listing}: FeedListing): SyncedRow {
  const {address, city, neighborhood, mlsNumber} = listing;
  return {
    ...listing,
    isAvailable: true,
    missedPassCount: 0,
    cityKey: city && createIndexedKey(city),
    neighborhoodKey:
      neighborhood && createIndexedKey(`${neighborhood} ${city ?? ''}`),
    addressKey: hasStreetAddress ? createIndexedKey(address) : null,
    mlsKey: mlsNumber && createMlsKey(mlsNumber),
  };
}

// The page is one JSON parameter: with a parameter per value, a large page would exceed the protocol's limit of 65,535.
async function upsertListings(
  executor: QueryExecutor,
  rows: SyncedRow[],
): Promise<void> {
  await executor.execute(sql`
    insert into listings (${COLUMN_NAMES})
    select * from jsonb_to_recordset(${JSON.stringify(rows)}) as page(${JSON_FIELDS})
    on conflict (id) do update set
      (${COLUMN_NAMES}) = (${NEW_VALUES}),
      updated_at = case
        when listings.is_available and (listings.price, listings.status) = (excluded.price, excluded.status)
        then listings.updated_at
        else now()
      end
    where (${STORED_VALUES}) is distinct from (${NEW_VALUES})`);
}

function keepLatestChanges(changes: ListingChange[]): ListingChange[] {
  const ascendingChanges = changes.toSorted(
    (first, second) => first.modifiedAtMs - second.modifiedAtMs,
  );
  return [
    ...new Map(
      ascendingChanges.map(change => [change.listingId, change]),
    ).values(),
  ];
}

/** Idempotent: storing the same changes again writes nothing. */
export async function storeChanges(
  executor: QueryExecutor,
  changes: ListingChange[],
): Promise<void> {
  const latestChanges = keepLatestChanges(changes);
  const withdrawnIds = latestChanges
    .filter(change => !change.listing)
    .map(change => change.listingId);

  await executor
    .update(listings)
    .set({isAvailable: false})
    .where(
      and(
        listings.isAvailable,
        sql`${listings.id} = any(${sql.param(withdrawnIds)})`,
      ),
    );
  await upsertListings(
    executor,
    latestChanges.flatMap(({listing}) => (listing ? createRow(listing) : [])),
  );
}
