import {
  loadOlderItems,
  selectBoard,
  selectLocalReadCursors,
  useSync,
  type SyncState,
} from '@core/sync';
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
  /** False while an earlier unread item may still be loaded. Advancing the read cursor would skip it. */
  isComplete: boolean;
}

/** Finds the unread items, and extends the loaded range back to the read cursor. */
export function useUnreadItems(
  collaborationId: string,
  serverReadCursor: number | undefined,
): UnreadItems {
  const sync = useSync();
  const items =
    useSelector((state: SyncState) => selectBoard(state, collaborationId))
      ?.items ?? [];
  const localReadCursor = useSelector(selectLocalReadCursors)[collaborationId];
  const lastSequenceNumber = items.at(-1)?.sequenceNumber ?? 0;
  const readCursor = Math.max(
    serverReadCursor ?? lastSequenceNumber,
    localReadCursor ?? 0,
    lastSequenceNumber - MAX_UNREAD_RANGE,
  );
  const unreadItems = items.filter(
    item =>
      item.sequenceNumber > readCursor &&
      item.authorId !== sync.userId &&
      !item.deletedAt,
  );

  const {mutate: loadPage, isError} = useMutation({
    mutationFn: (limit: number) => loadOlderItems(sync, collaborationId, limit),
  });
  const missingCount =
    unreadItems.length > 0
      ? Math.max(0, lastSequenceNumber - items.length - readCursor)
      : 0;
  useEffect(() => {
    if (missingCount > 0) {
      loadPage(Math.min(missingCount + BOARD_PAGE_SIZE, MAX_PAGE_SIZE));
    }
  }, [missingCount, loadPage]);

  return {
    unreadCount: unreadItems.length,
    firstUnreadSequenceNumber: unreadItems[0]?.sequenceNumber,
    isComplete:
      serverReadCursor !== undefined && (missingCount === 0 || isError),
  };
}
