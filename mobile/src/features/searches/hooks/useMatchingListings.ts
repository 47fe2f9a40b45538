import {
  UNPERSISTED_QUERY,
  useEndpointPages,
  type EndpointPages,
} from '@core/api';
import {flattenListings} from '@features/listings';
import {
  endpoints,
  type Listing,
  type ListingFilters,
} from '@porchnote/contracts';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

export interface MatchingListings {
  query: UseInfiniteQueryResult<EndpointPages<typeof endpoints.searchListings>>;
  listings: Listing[];
}

export function useMatchingListings(
  filters: ListingFilters,
  {isPersisted = false} = {},
): MatchingListings {
  const query = useEndpointPages(
    endpoints.searchListings,
    {querystring: filters},
    // Persisted results always refetch, since an alert can open them right after a new match.
    isPersisted ? {staleTime: 0} : UNPERSISTED_QUERY,
  );
  const listings = useMemo(() => flattenListings(query.data), [query.data]);
  return {query, listings};
}
