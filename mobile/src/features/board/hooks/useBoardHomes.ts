import {useEndpointPages, type EndpointPages} from '@core/api';
import {createHomeListRequest} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';

/** The bar and the list share this query, so the first page of any opened board can be read offline. */
export function useBoardHomes(
  collaborationId: string,
): UseInfiniteQueryResult<EndpointPages<typeof endpoints.listBoardHomes>> {
  return useEndpointPages(
    endpoints.listBoardHomes,
    createHomeListRequest(collaborationId),
  );
}
