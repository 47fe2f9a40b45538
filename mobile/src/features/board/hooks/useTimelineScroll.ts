import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import type {TimelineRow} from '../utils/timelineRows';

/** In points. Within this distance of the end, the list follows arriving items. */
const END_THRESHOLD = 24;

export interface TimelineScroll {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  listProps: Partial<FlashListProps<TimelineRow>>;
  isAtEnd: boolean;
  /** FlashList suspends its position correction meanwhile, so an older page would move the content. */
  isScrollingToRow: boolean;
  scrollToNewest: () => void;
  /** `viewPosition` is 0 for the top of the list and 1 for its bottom. */
  scrollToRow: (index: number, viewPosition: number) => void;
  /** `bottom` is the height of the list's part that the keyboard covers. */
  setContentInset: (inset: {bottom: number}) => void;
}

function isScrolledToEnd(
  list: FlashListRef<TimelineRow> | null,
  keyboardInset: number,
): boolean {
  if (!list) {
    return true;
  }
  const contentBottom =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  const visibleBottom =
    list.getAbsoluteLastScrollOffset() +
    list.getWindowSize().height -
    keyboardInset;
  return contentBottom - visibleBottom <= END_THRESHOLD;
}

/**
 * Keeps the newest row in view until the user scrolls up, but never scrolls past a new unread divider.
 * FlashList's autoscrollToBottomThreshold would skip to the end of a catch-up, and ignores the keyboard.
 */
export function useTimelineScroll(
  rows: TimelineRow[],
  isBoardVisible: boolean,
): TimelineScroll {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  // Native events can arrive before the next render, so their handlers read this and not `isAtEnd`.
  const isFollowing = useRef(false);
  const lastViewport = useRef({top: 0, bottom: 0});
  const keyboardInset = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isScrollingToRow, setIsScrollingToRow] = useState(true);
  const dividerIndex = rows.findIndex(row => row.type === 'unreadDivider');
  const dividerKey = rows[dividerIndex]?.key;
  const shownDividerKey = useRef(dividerKey);

  const setFollowing = useCallback((value: boolean) => {
    isFollowing.current = value;
    setIsAtEnd(value);
  }, []);

  const scrollToRow = useCallback(
    async (index: number, viewPosition: number) => {
      isFollowing.current = false;
      setIsScrollingToRow(true);
      await listRef.current?.scrollToIndex({index, viewPosition});
      // The first call uses estimated heights for the rows around `index`, which are measured now.
      await listRef.current?.scrollToIndex({index, viewPosition});
      setIsScrollingToRow(false);
      setFollowing(isScrolledToEnd(listRef.current, keyboardInset.current));
    },
    [setFollowing],
  );

  const scrollToNewest = useCallback(() => {
    listRef.current?.scrollToEnd({animated: isFollowing.current});
    setFollowing(true);
  }, [setFollowing]);

  const setContentInset = useCallback(({bottom}: {bottom: number}) => {
    keyboardInset.current = bottom;
  }, []);

  useEffect(() => {
    if (!isBoardVisible) {
      return;
    }
    const hasNewDivider =
      dividerIndex >= 0 && dividerKey !== shownDividerKey.current;
    shownDividerKey.current = dividerKey;
    if (isFollowing.current && hasNewDivider) {
      scrollToRow(dividerIndex, 0);
    } else if (isFollowing.current) {
      listRef.current?.scrollToEnd({animated: false});
    }
  }, [isBoardVisible, dividerKey, dividerIndex, scrollToRow]);

  function followEnd(animated: boolean): void {
    if (isFollowing.current && isBoardVisible) {
      listRef.current?.scrollToEnd({animated});
    }
  }

  const listProps: TimelineScroll['listProps'] = {
    initialScrollIndex: dividerIndex >= 0 ? dividerIndex : undefined,
    maintainVisibleContentPosition: {startRenderingFromBottom: true},
    onLoad() {
      const initialIndex = listRef.current?.props.initialScrollIndex ?? null;
      if (initialIndex === null) {
        setIsScrollingToRow(false);
        scrollToNewest();
      } else {
        scrollToRow(initialIndex, 0);
      }
    },
    onScroll({nativeEvent: {contentOffset, layoutMeasurement}}) {
      const top = Math.round(contentOffset.y);
      const bottom = Math.round(contentOffset.y + layoutMeasurement.height);
      // When the composer changes its height, only one of the two edges moves.
      const isScrollingUp =
        top < lastViewport.current.top && bottom < lastViewport.current.bottom;
      lastViewport.current = {top, bottom};
      // A late event from the end of the list would otherwise scroll back to it.
      if (isScrollingToRow) {
        return;
      }
      setFollowing(
        (isFollowing.current && !isScrollingUp) ||
          isScrolledToEnd(listRef.current, keyboardInset.current),
      );
    },
    onLayout: () => followEnd(false),
    onContentSizeChange: () => followEnd(true),
  };

  return {
    listRef,
    listProps,
    isAtEnd,
    isScrollingToRow,
    scrollToNewest,
    scrollToRow,
    setContentInset,
  };
}
