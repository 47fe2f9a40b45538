import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {palette, typography, type ColorName} from '../constants/theme.config';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: ThemedTextProps): ReactNode {
  return (
    <Text
      {...props}
      style={[typography[variant], {color: palette[color]}, style]}
    />
  );
}
