import {inArray, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../database/connection';
import {media, voiceNotes} from '../../database/schema';
import {deleteUnreferencedMedia} from '../media/queries';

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
