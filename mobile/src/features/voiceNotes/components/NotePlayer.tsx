import {Card, IconButton, ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import {useToday} from '@shared/hooks/useToday';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlayback} from '../hooks/usePlayback';
import type {DisplayedNote} from '../utils/displayedNote';
import {formatDuration, formatRecordingTime} from '../utils/format';
import {NoteStateTag} from './NoteStateTag';

interface NotePlayerProps {
  note: DisplayedNote;
  onDelete: () => void;
}

export function NotePlayer({note, onDelete}: NotePlayerProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {isLoading, isPlaying, positionMs, togglePlayback} = usePlayback(note);
  const positionSec = Math.min(positionMs / 1000, note.durationSec);
  const playedPercent = (100 * positionSec) / Math.max(1, note.durationSec);

  return (
    <Card>
      <View aria-live="polite" style={styles.heading}>
        <ThemedText variant="strong">
          {formatRecordingTime(note.createdAt, today)}
        </ThemedText>
        <NoteStateTag state={note.state} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'voiceNotes.stopPlayback' : 'voiceNotes.play')}
          color="onPrimary"
          disabled={isLoading}
          onPress={togglePlayback}
          style={styles.playButton}
        />
        <View style={styles.track}>
          <View style={[styles.progress, {width: `${playedPercent}%`}]} />
        </View>
        <ThemedText variant="detail" color="textMuted" style={styles.duration}>
          {formatDuration(
            isPlaying ? Math.floor(positionSec) : note.durationSec,
          )}
        </ThemedText>
        <IconButton
          icon="trash-can-outline"
          label={t('voiceNotes.delete')}
          color="textMuted"
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: space.sm,
  },
  controls: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  playButton: {borderRadius: radius.pill, backgroundColor: palette.primary},
  track: {flex: 1, borderRadius: radius.pill, backgroundColor: palette.border},
  progress: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
  duration: {fontVariant: ['tabular-nums']},
});
