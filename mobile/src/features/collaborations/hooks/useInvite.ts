import {
  invalidateEndpoint,
  setEndpointData,
  UNPERSISTED_QUERY,
  useEndpointQuery,
} from '@core/api';
import {refreshCollaborations, useSync} from '@core/sync';
import {endpoints, type Collaboration} from '@porchnote/contracts';
import {hasErrorCode} from '@shared/utils/CodedError';
import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';

interface Invite {
  query: UseQueryResult<{agentName: string}>;
  join: UseMutationResult<Collaboration, Error, void>;
  isExpired: boolean;
}

export function useInvite(inviteToken: string): Invite {
  const sync = useSync();
  const request = {params: {inviteToken}};
  const query = useEndpointQuery(endpoints.getInvite, request, {
    ...UNPERSISTED_QUERY,
    gcTime: 0,
  });
  const join = useMutation({
    mutationFn: () => sync.api.callEndpoint(endpoints.joinInvite, request),
    onSuccess(collaboration) {
      setEndpointData(
        sync.queryClient,
        endpoints.getCollaboration,
        {params: {collaborationId: collaboration.id}},
        collaboration,
      );
      invalidateEndpoint(sync.queryClient, endpoints.getFeed);
      refreshCollaborations(sync).catch(sync.reportError);
    },
  });

  // A used token still answers a join by the client who used it, so their old link opens their board.
  const isLookupRefused = hasErrorCode(query.error, 'invite_expired');
  const {mutate} = join;
  useEffect(() => {
    if (isLookupRefused) {
      mutate();
    }
  }, [isLookupRefused, mutate]);

  return {
    query,
    join,
    isExpired: isLookupRefused || hasErrorCode(join.error, 'invite_expired'),
  };
}
