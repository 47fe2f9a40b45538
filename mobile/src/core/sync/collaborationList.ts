import {createPagesOptions, getQueryKey, invalidateEndpoint} from '@core/api';
import {endpoints, type Collaboration} from '@porchnote/contracts';
import {PREFETCHED_BOARD_COUNT} from '@shared/constants/sync.config';
import {
  evictBoardCaches,
  listCachedBoardIds,
  restoreBoard,
} from './board/boardCache';
import {selectBoard, selectOpenBoardId} from './board/boardsSlice';
import {catchUpBoard, catchUpToRevision, receiveItem} from './board/boardSync';
import {selectLocalReadCursors} from './readState/readCursorsSlice';
import {
  flattenCollaborations,
  getTotalUnreadCount,
  type CollaborationPages,
} from './readState/unreadCounts';
import type {SyncContext} from './syncContext';

export const COLLABORATION_LIST_REQUEST = {querystring: {}};

export function updateAppBadge(sync: SyncContext): Promise<void> {
  const data = sync.queryClient.getQueryData<CollaborationPages>(
    getQueryKey(endpoints.listCollaborations, COLLABORATION_LIST_REQUEST),
  );
  return sync.device.notificationTray.setBadgeCount(
    getTotalUnreadCount(data, selectLocalReadCursors(sync.getState())),
  );
}

async function refetchList(sync: SyncContext): Promise<CollaborationPages> {
  const {api, queryClient} = sync;
  const options = createPagesOptions(
    api,
    endpoints.listCollaborations,
    COLLABORATION_LIST_REQUEST,
  );
  // A running request may predate the change that caused this refresh.
  await queryClient.cancelQueries({queryKey: options.queryKey});
  const data = await queryClient.infiniteQuery({...options, staleTime: 0});
  // A screen's fetchNextPage cancels a running refetch and keeps the stale pages.
  const isStale = queryClient.getQueryState(options.queryKey)?.fetchMeta
    ?.fetchMore;
  return isStale ? refetchList(sync) : data;
}

async function prefetchBoard(
  sync: SyncContext,
  {id, boardRevision, lastItem}: Collaboration,
): Promise<void> {
  await restoreBoard(sync, id);
  // The last item saves a request if it is the only missing change.
  await (lastItem?.revision === boardRevision
    ? receiveItem(sync, lastItem)
    : catchUpToRevision(sync, id, boardRevision));
}

/** An unlisted board is either deleted, which its catch-up reveals, or beyond the loaded pages, where none stays cached. */
async function pruneUnlistedBoards(
  sync: SyncContext,
  data: CollaborationPages,
): Promise<void> {
  const listedIds = new Set(flattenCollaborations(data).map(({id}) => id));
  const isListComplete = data.pages.at(-1)?.nextCursor === null;
  const openBoardId = selectOpenBoardId(sync.getState());
  for (const id of new Set([
    openBoardId,
    ...(await listCachedBoardIds(sync)),
  ])) {
    if (id === null || listedIds.has(id)) {
      continue;
    }
    if (isListComplete || id === openBoardId) {
      await catchUpBoard(sync, id);
    } else if (!selectBoard(sync.getState(), id)) {
      await evictBoardCaches(sync, id);
    }
  }
}

/** Refetches the list, then catches up the most recently active boards so that they can be read offline. */
export function refreshCollaborations(sync: SyncContext): Promise<void> {
  return sync.runCoalesced('collaborations', async () => {
    invalidateEndpoint(sync.queryClient, endpoints.getCollaboration);
    const data = await refetchList(sync);
    updateAppBadge(sync).catch(sync.reportError);
    await Promise.all([
      pruneUnlistedBoards(sync, data),
      ...flattenCollaborations(data)
        .slice(0, PREFETCHED_BOARD_COUNT)
        .map(collaboration => prefetchBoard(sync, collaboration)),
    ]);
  });
}
