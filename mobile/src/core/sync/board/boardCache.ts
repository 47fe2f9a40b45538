import {
  MAX_CACHED_ITEM_COUNT,
  MAX_CACHED_VALUE_LENGTH,
} from '@shared/constants/sync.config';
import type {SyncContext} from '../syncContext';
import {replaceBoard, selectBoard, type LoadedBoard} from './boardsSlice';

// The other half is left for the items' other fields and for JSON escapes.
const MAX_CACHED_TEXT_LENGTH = MAX_CACHED_VALUE_LENGTH / 2;

function getCacheKey(collaborationId: string): string {
  return `board/${collaborationId}`;
}

function limitToCacheSize(board: LoadedBoard): LoadedBoard {
  const items = board.items.slice(-MAX_CACHED_ITEM_COUNT);
  let textLength = items.reduce(
    (sum, item) => sum + (item.text?.length ?? 0),
    0,
  );
  while (textLength > MAX_CACHED_TEXT_LENGTH) {
    textLength -= items.shift()?.text?.length ?? 0;
  }
  return {...board, items};
}

/** Loads a board from the disk unless it is in memory. */
export async function restoreBoard(
  sync: SyncContext,
  collaborationId: string,
): Promise<void> {
  if (selectBoard(sync.getState(), collaborationId)) {
    return;
  }
  const board = await sync.storage.readCache<LoadedBoard>(
    getCacheKey(collaborationId),
  );
  if (board && !selectBoard(sync.getState(), collaborationId)) {
    sync.dispatch(replaceBoard({collaborationId, ...board}));
  }
}

/** Saves the newest items and their revision in one write, so that the two always agree. */
export function saveBoard(
  sync: SyncContext,
  collaborationId: string,
): Promise<void> {
  const cacheKey = getCacheKey(collaborationId);
  return sync.runCoalesced(cacheKey, () => {
    const board = selectBoard(sync.getState(), collaborationId);
    return board
      ? sync.storage.writeCache(cacheKey, limitToCacheSize(board))
      : sync.storage.removeCaches([cacheKey]);
  });
}
