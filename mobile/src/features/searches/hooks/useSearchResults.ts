import {UNPERSISTED_QUERY, useEndpointQuery} from '@core/api';
import {
  endpoints,
  MAX_LISTING_PAGE_SIZE,
  type BoundingBox,
  type Listing,
  type MapPin,
} from '@porchnote/contracts';
import type {QueryState} from '@shared/components';
import {useMemo, useState} from 'react';
import {
  usePersistedSearch,
  useRestoredSearch,
  type SearchCriteria,
} from './lastSearch';
import {
  useMatchingListings,
  type MatchingListings,
} from './useMatchingListings';

interface SearchResults {
  query: QueryState<unknown> &
    Pick<
      MatchingListings['query'],
      'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'
    >;
  pins: MapPin[];
  listings: Listing[];
  /** Undefined while the results are loading, or if there are none to show. */
  matchCount: number | undefined;
}

/** Keeps returning the last results while newer ones are loading or unreachable. */
export function useSearchResults(
  criteria: SearchCriteria,
  bbox: BoundingBox,
): SearchResults {
  const filters = {...criteria.filters, bbox};
  const pinsQuery = useEndpointQuery(
    endpoints.listMapPins,
    {querystring: filters},
    UNPERSISTED_QUERY,
  );
  const {query: listQuery, listings} = useMatchingListings(filters);
  const pins = listQuery.data && pinsQuery.data?.pins;
  const currentSnapshot = useMemo(
    () =>
      pins && {
        criteria,
        bbox,
        pins,
        listings: listings.slice(0, MAX_LISTING_PAGE_SIZE),
      },
    [criteria, bbox, pins, listings],
  );
  const [snapshot, setSnapshot] = useState(useRestoredSearch());
  if (currentSnapshot && currentSnapshot !== snapshot) {
    setSnapshot(currentSnapshot);
  }
  usePersistedSearch(snapshot);

  const error = pinsQuery.error ?? listQuery.error;
  const {hasNextPage, isFetchingNextPage, fetchNextPage} = listQuery;
  return {
    query: {
      data: snapshot,
      error,
      refetch: () => Promise.all([pinsQuery.refetch(), listQuery.refetch()]),
      hasNextPage,
      isFetchingNextPage,
      fetchNextPage,
    },
    pins: snapshot?.pins ?? [],
    listings: currentSnapshot || !snapshot ? listings : snapshot.listings,
    matchCount:
      currentSnapshot || error
        ? snapshot?.pins.reduce((count, pin) => count + pin.listingCount, 0)
        : undefined,
  };
}
