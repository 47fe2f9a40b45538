import type {Listing} from '@porchnote/contracts';
import {eq, sql} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {NOW, savedSearches} from '../../database/schema';
import {
  insertNotifications,
  type NewNotification,
  type NotificationRow,
} from '../notifications/queries';
import {buildFilterCondition} from './filterCondition';

const PRICE_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  maximumFractionDigits: 0,
});

const STATUS_LABELS = {
  active: 'For sale',
  coming_soon: 'Coming soon',
  pending: 'Pending',
  sold: 'Sold',
};

/** The listing fields describe one of the matches. */
type SearchMatches = Pick<Listing, 'status' | 'price' | 'beds'> & {
  savedSearchId: string;
  name: string;
  collaborationId: string | null;
  recipientId: string;
  matchCount: number;
  listingId: string;
  areaName: string | null;
};

const ALERTING_SEARCHES = sql`
  select saved_searches.id, saved_searches.last_checked_at, users.id as recipient_id, filter_values.*,
    array(select listing_id from reactions where user_id = users.id and value = 'dislike') as disliked_ids
  from saved_searches
  left join collaborations on collaborations.id = saved_searches.collaboration_id
  join users on users.id =
    case when collaborations.id is null then saved_searches.owner_id else collaborations.client_user_id end
  cross join jsonb_to_record(saved_searches.filters) as filter_values(
    statuses text[], types text[], "minPrice" float8, "maxPrice" float8,
    "minBeds" integer, "minBaths" float8, bbox float8[]
  )
  where saved_searches.alerts_on and collaborations.deleted_at is null and users.deleted_at is null`;

const CHANGED_LISTINGS = sql`
  select id, hashtext(id) as id_hash, updated_at, status, type, price, beds, baths, lat, lng
  from listings
  where is_available and updated_at > (select min(last_checked_at) from searches)`;

// Searches of one recipient that found the same listings, as a private search and its
// board copy do, have the same count and checksum. They alert once, the board's first.
const SEARCH_MATCHES = sql`
  with searches as materialized (${ALERTING_SEARCHES}), changed as materialized (${CHANGED_LISTINGS})
  select distinct on (searches.recipient_id, matches.match_count, matches.checksum)
    saved_searches.id as "savedSearchId", saved_searches.name,
    saved_searches.collaboration_id as "collaborationId", searches.recipient_id as "recipientId",
    matches.match_count as "matchCount", listings.id as "listingId",
    listings.status, listings.price, listings.beds, coalesce(listings.neighborhood, listings.city) as "areaName"
  from searches
  cross join lateral (
    select count(*)::integer as match_count, sum(id_hash) as checksum, min(listings.id collate "C") as listing_id
    from changed as listings
    where listings.updated_at > searches.last_checked_at
      and ${buildFilterCondition(name => sql`searches.${sql.identifier(name)}`)}
      and listings.id <> all(searches.disliked_ids)
  ) as matches
  join listings on listings.id = matches.listing_id collate "default"
  join saved_searches on saved_searches.id = searches.id
  order by searches.recipient_id, matches.match_count, matches.checksum,
    saved_searches.collaboration_id is null, saved_searches.created_at`;

function describeListing({
  status,
  price,
  beds,
  areaName,
}: SearchMatches): string {
  const facts = [PRICE_FORMAT.format(price), beds && `${beds} bd`, areaName];
  return `${STATUS_LABELS[status]}: ${facts.filter(Boolean).join(' · ')}`;
}

function createAlert(matches: SearchMatches): NewNotification {
  return {
    type: 'listing_alert',
    userId: matches.recipientId,
    collaborationId: matches.collaborationId,
    title: matches.name,
    ...(matches.matchCount === 1
      ? {
          refType: 'listing',
          refId: matches.listingId,
          body: describeListing(matches),
        }
      : {
          refType: 'saved_search',
          refId: matches.savedSearchId,
          body: `${matches.matchCount} new or updated homes`,
        }),
  };
}

/** After this, only listings that change later can alert. */
export async function markSearchesChecked(
  executor: QueryExecutor,
): Promise<void> {
  await executor
    .update(savedSearches)
    .set({lastCheckedAt: NOW})
    .where(eq(savedSearches.alertsOn, true));
}

/** Stores at most one notification per search, and returns them. No sync may run meanwhile. */
export function storeListingAlerts(
  executor: QueryExecutor,
): Promise<NotificationRow[]> {
  return executor.transaction(async transaction => {
    const {rows} = await transaction.execute<SearchMatches>(SEARCH_MATCHES);
    await markSearchesChecked(transaction);
    return insertNotifications(transaction, rows.map(createAlert));
  });
}
