import {useEndpointPages} from '@core/api';
import {NOTIFICATION_LIST_REQUEST} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import {QueryList, Screen} from '@shared/components';
import {useToday} from '@shared/hooks/useToday';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {NotificationRow} from '../components/NotificationRow';
import {useOpenNotification} from '../hooks/useOpenNotification';

export function NotificationsScreen(): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const openNotification = useOpenNotification();
  const query = useEndpointPages(
    endpoints.listNotifications,
    NOTIFICATION_LIST_REQUEST,
  );

  return (
    <Screen title={t('notifications.title')}>
      <QueryList
        query={query}
        items={query.data?.pages.flatMap(page => page.notifications) ?? []}
        renderItem={({item}) => (
          <NotificationRow
            notification={item}
            today={today}
            onPress={openNotification}
          />
        )}
        emptyStatus={{
          icon: 'bell-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
