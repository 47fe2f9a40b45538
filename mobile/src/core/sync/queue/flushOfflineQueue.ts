import type {SyncContext} from '../syncContext';
import {uploadAttachment} from './attachments';
import {deliverEntry} from './deliverEntry';
import {getErrorChanges} from './errorPolicy';
import type {QueueEntry} from './queueEntry';
import {selectItemEntries, selectQueueEntries} from './queueSlice';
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
      entry.type === 'delete'
        ? selectItemEntries(sync.getState(), entry.itemId)
        : [entry],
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
