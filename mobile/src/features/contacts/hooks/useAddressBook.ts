import {UNPERSISTED_QUERY} from '@core/api';
import {useDevice} from '@core/device';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDeferredValue, useMemo} from 'react';
import {
  indexEntries,
  searchEntries,
  type IndexedEntry,
} from '../utils/localSearch';

interface AddressBookSearch {
  query: UseQueryResult<IndexedEntry[]>;
  matches: IndexedEntry[];
}

/** Call only while the contacts permission is granted or limited. */
export function useAddressBook(searchText: string): AddressBookSearch {
  const {addressBook} = useDevice();
  const query = useQuery({
    ...UNPERSISTED_QUERY,
    queryKey: ['addressBook'],
    queryFn: async () => indexEntries(await addressBook.listEntries()),
    staleTime: 0,
  });
  const deferredText = useDeferredValue(searchText);
  const matches = useMemo(
    () => searchEntries(query.data ?? [], deferredText),
    [query.data, deferredText],
  );
  return {query, matches};
}
