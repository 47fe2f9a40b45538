import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import {radius, space, tones, type Tone} from '../constants/theme.config';
import type {LabeledAction} from '../types/actions';
import {Glyph, type GlyphName} from './Glyph';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: LabeledAction;
  /** Square corners, for a banner that spans the screen. */
  isFullWidth?: boolean;
}

export function Banner({
  message,
  tone = 'primary',
  icon,
  action,
  isFullWidth = false,
}: BannerProps): ReactNode {
  const {color, backgroundColor} = tones[tone];

  useEffect(() => {
    // iOS has no live regions.
    if (tone === 'error' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  return (
    <View
      style={[
        styles.banner,
        {backgroundColor},
        !isFullWidth && styles.rounded,
      ]}>
      <Glyph
        name={
          icon ??
          (tone === 'error' ? 'alert-circle-outline' : 'information-outline')
        }
        size={18}
        color={color}
      />
      <ThemedText
        variant="detail"
        color={color}
        role={tone === 'error' ? 'alert' : undefined}
        accessibilityLiveRegion="polite"
        style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <Touchable onPress={action.onPress}>
          <ThemedText variant="label" color={color} style={styles.action}>
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  rounded: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  message: {flex: 1, paddingVertical: space.sm},
  action: {textAlign: 'right', textDecorationLine: 'underline'},
});
