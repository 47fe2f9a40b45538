import type {AudioPlayer, AudioRecorder, PlaybackListener} from '@core/device';
import {throwIfFailing, type Fallible} from './failure';
import type {FakeFileStore} from './files';
import type {FakePermissions} from './permissions';
import {SAMPLE_RECORDING} from './sampleMedia';

export interface FakeAudioRecorder extends AudioRecorder, Fallible {
  recording: {durationMs: number; onProgress(durationMs: number): void} | null;
  advanceTime(elapsedMs: number): void;
}

export function createFakeAudioRecorder(
  files: FakeFileStore,
  permissions: FakePermissions,
): FakeAudioRecorder {
  const recorder: FakeAudioRecorder = {
    recording: null,
    isFailing: false,
    async startRecording(onProgress) {
      permissions.assertAllowed('microphone');
      throwIfFailing(recorder);
      recorder.recording = {durationMs: 0, onProgress};
    },
    advanceTime(elapsedMs) {
      const {recording} = recorder;
      if (recording) {
        recording.durationMs += elapsedMs;
        recording.onProgress(recording.durationMs);
      }
    },
    async stopRecording() {
      if (!recorder.recording) {
        return null;
      }
      recorder.recording = null;
      throwIfFailing(recorder);
      return files.createTemporaryFile(SAMPLE_RECORDING);
    },
  };
  return recorder;
}

export interface FakeAudioPlayer extends AudioPlayer, Fallible {
  playback: {
    uri: string;
    positionMs: number;
    listener: PlaybackListener;
  } | null;
  /** The position at which every playback ends. */
  durationMs: number;
  advanceTime(elapsedMs: number): void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const player: FakeAudioPlayer = {
    playback: null,
    durationMs: 5000,
    isFailing: false,
    async startPlayback(uri, listener) {
      throwIfFailing(player);
      player.playback = {uri, positionMs: 0, listener};
    },
    advanceTime(elapsedMs) {
      const {playback} = player;
      if (!playback) {
        return;
      }
      playback.positionMs += elapsedMs;
      if (playback.positionMs < player.durationMs) {
        playback.listener.onProgress(playback.positionMs);
      } else {
        player.playback = null;
        playback.listener.onEnd();
      }
    },
    async stopPlayback() {
      player.playback = null;
    },
  };
  return player;
}
