import {UNPERSISTED_QUERY, useEndpointQuery} from '@core/api';
import {selectTimeline, type SyncState, type TimelineItem} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import type {QueryState} from '@shared/components';
import {useSelector} from 'react-redux';

/** Requests the item only if it is outside the loaded range. */
export function useBoardItem(
  collaborationId: string,
  itemId: string,
): QueryState<TimelineItem> {
  const loadedItem = useSelector((state: SyncState) =>
    selectTimeline(state, collaborationId).find(({id}) => id === itemId),
  );
  const {data, error, refetch} = useEndpointQuery(
    endpoints.getBoardItem,
    {params: {collaborationId, itemId}},
    {...UNPERSISTED_QUERY, enabled: !loadedItem},
  );
  return loadedItem
    ? {data: loadedItem, error: null, refetch}
    : {data, error, refetch};
}
