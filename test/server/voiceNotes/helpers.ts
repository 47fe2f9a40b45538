import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {endpoints} from '@porchnote/contracts';
import {uploadMedia} from '../../support/mediaActions';
import {addContact} from '../contacts/helpers';

/** The header by which the server detects an m4a file. */
export const M4A_BYTES = '\0\0\0\x18ftypM4A \0\0\0\0M4A isom';

export async function createVoiceNoteBody(agent) {
  const {body} = await uploadMedia(agent, {
    kind: 'audio',
    bytes: M4A_BYTES,
    name: 'note.m4a',
  });
  return {id: randomUUID(), audioKey: body.mediaKey, durationSec: 30};
}

/** Without `contactId`, the note is about a new contact. */
export async function addVoiceNote(agent, contactId) {
  return agent.callEndpoint(endpoints.createVoiceNote, {
    params: {contactId: contactId ?? (await addContact(agent)).id},
    body: await createVoiceNoteBody(agent),
  });
}

export function getVoiceNote(agent, {id}) {
  return agent.callEndpoint(endpoints.getVoiceNote, {
    params: {voiceNoteId: id},
  });
}

export function requestSave(agent, {id}, extracted, transcript = 'Edited') {
  return agent.sendRequest(endpoints.saveVoiceNote, {
    params: {voiceNoteId: id},
    body: {transcript, extracted},
  });
}

export function requestRetry(agent, {id}) {
  return agent.sendRequest(endpoints.retryTranscription, {
    params: {voiceNoteId: id},
  });
}

export function hasMediaFile(server, mediaKey) {
  return existsSync(
    server.context.integrations.mediaStorage.getFilePath(mediaKey),
  );
}
