import type {TimelineItem} from '@core/sync';
import {describeItem} from '@features/collaborations';
import {ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAuthorName} from '../../hooks/useAuthorName';
import {useBoardContext} from '../../hooks/useBoardContext';
import {useBoardItem} from '../../hooks/useBoardItem';
import {ItemTouchable} from './ItemTouchable';

interface ReplyQuoteProps {
  item: TimelineItem;
  originalItemId: string;
  isOnPrimary: boolean;
}

/** It has two lines in every state, so the row keeps its height when the original loads. */
export function ReplyQuote({
  item,
  originalItemId,
  isOnPrimary,
}: ReplyQuoteProps): ReactNode {
  const {t} = useTranslation();
  const {otherMemberName, revealItem} = useBoardContext();
  const {
    data: original,
    error,
    refetch,
  } = useBoardItem(item.collaborationId, originalItemId);
  const author = useAuthorName(original?.authorId, otherMemberName);

  function showOriginal(): void {
    if (!original) {
      refetch();
    } else if (original.sequenceNumber !== null) {
      revealItem(original.sequenceNumber);
    }
  }

  return (
    <ItemTouchable
      item={item}
      accessibilityHint={t('board.item.showOriginal')}
      style={[styles.quote, isOnPrimary && styles.onPrimary]}
      onPress={showOriginal}>
      <ThemedText
        variant="tag"
        color={isOnPrimary ? 'onPrimary' : 'primary'}
        numberOfLines={1}>
        {original ? author : t('board.item.earlierMessage')}
      </ThemedText>
      <ThemedText
        variant="detail"
        color={isOnPrimary ? 'onPrimary' : 'textMuted'}
        numberOfLines={1}>
        {original
          ? describeItem(original)
          : t(error ? 'board.item.originalFailed' : 'common.loading')}
      </ThemedText>
    </ItemTouchable>
  );
}

const styles = StyleSheet.create({
  quote: {
    margin: space.xs,
    marginBottom: 0,
    padding: space.sm,
    borderRadius: radius.bubble - space.xs,
    backgroundColor: palette.page,
  },
  onPrimary: {backgroundColor: palette.primaryPressed},
});
