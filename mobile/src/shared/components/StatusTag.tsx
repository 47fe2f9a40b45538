import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, tones, type Tone} from '../constants/theme.config';
import {ThemedText} from './ThemedText';

interface StatusTagProps {
  label: string;
  tone?: Tone;
}

export function StatusTag({
  label,
  tone = 'neutral',
}: StatusTagProps): ReactNode {
  const {color, backgroundColor} = tones[tone];
  return (
    <View style={[styles.tag, {backgroundColor}]}>
      <ThemedText variant="tag" color={color} numberOfLines={1}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
  },
});
