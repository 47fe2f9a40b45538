import {v4 as generateUuid} from 'uuid';
import type {SyncContext} from '../syncContext';
import {importAttachment} from './attachments';
import {appendEntry} from './queueStorage';

export const VOICE_NOTE_FILE_NAME = 'voice-note.m4a';

interface Recording {
  contactId: string;
  uri: string;
  durationSec: number;
}

/** Queues a recording's upload, and resolves the id that its voice note will have. */
export async function queueVoiceNote(
  sync: SyncContext,
  {contactId, uri, durationSec}: Recording,
): Promise<string> {
  const voiceNoteId = generateUuid();
  const attachment = await importAttachment(sync, 'audio', {
    uri,
    fileName: VOICE_NOTE_FILE_NAME,
    byteCount: null,
    width: null,
    height: null,
  });
  await sync.queueMutex(() =>
    appendEntry(
      sync,
      {type: 'voiceNote', voiceNoteId, contactId, durationSec},
      attachment,
    ),
  );
  return voiceNoteId;
}
