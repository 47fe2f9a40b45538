import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {transcriptionJob} from '../../../server/src/features/voiceNotes/transcriptionJob';
import {
  createFakeTranscriber,
  FAKE_FIELDS,
  FAKE_TRANSCRIPT,
} from '../../fakes/transcriber';
import {createAgent} from '../../support/fixtures';
import {downloadMedia} from '../../support/mediaActions';
import {runQueuedJobs} from '../../support/queuedJobs';
import {startTestServer} from '../../support/testServer';
import {
  addVoiceNote,
  getVoiceNote,
  M4A_BYTES,
  requestRetry,
  requestSave,
} from './helpers';

const transcriber = createFakeTranscriber();
const server = await startTestServer({integrations: {transcriber}});
const agent = await createAgent(server);
let note;

beforeEach(async () => {
  transcriber.isFailing = false;
  note = await addVoiceNote(agent);
});
afterEach(() => vi.restoreAllMocks());

/** Returns the note's state after each attempt. */
async function runAttempts(attemptCount) {
  const states = [];
  for (let index = 0; index < attemptCount; index += 1) {
    await runQueuedJobs(server, transcriptionJob);
    states.push((await getVoiceNote(agent, note)).state);
  }
  return states;
}

test('acceptance check 9: a note moves from transcribing to done with its transcript and fields', async () => {
  await runAttempts(1);

  expect([note, await getVoiceNote(agent, note)]).toMatchObject([
    {state: 'transcribing', transcript: null},
    {state: 'done', transcript: FAKE_TRANSCRIPT, extracted: FAKE_FIELDS},
  ]);
});

test('the transcriber receives the uploaded file', async () => {
  const transcribeAudio = vi.spyOn(transcriber, 'transcribeAudio');

  await runAttempts(1);

  const [audio] = transcribeAudio.mock.lastCall;
  expect([audio.name, await audio.text()]).toEqual(['note.m4a', M4A_BYTES]);
});

test('a note fails after three retries', async () => {
  transcriber.isFailing = true;

  expect(await runAttempts(4)).toEqual([
    'transcribing',
    'transcribing',
    'transcribing',
    'failed',
  ]);
});

test('a failed note keeps its audio', async () => {
  transcriber.isFailing = true;

  await runAttempts(4);

  expect((await downloadMedia(server, agent, note.audioKey)).bytes).toEqual(
    Buffer.from(M4A_BYTES),
  );
});

test('a manual retry transcribes a failed note', async () => {
  transcriber.isFailing = true;
  await runAttempts(4);
  transcriber.isFailing = false;

  const {body} = await requestRetry(agent, note);

  expect([body.state, ...(await runAttempts(1))]).toEqual([
    'transcribing',
    'done',
  ]);
});

test('a manual retry leaves a completed note unchanged', async () => {
  await runAttempts(1);

  expect((await requestRetry(agent, note)).body.state).toBe('done');
});

test('a failed extraction does not repeat the transcription', async () => {
  const transcribeAudio = vi.spyOn(transcriber, 'transcribeAudio');
  vi.spyOn(transcriber, 'extractFields').mockRejectedValueOnce(
    new Error('Timeout'),
  );

  expect(await runAttempts(2)).toEqual(['transcribing', 'done']);
  expect(transcribeAudio).toHaveBeenCalledOnce();
});

test('text that the agent saves during the transcription is kept', async () => {
  vi.spyOn(transcriber, 'transcribeAudio').mockImplementation(async () => {
    await requestSave(agent, note, {}, 'Typed by the agent');
    return FAKE_TRANSCRIPT;
  });

  await runAttempts(1);

  expect((await getVoiceNote(agent, note)).transcript).toBe(
    'Typed by the agent',
  );
});
