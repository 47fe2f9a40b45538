import {UNPERSISTED_QUERY} from '@core/api';
import {selectIsAppActive, useDevice} from '@core/device';
import {Banner, useToast} from '@shared/components';
import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

export function NotificationPermissionBanner(): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const {showError} = useToast();
  const {data: permissionState, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => permissions.checkPermission('notifications'),
    // Checked again on each return from Settings.
    enabled: useSelector(selectIsAppActive),
    staleTime: 0,
    ...UNPERSISTED_QUERY,
  });

  async function enableNotifications(): Promise<void> {
    if ((await permissions.requestPermission('notifications')) === 'blocked') {
      await permissions.openSettings();
    }
    await refetch();
  }

  return (
    (permissionState === 'denied' || permissionState === 'blocked') && (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        message={t('profile.notificationsOff')}
        action={{
          label: t('profile.turnOn'),
          onPress: () => enableNotifications().catch(showError),
        }}
      />
    )
  );
}
