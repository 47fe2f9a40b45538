import {useDevice} from '@core/device';
import {MAX_VOICE_NOTE_SECONDS} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {
  Banner,
  Card,
  ScrollContent,
  ThemedText,
  UnsavedChangesGuard,
  useToast,
} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import type {ScreenProps} from '@shared/types/navigation';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useRecorder} from '../hooks/useRecorder';
import {formatDuration} from '../utils/format';
import {RecordButton} from './RecordButton';

const PRESSABLE_STATUSES = ['idle', 'denied', 'failed', 'recording'];

interface RecorderPanelProps {
  contactId: string;
}

export function RecorderPanel({contactId}: RecorderPanelProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'VoiceNote'>['navigation']>();
  const {permissions} = useDevice();
  const {showError} = useToast();
  const {state, startRecording, stopRecording, saveRecording} =
    useRecorder(contactId);
  const isRecording = state.status === 'recording';

  useEffect(() => {
    if (state.status === 'queued') {
      navigation.setParams({voiceNoteId: state.voiceNoteId});
    }
  }, [navigation, state]);

  return (
    <ScrollContent>
      {state.status === 'denied' && (
        <Banner
          tone="warning"
          icon="microphone-off"
          message={t('voiceNotes.microphoneDenied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => permissions.openSettings().catch(showError),
          }}
        />
      )}
      {state.status === 'failed' && (
        <Banner tone="error" message={t('voiceNotes.recordingFailed')} />
      )}
      <Card style={styles.card}>
        <ThemedText variant="title" style={styles.text}>
          {t('voiceNotes.prompt')}
        </ThemedText>
        <ThemedText variant="detail" color="textMuted" style={styles.text}>
          {t('voiceNotes.promptHint')}
        </ThemedText>
        <ThemedText variant="display" role="timer" style={styles.timer}>
          {formatDuration(state.durationSec)}
        </ThemedText>
        <ThemedText
          variant="label"
          color={isRecording ? 'error' : 'textMuted'}
          style={styles.text}>
          {isRecording
            ? t('voiceNotes.remaining', {
                duration: formatDuration(
                  MAX_VOICE_NOTE_SECONDS - state.durationSec,
                ),
              })
            : t('voiceNotes.limit')}
        </ThemedText>
        <RecordButton
          isRecording={isRecording}
          disabled={!PRESSABLE_STATUSES.includes(state.status)}
          onPress={isRecording ? stopRecording : startRecording}
        />
      </Card>
      {state.status === 'unsaved' && (
        <Banner
          tone="error"
          message={t('voiceNotes.unsaved')}
          action={{
            label: t('common.retry'),
            onPress: () => saveRecording(state),
          }}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={state.status === 'unsaved'} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: space.sm, paddingVertical: space.xl},
  text: {textAlign: 'center', fontVariant: ['tabular-nums']},
  timer: {marginTop: space.xl, fontVariant: ['tabular-nums']},
});
