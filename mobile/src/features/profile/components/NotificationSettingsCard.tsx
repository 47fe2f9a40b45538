import {useServerConfig} from '@core/api';
import {useCurrentUser} from '@core/session';
import type {NotificationSettings} from '@porchnote/contracts';
import {Card, SwitchRow} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotificationSetting} from '../hooks/useNotificationSetting';
import {NotificationPermissionBanner} from './NotificationPermissionBanner';

interface SettingRowProps {
  name: keyof NotificationSettings;
}

function SettingRow({name}: SettingRowProps): ReactNode {
  const {t} = useTranslation();
  const [isEnabled, setIsEnabled] = useNotificationSetting(name);
  return (
    <SwitchRow
      label={t(`profile.settings.${name}`)}
      value={isEnabled}
      onValueChange={setIsEnabled}
    />
  );
}

export function NotificationSettingsCard(): ReactNode {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const isEmailAvailable = useServerConfig()?.isEmailAvailable;
  return (
    <Card title={t('profile.notifications')}>
      <NotificationPermissionBanner />
      <SettingRow name="boardUpdates" />
      <SettingRow name="listingAlerts" />
      {role === 'agent' && <SettingRow name="inviteJoined" />}
      {isEmailAvailable && <SettingRow name="unreadEmails" />}
    </Card>
  );
}
