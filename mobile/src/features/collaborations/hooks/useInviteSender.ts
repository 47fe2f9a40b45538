import {invalidateEndpoint} from '@core/api';
import {useSync} from '@core/sync';
import {
  endpoints,
  type Collaboration,
  type InviteChannel,
} from '@porchnote/contracts';
import {useToast} from '@shared/components';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {refreshMemberships} from '../services/refreshMemberships';

interface InviteSender {
  /** If the server has no sender for the channel, this renews the link and opens the share sheet. */
  invite: UseMutationResult<Collaboration, Error, InviteChannel>;
  shareLink: (collaboration: Collaboration) => void;
}

export function useInviteSender(contactId: string): InviteSender {
  const {t} = useTranslation();
  const sync = useSync();
  const {showToast, showError} = useToast();

  function shareLink({inviteUrl}: Collaboration): void {
    if (inviteUrl) {
      sync.device.shareSheet
        .shareText(t('collaborations.shareMessage', {inviteUrl}))
        .catch(showError);
    }
  }

  const invite = useMutation({
    mutationFn: (channel: InviteChannel) =>
      sync.api.callEndpoint(endpoints.inviteContact, {
        params: {contactId},
        body: {channel},
      }),
    // Another device may have removed the channel's address.
    onError() {
      invalidateEndpoint(sync.queryClient, endpoints.getContact);
    },
    async onSuccess(collaboration) {
      const {inviteDeliveryState, otherMember} = collaboration;
      await refreshMemberships(sync);
      if (inviteDeliveryState === 'sent') {
        showToast(t('collaborations.inviteSent', {name: otherMember.name}));
      } else if (inviteDeliveryState === 'not_configured') {
        shareLink(collaboration);
      }
    },
  });
  return {invite, shareLink};
}
