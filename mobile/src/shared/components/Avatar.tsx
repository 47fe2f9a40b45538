import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radius} from '../constants/theme.config';
import {Glyph, type GlyphName} from './Glyph';
import {ThemedText} from './ThemedText';

interface AvatarProps {
  name?: string;
  /** Shown when `name` has no letters. */
  icon?: GlyphName;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name.split(' ').flatMap(word => /\p{L}/u.exec(word) ?? []);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export function Avatar({
  name = '',
  icon = 'account',
  size = 44,
}: AvatarProps): ReactNode {
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      {initials ? (
        <ThemedText
          variant="strong"
          color="primary"
          allowFontScaling={false}
          style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
          {initials}
        </ThemedText>
      ) : (
        <Glyph name={icon} size={size / 2} color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.primaryTint,
  },
});
