import {screen, waitFor} from '@testing-library/react-native';
import {
  buildContact,
  buildErrorResponse,
  buildServerConfig,
  enterText,
  pressControl,
} from '../../support';
import {openContact} from '../contacts/helpers';
import {buildVoiceNote} from './helpers';

const TRANSCRIPTION = {
  state: 'done',
  transcript: 'They like Ballard.',
  extracted: {budget: '$600k', areas: ['Ballard']},
};

async function openNote(fields, responses = {}) {
  const note = buildVoiceNote(fields);
  const app = await openContact(buildContact(), {
    listVoiceNotes: {voiceNotes: [note]},
    getVoiceNote: note,
    saveVoiceNote: ({body}) => ({...note, ...body, state: 'done'}),
    retryTranscription: {...note, state: 'transcribing'},
    downloadMedia: 'audio bytes',
    ...responses,
  });
  await pressControl('Voice notes');
  await pressControl('0:30');
  return {...app, note};
}

async function saveNote(server) {
  await pressControl('Save to contact');
  await screen.findByRole('heading', {name: 'Voice notes'});
  return server.getRequests('saveVoiceNote')[0].body;
}

test('saving sends the edited transcript and fields', async () => {
  const {server} = await openNote(TRANSCRIPTION);

  await enterText('Transcript', 'They like Ballard and Fremont.');
  await enterText('Areas', 'Fremont');

  expect(await saveNote(server)).toMatchObject({
    transcript: 'They like Ballard and Fremont.',
    extracted: {budget: '$600k', areas: ['Ballard', 'Fremont']},
  });
});

test("the server's refusal of a merged field shows beside that field", async () => {
  await openNote(TRANSCRIPTION, {
    saveVoiceNote: buildErrorResponse('invalid_request', {
      'extracted.other': 'too_long',
    }),
  });

  await pressControl('Save to contact');

  expect(await screen.findByHintText('This is too long.')).toBe(
    screen.getByLabelText('Other'),
  );
});

test('without a transcriber the fields are entered manually', async () => {
  const {server} = await openNote(
    {state: 'failed'},
    {getServerConfig: buildServerConfig({isTranscriptionAvailable: false})},
  );
  await screen.findByText(/Transcription isn’t set up/);

  await enterText('Bedrooms', '3');

  expect((await saveNote(server)).extracted.bedrooms).toBe('3');
});

describe('a retried transcription that arrives after an edit', () => {
  beforeEach(async () => {
    const {server, note} = await openNote({state: 'failed'});
    await enterText('Budget', '$700k');
    await pressControl('Retry');
    await screen.findByText('Transcribing');
    server.responses.getVoiceNote = {...note, ...TRANSCRIPTION};
    await screen.findByDisplayValue(TRANSCRIPTION.transcript);
  });

  test('keeps the edited value', () => {
    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('$700k');
  });

  test('keeps the unsaved changes guard', async () => {
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('the audio of a failed note plays', async () => {
  const {device, note} = await openNote({state: 'failed'});

  await pressControl('Play');

  await waitFor(() =>
    expect(device.audioPlayer.playback.uri).toContain(note.audioKey),
  );
});

test('leaving the screen stops the playback', async () => {
  const {device} = await openNote(TRANSCRIPTION);
  await pressControl('Play');
  await waitFor(() => expect(device.audioPlayer.playback).not.toBeNull());

  await pressControl('Back');

  await waitFor(() => expect(device.audioPlayer.playback).toBeNull());
});
