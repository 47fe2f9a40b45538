import {useCurrentUser} from '@core/session';
import {Screen, StatusView} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InviteConfirmation} from '../components/InviteConfirmation';
import {InviteLinkForm} from '../components/InviteLinkForm';

export function JoinInviteScreen({
  navigation,
  route,
}: ScreenProps<'JoinInvite'>): ReactNode {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const inviteToken = route.params?.inviteToken;

  function renderContent(): ReactNode {
    if (role === 'agent') {
      return (
        <StatusView
          icon="account-lock-outline"
          title={t('collaborations.clientsOnlyTitle')}
          message={t('collaborations.clientsOnlyMessage')}
        />
      );
    }
    return inviteToken ? (
      <InviteConfirmation
        key={inviteToken}
        inviteToken={inviteToken}
        onPasteAnother={() => navigation.setParams({inviteToken: undefined})}
      />
    ) : (
      <InviteLinkForm
        onSubmit={token => navigation.setParams({inviteToken: token})}
      />
    );
  }

  return (
    <Screen
      title={t('collaborations.joinTitle')}
      offlineMessage={t('collaborations.inviteOffline')}>
      {renderContent()}
    </Screen>
  );
}
