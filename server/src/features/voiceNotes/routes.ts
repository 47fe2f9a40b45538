import {endpoints} from '@porchnote/contracts';
import {eq} from 'drizzle-orm';
import type {HttpServer, ServerContext} from '../../context';
import {voiceNotes} from '../../database/schema';
import {requireIntegration} from '../../errors';
import {deleteVoiceNotes} from '../contacts/deleteVoiceNotes';
import {getContact} from '../contacts/queries';
import {createVoiceNote, retryTranscription, saveVoiceNote} from './mutations';
import {getVoiceNote, listVoiceNotes} from './queries';

export function registerVoiceNoteRoutes(
  api: HttpServer,
  {database, integrations: {mediaStorage, transcriber}}: ServerContext,
): void {
  api.route({
    ...endpoints.createVoiceNote,
    async handler({session, params, body}, reply) {
      const {voiceNote, isNew} = await createVoiceNote(database, {
        ...body,
        agentId: session.userId,
        contactId: params.contactId,
        state: transcriber ? 'transcribing' : 'failed',
      });
      return reply.status(isNew ? 201 : 200).send(voiceNote);
    },
  });

  api.route({
    ...endpoints.listVoiceNotes,
    async handler({session, params}) {
      await getContact(database, session.userId, params.contactId);
      return {voiceNotes: await listVoiceNotes(database, params.contactId)};
    },
  });

  api.route({
    ...endpoints.getVoiceNote,
    handler: ({session, params}) =>
      getVoiceNote(database, session.userId, params.voiceNoteId),
  });

  api.route({
    ...endpoints.saveVoiceNote,
    handler: ({session, params, body}) =>
      saveVoiceNote(database, session.userId, params.voiceNoteId, body),
  });

  api.route({
    ...endpoints.retryTranscription,
    async handler({session, params}) {
      requireIntegration(transcriber, 'TRANSCRIPTION_URL');
      return retryTranscription(database, session.userId, params.voiceNoteId);
    },
  });

  api.route({
    ...endpoints.deleteVoiceNote,
    async handler({session, params: {voiceNoteId}}, reply) {
      await getVoiceNote(database, session.userId, voiceNoteId);
      const audioKeys = await database.transaction(transaction =>
        deleteVoiceNotes(transaction, eq(voiceNotes.id, voiceNoteId)),
      );
      await mediaStorage.removeFiles(audioKeys);
      return reply.status(204).send(null);
    },
  });
}
