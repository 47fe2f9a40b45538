import {queueVoiceNote, useSync} from '@core/sync';
import {useFocusEffect} from '@react-navigation/native';
import {useToast} from '@shared/components';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {recordAudio, type Recording} from '../services/recordAudio';

type RecorderState = {durationSec: number} & (
  | {status: 'idle' | 'starting' | 'denied' | 'failed' | 'recording' | 'saving'}
  | {status: 'unsaved'; uri: string}
  | {status: 'queued'; voiceNoteId: string}
);

const IDLE_STATE: RecorderState = {status: 'idle', durationSec: 0};

interface Recorder {
  state: RecorderState;
  startRecording: () => void;
  stopRecording: () => void;
  saveRecording: (recording: Recording) => void;
}

/** However a recording ends, it goes to the offline queue, also after the screen has closed. */
export function useRecorder(contactId: string): Recorder {
  const {t} = useTranslation();
  const sync = useSync();
  const {showToast, showError} = useToast();
  const [state, setState] = useState<RecorderState>(IDLE_STATE);
  const controller = useRef<AbortController>(null);
  const isStopPressed = useRef(false);
  useFocusEffect(useCallback(() => () => controller.current?.abort(), []));

  async function saveRecording({uri, durationSec}: Recording): Promise<void> {
    setState({status: 'saving', durationSec});
    try {
      const voiceNoteId = await queueVoiceNote(sync, {
        contactId,
        uri,
        durationSec,
      });
      setState({status: 'queued', durationSec, voiceNoteId});
      if (!isStopPressed.current) {
        showToast(t('voiceNotes.stopped'));
      }
    } catch (error) {
      setState({status: 'unsaved', uri, durationSec});
      showError(error);
    }
  }

  async function runRecording(stopController: AbortController): Promise<void> {
    const permission =
      await sync.device.permissions.requestPermission('microphone');
    if (permission !== 'granted') {
      setState({status: 'denied', durationSec: 0});
      return;
    }
    const recording =
      !stopController.signal.aborted &&
      (await recordAudio(sync.device, stopController, durationSec =>
        setState({status: 'recording', durationSec}),
      ));
    if (recording) {
      await saveRecording(recording);
    } else {
      setState(IDLE_STATE);
    }
  }

  function startRecording(): void {
    controller.current = new AbortController();
    isStopPressed.current = false;
    setState({status: 'starting', durationSec: 0});
    runRecording(controller.current).catch(error => {
      sync.reportError(error);
      setState({status: 'failed', durationSec: 0});
    });
  }

  function stopRecording(): void {
    isStopPressed.current = true;
    controller.current?.abort();
  }

  return {state, startRecording, stopRecording, saveRecording};
}
