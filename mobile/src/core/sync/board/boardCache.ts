import {
  MAX_CACHED_ITEM_COUNT,
  MAX_CACHED_VALUE_LENGTH,
} from '@shared/constants/sync.config';
import {deleteMediaFiles} from '../storage/mediaFiles';
import type {SyncContext} from '../syncContext';
import {
  removeBoard,
  replaceBoard,
  selectBoard,
  type LoadedBoard,
} from './boardsSlice';

const BOARD_KEY_PREFIX = 'board/';
// The other half is left for the items' other fields and for JSON escapes.
const MAX_CACHED_TEXT_LENGTH = MAX_CACHED_VALUE_LENGTH / 2;

// The store replaces a board's object on each change, so an object that was saved once needs no second write.
const savedBoards = new WeakSet<LoadedBoard>();

function getCacheKey(collaborationId: string): string {
  return BOARD_KEY_PREFIX + collaborationId;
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
  return sync.runCoalesced(cacheKey, async () => {
    const board = selectBoard(sync.getState(), collaborationId);
    if (board && !savedBoards.has(board)) {
      await sync.storage.writeCache(cacheKey, limitToCacheSize(board));
      savedBoards.add(board);
    }
  });
}

export async function listCachedBoardIds(sync: SyncContext): Promise<string[]> {
  return (await sync.storage.listCacheKeys())
    .filter(key => key.startsWith(BOARD_KEY_PREFIX))
    .map(key => key.slice(BOARD_KEY_PREFIX.length));
}

/** Removes from the disk a board's items and each query whose request names the board. */
export async function evictBoardCaches(
  {storage}: SyncContext,
  collaborationId: string,
): Promise<void> {
  const keys = await storage.listCacheKeys();
  await storage.removeCaches(keys.filter(key => key.includes(collaborationId)));
}

/** Removes a deleted board from the phone. Its draft and queue entries stay, since they exist nowhere else. */
export async function eraseBoard(
  sync: SyncContext,
  collaborationId: string,
): Promise<void> {
  const board = selectBoard(sync.getState(), collaborationId);
  if (board) {
    sync.dispatch(removeBoard(collaborationId));
    await evictBoardCaches(sync, collaborationId);
    await deleteMediaFiles(sync, board.items);
  }
}
