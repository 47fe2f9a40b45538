import type {Preferences, VoiceNote} from '@porchnote/contracts';
import {and, eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {contacts, voiceNotes} from '../../database/schema';
import {ApiError} from '../../errors';
import {lockContact} from '../contacts/queries';
import {lockUpload} from '../media/queries';
import {mergePreferences} from './mergePreferences';
import {getVoiceNote} from './queries';
import {enqueueTranscription} from './transcriptionJob';

/** The app generates `values.id`, so a repeated request gets the stored note. */
export function createVoiceNote(
  database: Database,
  values: typeof voiceNotes.$inferInsert,
): Promise<{voiceNote: VoiceNote; isNew: boolean}> {
  const {id, agentId, contactId} = values;
  return database.transaction(async transaction => {
    await lockContact(transaction, agentId, contactId);
    const [storedNote] = await transaction
      .select()
      .from(voiceNotes)
      .where(and(eq(voiceNotes.id, id), eq(voiceNotes.contactId, contactId)));
    if (storedNote) {
      return {voiceNote: storedNote, isNew: false};
    }
    await lockUpload(transaction, agentId, values.audioKey, 'audio');
    const [voiceNote] = await transaction
      .insert(voiceNotes)
      .values(values)
      .onConflictDoNothing()
      .returning();
    if (!voiceNote) {
      throw new ApiError(
        'conflict',
        `id ${id} is a voice note of another contact`,
      );
    }
    if (voiceNote.state === 'transcribing') {
      await enqueueTranscription(transaction, id);
    }
    return {voiceNote, isNew: true};
  });
}

/** A failed note can be saved too, with text that the agent typed. */
export function saveVoiceNote(
  database: Database,
  agentId: string,
  voiceNoteId: string,
  text: {transcript: string; extracted: Preferences},
): Promise<VoiceNote> {
  return database.transaction(async transaction => {
    const {contactId} = await getVoiceNote(transaction, agentId, voiceNoteId);
    const contact = await lockContact(transaction, agentId, contactId);
    await transaction
      .update(contacts)
      .set({preferences: mergePreferences(contact.preferences, text.extracted)})
      .where(eq(contacts.id, contactId));
    await transaction
      .update(voiceNotes)
      .set({...text, state: 'done'})
      .where(eq(voiceNotes.id, voiceNoteId));
    return getVoiceNote(transaction, agentId, voiceNoteId);
  });
}

/** Changes nothing unless the note has failed. */
export function retryTranscription(
  database: Database,
  agentId: string,
  voiceNoteId: string,
): Promise<VoiceNote> {
  return database.transaction(async transaction => {
    const storedNote = await getVoiceNote(transaction, agentId, voiceNoteId);
    const [retriedNote] = await transaction
      .update(voiceNotes)
      .set({state: 'transcribing'})
      .where(
        and(eq(voiceNotes.id, voiceNoteId), eq(voiceNotes.state, 'failed')),
      )
      .returning();
    if (retriedNote) {
      await enqueueTranscription(transaction, voiceNoteId);
    }
    return retriedNote ?? storedNote;
  });
}
