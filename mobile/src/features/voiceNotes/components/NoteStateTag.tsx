import {StatusTag} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DisplayedNote} from '../utils/displayedNote';

const TONE_BY_STATE = {
  queued: 'warning',
  uploading: 'primary',
  uploadFailed: 'error',
  transcribing: 'primary',
  done: 'success',
  failed: 'error',
} as const;

interface NoteStateTagProps {
  state: DisplayedNote['state'];
}

export function NoteStateTag({state}: NoteStateTagProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.line}>
      <StatusTag
        label={t(`voiceNotes.state.${state}`)}
        tone={TONE_BY_STATE[state]}
      />
    </View>
  );
}

const styles = StyleSheet.create({line: {flexDirection: 'row'}});
