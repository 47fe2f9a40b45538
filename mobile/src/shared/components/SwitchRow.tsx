import type {ReactNode} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {palette, space} from '../constants/theme.config';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is smaller than MIN_TOUCH_SIZE. */
export function SwitchRow({
  label,
  hint,
  value,
  onValueChange,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.row}>
      <View style={styles.lines}>
        <ThemedText>{label}</ThemedText>
        {hint !== undefined && (
          <ThemedText variant="detail" color="textMuted">
            {hint}
          </ThemedText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={palette.surface}
          trackColor={{true: palette.primary, false: palette.controlBorder}}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  lines: {flex: 1},
  indicator: {pointerEvents: 'none'},
});
