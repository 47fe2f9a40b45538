import type {VoiceNote} from '@porchnote/contracts';
import {and, desc, eq, inArray, type SQL} from 'drizzle-orm';
import type {QueryExecutor, Transaction} from '../../database/connection';
import {media, voiceNotes} from '../../database/schema';
import {requireRow} from '../../errors';
import {deleteUnreferencedMedia} from '../media/queries';

export async function getVoiceNote(
  executor: QueryExecutor,
  agentId: string,
  voiceNoteId: string,
): Promise<VoiceNote> {
  const [voiceNote] = await executor
    .select()
    .from(voiceNotes)
    .where(
      and(eq(voiceNotes.id, voiceNoteId), eq(voiceNotes.agentId, agentId)),
    );
  return requireRow(voiceNote, `Voice note ${voiceNoteId}`);
}

export function listVoiceNotes(
  executor: QueryExecutor,
  contactId: string,
): Promise<VoiceNote[]> {
  return executor
    .select()
    .from(voiceNotes)
    .where(eq(voiceNotes.contactId, contactId))
    .orderBy(desc(voiceNotes.createdAt));
}

/** Returns the keys of the audio files to remove after the commit. */
export async function deleteVoiceNotes(
  transaction: Transaction,
  condition: SQL,
): Promise<string[]> {
  const rows = await transaction
    .delete(voiceNotes)
    .where(condition)
    .returning({audioKey: voiceNotes.audioKey});
  const audioKeys = rows.map(row => row.audioKey);
  return deleteUnreferencedMedia(transaction, inArray(media.key, audioKeys));
}
