import {UNPERSISTED_QUERY, useApi, useEndpointQuery} from '@core/api';
import {endpoints, type ImportResult} from '@porchnote/contracts';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';
import {invalidateContactLists} from '../services/contactCache';
import type {IndexedEntry} from '../utils/localSearch';
import {planImport, type ImportPlan} from '../utils/importPlan';

export interface ImportReport extends ImportResult {
  /** The entries that the indexes of `skipped` refer to. */
  entries: IndexedEntry[];
}

export interface ContactImport {
  selectedEntries: IndexedEntry[];
  toggleEntry: (entry: IndexedEntry) => void;
  getSkipReason: ImportPlan['getSkipReason'];
  submission: UseMutationResult<ImportReport, Error, void>;
}

export function useContactImport(): ContactImport {
  const api = useApi();
  const queryClient = useQueryClient();
  const [selectedEntries, setSelectedEntries] = useState<IndexedEntry[]>([]);
  const {data: stored} = useEndpointQuery(
    endpoints.listContactAddresses,
    {},
    {...UNPERSISTED_QUERY, staleTime: 0},
  );
  const {contacts, getSkipReason} = useMemo(
    () =>
      planImport(selectedEntries, stored?.emails.concat(stored.phones) ?? []),
    [selectedEntries, stored],
  );
  const submission = useMutation({
    mutationFn: async () => ({
      ...(await api.callEndpoint(endpoints.importContacts, {body: {contacts}})),
      entries: selectedEntries,
    }),
    onSuccess: () => invalidateContactLists(queryClient),
  });
  const toggleEntry = useCallback(
    (entry: IndexedEntry) =>
      setSelectedEntries(entries =>
        entries.some(({id}) => id === entry.id)
          ? entries.filter(({id}) => id !== entry.id)
          : [...entries, entry],
      ),
    [],
  );
  return {selectedEntries, toggleEntry, getSkipReason, submission};
}
