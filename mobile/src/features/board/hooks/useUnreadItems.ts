import {
  loadOlderItems,
  selectBoard,
  selectLocalReadCursors,
  useSync,
  type SyncState,
} from '@core/sync';
import type {Collaboration} from '@porchnote/contracts';
import {BOARD_PAGE_SIZE} from '@shared/constants/sync.config';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';

/** A board opens at most this many items before its newest one. */
const MAX_UNREAD_RANGE = 1000;
const MAX_PAGE_SIZE = 200;

export interface UnreadItems {
  unreadCount: number;
  firstUnreadSequenceNumber: number | undefined;
  /** False until the earlier unread items are loaded. Advancing the read cursor would skip them. */
  isComplete: boolean;
  /** True if MAX_UNREAD_RANGE excludes items after the read cursor. */
  isTruncated: boolean;
}

/** Finds the unread items, and extends the loaded range back to the read cursor. */
export function useUnreadItems(
  collaborationId: string,
  collaboration: Collaboration | undefined,
): UnreadItems {
  const sync = useSync();
  const items =
    useSelector((state: SyncState) => selectBoard(state, collaborationId))
      ?.items ?? [];
  const localReadCursor = useSelector(selectLocalReadCursors)[collaborationId];
  const lastSequenceNumber = items.at(-1)?.sequenceNumber ?? 0;
  const readCursor = Math.max(
    collaboration?.lastReadSequenceNumber ?? lastSequenceNumber,
    localReadCursor ?? 0,
  );
  const lowerBound = Math.max(
    readCursor,
    lastSequenceNumber - MAX_UNREAD_RANGE,
  );
  const unreadItems = items.filter(
    item =>
      item.sequenceNumber > lowerBound &&
      item.authorId !== sync.userId &&
      !item.deletedAt,
  );

  const {mutate: loadPage} = useMutation({
    mutationFn: (limit: number) => loadOlderItems(sync, collaborationId, limit),
  });
  // The user's own items, such as reactions made in the Feed, can fill the loaded range.
  const hasUnreadItems =
    unreadItems.length > 0 || (collaboration?.unreadCount ?? 0) > 0;
  const missingCount = hasUnreadItems
    ? Math.max(0, lastSequenceNumber - items.length - lowerBound)
    : 0;
  useEffect(() => {
    if (missingCount > 0) {
      const limit = Math.min(missingCount + BOARD_PAGE_SIZE, MAX_PAGE_SIZE);
      loadPage(limit);
      return sync.socket.on('connect', () => loadPage(limit));
    }
  }, [missingCount, loadPage, sync]);

  return {
    unreadCount: unreadItems.length,
    firstUnreadSequenceNumber: unreadItems[0]?.sequenceNumber,
    isComplete: collaboration !== undefined && missingCount === 0,
    isTruncated: lowerBound > readCursor,
  };
}
