import type {SyncContext} from '../syncContext';
import {uploadAttachment} from './attachments';
import {deliverEntry} from './deliverEntry';
import {getErrorChanges} from './errorPolicy';
import {isItemEntry, type QueueEntry} from './queueEntry';
import {selectQueueEntries} from './queueSlice';
import {removeEntries, updateEntry} from './queueStorage';

/** An edit of a failed send waits with that send for the user's decision. */
function listPendingEntries(sync: SyncContext): QueueEntry[] {
  const entries = selectQueueEntries(sync.getState());
  const failedItemIds = new Set(
    entries.flatMap(entry =>
      entry.type === 'send' && entry.failureCode ? entry.itemId : [],
    ),
  );
  return entries.filter(
    entry =>
      !entry.failureCode &&
      !(entry.type === 'edit' && failedItemIds.has(entry.itemId)),
  );
}

/** True for `deliveredEntry` itself, and for an entry whose Retry would undo it. */
function isSupersededBy(
  entry: QueueEntry,
  deliveredEntry: QueueEntry,
): boolean {
  const isNotLater = entry.position <= deliveredEntry.position;
  switch (deliveredEntry.type) {
    case 'delete':
      return isItemEntry(entry) && entry.itemId === deliveredEntry.itemId;
    case 'edit':
      return (
        isNotLater &&
        entry.type === 'edit' &&
        entry.itemId === deliveredEntry.itemId
      );
    case 'reaction':
      return isNotLater && entry.partitionKey === deliveredEntry.partitionKey;
    default:
      return entry.id === deliveredEntry.id;
  }
}

/** Performs an entry's next step: its upload, or else its request. */
async function advanceEntry(
  sync: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  const {id, attachment} = entry;
  if (attachment && attachment.mediaKey === null) {
    const mediaKey = await uploadAttachment(sync, id, attachment);
    await updateEntry(sync, id, {attachment: {...attachment, mediaKey}});
    return;
  }
  await deliverEntry(sync, entry);
  await sync.queueMutex(() =>
    removeEntries(
      sync,
      selectQueueEntries(sync.getState()).filter(queuedEntry =>
        isSupersededBy(queuedEntry, entry),
      ),
    ),
  );
}

/** Rejects if the entry is still pending after an error, which stops its partition. */
async function attemptEntry(
  sync: SyncContext,
  {id, attemptCount}: QueueEntry,
): Promise<void> {
  const entry = await updateEntry(sync, id, {attemptCount: attemptCount + 1});
  if (!entry) {
    return;
  }
  try {
    await advanceEntry(sync, entry);
  } catch (error) {
    const changedEntry = await updateEntry(
      sync,
      id,
      getErrorChanges(entry, error),
    );
    if (changedEntry && !changedEntry.failureCode) {
      throw error;
    }
  }
}

export function listPendingPartitions(sync: SyncContext): string[] {
  return [
    ...new Set(listPendingEntries(sync).map(entry => entry.partitionKey)),
  ];
}

/** Sends a partition's entries one at a time, in order. Rejects if one of them has to be retried. */
export function flushPartition(
  sync: SyncContext,
  partitionKey: string,
): Promise<void> {
  const findNextEntry = (): QueueEntry | undefined =>
    listPendingEntries(sync).find(entry => entry.partitionKey === partitionKey);

  return sync.runCoalesced(`flush/${partitionKey}`, async () => {
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      await attemptEntry(sync, entry);
    }
  });
}

/** Makes one pass over every partition. It uses no timer, since Android pauses timers in the background. */
export async function flushOfflineQueue(sync: SyncContext): Promise<void> {
  await Promise.all(
    listPendingPartitions(sync).map(partitionKey =>
      flushPartition(sync, partitionKey).catch(sync.reportError),
    ),
  );
}
