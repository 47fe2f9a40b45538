import {invalidateEndpoint} from '@core/api';
import {endpoints, type BoardItem} from '@porchnote/contracts';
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
    invalidateEndpoint(queryClient, endpoints.getBoardItem, request);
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
}
