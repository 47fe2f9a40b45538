import {useServerConfig} from '@core/api';
import type {Contact, InviteChannel} from '@porchnote/contracts';
import {Banner, Button, ScreenFooter, ScrollContent} from '@shared/components';
import {hasErrorCode} from '@shared/utils/CodedError';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCollaboration} from '../hooks/useCollaborations';
import {useInviteSender} from '../hooks/useInviteSender';
import {getSelectedOption, listChannelOptions} from '../utils/inviteChannels';
import {describeInviteError, isInviteExpired} from '../utils/inviteStatus';
import {ChannelPicker} from './ChannelPicker';
import {InvitePreview} from './InvitePreview';

interface InviteFormProps {
  contact: Contact;
  onSent: () => void;
}

export function InviteForm({contact, onSent}: InviteFormProps): ReactNode {
  const {t} = useTranslation();
  const {invite, shareLink} = useInviteSender(contact.id);
  const storedCollaboration = useCollaboration(contact.collaboration?.id);
  const collaboration = invite.data ?? storedCollaboration;
  const [chosenChannel, setChosenChannel] = useState<InviteChannel>();
  const options = listChannelOptions(contact, useServerConfig());
  const {channel, isAvailable} = getSelectedOption(
    options,
    chosenChannel ?? collaboration?.inviteChannel,
  );
  const hasFailed =
    isAvailable && collaboration?.inviteDeliveryState === 'failed';
  const isCapped = hasErrorCode(invite.error, 'invite_limit_reached');
  const isExpired = collaboration && isInviteExpired(collaboration);
  const errorMessage = invite.error
    ? describeInviteError(invite.error)
    : hasFailed && !invite.isPending && t('collaborations.deliveryFailed');
  const sendLabel = t(
    collaboration ? 'collaborations.resendInvite' : 'collaborations.sendInvite',
  );

  function sendInvite(): void {
    invite.mutate(channel, {
      onSuccess: result => result.inviteDeliveryState === 'sent' && onSent(),
    });
  }

  return (
    <>
      <ScrollContent>
        {isExpired && (
          <Banner tone="warning" message={t('collaborations.linkExpired')} />
        )}
        <ChannelPicker
          options={options}
          selectedChannel={channel}
          onSelect={setChosenChannel}
        />
        {isAvailable ? (
          <InvitePreview />
        ) : (
          <Banner
            tone="warning"
            message={t(`collaborations.channelUnavailable.${channel}`)}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        <Button
          label={isAvailable ? sendLabel : t('collaborations.shareLink')}
          isBusy={invite.isPending}
          onPress={sendInvite}
        />
        {collaboration && !isExpired && (hasFailed || isCapped) && (
          <Button
            variant="secondary"
            label={t('collaborations.shareLink')}
            onPress={() => shareLink(collaboration)}
          />
        )}
      </ScreenFooter>
    </>
  );
}
