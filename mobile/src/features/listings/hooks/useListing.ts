import {getQueryKey, useApi, type ApiClient} from '@core/api';
import {
  endpoints,
  MAX_LISTING_PAGE_SIZE,
  type Listing,
} from '@porchnote/contracts';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {createBatchLoader} from '@shared/utils/createBatchLoader';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

const getListingLoader = weakMapMemoize((api: ApiClient) =>
  createBatchLoader<Listing | null>(MAX_LISTING_PAGE_SIZE, async ids => {
    const {listings} = await api.callEndpoint(endpoints.getListingBatch, {
      querystring: {ids},
    });
    return ids.map(id => listings.find(listing => listing.id === id) ?? null);
  }),
);

function getListingKey(listingId: string): QueryKey {
  return getQueryKey(endpoints.getListing, {params: {listingId}});
}

/** Stores a list's row as stale data, which `useListing` shows at once and then refreshes. */
export function seedListing(queryClient: QueryClient, listing: Listing): void {
  queryClient.setQueryData(getListingKey(listing.id), listing, {updatedAt: 0});
}

/** The data is null once the listing is unavailable. Listings that are requested together share one request. */
export function useListing(listingId: string): UseQueryResult<Listing | null> {
  const api = useApi();
  return useQuery({
    queryKey: getListingKey(listingId),
    queryFn: () => getListingLoader(api).load(listingId),
  });
}
