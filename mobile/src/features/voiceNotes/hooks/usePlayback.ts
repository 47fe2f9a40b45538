import {useSync} from '@core/sync';
import {useFocusEffect} from '@react-navigation/native';
import {useToast} from '@shared/components';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {loadAudioUri} from '../services/noteCommands';
import type {DisplayedNote} from '../utils/displayedNote';

interface Playback {
  isLoading: boolean;
  isPlaying: boolean;
  positionMs: number;
  togglePlayback: () => void;
}

export function usePlayback(note: DisplayedNote): Playback {
  const sync = useSync();
  const {showError} = useToast();
  const [playingUri, setPlayingUri] = useState<string | null>(null);
  const [positionMs, setPositionMs] = useState(0);
  const loading = useMutation({
    mutationFn: () => loadAudioUri(sync, note),
    onSuccess: uri => setPlayingUri(uri),
    onError: showError,
  });

  useFocusEffect(
    useCallback(() => {
      if (playingUri === null) {
        return;
      }
      const {audioPlayer} = sync.device;
      audioPlayer
        .startPlayback(playingUri, {
          onProgress: setPositionMs,
          onEnd: () => setPlayingUri(null),
        })
        .catch(error => {
          setPlayingUri(null);
          showError(error);
        });
      return () => {
        audioPlayer.stopPlayback().catch(sync.reportError);
        setPlayingUri(null);
        setPositionMs(0);
      };
    }, [playingUri, showError, sync]),
  );

  return {
    isLoading: loading.isPending,
    isPlaying: playingUri !== null,
    positionMs,
    togglePlayback: () =>
      playingUri === null ? loading.mutate() : setPlayingUri(null),
  };
}
