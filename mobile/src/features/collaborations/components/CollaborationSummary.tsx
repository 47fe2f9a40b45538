import {useCurrentUser} from '@core/session';
import {
  getUnreadCount,
  selectDraft,
  selectLocalReadCursors,
  type SyncState,
} from '@core/sync';
import {normalizeLine, type Collaboration} from '@porchnote/contracts';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {Avatar, CountBadge, Glyph, ThemedText} from '@shared/components';
import {COMPACT_FONT_SCALE, space} from '@shared/constants/theme.config';
import {formatTimeOrDay} from '@shared/utils/formatDate';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {describeLastItem} from '../utils/describeItem';
import {MemberStateTag} from './MemberStateTag';
import {SwipeablePressable} from './SwipeablePressable';

interface CollaborationSummaryProps {
  collaboration: Collaboration;
  today: number;
  /** Offered as an accessibility action and on a long press, since a screen reader cannot swipe. */
  onDelete?: () => void;
}

export function CollaborationSummary({
  collaboration,
  today,
  onDelete,
}: CollaborationSummaryProps): ReactNode {
  const {id, otherMember, memberState, lastItem, isMuted} = collaboration;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  // A covered row ignores the draft, so that typing on the board does not render it.
  const isFocused = useIsFocused();
  const draftText = useSelector((state: SyncState) =>
    isFocused ? normalizeLine(selectDraft(state, id).text) : '',
  );
  const unreadCount = useSelector((state: SyncState) =>
    getUnreadCount(collaboration, selectLocalReadCursors(state)),
  );
  const hasUnread = unreadCount > 0;
  const time = formatTimeOrDay(collaboration.lastActivityAt, today);
  const preview = draftText
    ? t('collaborations.draft', {text: draftText})
    : describeLastItem(lastItem, user.id);
  const labelParts = [
    otherMember.name,
    t(`collaborations.memberState.${memberState}`),
    hasUnread && t('collaborations.unread', {count: unreadCount}),
    isMuted && t('collaborations.muted'),
    time,
    preview,
  ];

  return (
    <SwipeablePressable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={
        onDelete && [{name: 'delete', label: t('common.delete')}]
      }
      onAccessibilityAction={onDelete}
      onLongPress={onDelete}
      onPress={() => navigation.navigate('Board', {collaborationId: id})}
      style={styles.summary}>
      <Avatar name={otherMember.name} size={48} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <ThemedText variant="strong" numberOfLines={1} style={styles.fill}>
            {otherMember.name}
          </ThemedText>
          <ThemedText
            variant={hasUnread ? 'tag' : 'caption'}
            color={hasUnread ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {time}
          </ThemedText>
        </View>
        <View style={styles.line}>
          <MemberStateTag memberState={memberState} />
          <ThemedText
            variant={hasUnread ? 'label' : 'detail'}
            color={hasUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.fill}>
            {preview}
          </ThemedText>
          {isMuted && <Glyph name="bell-off-outline" size={16} />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </SwipeablePressable>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', gap: space.md, padding: space.md},
  lines: {flex: 1, gap: space.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  fill: {flex: 1},
});
