import {z} from 'zod';
import {contactParamsSchema, preferencesSchema} from './contacts';
import {noContentResponse, type Endpoint} from './endpoint';
import {
  countSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './fields';

export const MAX_VOICE_NOTE_SECONDS = 300;
export const MAX_TRANSCRIPT_LENGTH = 20_000;

/** The states `recording` and `uploading` exist only on the phone, before the server has the note. */
const voiceNoteSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  contactId: idSchema,
  audioKey: idSchema,
  durationSec: countSchema,
  state: z.enum(['transcribing', 'done', 'failed']),
  transcript: z.string().nullable(),
  extracted: preferencesSchema.nullable(),
  createdAt: timestampSchema,
});
export type VoiceNote = z.infer<typeof voiceNoteSchema>;

export const voiceNoteTextSchema = z.object({
  transcript: createTextSchema(MAX_TRANSCRIPT_LENGTH),
  extracted: preferencesSchema,
});

const voiceNoteParamsSchema = z.object({voiceNoteId: idSchema});

export const voiceNoteEndpoints = {
  createVoiceNote: {
    method: 'POST',
    url: '/contacts/:contactId/voice-notes',
    access: 'agent',
    schema: {
      summary:
        'Attach uploaded audio and start its transcription; a repeated id answers 200 with the stored note',
      params: contactParamsSchema,
      body: z.object({
        id: idSchema,
        audioKey: idSchema,
        durationSec: countSchema.max(MAX_VOICE_NOTE_SECONDS),
      }),
      response: {200: voiceNoteSchema, 201: voiceNoteSchema},
    },
  },
  listVoiceNotes: {
    method: 'GET',
    url: '/contacts/:contactId/voice-notes',
    access: 'agent',
    schema: {
      summary: "List a contact's voice notes, newest first",
      params: contactParamsSchema,
      response: {200: z.object({voiceNotes: z.array(voiceNoteSchema)})},
    },
  },
  getVoiceNote: {
    method: 'GET',
    url: '/voice-notes/:voiceNoteId',
    access: 'agent',
    schema: {
      summary: 'Get a voice note',
      params: voiceNoteParamsSchema,
      response: {200: voiceNoteSchema},
    },
  },
  saveVoiceNote: {
    method: 'PUT',
    url: '/voice-notes/:voiceNoteId/text',
    access: 'agent',
    schema: {
      summary:
        "Store the edited transcript and fields, and merge the fields into the contact's preferences",
      params: voiceNoteParamsSchema,
      body: voiceNoteTextSchema,
      response: {200: voiceNoteSchema},
    },
  },
  retryTranscription: {
    method: 'POST',
    url: '/voice-notes/:voiceNoteId/retry',
    access: 'agent',
    schema: {
      summary: 'Transcribe a failed voice note again',
      params: voiceNoteParamsSchema,
      response: {200: voiceNoteSchema},
    },
  },
  deleteVoiceNote: {
    method: 'DELETE',
    url: '/voice-notes/:voiceNoteId',
    access: 'agent',
    schema: {
      summary: 'Delete a voice note and its audio',
      params: voiceNoteParamsSchema,
      response: noContentResponse,
    },
  },
} as const satisfies Record<string, Endpoint>;
