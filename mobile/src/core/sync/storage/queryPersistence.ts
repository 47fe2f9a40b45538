import type {Unsubscribe} from '@core/device';
import {
  MAX_CACHED_PAGE_COUNT,
  MAX_CACHED_QUERY_COUNT,
} from '@shared/constants/sync.config';
import {hashKey, type InfiniteData, type QueryKey} from '@tanstack/react-query';
import type {SyncContext} from '../syncContext';

const QUERY_KEY_PREFIX = 'query/';

interface CachedQuery {
  queryKey: QueryKey;
  data: unknown;
  savedAt: number;
}

function getStorageKey(queryKey: QueryKey): string {
  return QUERY_KEY_PREFIX + hashKey(queryKey);
}

function limitPageCount(data: unknown): unknown {
  const {pages, pageParams} = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? {
        pages: pages.slice(0, MAX_CACHED_PAGE_COUNT),
        pageParams: pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
      }
    : data;
}

/** Loads the most recently saved queries as stale data, and deletes the others. */
export async function restoreQueries({
  storage,
  queryClient,
  assertActive,
}: SyncContext): Promise<void> {
  const queries = await storage.readCaches<CachedQuery>(QUERY_KEY_PREFIX);
  assertActive();
  queries.sort((first, second) => second.savedAt - first.savedAt);
  for (const {queryKey, data} of queries.slice(0, MAX_CACHED_QUERY_COUNT)) {
    queryClient.setQueryData(queryKey, data, {updatedAt: 0});
  }
  await storage.removeCaches(
    queries
      .slice(MAX_CACHED_QUERY_COUNT)
      .map(query => getStorageKey(query.queryKey)),
  );
}

/** Saves each query under a key of its own, so that one change never rewrites the whole cache. */
export function persistQueries({
  storage,
  queryClient,
  reportError,
}: SyncContext): Unsubscribe {
  // A refetch that changes nothing keeps the identity of `state.data`.
  const savedData = new WeakMap<object, unknown>();
  return queryClient.getQueryCache().subscribe(event => {
    const {queryKey, meta, state} = event.query;
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      meta?.isPersisted !== false &&
      savedData.get(event.query) !== state.data
    ) {
      savedData.set(event.query, state.data);
      const query: CachedQuery = {
        queryKey,
        data: limitPageCount(state.data),
        savedAt: Date.now(),
      };
      storage.writeCache(getStorageKey(queryKey), query).catch(reportError);
    }
  });
}
