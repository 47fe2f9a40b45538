import {useEndpointQuery} from '@core/api';
import {UNREAD_NOTIFICATIONS_REQUEST} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {IconButton} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

export function NotificationsButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // The sync engine fetches this query.
  const {data} = useEndpointQuery(
    endpoints.listNotifications,
    UNREAD_NOTIFICATIONS_REQUEST,
    {enabled: false},
  );
  const count = data?.notifications.length ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={
        count > 0
          ? t('collaborations.unreadNotifications', {count})
          : t('collaborations.notifications')
      }
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
