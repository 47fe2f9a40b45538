import {endpoints} from '@porchnote/contracts';
import {beforeEach, describe, expect, test} from 'vitest';
import {createFakeTranscriber} from '../../fakes/transcriber';
import {createAgent} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';
import {addContact, getContact} from '../contacts/helpers';
import {
  addVoiceNote,
  createVoiceNoteBody,
  hasMediaFile,
  requestSave,
} from './helpers';

const PREFERENCES = {
  budget: '$500k',
  areas: ['Fremont'],
  bedrooms: '2',
  timeline: 'Spring',
  other: 'Has a dog.',
};

const server = await startTestServer({
  integrations: {transcriber: createFakeTranscriber()},
});
const agent = await createAgent(server);
let contact;

beforeEach(async () => {
  contact = await addContact(agent, {preferences: PREFERENCES});
});

function requestCreation(body) {
  return agent.sendRequest(endpoints.createVoiceNote, {
    params: {contactId: contact.id},
    body,
  });
}

test('a repeated creation answers 200 with the stored note', async () => {
  const body = await createVoiceNoteBody(agent);

  const [first, second] = await Promise.all([
    requestCreation(body),
    requestCreation(body),
  ]);

  expect([first.status, second.status].sort()).toEqual([200, 201]);
  expect(second.body).toEqual(first.body);
});

test("the id of another contact's note answers 409", async () => {
  const {id} = await addVoiceNote(await createAgent(server));

  const {status} = await requestCreation({
    ...(await createVoiceNoteBody(agent)),
    id,
  });

  expect(status).toBe(409);
});

test("another user's audio counts as missing", async () => {
  const {body} = await requestCreation(
    await createVoiceNoteBody(await createAgent(server)),
  );

  expect(body.code).toBe('media_missing');
});

test("the list holds one contact's notes, newest first", async () => {
  const older = await addVoiceNote(agent, contact.id);
  await addVoiceNote(agent);
  const newer = await addVoiceNote(agent, contact.id);

  const {voiceNotes} = await agent.callEndpoint(endpoints.listVoiceNotes, {
    params: {contactId: contact.id},
  });

  expect(voiceNotes).toEqual([newer, older]);
});

test.each(['deleteVoiceNote', 'deleteContact'])(
  '%s removes the audio file',
  async endpointName => {
    const note = await addVoiceNote(agent, contact.id);

    await agent.callEndpoint(endpoints[endpointName], {
      params: {voiceNoteId: note.id, contactId: contact.id},
    });

    expect(hasMediaFile(server, note.audioKey)).toBe(false);
  },
);

describe('saving', () => {
  let note;

  beforeEach(async () => {
    note = await addVoiceNote(agent, contact.id);
  });

  async function saveFields(extracted) {
    await requestSave(agent, note, extracted);
    return (await getContact(agent, contact.id)).preferences;
  }

  test('stores the edited text and completes the note', async () => {
    const {body} = await requestSave(
      agent,
      note,
      {budget: '$700k'},
      'My own words',
    );

    expect(body).toMatchObject({
      state: 'done',
      transcript: 'My own words',
      extracted: {budget: '$700k'},
    });
  });

  test('replaces only the mentioned field', async () => {
    expect(await saveFields({budget: '$700k'})).toEqual({
      ...PREFERENCES,
      budget: '$700k',
    });
  });

  test('never blanks a field', async () => {
    const extracted = {
      budget: '',
      areas: [],
      bedrooms: ' ',
      timeline: 'June',
      other: '\n',
    };

    expect(await saveFields(extracted)).toEqual({
      ...PREFERENCES,
      timeline: 'June',
    });
  });

  test('adds new areas to the stored ones', async () => {
    const {areas} = await saveFields({areas: ['fremont', 'Ballard']});

    expect(areas).toEqual(['Fremont', 'Ballard']);
  });

  test('appends other details once, also when repeated', async () => {
    await saveFields({other: 'No stairs.'});

    const {other} = await saveFields({other: 'No stairs.'});

    expect(other).toBe('Has a dog.\nNo stairs.');
  });

  test('refuses details that would exceed the limit of the merged field', async () => {
    const {body} = await requestSave(agent, note, {other: 'x'.repeat(5000)});

    expect(body.fieldErrors).toEqual({'extracted.other': 'too_long'});
  });
});
