import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {COMPACT_FONT_SCALE, palette, radius} from '../constants/theme.config';
import {ThemedText} from './ThemedText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. The control around it states the count in its label. */
export function CountBadge({count, style}: CountBadgeProps): ReactNode {
  return (
    count > 0 && (
      <View style={[styles.badge, style]}>
        <ThemedText
          variant="tag"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </ThemedText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
});
