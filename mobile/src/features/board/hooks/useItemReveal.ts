import {useNavigation, useRoute} from '@react-navigation/native';
import type {ScreenProps} from '@shared/types/navigation';
import {useCallback, useEffect, useState} from 'react';
import {findRowIndex} from '../utils/timelineRows';
import type {TimelineScroll} from './useTimelineScroll';

const HIGHLIGHT_DURATION_MS = 2000;

export interface ItemReveal {
  highlightedSequenceNumber: number | undefined;
  /** Scrolls to a loaded item, and opens any other among its neighbors. */
  revealItem: (sequenceNumber: number) => void;
}

/** Also reveals the item that the Board route's `sequenceNumber` names. */
export function useItemReveal({
  listRef,
  scrollToRow,
}: TimelineScroll): ItemReveal {
  const navigation = useNavigation<ScreenProps<'Board'>['navigation']>();
  const {collaborationId, sequenceNumber: requestedSequenceNumber} =
    useRoute<ScreenProps<'Board'>['route']>().params;
  const [highlightedSequenceNumber, setHighlightedSequenceNumber] =
    useState<number>();

  const revealItem = useCallback(
    (sequenceNumber: number) => {
      const index = findRowIndex(
        listRef.current?.props.data ?? [],
        sequenceNumber,
      );
      if (index < 0) {
        navigation.push('BoardExcerpt', {collaborationId, sequenceNumber});
      } else {
        setHighlightedSequenceNumber(sequenceNumber);
        scrollToRow(index, 0.3);
      }
    },
    [listRef, scrollToRow, navigation, collaborationId],
  );

  useEffect(() => {
    if (requestedSequenceNumber !== undefined) {
      navigation.replaceParams({collaborationId});
      revealItem(requestedSequenceNumber);
    }
  }, [requestedSequenceNumber, revealItem, navigation, collaborationId]);

  useEffect(() => {
    if (highlightedSequenceNumber !== undefined) {
      const timer = setTimeout(
        () => setHighlightedSequenceNumber(undefined),
        HIGHLIGHT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [highlightedSequenceNumber]);

  return {highlightedSequenceNumber, revealItem};
}
