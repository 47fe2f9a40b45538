import {saveBoard} from '../board/boardCache';
import {selectBoard} from '../board/boardsSlice';
import {deleteItem} from '../board/itemCommands';
import type {SyncContext} from '../syncContext';
import {isItemEntry, type QueueEntry, type SendEntry} from './queueEntry';
import {
  requestFlush,
  selectFailedEntries,
  selectItemEntries,
  selectQueueEntries,
} from './queueSlice';
import {createTailState, removeEntries, saveEntry} from './queueStorage';

/** Moves a failed entry, with the other entries of its item, to the tail of the queue. */
export function retryEntry(
  sync: SyncContext,
  failedEntry: QueueEntry,
): Promise<void> {
  return sync.queueMutex(async () => {
    const entries = isItemEntry(failedEntry)
      ? selectItemEntries(sync.getState(), failedEntry.itemId)
      : selectQueueEntries(sync.getState()).filter(
          entry => entry.id === failedEntry.id,
        );
    const tailState = createTailState(sync);
    // Saving the last one first keeps them in order even if the app is killed between two writes.
    for (const [index, entry] of [...entries.entries()].reverse()) {
      await saveEntry(sync, {
        ...entry,
        ...tailState,
        position: tailState.position + index,
      });
    }
    sync.dispatch(requestFlush());
  });
}

/** Gives up an entry. A discarded send deletes its item, in case an earlier attempt stored it. */
export function discardEntry(
  sync: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  return entry.type === 'send'
    ? deleteItem(sync, entry)
    : sync.queueMutex(() => removeEntries(sync, [entry]));
}

function isItemLoaded(
  sync: SyncContext,
  {collaborationId, itemId}: SendEntry,
): boolean {
  return (
    selectBoard(sync.getState(), collaborationId)?.items.some(
      item => item.id === itemId,
    ) ?? false
  );
}

/** A send can be marked failed although one of its attempts was stored. Once its item is loaded, it is done. */
export async function removeStoredFailedSends(
  sync: SyncContext,
): Promise<void> {
  for (const entry of selectFailedEntries(sync.getState())) {
    if (entry.type === 'send' && isItemLoaded(sync, entry)) {
      await saveBoard(sync, entry.collaborationId);
      await sync.queueMutex(() => removeEntries(sync, [entry]));
      sync.dispatch(requestFlush());
    }
  }
}
