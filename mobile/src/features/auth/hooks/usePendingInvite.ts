import {usePendingDestination} from '@shared/hooks/usePendingDestination';

interface PendingInvite {
  inviteToken: string | undefined;
  clearInvite: () => void;
}

/** The invite link that was opened while signed out. Sign-up uses it up; after sign-in it opens JoinInvite. */
export function usePendingInvite(): PendingInvite {
  const [destination, setDestination] = usePendingDestination();
  const inviteToken =
    destination?.name === 'JoinInvite'
      ? destination.params?.inviteToken
      : undefined;
  return {inviteToken, clearInvite: () => inviteToken && setDestination(null)};
}
