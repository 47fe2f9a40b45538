import {
  endpoints,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type ServerConfig,
} from '@porchnote/contracts';
import {createRequiredContext} from '@shared/utils/createRequiredContext';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {ApiClient} from './apiClient';
import {
  createPagesOptions,
  getQueryKey,
  type Cursor,
  type EndpointPages,
} from './queries';

export const [ApiProvider, useApi] =
  createRequiredContext<ApiClient>('ApiProvider');

/** The result is persisted for reading offline unless `options` holds UNPERSISTED_QUERY. */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  options?: Partial<UseQueryOptions<EndpointResponse<E>>>,
): UseQueryResult<EndpointResponse<E>> {
  const api = useApi();
  return useQuery({
    queryKey: getQueryKey(endpoint, request),
    queryFn: () => api.callEndpoint(endpoint, request),
    ...options,
  });
}

export function useEndpointPages<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  options?: Partial<
    UseInfiniteQueryOptions<
      EndpointResponse<E>,
      Error,
      EndpointPages<E>,
      QueryKey,
      Cursor
    >
  >,
): UseInfiniteQueryResult<EndpointPages<E>> {
  return useInfiniteQuery({
    ...createPagesOptions(useApi(), endpoint, request),
    ...options,
  });
}

export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  options?: UseMutationOptions<EndpointResponse<E>, Error, EndpointRequest<E>>,
): UseMutationResult<EndpointResponse<E>, Error, EndpointRequest<E>> {
  const api = useApi();
  return useMutation({
    mutationFn: request => api.callEndpoint(endpoint, request),
    ...options,
  });
}

/** Undefined until the first response. */
export function useServerConfig(): ServerConfig | undefined {
  return useEndpointQuery(endpoints.getServerConfig, {}).data;
}
