import type {VoiceNote} from '@porchnote/contracts';
import {and, desc, eq} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {voiceNotes} from '../../database/schema';
import {requireRow} from '../../errors';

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
