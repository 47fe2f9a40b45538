import {UNPERSISTED_QUERY, useEndpointPages} from '@core/api';
import {endpoints, normalizeLine, type Contact} from '@porchnote/contracts';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';
import {useRefetchOnFocus} from '@shared/hooks/useRefetchOnFocus';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {flattenContacts} from '../services/contactCache';

interface ContactList {
  query: UseInfiniteQueryResult;
  contacts: Contact[];
  /** True when `contacts` may be only a part of the agent's contacts. */
  isFiltered: boolean;
}

export function useContactList(
  searchText: string,
  tag: string | undefined,
): ContactList {
  const searchQuery = useDebouncedValue(normalizeLine(searchText)) || undefined;
  const query = useEndpointPages(
    endpoints.listContacts,
    {querystring: {query: searchQuery, tag}},
    {placeholderData: keepPreviousData, ...(searchQuery && UNPERSISTED_QUERY)},
  );
  useRefetchOnFocus(query.refetch);
  return {
    query,
    contacts: useMemo(() => flattenContacts(query.data), [query.data]),
    isFiltered: Boolean(searchQuery ?? tag) || query.isPlaceholderData,
  };
}
