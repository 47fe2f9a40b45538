import {createPagesOptions, invalidateEndpoint} from '@core/api';
import {
  endpoints,
  type BoardItem,
  type Endpoint,
  type EndpointRequest,
} from '@porchnote/contracts';
import {NOTIFICATION_LIST_REQUEST} from '../notifications/notificationSync';
import {refreshReactions} from '../reactions/reactionSync';
import {deleteMediaFiles} from '../storage/mediaFiles';
import type {SyncContext} from '../syncContext';
import {selectBoard} from './boardsSlice';

/** Deletes the files of deleted items. Call it before `changedItems` are applied, which clears their `mediaKey`. */
export function deleteObsoleteMedia(
  sync: SyncContext,
  collaborationId: string,
  changedItems: BoardItem[],
): void {
  const deletedIds = new Set(
    changedItems.filter(item => item.deletedAt).map(item => item.id),
  );
  const loadedItems =
    selectBoard(sync.getState(), collaborationId)?.items ?? [];
  deleteMediaFiles(
    sync,
    loadedItems.filter(item => deletedIds.has(item.id)),
  ).catch(sync.reportError);
}

export function createHomeListRequest(
  collaborationId: string,
): EndpointRequest<typeof endpoints.listBoardHomes> {
  return {params: {collaborationId}, querystring: {}};
}

/** Unlike an invalidation, it also replaces persisted pages that no screen observes. */
async function refetchCachedPages<E extends Endpoint>(
  {api, queryClient}: SyncContext,
  endpoint: E,
  request: EndpointRequest<E>,
): Promise<void> {
  const options = createPagesOptions(api, endpoint, request);
  if (queryClient.getQueryData(options.queryKey)) {
    await queryClient.infiniteQuery({...options, staleTime: 0});
  }
}

/** Refetches the server data that is derived from `changedItems`. */
export function refreshDependentData(
  sync: SyncContext,
  collaborationId: string,
  changedItems: BoardItem[],
): void {
  const {queryClient} = sync;
  const request = {params: {collaborationId}};
  const kinds = new Set(changedItems.map(item => item.kind));

  invalidateEndpoint(queryClient, endpoints.listBoardItems, request);
  if (changedItems.some(item => item.editedAt ?? item.deletedAt)) {
    invalidateEndpoint(queryClient, endpoints.getBoardItemBatch, request);
  }
  if (kinds.has('listing') || kinds.has('note') || kinds.has('feedback')) {
    invalidateEndpoint(queryClient, endpoints.listBoardHomes, request);
  }
  if (kinds.has('listing') || kinds.has('search')) {
    invalidateEndpoint(queryClient, endpoints.getFeed);
  }
  if (kinds.has('search')) {
    invalidateEndpoint(queryClient, endpoints.listSavedSearches);
  }
  if (kinds.has('feedback')) {
    refreshReactions(sync).catch(sync.reportError);
  }

  const deletedItems = changedItems.filter(item => item.deletedAt);
  if (deletedItems.some(item => item.kind === 'note')) {
    refetchCachedPages(
      sync,
      endpoints.listBoardHomes,
      createHomeListRequest(collaborationId),
    ).catch(sync.reportError);
  }
  if (deletedItems.some(item => item.authorId !== sync.userId)) {
    refetchCachedPages(
      sync,
      endpoints.listNotifications,
      NOTIFICATION_LIST_REQUEST,
    ).catch(sync.reportError);
  }
}
