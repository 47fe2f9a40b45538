import {getQueryKey, useEndpointQuery} from '@core/api';
import {selectQueueEntries} from '@core/sync';
import {endpoints, type VoiceNote} from '@porchnote/contracts';
import type {QueryState} from '@shared/components';
import {useIsOffline} from '@shared/hooks/useIsOffline';
import {useQueryClient} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {convertQueueEntry, type DisplayedNote} from '../utils/displayedNote';

const POLL_INTERVAL_MS = 2000;

function getPollInterval(
  notes: (VoiceNote | undefined)[] = [],
): number | false {
  return notes.some(note => note?.state === 'transcribing') && POLL_INTERVAL_MS;
}

/** Newest first. */
function useQueuedNotes(contactId: string): DisplayedNote[] {
  const isOffline = useIsOffline();
  return useSelector(selectQueueEntries)
    .flatMap(entry =>
      entry.type === 'voiceNote' && entry.contactId === contactId
        ? convertQueueEntry(entry, isOffline)
        : [],
    )
    .reverse();
}

/** Lists the queued notes even when the stored ones cannot be loaded. */
export function useVoiceNotes(contactId: string): QueryState<DisplayedNote[]> {
  const queuedNotes = useQueuedNotes(contactId);
  const {data, error, refetch} = useEndpointQuery(
    endpoints.listVoiceNotes,
    {params: {contactId}},
    {refetchInterval: ({state}) => getPollInterval(state.data?.voiceNotes)},
  );
  const storedNotes = (data?.voiceNotes ?? []).filter(
    note => !queuedNotes.some(({id}) => id === note.id),
  );
  const hasData = data !== undefined || queuedNotes.length > 0;
  return {
    data: hasData ? [...queuedNotes, ...storedNotes] : undefined,
    error,
    refetch,
  };
}

export function useVoiceNote(
  contactId: string,
  voiceNoteId: string,
): QueryState<DisplayedNote> {
  const queryClient = useQueryClient();
  const queuedNote = useQueuedNotes(contactId).find(
    ({id}) => id === voiceNoteId,
  );
  const query = useEndpointQuery(
    endpoints.getVoiceNote,
    {params: {voiceNoteId}},
    {
      enabled: !queuedNote,
      initialData: () =>
        queryClient
          .getQueryData<{voiceNotes: VoiceNote[]}>(
            getQueryKey(endpoints.listVoiceNotes, {params: {contactId}}),
          )
          ?.voiceNotes.find(({id}) => id === voiceNoteId),
      staleTime: 0,
      refetchInterval: ({state}) => getPollInterval([state.data]),
    },
  );
  return queuedNote
    ? {data: queuedNote, error: null, refetch: query.refetch}
    : query;
}
