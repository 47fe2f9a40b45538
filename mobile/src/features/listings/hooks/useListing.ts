import {getQueryKey, useApi, type ApiClient} from '@core/api';
import {
  endpoints,
  MAX_LISTING_PAGE_SIZE,
  type Listing,
} from '@porchnote/contracts';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import DataLoader from 'dataloader';

// FlashList mounts its first rows over several frames.
const BATCH_WINDOW_MS = 40;

type ListingLoader = DataLoader<string, Listing | null>;

const loadersByApi = new WeakMap<ApiClient, ListingLoader>();

function createListingLoader(api: ApiClient): ListingLoader {
  return new DataLoader(
    async ids => {
      const {listings} = await api.callEndpoint(endpoints.getListingBatch, {
        querystring: {ids: [...ids]},
      });
      return ids.map(id => listings.find(listing => listing.id === id) ?? null);
    },
    {
      cache: false,
      maxBatchSize: MAX_LISTING_PAGE_SIZE,
      batchScheduleFn: dispatchBatch =>
        setTimeout(dispatchBatch, BATCH_WINDOW_MS),
    },
  );
}

function loadListing(
  api: ApiClient,
  listingId: string,
): Promise<Listing | null> {
  const loader = loadersByApi.get(api) ?? createListingLoader(api);
  loadersByApi.set(api, loader);
  return loader.load(listingId);
}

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
    queryFn: () => loadListing(api, listingId),
  });
}
