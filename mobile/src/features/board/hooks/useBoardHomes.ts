import {useEndpointQuery} from '@core/api';
import {endpoints, type BoardHome} from '@porchnote/contracts';
import type {UseQueryResult} from '@tanstack/react-query';

export function useBoardHomes(
  collaborationId: string,
): UseQueryResult<{homes: BoardHome[]}> {
  return useEndpointQuery(endpoints.listBoardHomes, {
    params: {collaborationId},
  });
}
