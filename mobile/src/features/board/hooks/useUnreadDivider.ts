import {catchUpBoard, selectBoard, useSync, type SyncContext} from '@core/sync';
import {useEffect, useState} from 'react';
import type {UnreadItems} from './useUnreadItems';

interface UnreadDivider {
  /** The item below the divider. */
  sequenceNumber?: number;
  /** True if that item is not the first unread one. */
  isTruncated?: boolean;
  /** Changes when the divider moves into an older page, where the list has to start again. */
  listKey: number;
}

/** Shares the request of the catch-up that opening the board starts. */
async function fetchLastSequenceNumber(
  sync: SyncContext,
  collaborationId: string,
): Promise<number> {
  await catchUpBoard(sync, collaborationId).catch(sync.reportError);
  return (
    selectBoard(sync.getState(), collaborationId)?.items.at(-1)
      ?.sequenceNumber ?? 0
  );
}

/**
 * The divider marks what the user missed: items posted before the board opened, while it was out of
 * view, or during a lost connection. It stays in position while they are read.
 */
export function useUnreadDivider(
  collaborationId: string,
  {
    firstUnreadSequenceNumber: sequenceNumber,
    unreadCount,
    isTruncated,
  }: UnreadItems,
  isBoardVisible: boolean,
): UnreadDivider {
  const sync = useSync();
  const [lastSequenceNumberAtOpen, setLastSequenceNumberAtOpen] =
    useState(Infinity);
  const [previousSequenceNumber, setPreviousSequenceNumber] =
    useState<number>();
  const [divider, setDivider] = useState<UnreadDivider>({listKey: 0});

  useEffect(() => {
    fetchLastSequenceNumber(sync, collaborationId).then(
      setLastSequenceNumberAtOpen,
      sync.reportError,
    );
  }, [sync, collaborationId]);

  function moveDivider(firstUnread: number): void {
    const wasMissed =
      firstUnread <= lastSequenceNumberAtOpen ||
      !isBoardVisible ||
      unreadCount > 1;
    if (previousSequenceNumber === undefined && wasMissed) {
      setDivider({...divider, sequenceNumber: firstUnread, isTruncated});
    } else if (firstUnread < (previousSequenceNumber ?? 0)) {
      setDivider({
        sequenceNumber: firstUnread,
        isTruncated,
        listKey: firstUnread,
      });
    }
  }

  // State is adjusted during the render, so the list receives the items and their divider together.
  if (sequenceNumber !== previousSequenceNumber) {
    setPreviousSequenceNumber(sequenceNumber);
    if (sequenceNumber !== undefined) {
      moveDivider(sequenceNumber);
    }
  }
  return divider;
}
