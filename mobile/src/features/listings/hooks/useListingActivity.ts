import {useEndpointMutation} from '@core/api';
import {useCurrentUser} from '@core/session';
import {endpoints} from '@porchnote/contracts';
import {useCallback} from 'react';

/** Returns a function that records a client's activity. A failure is ignored, since the user has nothing to retry. */
export function useListingActivity(
  listingId: string,
  collaborationId?: string,
): (type: 'view' | 'share') => void {
  const {role} = useCurrentUser();
  const {mutate} = useEndpointMutation(endpoints.recordListingActivity);
  return useCallback(
    type => {
      if (role === 'client') {
        mutate({params: {listingId}, body: {type, collaborationId}});
      }
    },
    [role, mutate, listingId, collaborationId],
  );
}
