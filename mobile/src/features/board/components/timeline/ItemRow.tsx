import {useSync, type TimelineItem} from '@core/sync';
import {Avatar} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBoardContext} from '../../hooks/useBoardContext';
import {FailedEntryNotice} from '../FailedEntryNotice';
import {ItemBubble} from '../items/ItemBubble';
import {ItemFooter} from './ItemFooter';

const AVATAR_SIZE = 36;

interface ItemRowProps {
  item: TimelineItem;
  isGroupEnd: boolean;
  isRead: boolean;
}

export const ItemRow = memo(function ItemRowView({
  item,
  isGroupEnd,
  isRead,
}: ItemRowProps): ReactNode {
  const {otherMemberName} = useBoardContext();
  const isOwn = item.authorId === useSync().userId;
  const {queueEntry} = item;
  const hasFooter = isGroupEnd || Boolean(queueEntry ?? item.editedAt);

  return (
    <View testID="itemRow" style={[styles.row, hasFooter && styles.spaced]}>
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {isGroupEnd && <Avatar name={otherMemberName} size={AVATAR_SIZE} />}
          </View>
        )}
        <ItemBubble item={item} isOwn={isOwn} />
      </View>
      <View style={isOwn ? styles.ownFooter : styles.otherFooter}>
        {queueEntry?.failureCode ? (
          <FailedEntryNotice
            key={queueEntry.id}
            entry={queueEntry}
            text={item.text}
          />
        ) : (
          hasFooter && <ItemFooter item={item} isOwn={isOwn} isRead={isRead} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.md, paddingVertical: 2},
  spaced: {paddingBottom: space.sm},
  line: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  ownLine: {justifyContent: 'flex-end'},
  avatar: {width: AVATAR_SIZE},
  ownFooter: {alignSelf: 'flex-end', maxWidth: '80%'},
  otherFooter: {marginLeft: AVATAR_SIZE + space.sm},
});
