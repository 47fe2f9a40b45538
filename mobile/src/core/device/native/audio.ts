import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BlobUtil from 'react-native-blob-util';
import Sound, {type AudioSet} from 'react-native-nitro-sound';
import type {AudioPlayer, AudioRecorder} from '../audio';

const PROGRESS_INTERVAL_SECONDS = 0.25;
// Five minutes take 2.4 MB, a third of the library's default.
const SPEECH_ENCODING: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

export function createAudioRecorder(): AudioRecorder {
  // An idle stopRecorder resolves the previous recording, so the state is tracked here.
  let pendingUri: Promise<string | null> | null = null;

  return {
    async startRecording(onProgress) {
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      Sound.addRecordBackListener(({currentPosition}) =>
        onProgress(currentPosition),
      );
      const recordingStart = Sound.startRecorder(
        `${BlobUtil.fs.dirs.CacheDir}/recording-${Date.now()}.m4a`,
        SPEECH_ENCODING,
      );
      pendingUri = recordingStart.catch(() => null);
      await recordingStart;
      // Auto-lock would move the app to the background, which ends the recording.
      activateKeepAwake();
    },

    async stopRecording() {
      const startedUri = pendingUri;
      pendingUri = null;
      const uri = await startedUri;
      if (uri !== null) {
        deactivateKeepAwake();
        Sound.removeRecordBackListener();
        await Sound.stopRecorder();
      }
      return uri;
    },
  };
}

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, listener) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addPlayBackListener(({currentPosition}) =>
      listener.onProgress(currentPosition),
    );
    Sound.addPlaybackEndListener(() => listener.onEnd());
    await Sound.startPlayer(uri);
  },

  async stopPlayback() {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  },
};
