import type {VoiceNoteEntry} from '@core/sync';
import type {VoiceNote} from '@porchnote/contracts';

interface QueuedNote extends Pick<
  VoiceNote,
  'id' | 'contactId' | 'durationSec' | 'createdAt'
> {
  state: 'queued' | 'uploading' | 'uploadFailed';
  transcript: null;
  entry: VoiceNoteEntry;
}

/** A note on the server, or one that is still in the offline queue. */
export type DisplayedNote = (VoiceNote & {entry?: undefined}) | QueuedNote;

export function convertQueueEntry(
  entry: VoiceNoteEntry,
  isOffline: boolean,
): DisplayedNote {
  const {voiceNoteId, contactId, durationSec, createdAt, failureCode} = entry;
  const pendingState = isOffline ? 'queued' : 'uploading';
  return {
    id: voiceNoteId,
    contactId,
    durationSec,
    createdAt,
    state: failureCode ? 'uploadFailed' : pendingState,
    transcript: null,
    entry,
  };
}
