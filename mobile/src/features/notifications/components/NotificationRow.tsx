import type {UserNotification} from '@porchnote/contracts';
import {
  Avatar,
  cardStyles,
  ListRow,
  ThemedText,
  type GlyphName,
} from '@shared/components';
import {palette, radius} from '@shared/constants/theme.config';
import {formatTimeOrDay} from '@shared/utils/formatDate';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const ICONS: Record<UserNotification['type'], GlyphName> = {
  board_update: 'forum-outline',
  listing_alert: 'home-search-outline',
  invite_joined: 'account-check-outline',
};

interface NotificationRowProps {
  notification: UserNotification;
  today: number;
  onPress: (notification: UserNotification) => void;
}

export function NotificationRow({
  notification,
  today,
  onPress,
}: NotificationRowProps): ReactNode {
  const {t} = useTranslation();
  const {type, title, body, readAt, updatedAt} = notification;
  const time = formatTimeOrDay(updatedAt, today);
  const isUnread = readAt === null;

  return (
    <ListRow
      title={title}
      subtitle={body}
      aria-label={[isUnread && t('notifications.unread'), title, body, time]
        .filter(Boolean)
        .join(', ')}
      leading={<Avatar icon={ICONS[type]} />}
      trailing={isUnread && <View style={styles.unreadDot} />}
      style={cardStyles.surface}
      onPress={() => onPress(notification)}>
      <ThemedText variant="caption" color="textMuted">
        {time}
      </ThemedText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
});
