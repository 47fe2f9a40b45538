import {invalidateEndpoint, setEndpointData} from '@core/api';
import {
  discardEntry,
  ensureMediaFile,
  retryEntry,
  VOICE_NOTE_FILE_NAME,
  type SyncContext,
} from '@core/sync';
import {
  endpoints,
  type VoiceNote,
  type voiceNoteTextSchema,
} from '@porchnote/contracts';
import {ignoreErrorCode} from '@shared/utils/CodedError';
import type {z} from 'zod';
import type {DisplayedNote} from '../utils/displayedNote';

export type NoteText = z.infer<typeof voiceNoteTextSchema>;

function cacheNote({queryClient}: SyncContext, note: VoiceNote): void {
  setEndpointData(
    queryClient,
    endpoints.getVoiceNote,
    {params: {voiceNoteId: note.id}},
    note,
  );
  invalidateEndpoint(queryClient, endpoints.listVoiceNotes);
}

/** The server also merges the fields into the contact's preferences. */
export async function saveNote(
  sync: SyncContext,
  voiceNoteId: string,
  body: NoteText,
): Promise<void> {
  cacheNote(
    sync,
    await sync.api.callEndpoint(endpoints.saveVoiceNote, {
      params: {voiceNoteId},
      body,
    }),
  );
  invalidateEndpoint(sync.queryClient, endpoints.getContact);
}

/** Repeats the step that failed: the upload or the transcription. */
export async function retryNote(
  sync: SyncContext,
  {id, entry}: DisplayedNote,
): Promise<void> {
  if (entry) {
    return retryEntry(sync, entry);
  }
  cacheNote(
    sync,
    await sync.api.callEndpoint(endpoints.retryTranscription, {
      params: {voiceNoteId: id},
    }),
  );
}

export async function deleteNote(
  sync: SyncContext,
  {id, entry}: DisplayedNote,
): Promise<void> {
  if (entry) {
    return discardEntry(sync, entry);
  }
  await sync.api
    .callEndpoint(endpoints.deleteVoiceNote, {params: {voiceNoteId: id}})
    .catch(ignoreErrorCode('not_found'));
  invalidateEndpoint(sync.queryClient, endpoints.listVoiceNotes);
}

/** Resolves the URI of a local file, which is downloaded only if the phone has none. */
export async function loadAudioUri(
  sync: SyncContext,
  note: DisplayedNote,
): Promise<string> {
  const relativePath = note.entry
    ? note.entry.attachment!.relativePath
    : await ensureMediaFile(sync, {
        mediaKey: note.audioKey,
        fileName: VOICE_NOTE_FILE_NAME,
        variant: 'original',
      });
  return sync.device.files.getUri(relativePath);
}
