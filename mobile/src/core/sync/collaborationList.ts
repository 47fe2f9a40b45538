import {createPagesOptions, getQueryKey, invalidateEndpoint} from '@core/api';
import {endpoints} from '@porchnote/contracts';
import {PREFETCHED_BOARD_COUNT} from '@shared/constants/sync.config';
import {selectOpenBoardId} from './board/boardsSlice';
import {catchUpBoard, catchUpToRevision} from './board/boardSync';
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

/** Refetches the list, then catches up the most recently active boards so that they can be read offline. */
export function refreshCollaborations(sync: SyncContext): Promise<void> {
  const {api, queryClient} = sync;
  return sync.runCoalesced('collaborations', async () => {
    const options = createPagesOptions(
      api,
      endpoints.listCollaborations,
      COLLABORATION_LIST_REQUEST,
    );
    invalidateEndpoint(queryClient, endpoints.getCollaboration);
    // A running request may predate the change that caused this refresh.
    await queryClient.cancelQueries({queryKey: options.queryKey});
    const collaborations = flattenCollaborations(
      await queryClient.infiniteQuery({...options, staleTime: 0}),
    );

    updateAppBadge(sync).catch(sync.reportError);
    const openBoardId = selectOpenBoardId(sync.getState());
    if (openBoardId && !collaborations.some(({id}) => id === openBoardId)) {
      // The board may have been deleted, which its catch-up reveals.
      await catchUpBoard(sync, openBoardId);
    }
    await Promise.all(
      collaborations
        .slice(0, PREFETCHED_BOARD_COUNT)
        .map(({id, boardRevision}) =>
          catchUpToRevision(sync, id, boardRevision),
        ),
    );
  });
}
