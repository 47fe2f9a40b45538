import {useServerConfig} from '@core/api';
import {useSync} from '@core/sync';
import {Banner, LoadingView, ThemedText, useToast} from '@shared/components';
import {describeErrorCode} from '@shared/utils/describeError';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {retryNote} from '../services/noteCommands';
import type {DisplayedNote} from '../utils/displayedNote';

interface NoteStatusProps {
  note: DisplayedNote;
}

/** Explains a note that is not done, and offers the next step. */
export function NoteStatus({note}: NoteStatusProps): ReactNode {
  const {t} = useTranslation();
  const sync = useSync();
  const {showError} = useToast();
  const isTranscriptionAvailable =
    useServerConfig()?.isTranscriptionAvailable ?? true;
  const retryAction = {
    label: t('common.retry'),
    onPress: () => retryNote(sync, note).catch(showError),
  };

  switch (note.state) {
    case 'done':
      return null;
    case 'uploadFailed': {
      const reason = describeErrorCode(note.entry.failureCode ?? 'unknown');
      return (
        <Banner
          tone="error"
          message={t('voiceNotes.uploadFailed', {reason})}
          action={retryAction}
        />
      );
    }
    case 'failed':
      return isTranscriptionAvailable ? (
        <Banner
          tone="error"
          message={t('voiceNotes.transcriptionFailed')}
          action={retryAction}
        />
      ) : (
        <Banner
          tone="warning"
          message={t('voiceNotes.transcriptionUnavailable')}
        />
      );
    default:
      return (
        <View>
          {note.state !== 'queued' && <LoadingView />}
          <ThemedText variant="detail" color="textMuted" style={styles.hint}>
            {t('voiceNotes.processingHint')}
          </ThemedText>
        </View>
      );
  }
}

const styles = StyleSheet.create({hint: {textAlign: 'center'}});
