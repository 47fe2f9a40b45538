import type {Device} from '@core/device';
import {MAX_VOICE_NOTE_SECONDS} from '@porchnote/contracts';

// An interruption, such as a call, shows only as a duration that stops growing.
const STALL_CHECK_INTERVAL_MS = 3000;

export interface Recording {
  uri: string;
  durationSec: number;
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return signal.aborted
    ? Promise.resolve()
    : new Promise(resolve => signal.addEventListener('abort', () => resolve()));
}

/**
 * Records until `controller` is aborted, the limit is reached, the app leaves the foreground or
 * the recorder is interrupted. In each case it resolves what was recorded.
 */
export async function recordAudio(
  {audioRecorder, lifecycle}: Pick<Device, 'audioRecorder' | 'lifecycle'>,
  controller: AbortController,
  onProgress: (durationSec: number) => void,
): Promise<Recording | null> {
  let durationSec = 0;
  let checkedDurationSec = -1;
  await audioRecorder.startRecording(durationMs => {
    durationSec = Math.min(
      Math.floor(durationMs / 1000),
      MAX_VOICE_NOTE_SECONDS,
    );
    onProgress(durationSec);
    if (durationSec === MAX_VOICE_NOTE_SECONDS) {
      controller.abort();
    }
  });
  onProgress(durationSec);

  const stallTimer = setInterval(() => {
    if (durationSec === checkedDurationSec) {
      controller.abort();
    }
    checkedDurationSec = durationSec;
  }, STALL_CHECK_INTERVAL_MS);
  const unsubscribe = lifecycle.onChange(isActive => {
    if (!isActive) {
      controller.abort();
    }
  });
  await waitForAbort(controller.signal);
  clearInterval(stallTimer);
  unsubscribe();

  const uri = await audioRecorder.stopRecording();
  return uri === null ? null : {uri, durationSec: Math.max(1, durationSec)};
}
