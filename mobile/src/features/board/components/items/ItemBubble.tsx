import type {TimelineItem} from '@core/sync';
import {ThemedText} from '@shared/components';
import {
  boxShadow,
  palette,
  radius,
  space,
} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FileContent} from './FileContent';
import {ItemText} from './ItemText';
import {ListingContent} from './ListingContent';
import {NoteHeading} from './NoteHeading';
import {PhotoContent} from './PhotoContent';
import {ReplyQuote} from './ReplyQuote';
import {SearchContent} from './SearchContent';
import {UploadProgress} from './UploadProgress';

const CARD_WIDTH = 300;

interface ItemBubbleProps {
  item: TimelineItem;
  isOwn: boolean;
}

function renderKindContent(item: TimelineItem): ReactNode {
  switch (item.kind) {
    case 'photo':
      return <PhotoContent item={item} />;
    case 'file':
      // The key keeps a download's state out of the next item that this row is recycled for.
      return <FileContent key={item.id} item={item} />;
    case 'note':
      return <NoteHeading item={item} />;
    case 'listing':
      return (
        item.listingId && (
          <ListingContent item={item} listingId={item.listingId} />
        )
      );
    case 'search':
      return <SearchContent item={item} />;
    default:
      return null;
  }
}

export function ItemBubble({item, isOwn}: ItemBubbleProps): ReactNode {
  const {t} = useTranslation();
  const shapeStyles = [
    styles.bubble,
    isOwn ? styles.ownTail : styles.otherTail,
  ];
  const isOnPrimary = isOwn && item.kind === 'message';
  const {queueEntry} = item;

  if (item.deletedAt) {
    return (
      <View style={[shapeStyles, styles.deleted]}>
        <ThemedText color="textMuted" style={styles.deletedText}>
          {t('board.item.deleted')}
        </ThemedText>
      </View>
    );
  }
  return (
    <View
      style={[
        shapeStyles,
        isOnPrimary ? styles.primary : styles.surface,
        item.kind !== 'message' && styles.card,
        item.kind === 'note' && styles.note,
      ]}>
      {item.replyToItemId && (
        <ReplyQuote
          item={item}
          originalItemId={item.replyToItemId}
          isOnPrimary={isOnPrimary}
        />
      )}
      {renderKindContent(item)}
      {item.text ? (
        <ItemText item={item} text={item.text} isOnPrimary={isOnPrimary} />
      ) : null}
      {queueEntry?.attachment && !queueEntry.failureCode && (
        <UploadProgress entry={queueEntry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: '80%',
    borderRadius: radius.bubble,
    overflow: 'hidden',
  },
  ownTail: {borderBottomRightRadius: radius.tail},
  otherTail: {borderBottomLeftRadius: radius.tail},
  primary: {backgroundColor: palette.primary},
  surface: {backgroundColor: palette.surface, boxShadow: boxShadow.card},
  card: {width: CARD_WIDTH},
  note: {backgroundColor: palette.warningTint},
  deleted: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: palette.border,
  },
  deletedText: {fontStyle: 'italic'},
});
