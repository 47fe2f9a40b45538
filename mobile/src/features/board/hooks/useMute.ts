import {useEndpointMutation} from '@core/api';
import {refreshCollaborations, useSync} from '@core/sync';
import {endpoints, type Collaboration} from '@porchnote/contracts';
import {useToast} from '@shared/components';
import {useTranslation} from 'react-i18next';

/** `isMuted` changes at once, and changes back if the request fails. */
export function useMute(collaboration: Collaboration): {
  isMuted: boolean;
  toggleMute: () => void;
} {
  const {t} = useTranslation();
  const sync = useSync();
  const {showToast, showError} = useToast();
  const mutation = useEndpointMutation(endpoints.setBoardMuted, {
    // Mutations with the same scope run in order.
    scope: {id: `mute/${collaboration.id}`},
    onSuccess(_response, {body}) {
      showToast(t(body.isMuted ? 'board.muted' : 'board.unmuted'));
      return refreshCollaborations(sync).catch(sync.reportError);
    },
    onError: showError,
  });
  const {isMuted} = mutation.isPending
    ? mutation.variables.body
    : collaboration;

  return {
    isMuted,
    toggleMute: () =>
      mutation.mutate({
        params: {collaborationId: collaboration.id},
        body: {isMuted: !isMuted},
      }),
  };
}
