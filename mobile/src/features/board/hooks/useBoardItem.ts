import {
  getQueryKey,
  UNPERSISTED_QUERY,
  useApi,
  type ApiClient,
} from '@core/api';
import {selectTimeline, type SyncState, type TimelineItem} from '@core/sync';
import {
  endpoints,
  MAX_ITEM_BATCH_SIZE,
  type BoardItem,
} from '@porchnote/contracts';
import {weakMapMemoize} from '@reduxjs/toolkit';
import type {QueryState} from '@shared/components';
import {CodedError} from '@shared/utils/CodedError';
import {createBatchLoader} from '@shared/utils/createBatchLoader';
import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';

const getItemLoader = weakMapMemoize(
  (api: ApiClient, collaborationId: string) =>
    createBatchLoader<BoardItem>(MAX_ITEM_BATCH_SIZE, async itemIds => {
      const {items} = await api.callEndpoint(endpoints.getBoardItemBatch, {
        params: {collaborationId},
        querystring: {itemIds},
      });
      return itemIds.map(
        id =>
          items.find(item => item.id === id) ??
          new CodedError('not_found', `Item ${id} was not found`),
      );
    }),
);

/** Requests the item only if it is outside the loaded range. Rows that mount together share one request. */
export function useBoardItem(
  collaborationId: string,
  itemId: string,
): QueryState<TimelineItem> {
  const loadedItem = useSelector((state: SyncState) =>
    selectTimeline(state, collaborationId).find(({id}) => id === itemId),
  );
  const api = useApi();
  const {data, error, refetch} = useQuery({
    ...UNPERSISTED_QUERY,
    queryKey: getQueryKey(endpoints.getBoardItemBatch, {
      params: {collaborationId},
      querystring: {itemIds: [itemId]},
    }),
    queryFn: () => getItemLoader(api, collaborationId).load(itemId),
    enabled: !loadedItem,
  });
  return loadedItem
    ? {data: loadedItem, error: null, refetch}
    : {data, error, refetch};
}
