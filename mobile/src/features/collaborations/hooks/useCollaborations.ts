import {useEndpointPages, useEndpointQuery} from '@core/api';
import {
  COLLABORATION_LIST_REQUEST,
  flattenCollaborations,
  getTotalUnreadCount,
  selectLocalReadCursors,
  type CollaborationPages,
} from '@core/sync';
import {endpoints, type Collaboration} from '@porchnote/contracts';
import {hasErrorCode} from '@shared/utils/CodedError';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';

interface CollaborationList {
  query: UseInfiniteQueryResult<CollaborationPages>;
  collaborations: Collaboration[];
}

export function useCollaborations(): CollaborationList {
  const query = useEndpointPages(
    endpoints.listCollaborations,
    COLLABORATION_LIST_REQUEST,
    // The sync engine refetches the list on every change, so a mounting component need not.
    {refetchOnMount: false, retryOnMount: false},
  );
  const collaborations = useMemo(
    () => flattenCollaborations(query.data),
    [query.data],
  );
  return {query, collaborations};
}

/** Reads the cached list, and makes a request only for a collaboration outside its loaded pages. */
export function useCollaboration(
  collaborationId: string | undefined,
): Collaboration | undefined {
  const {query, collaborations} = useCollaborations();
  const listedCollaboration = collaborations.find(
    ({id}) => id === collaborationId,
  );
  const {data, error} = useEndpointQuery(
    endpoints.getCollaboration,
    {params: {collaborationId: collaborationId ?? ''}},
    {
      enabled:
        Boolean(collaborationId) && !query.isPending && !listedCollaboration,
    },
  );
  return (
    listedCollaboration ?? (hasErrorCode(error, 'not_found') ? undefined : data)
  );
}

export function useTotalUnreadCount(): number {
  return getTotalUnreadCount(
    useCollaborations().query.data,
    useSelector(selectLocalReadCursors),
  );
}
