import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../constants/theme.config';
import {CountBadge} from './CountBadge';
import {Glyph, type GlyphName} from './Glyph';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: GlyphName;
  label: string;
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Glyph name={icon} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
  badge: {position: 'absolute', top: 0, right: 0},
});
