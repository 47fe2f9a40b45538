// The rules that keep a loaded board equal to the server's. docs/architecture.md explains them.
import {
  endpoints,
  type BoardChanges,
  type BoardItem,
} from '@porchnote/contracts';
import {BOARD_PAGE_SIZE} from '@shared/constants/sync.config';
import {CodedError, ignoreErrorCode} from '@shared/utils/CodedError';
import type {SyncContext} from '../syncContext';
import {eraseBoard, restoreBoard, saveBoard} from './boardCache';
import {
  applyChanges,
  clearBoardError,
  getFirstSequenceNumber,
  prependItems,
  replaceBoard,
  selectBoard,
  setBoardError,
} from './boardsSlice';
import {deleteObsoleteMedia, refreshDependentData} from './dependentData';

/** Below every real revision, and more than one step below any item's. */
const UNLOADED_REVISION = -1;

function getRevision(sync: SyncContext, collaborationId: string): number {
  return (
    selectBoard(sync.getState(), collaborationId)?.boardRevision ??
    UNLOADED_REVISION
  );
}

function getRangeStart(sync: SyncContext, collaborationId: string): number {
  return getFirstSequenceNumber(selectBoard(sync.getState(), collaborationId));
}

async function commitChanges(
  sync: SyncContext,
  collaborationId: string,
  changes: BoardChanges,
): Promise<void> {
  // Otherwise socket events have already brought every one of these changes.
  if (changes.boardRevision > getRevision(sync, collaborationId)) {
    deleteObsoleteMedia(sync, collaborationId, changes.items);
    sync.dispatch(applyChanges({collaborationId, ...changes}));
    refreshDependentData(sync, collaborationId, changes.items);
    await saveBoard(sync, collaborationId);
  }
}

async function replaceWithNewestPage(
  sync: SyncContext,
  collaborationId: string,
): Promise<void> {
  const initialRevision = getRevision(sync, collaborationId);
  const page = await sync.api.callEndpoint(endpoints.listBoardItems, {
    params: {collaborationId},
    querystring: {limit: BOARD_PAGE_SIZE},
  });
  const revision = getRevision(sync, collaborationId);
  const isOvertakenByEvents =
    revision > initialRevision && revision > page.boardRevision;
  if (!isOvertakenByEvents) {
    deleteObsoleteMedia(sync, collaborationId, page.items);
    sync.dispatch(replaceBoard({collaborationId, ...page}));
    refreshDependentData(sync, collaborationId, page.items);
    await saveBoard(sync, collaborationId);
  }
}

async function fetchChanges(
  sync: SyncContext,
  collaborationId: string,
): Promise<BoardChanges | null> {
  const afterRevision = getRevision(sync, collaborationId);
  if (afterRevision === UNLOADED_REVISION) {
    return null;
  }
  return sync.api
    .callEndpoint(endpoints.listBoardChanges, {
      params: {collaborationId},
      querystring: {afterRevision},
    })
    .catch(ignoreErrorCode('revision_out_of_range'));
}

async function recordCatchUpError(
  sync: SyncContext,
  collaborationId: string,
  error: unknown,
): Promise<void> {
  const errorCode = error instanceof CodedError ? error.code : 'internal_error';
  sync.dispatch(setBoardError({collaborationId, errorCode}));
  if (errorCode !== 'not_found') {
    throw error;
  }
  await eraseBoard(sync, collaborationId);
}

/** Brings a board to the server's revision, or removes it if it was deleted. */
export function catchUpBoard(
  sync: SyncContext,
  collaborationId: string,
): Promise<void> {
  return sync.runCoalesced(`catchUp/${collaborationId}`, async () => {
    await restoreBoard(sync, collaborationId);
    try {
      const changes = await fetchChanges(sync, collaborationId);
      await (changes
        ? commitChanges(sync, collaborationId, changes)
        : replaceWithNewestPage(sync, collaborationId));
      sync.dispatch(clearBoardError(collaborationId));
    } catch (error) {
      await recordCatchUpError(sync, collaborationId, error);
    }
  });
}

/** Makes no request if the board has reached `boardRevision`. */
export async function catchUpToRevision(
  sync: SyncContext,
  collaborationId: string,
  boardRevision: number,
): Promise<void> {
  await restoreBoard(sync, collaborationId);
  if (getRevision(sync, collaborationId) < boardRevision) {
    await catchUpBoard(sync, collaborationId);
  }
}

/** Applies an item from a socket event or a response if it is the next change. A later one reveals a gap. */
export function receiveItem(sync: SyncContext, item: BoardItem): Promise<void> {
  const {collaborationId, revision} = item;
  return revision === getRevision(sync, collaborationId) + 1
    ? commitChanges(sync, collaborationId, {
        items: [item],
        boardRevision: revision,
      })
    : catchUpToRevision(sync, collaborationId, revision);
}

/** Extends the loaded range by the `limit` items before it. */
export async function loadOlderItems(
  sync: SyncContext,
  collaborationId: string,
  limit = BOARD_PAGE_SIZE,
): Promise<void> {
  const beforeSequenceNumber = getRangeStart(sync, collaborationId);
  if (beforeSequenceNumber === 1) {
    return;
  }
  const page = await sync.api.callEndpoint(endpoints.listBoardItems, {
    params: {collaborationId},
    querystring: {limit, beforeSequenceNumber},
  });
  if (page.boardRevision < getRevision(sync, collaborationId)) {
    // The board skipped changes to these items while they were outside the range, and the page predates them.
    await catchUpBoard(sync, collaborationId);
    await loadOlderItems(sync, collaborationId, limit);
  } else if (getRangeStart(sync, collaborationId) === beforeSequenceNumber) {
    sync.dispatch(prependItems({collaborationId, items: page.items}));
    await saveBoard(sync, collaborationId);
  }
}
