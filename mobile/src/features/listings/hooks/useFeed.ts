import {useEndpointPages, type EndpointPages} from '@core/api';
import {useCollaborations} from '@features/collaborations';
import {endpoints, type Listing} from '@porchnote/contracts';
import {useIsFocused} from '@react-navigation/native';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo, useRef} from 'react';
import {flattenListings} from '../utils/flattenListings';

interface Feed {
  query: UseInfiniteQueryResult<EndpointPages<typeof endpoints.getFeed>>;
  listings: Listing[];
  hasNoBoard: boolean;
}

export function useFeed(): Feed {
  // Being enabled again refetches a stale feed when the user returns to it.
  const query = useEndpointPages(
    endpoints.getFeed,
    {querystring: {}},
    {enabled: useIsFocused()},
  );
  const {data, refetch} = query;
  const listings = useMemo(() => flattenListings(data), [data]);
  const boards = useCollaborations();
  const boardCount = boards.query.data && boards.collaborations.length;
  const previousBoardCount = useRef(boardCount);

  // Joining or losing a board changes the feed without any item event.
  useEffect(() => {
    if ((previousBoardCount.current ?? boardCount) !== boardCount) {
      refetch();
    }
    previousBoardCount.current = boardCount;
  }, [boardCount, refetch]);

  return {query, listings, hasNoBoard: boardCount === 0};
}
