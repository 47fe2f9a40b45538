import type {BoardItem} from '@porchnote/contracts';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  getItemKind,
  isItemEntry,
  type ItemEntry,
  type SendEntry,
} from '../queue/queueEntry';
import {selectQueueEntries} from '../queue/queueSlice';
import type {SyncState} from '../syncState';
import {selectBoard} from './boardsSlice';

/** A board item as it will be once the offline queue is sent. */
export interface TimelineItem extends Omit<
  BoardItem,
  'sequenceNumber' | 'revision'
> {
  /** Null until the server has stored the item. */
  sequenceNumber: number | null;
  /** The item's unsent send, edit or deletion. Its `failureCode` tells failed from pending. */
  queueEntry?: ItemEntry;
}

// Both functions are memoized so that an unchanged row keeps its identity and does not render again.
const createPendingItem = weakMapMemoize((entry: SendEntry): TimelineItem => ({
  id: entry.itemId,
  collaborationId: entry.collaborationId,
  authorId: entry.authorId,
  kind: getItemKind(entry),
  sequenceNumber: null,
  text: entry.content.text ?? null,
  listingId: entry.content.listingId ?? null,
  savedSearchId: entry.content.savedSearchId ?? null,
  replyToItemId: entry.content.replyToItemId ?? null,
  mediaKey: null,
  mediaMime: null,
  media: entry.attachment,
  reactionValue: null,
  createdAt: entry.createdAt,
  editedAt: null,
  deletedAt: null,
  queueEntry: entry,
}));

const applyQueuedChange = weakMapMemoize(
  (item: TimelineItem, entry: ItemEntry): TimelineItem =>
    entry.type === 'edit'
      ? {
          ...item,
          text: entry.text,
          editedAt: entry.createdAt,
          queueEntry: item.queueEntry ?? entry,
        }
      : {...item, text: null, deletedAt: entry.createdAt, queueEntry: entry},
);

function buildTimeline(
  loadedItems: BoardItem[],
  entries: ItemEntry[],
): TimelineItem[] {
  const itemsById = new Map<string, TimelineItem>(
    loadedItems.map(item => [item.id, item]),
  );
  for (const entry of entries) {
    const item = itemsById.get(entry.itemId);
    if (entry.type === 'send') {
      itemsById.set(entry.itemId, item ?? createPendingItem(entry));
    } else if (item && !item.deletedAt) {
      itemsById.set(entry.itemId, applyQueuedChange(item, entry));
    }
  }
  return [...itemsById.values()].filter(
    item => item.sequenceNumber !== null || !item.deletedAt,
  );
}

/** The loaded items by sequenceNumber, then the unsent ones in queue order. */
export const selectTimeline = createSelector(
  [
    selectBoard,
    selectQueueEntries,
    (_state: SyncState, collaborationId: string) => collaborationId,
  ],
  (board, entries, collaborationId) =>
    buildTimeline(
      board?.items ?? [],
      entries
        .filter(isItemEntry)
        .filter(entry => entry.collaborationId === collaborationId),
    ),
);
