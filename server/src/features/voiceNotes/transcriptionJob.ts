import {openAsBlob} from 'node:fs';
import {
  idSchema,
  MAX_TRANSCRIPT_LENGTH,
  normalizeLine,
} from '@porchnote/contracts';
import {and, eq, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {ServerContext} from '../../context';
import type {QueryExecutor} from '../../database/connection';
import {media, voiceNotes} from '../../database/schema';
import {requireIntegration} from '../../errors';
import {enqueueJob} from '../../jobs/enqueueJob';
import type {JobDefinition} from '../../jobs/job';

const RETRY_COUNT = 3;
// The extra attempts store `failed` when a crash or a database outage interrupts the last retry.
const MAX_JOB_ATTEMPTS = 10;

/** A note that the agent saved or deleted meanwhile no longer matches, so the job leaves it alone. */
function matchTranscribingNote(voiceNoteId: string): SQL | undefined {
  return and(
    eq(voiceNotes.id, voiceNoteId),
    eq(voiceNotes.state, 'transcribing'),
  );
}

async function transcribeVoiceNote(
  {database, integrations}: ServerContext,
  voiceNoteId: string,
  signal: AbortSignal,
): Promise<void> {
  const isTranscribing = matchTranscribingNote(voiceNoteId);
  const [note] = await database
    .select({transcript: voiceNotes.transcript, audio: media})
    .from(voiceNotes)
    .innerJoin(media, eq(media.key, voiceNotes.audioKey))
    .where(isTranscribing);
  if (!note) {
    return;
  }
  const transcriber = requireIntegration(
    integrations.transcriber,
    'TRANSCRIPTION_URL',
  );

  let {transcript} = note;
  if (transcript === null) {
    const {key, fileName, mime} = note.audio;
    const bytes = await openAsBlob(integrations.mediaStorage.getFilePath(key));
    const text = await transcriber.transcribeAudio(
      new File([bytes], fileName, {type: mime}),
      signal,
    );
    transcript = normalizeLine(text.slice(0, MAX_TRANSCRIPT_LENGTH));
    // Stored at once, so that a failed extraction neither loses nor repeats it.
    await database.update(voiceNotes).set({transcript}).where(isTranscribing);
  }
  const extracted = await transcriber.extractFields(transcript, signal);
  await database
    .update(voiceNotes)
    .set({extracted, state: 'done'})
    .where(isTranscribing);
}

export const transcriptionJob: JobDefinition = {
  name: 'transcribe_voice_note',
  async run(context, payload, {job, abortSignal}) {
    const {voiceNoteId} = z.object({voiceNoteId: idSchema}).parse(payload);
    try {
      await transcribeVoiceNote(context, voiceNoteId, abortSignal);
    } catch (error) {
      if (job.attempts <= RETRY_COUNT) {
        throw error;
      }
      context.logger.error({err: error, voiceNoteId}, 'Transcription failed');
      await context.database
        .update(voiceNotes)
        .set({state: 'failed'})
        .where(matchTranscribingNote(voiceNoteId));
    }
  },
};

export function enqueueTranscription(
  executor: QueryExecutor,
  voiceNoteId: string,
): Promise<void> {
  return enqueueJob(
    executor,
    transcriptionJob,
    {voiceNoteId},
    MAX_JOB_ATTEMPTS,
  );
}
