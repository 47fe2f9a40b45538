import {
  Glyph,
  ThemedText,
  Touchable,
  type TouchableProps,
} from '@shared/components';
import {palette, radius, space, tones} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface RecordButtonProps extends Pick<
  TouchableProps,
  'disabled' | 'onPress'
> {
  isRecording: boolean;
}

export function RecordButton({
  isRecording,
  ...props
}: RecordButtonProps): ReactNode {
  const {t} = useTranslation();
  const label = t(isRecording ? 'voiceNotes.stop' : 'voiceNotes.record');
  const {color, backgroundColor} = tones[isRecording ? 'error' : 'primary'];
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <View style={[styles.ring, {backgroundColor}]}>
        <View style={[styles.circle, {backgroundColor: palette[color]}]}>
          <Glyph
            name={isRecording ? 'stop' : 'microphone'}
            size={40}
            color="onPrimary"
          />
        </View>
      </View>
      <ThemedText variant="strong" color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: space.sm, marginTop: space.lg},
  ring: {padding: space.md, borderRadius: radius.pill},
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
