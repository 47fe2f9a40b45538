import {randomUUID} from 'node:crypto';
import {act, screen, waitFor} from '@testing-library/react-native';
import {buildContact, buildErrorResponse, pressControl} from '../../support';
import {openContact} from '../contacts/helpers';
import {buildVoiceNote} from './helpers';

const UPLOAD_RESPONSE = {mediaKey: randomUUID(), mediaMime: 'audio/mp4'};

async function openRecorder() {
  const app = await openContact(buildContact(), {
    uploadMedia: UPLOAD_RESPONSE,
    createVoiceNote: ({body}) => buildVoiceNote(body),
    getVoiceNote: ({params}) => buildVoiceNote({id: params.voiceNoteId}),
  });
  await pressControl('Record voice note');
  return app;
}

async function recordAudio(durationSec) {
  const app = await openRecorder();
  await pressControl('Record');
  await screen.findByLabelText('Stop');
  app.device.audioRecorder.advanceTime(durationSec * 1000);
  return app;
}

function waitForCreatedNote(server, durationSec) {
  return waitFor(() =>
    expect(server.getRequests('createVoiceNote')).toMatchObject([
      {body: {durationSec}},
    ]),
  );
}

test('a denied microphone links to Settings', async () => {
  const {device} = await openRecorder();
  device.permissions.answers.microphone = 'blocked';

  await pressControl('Record');
  await pressControl('Open Settings');

  expect(device.permissions.settingsOpenCount).toBe(1);
});

test('a recorder that cannot start shows an error', async () => {
  const {device} = await openRecorder();
  device.audioRecorder.isFailing = true;

  await pressControl('Record');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t record/);
  device.crashReporter.errors.splice(0);
});

test('the recording stops at the duration limit', async () => {
  const {server} = await recordAudio(301);

  await waitForCreatedNote(server, 300);
});

test('backgrounding saves the recording', async () => {
  const {server, device} = await recordAudio(12);

  await act(async () => device.lifecycle.setActive(false));

  expect(device.audioRecorder.recording).toBeNull();
  device.lifecycle.setActive(true);
  await waitForCreatedNote(server, 12);
});

test('leaving the screen saves the recording', async () => {
  const {server, device} = await recordAudio(12);

  await pressControl('Back');

  await screen.findByLabelText('Edit');
  expect(device.audioRecorder.recording).toBeNull();
  await waitForCreatedNote(server, 12);
});

test('a recording whose progress events end is saved', async () => {
  const {server} = await recordAudio(12);

  await waitForCreatedNote(server, 12);
});

test('an offline recording is uploaded after a restart and reconnect', async () => {
  const {server, setOnline, restartApp} = await recordAudio(12);
  await setOnline(false);
  await pressControl('Stop');
  await screen.findByText('Waiting to upload');

  const restartedApp = await restartApp();
  await restartedApp.setOnline(true);

  await waitForCreatedNote(server, 12);
});

test('a queued note is listed without a cached list', async () => {
  const {setOnline} = await recordAudio(12);
  await setOnline(false);

  await pressControl('Back');
  await pressControl('Voice notes');

  expect(
    await screen.findByRole('button', {name: 'Waiting to upload'}),
  ).toHaveTextContent(/0:12/);
});

test('a storage error keeps the recording for a retry', async () => {
  const {server, device} = await recordAudio(12);
  device.storage.maxTotalBytes = 0;
  await pressControl('Stop');
  await screen.findByText('This recording isn’t saved yet.');

  device.storage.maxTotalBytes = Infinity;
  await pressControl('Retry');

  await waitForCreatedNote(server, 12);
});

describe('a failed upload', () => {
  async function failUpload() {
    const app = await recordAudio(12);
    app.server.responses.uploadMedia = buildErrorResponse('unsupported_audio');
    await pressControl('Stop');
    await screen.findByText('Upload failed');
    return app;
  }

  test('can be retried', async () => {
    const {server} = await failUpload();
    server.responses.uploadMedia = UPLOAD_RESPONSE;

    await pressControl('Retry');

    await waitForCreatedNote(server, 12);
  });

  test('can be deleted', async () => {
    await failUpload();

    await pressControl('Delete voice note');
    await pressControl('Delete');
    await pressControl('Voice notes');

    expect(await screen.findByText('No voice notes yet')).toBeOnTheScreen();
  });
});
