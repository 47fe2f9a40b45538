import {ThemedText} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface FactRowProps {
  label: string;
  value: string;
  leading?: ReactNode;
}

export function FactRow({label, value, leading}: FactRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      {leading}
      <ThemedText variant="detail" color="textMuted" style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText variant="label" style={styles.value}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  label: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1, textAlign: 'right'},
});
