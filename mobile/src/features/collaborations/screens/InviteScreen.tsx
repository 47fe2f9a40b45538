import {useEndpointQuery} from '@core/api';
import {endpoints} from '@porchnote/contracts';
import {QueryView, Screen, StatusView} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InviteForm} from '../components/InviteForm';

export function InviteScreen({
  navigation,
  route,
}: ScreenProps<'Invite'>): ReactNode {
  const {t} = useTranslation();
  const query = useEndpointQuery(
    endpoints.getContact,
    {params: route.params},
    {staleTime: 0},
  );
  const name = query.data?.name ?? '';
  const collaboration = query.data?.collaboration;

  return (
    <Screen
      title={t('collaborations.inviteTitle', {name})}
      offlineMessage={t('collaborations.inviteOffline')}>
      {collaboration?.memberState === 'member' ? (
        <StatusView
          icon="account-check-outline"
          title={t('collaborations.alreadyMember', {name})}
          action={{
            label: t('collaborations.openBoard'),
            onPress: () =>
              navigation.replace('Board', {collaborationId: collaboration.id}),
          }}
        />
      ) : (
        <QueryView query={query}>
          {contact => (
            <InviteForm contact={contact} onSent={navigation.goBack} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
