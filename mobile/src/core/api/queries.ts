import type {
  Endpoint,
  EndpointRequest,
  EndpointResponse,
  RequestParts,
} from '@porchnote/contracts';
import {
  QueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type {ApiClient} from './apiClient';

const STALE_TIME_MS = 30_000;
const UNPERSISTED_GC_TIME_MS = 60_000;

/** Options for a query that is not worth reading offline, such as the results for typed text. */
export const UNPERSISTED_QUERY = {
  meta: {isPersisted: false},
  gcTime: UNPERSISTED_GC_TIME_MS,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request fails at once when offline, so that a screen can say so; each reconnect refetches.
      // Persisted data stays in memory, since the disk is read only at start-up.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** With a partial `request`, the key is a filter that matches every query whose request contains it. */
export function getQueryKey(
  endpoint: Endpoint,
  request: RequestParts = {},
): QueryKey {
  return [endpoint.url, request];
}

export function invalidateEndpoint(
  queryClient: QueryClient,
  endpoint: Endpoint,
  request?: RequestParts,
): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getQueryKey(endpoint, request),
  });
}

export function setEndpointData<E extends Endpoint>(
  queryClient: QueryClient,
  endpoint: E,
  request: EndpointRequest<E>,
  data: EndpointResponse<E>,
): void {
  queryClient.setQueryData<unknown>(getQueryKey(endpoint, request), data);
}

export type Cursor = string | null;

export type EndpointPages<E extends Endpoint> = InfiniteData<
  EndpointResponse<E>
>;

interface PagesOptions<E extends Endpoint> {
  queryKey: QueryKey;
  queryFn: (context: {pageParam: Cursor}) => Promise<EndpointResponse<E>>;
  initialPageParam: Cursor;
  getNextPageParam: (page: EndpointResponse<E>) => Cursor;
}

/** Infinite query options for an endpoint that takes `cursor` and answers `nextCursor`. */
export function createPagesOptions<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  request: EndpointRequest<E>,
): PagesOptions<E> {
  const {querystring} = request as {querystring?: object};
  return {
    queryKey: getQueryKey(endpoint, request),
    queryFn: ({pageParam}) =>
      api.callEndpoint(endpoint, {
        ...request,
        querystring: {...querystring, cursor: pageParam},
      }),
    initialPageParam: null,
    getNextPageParam: page => (page as {nextCursor: Cursor}).nextCursor,
  };
}
