import {getQueryKey, useApi, type ApiClient} from '@core/api';
import {useCurrentUser} from '@core/session';
import {
  endpoints,
  MAX_HOME_BATCH_SIZE,
  type ReactionValue,
} from '@porchnote/contracts';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {createBatchLoader} from '@shared/utils/createBatchLoader';
import {useQuery} from '@tanstack/react-query';

const getReactionLoader = weakMapMemoize(
  (api: ApiClient, collaborationId: string) =>
    createBatchLoader<ReactionValue | null>(
      MAX_HOME_BATCH_SIZE,
      async listingIds => {
        const {homes} = await api.callEndpoint(endpoints.listBoardHomes, {
          params: {collaborationId},
          querystring: {listingIds, limit: listingIds.length},
        });
        return listingIds.map(
          id =>
            homes.find(home => home.listingId === id)?.reactionValue ?? null,
        );
      },
    ),
);

/** Loads the client's reaction for an agent's listing card. Cards that mount together share one request. */
export function usePostedReaction(
  collaborationId: string,
  listingId: string,
): ReactionValue | null {
  const api = useApi();
  const {data = null} = useQuery({
    queryKey: getQueryKey(endpoints.listBoardHomes, {
      params: {collaborationId},
      querystring: {listingIds: [listingId]},
    }),
    queryFn: () => getReactionLoader(api, collaborationId).load(listingId),
    enabled: useCurrentUser().role === 'agent',
  });
  return data;
}
