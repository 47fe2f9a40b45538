import {audioPlayer, createAudioRecorder} from '@core/device/native/audio';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import Sound from 'react-native-nitro-sound';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({fs: {dirs: {CacheDir: '/cache'}}}));
jest.mock('react-native-nitro-sound', () => ({
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startPlayer: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
}));

const RECORDING_URI = 'file:///cache/recording.m4a';
const sound = jest.mocked(Sound);

beforeEach(() => {
  jest.clearAllMocks();
  sound.startRecorder.mockResolvedValue(RECORDING_URI);
  sound.stopRecorder.mockResolvedValue(RECORDING_URI);
});

test('records to a plain m4a path in the cache directory', async () => {
  await createAudioRecorder().startRecording(jest.fn());
  expect(sound.startRecorder.mock.lastCall?.[0]).toMatch(/^\/cache\/.+\.m4a$/);
});

test('reports the recorded duration in milliseconds', async () => {
  const onProgress = jest.fn();
  await createAudioRecorder().startRecording(onProgress);
  sound.addRecordBackListener.mock.lastCall?.[0]({currentPosition: 1500});
  expect(onProgress).toHaveBeenCalledWith(1500);
});

test('disables auto-lock until the recording stops', async () => {
  const recorder = createAudioRecorder();
  await recorder.startRecording(jest.fn());
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await recorder.stopRecording();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('only the first of two concurrent stops resolves the URI', async () => {
  const recorder = createAudioRecorder();
  await recorder.startRecording(jest.fn());
  const uris = await Promise.all([
    recorder.stopRecording(),
    recorder.stopRecording(),
  ]);
  expect(uris).toEqual([RECORDING_URI, null]);
});

test('stops a recording whose start is still pending', async () => {
  const recorder = createAudioRecorder();
  await Promise.all([
    recorder.startRecording(jest.fn()),
    recorder.stopRecording(),
  ]);
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

test('a stop after a failed start resolves null', async () => {
  const recorder = createAudioRecorder();
  sound.startRecorder.mockRejectedValue(new Error('start failed'));
  await expect(recorder.startRecording(jest.fn())).rejects.toThrow(
    'start failed',
  );
  expect(await recorder.stopRecording()).toBeNull();
});

test('forwards playback events to the listener', async () => {
  const listener = {onProgress: jest.fn(), onEnd: jest.fn()};
  const event = {currentPosition: 900, duration: 900};
  await audioPlayer.startPlayback(RECORDING_URI, listener);
  sound.addPlayBackListener.mock.lastCall?.[0](event);
  sound.addPlaybackEndListener.mock.lastCall?.[0](event);
  expect(listener.onProgress).toHaveBeenCalledWith(900);
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});
