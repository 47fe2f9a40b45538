import {getQueryKey, useApi, type ApiClient} from '@core/api';
import {useCurrentUser} from '@core/session';
import {
  endpoints,
  MAX_HOME_BATCH_SIZE,
  type ReactionValue,
} from '@porchnote/contracts';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useQuery} from '@tanstack/react-query';
import DataLoader from 'dataloader';

// FlashList mounts its first rows over several frames.
const BATCH_WINDOW_MS = 40;

const getReactionLoader = weakMapMemoize(
  (api: ApiClient, collaborationId: string) =>
    new DataLoader<string, ReactionValue | null>(
      async listingIds => {
        const {homes} = await api.callEndpoint(endpoints.listBoardHomes, {
          params: {collaborationId},
          querystring: {listingIds: [...listingIds], limit: listingIds.length},
        });
        return listingIds.map(
          id =>
            homes.find(home => home.listingId === id)?.reactionValue ?? null,
        );
      },
      {
        cache: false,
        maxBatchSize: MAX_HOME_BATCH_SIZE,
        batchScheduleFn: dispatchBatch =>
          setTimeout(dispatchBatch, BATCH_WINDOW_MS),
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
