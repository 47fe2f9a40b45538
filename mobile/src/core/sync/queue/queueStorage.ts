// Each change goes to the disk first and to the store second. An entry has a key of its own,
// so no size limit on one value can make the queue unreadable.
import {v4 as generateUuid} from 'uuid';
import type {SyncContext} from '../syncContext';
import {deleteAttachment} from './attachments';
import {
  QUEUE_FORMAT_VERSION,
  type Attachment,
  type EntryState,
  type QueueEntry,
  type QueueOperation,
} from './queueEntry';
import {
  dropEntries,
  requestFlush,
  selectItemEntries,
  selectQueueEntries,
  upsertEntries,
} from './queueSlice';

const ENTRY_KEY_PREFIX = 'queue/';

export async function restoreQueue(sync: SyncContext): Promise<void> {
  const entries = await sync.storage.readRecords<QueueEntry>(ENTRY_KEY_PREFIX);
  sync.dispatch(
    upsertEntries(
      entries.filter(entry => entry.formatVersion === QUEUE_FORMAT_VERSION),
    ),
  );
}

function getPartitionKey(
  sync: SyncContext,
  operation: QueueOperation,
  attachment: Attachment | null,
): string {
  if (operation.type === 'reaction') {
    return `reaction/${operation.listingId}`;
  }
  if (operation.type === 'voiceNote') {
    return `voiceNote/${operation.voiceNoteId}`;
  }
  const [earlierEntry] = selectItemEntries(sync.getState(), operation.itemId);
  return (
    earlierEntry?.partitionKey ??
    `${attachment ? 'attachments' : 'messages'}/${operation.collaborationId}`
  );
}

/** Returns the state of an entry that is pending at the tail of the queue. */
export function createTailState(
  sync: SyncContext,
): Pick<EntryState, 'position' | 'errorCount' | 'failureCode'> {
  const lastPosition =
    selectQueueEntries(sync.getState()).at(-1)?.position ?? 0;
  return {position: lastPosition + 1, errorCount: 0, failureCode: null};
}

/** The caller holds `queueMutex`. */
export async function saveEntry(
  sync: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  await sync.storage.writeRecord(ENTRY_KEY_PREFIX + entry.id, entry);
  sync.dispatch(upsertEntries([entry]));
}

/** The caller holds `queueMutex`. If the entry cannot be saved, `attachment` is deleted. */
export async function appendEntry(
  sync: SyncContext,
  operation: QueueOperation,
  attachment: Attachment | null = null,
): Promise<void> {
  const entry: QueueEntry = {
    ...operation,
    ...createTailState(sync),
    formatVersion: QUEUE_FORMAT_VERSION,
    id: generateUuid(),
    partitionKey: getPartitionKey(sync, operation, attachment),
    createdAt: new Date().toISOString(),
    attachment,
    attemptCount: 0,
  };
  try {
    await saveEntry(sync, entry);
  } catch (error) {
    if (attachment) {
      await deleteAttachment(sync, attachment);
    }
    throw error;
  }
  sync.dispatch(requestFlush());
}

/** The caller holds `queueMutex`. */
export async function removeEntries(
  sync: SyncContext,
  entries: QueueEntry[],
): Promise<void> {
  const entryIds = entries.map(entry => entry.id);
  await sync.storage.removeRecords(
    entryIds.map(entryId => ENTRY_KEY_PREFIX + entryId),
  );
  sync.dispatch(dropEntries(entryIds));
  for (const {id, attachment} of entries) {
    sync.runningUploads.get(id)?.abort();
    if (attachment) {
      await deleteAttachment(sync, attachment);
    }
  }
}

/** Takes `queueMutex`. Resolves the changed entry, or null if the user has removed it. */
export function updateEntry(
  sync: SyncContext,
  entryId: string,
  changes: Partial<EntryState>,
): Promise<QueueEntry | null> {
  return sync.queueMutex(async () => {
    const entry = selectQueueEntries(sync.getState()).find(
      ({id}) => id === entryId,
    );
    if (!entry) {
      return null;
    }
    const changedEntry = {...entry, ...changes};
    await saveEntry(sync, changedEntry);
    return changedEntry;
  });
}
