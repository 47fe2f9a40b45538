import {
  getQueryKey,
  invalidateEndpoint,
  setEndpointData,
  useEndpointQuery,
} from '@core/api';
import {
  endpoints,
  type EndpointResponse,
  type SavedSearch,
} from '@porchnote/contracts';
import {
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

type SavedSearchList = EndpointResponse<typeof endpoints.listSavedSearches>;

function findSavedSearch(
  lists: (SavedSearchList | undefined)[],
  savedSearchId: string | null,
): SavedSearch | undefined {
  return lists
    .flatMap(list => list?.savedSearches ?? [])
    .find(({id}) => id === savedSearchId);
}

/** One board's searches or, without `collaborationId`, the user's list. */
export function useSavedSearches(
  collaborationId?: string,
): UseQueryResult<SavedSearchList> {
  return useEndpointQuery(endpoints.listSavedSearches, {
    querystring: {collaborationId},
  });
}

/** Starts from a cached list's row. It always refetches, since the other member can edit a board's copy. */
export function useSavedSearch(
  savedSearchId: string,
): UseQueryResult<SavedSearch> {
  const queryClient = useQueryClient();
  return useEndpointQuery(
    endpoints.getSavedSearch,
    {params: {savedSearchId}},
    {
      staleTime: 0,
      initialData: () =>
        findSavedSearch(
          queryClient
            .getQueriesData<SavedSearchList>({
              queryKey: getQueryKey(endpoints.listSavedSearches),
            })
            .map(([, list]) => list),
          savedSearchId,
        ),
    },
  );
}

/** Undefined while loading and null once deleted. A pending item still refers to its author's private search. */
export function useBoardSavedSearch(
  collaborationId: string,
  savedSearchId: string | null,
): SavedSearch | null | undefined {
  const boardQuery = useSavedSearches(collaborationId);
  const userQuery = useEndpointQuery(
    endpoints.listSavedSearches,
    {querystring: {}},
    {enabled: false},
  );
  const isDeleted =
    savedSearchId === null || (boardQuery.isSuccess && !boardQuery.isFetching);
  return (
    findSavedSearch([boardQuery.data, userQuery.data], savedSearchId) ??
    (isDeleted ? null : undefined)
  );
}

/** Shows a change in the user's list at once, and refetches what else depends on it. */
function updateUserList(
  queryClient: QueryClient,
  updateSearches: (savedSearches: SavedSearch[]) => SavedSearch[],
): void {
  queryClient.setQueryData<SavedSearchList>(
    getQueryKey(endpoints.listSavedSearches, {querystring: {}}),
    list => list && {savedSearches: updateSearches(list.savedSearches)},
  );
  invalidateEndpoint(queryClient, endpoints.listSavedSearches);
  invalidateEndpoint(queryClient, endpoints.getFeed);
}

export function cacheSavedSearch(
  queryClient: QueryClient,
  savedSearch: SavedSearch,
): void {
  const {id, collaborationId} = savedSearch;
  setEndpointData(
    queryClient,
    endpoints.getSavedSearch,
    {params: {savedSearchId: id}},
    savedSearch,
  );
  updateUserList(queryClient, rows =>
    collaborationId || rows.some(row => row.id === id)
      ? rows.map(row => (row.id === id ? savedSearch : row))
      : [savedSearch, ...rows],
  );
}

export function evictSavedSearch(
  queryClient: QueryClient,
  savedSearchId: string,
): void {
  updateUserList(queryClient, rows =>
    rows.filter(({id}) => id !== savedSearchId),
  );
}
