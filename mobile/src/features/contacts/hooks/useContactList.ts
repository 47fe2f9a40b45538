import {UNPERSISTED_QUERY, useEndpointPages} from '@core/api';
import {endpoints, normalizeLine, type Contact} from '@porchnote/contracts';
import type {QueryState} from '@shared/components';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';
import {useIsOffline} from '@shared/hooks/useIsOffline';
import {useRefetchOnFocus} from '@shared/hooks/useRefetchOnFocus';
import {keepPreviousData} from '@tanstack/react-query';
import {useMemo} from 'react';
import {flattenContacts} from '../services/contactCache';
import {searchContacts} from '../utils/localSearch';

interface ContactList {
  query: QueryState<unknown>;
  contacts: Contact[];
  /** True when `contacts` may be only a part of the agent's contacts. */
  isFiltered: boolean;
  /** True when the search ran on a cached list that lacks some pages. */
  isSearchPartial: boolean;
}

/** Searches the cached list while the server is unreachable. */
export function useContactList(
  searchText: string,
  tag: string | undefined,
): ContactList {
  const isOffline = useIsOffline();
  const searchQuery = useDebouncedValue(normalizeLine(searchText)) || undefined;
  const query = useEndpointPages(
    endpoints.listContacts,
    {querystring: {query: searchQuery, tag}},
    {placeholderData: keepPreviousData, ...(searchQuery && UNPERSISTED_QUERY)},
  );
  const cachedList = useEndpointPages(
    endpoints.listContacts,
    {querystring: {}},
    {enabled: false},
  );
  const {data, error, refetch, isLoadingError, isPlaceholderData} = query;
  useRefetchOnFocus(refetch);
  const isSearchLocal = isLoadingError || (isOffline && isPlaceholderData);
  const contacts = useMemo(
    () =>
      isSearchLocal
        ? searchContacts(flattenContacts(cachedList.data), {
            query: searchQuery,
            tag,
          })
        : flattenContacts(data),
    [isSearchLocal, cachedList.data, data, searchQuery, tag],
  );
  return {
    query: isSearchLocal ? {data: cachedList.data, error, refetch} : query,
    contacts,
    isFiltered: Boolean(searchQuery ?? tag) || isPlaceholderData,
    isSearchPartial: isSearchLocal && cachedList.hasNextPage,
  };
}
