import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {palette, radius, space} from '../constants/theme.config';
import {Glyph, type GlyphName} from './Glyph';
import {ThemedText} from './ThemedText';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {
    color: 'onPrimary',
    backgroundColor: palette.primary,
    borderColor: palette.primary,
  },
  secondary: {
    color: 'primary',
    backgroundColor: palette.surface,
    borderColor: palette.border,
  },
  danger: {
    color: 'onPrimary',
    backgroundColor: palette.error,
    borderColor: palette.error,
  },
  link: {
    color: 'primary',
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
  dangerLink: {
    color: 'error',
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: GlyphName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const {color, ...variantStyle} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, variantStyle, style]}
      {...props}>
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        icon && <Glyph name={icon} size={20} color={color} />
      )}
      <ThemedText variant="strong" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
