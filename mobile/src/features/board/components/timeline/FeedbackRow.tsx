import type {TimelineItem} from '@core/sync';
import {useListing} from '@features/listings';
import {Glyph, ThemedText, Touchable} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import {useRecyclingState} from '@shopify/flash-list';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useAuthorName} from '../../hooks/useAuthorName';
import {useBoardContext} from '../../hooks/useBoardContext';
import {useOpenBoardListing} from '../../hooks/useOpenBoardListing';
import {ReactionGlyph} from '../items/HomeReaction';

interface FeedbackLineProps {
  item: TimelineItem;
  name: string;
}

function FeedbackLine({item, name}: FeedbackLineProps): ReactNode {
  const {t} = useTranslation();
  const listingId = item.listingId ?? '';
  const value = item.reactionValue ?? 'like';
  const openListing = useOpenBoardListing(item.collaborationId, listingId);
  const streetAddress = useListing(listingId).data?.address.split(',')[0];
  return (
    <Touchable style={styles.line} onPress={openListing}>
      <ReactionGlyph value={value} />
      <ThemedText
        variant="detail"
        color="textMuted"
        numberOfLines={2}
        style={styles.text}>
        {t(`board.feedback.${value}`, {
          name,
          home: streetAddress ?? t('board.feedback.unknownHome'),
        })}
      </ThemedText>
    </Touchable>
  );
}

interface FeedbackRowProps {
  /** Consecutive feedback items. Only the client reacts, so they have one author. */
  items: TimelineItem[];
}

export const FeedbackRow = memo(
  function FeedbackRowView({items}: FeedbackRowProps): ReactNode {
    const {t} = useTranslation();
    const [name = ''] = useAuthorName(
      items[0]?.authorId,
      useBoardContext().otherMemberName,
    ).split(' ');
    const [isExpanded, setIsExpanded] = useRecyclingState(false, [
      items[0]?.id,
    ]);
    const isRun = items.length > 1;

    return (
      <View style={styles.row}>
        {isRun && (
          <Touchable
            aria-expanded={isExpanded}
            style={styles.line}
            onPress={() => setIsExpanded(!isExpanded)}>
            <Glyph name="heart-multiple" size={16} color="primary" />
            <ThemedText variant="label" color="textMuted" style={styles.text}>
              {t('board.feedback.run', {name, count: items.length})}
            </ThemedText>
            <Glyph
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
            />
          </Touchable>
        )}
        {(isExpanded || !isRun) &&
          items.map(item => (
            <FeedbackLine key={item.id} item={item} name={name} />
          ))}
      </View>
    );
  },
  (previous, next) => shallowEqual(previous.items, next.items),
);

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    maxWidth: '90%',
    marginTop: space.xs,
    marginBottom: space.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.input,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  text: {flexGrow: 1, flexShrink: 1},
});
