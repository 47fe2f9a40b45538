import {getQueryKey, UNPERSISTED_QUERY, useApi} from '@core/api';
import {selectBoard, type SyncState} from '@core/sync';
import {endpoints, type BoardItem} from '@porchnote/contracts';
import type {QueryState} from '@shared/components';
import {BOARD_PAGE_SIZE} from '@shared/constants/sync.config';
import {useIsOffline} from '@shared/hooks/useIsOffline';
import {hasErrorCode} from '@shared/utils/CodedError';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {searchItems, type SearchCriteria} from '../utils/searchItems';

interface ItemSearch {
  query: QueryState<unknown>;
  /** Newest first. */
  items: BoardItem[];
  /** True if the server is unreachable, so that only the loaded items were searched. */
  isLocal: boolean;
}

export function useItemSearch(
  collaborationId: string,
  criteria: SearchCriteria,
): ItemSearch {
  const api = useApi();
  const isOffline = useIsOffline();
  const board = useSelector((state: SyncState) =>
    selectBoard(state, collaborationId),
  );
  const params = {collaborationId};
  const query = useInfiniteQuery({
    queryKey: getQueryKey(endpoints.listBoardItems, {
      params,
      querystring: criteria,
    }),
    queryFn: ({pageParam}) =>
      api.callEndpoint(endpoints.listBoardItems, {
        params,
        querystring: {
          ...criteria,
          limit: BOARD_PAGE_SIZE,
          beforeSequenceNumber: pageParam,
        },
      }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page =>
      page.hasMore ? page.items[0]?.sequenceNumber : undefined,
    ...UNPERSISTED_QUERY,
  });

  if (
    !query.data &&
    (isOffline || hasErrorCode(query.error, 'network_error'))
  ) {
    const items = searchItems(board?.items ?? [], criteria);
    return {
      query: {data: items, error: null, refetch: query.refetch},
      items,
      isLocal: true,
    };
  }
  const items =
    query.data?.pages.flatMap(page => [...page.items].reverse()) ?? [];
  return {query, items, isLocal: false};
}
