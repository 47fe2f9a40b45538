import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../constants/theme.config';
import {Glyph, type GlyphName} from './Glyph';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  'aria-label'?: string;
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: GlyphName;
  onPress: () => void;
}

export function Chip({
  label,
  'aria-label': ariaLabel = label,
  role,
  isSelected = false,
  icon,
  onPress,
}: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'text';
  const visibleIcon = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.shrinkable}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {visibleIcon && <Glyph name={visibleIcon} size={16} color={color} />}
        <ThemedText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.shrinkable}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({children}: PropsWithChildren): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipBar({children}: PropsWithChildren): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.chip,
    backgroundColor: palette.surface,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primary},
  shrinkable: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  bar: {gap: space.sm, paddingHorizontal: space.lg},
});
