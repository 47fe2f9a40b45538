import {useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {palette, radius, space, typography} from '../constants/theme.config';
import {ThemedText} from './ThemedText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <ThemedText variant="label" aria-hidden>
        {label}
      </ThemedText>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          placeholderTextColor={palette.textMuted}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {errorMessage === undefined ? (
        hint !== undefined && (
          <ThemedText variant="detail" color="textMuted">
            {hint}
          </ThemedText>
        )
      ) : (
        <ThemedText
          variant="detail"
          color="error"
          role="alert"
          accessibilityLiveRegion="polite">
          {errorMessage}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: radius.field,
    backgroundColor: palette.surface,
  },
  focused: {
    borderColor: palette.primary,
    boxShadow: `0 0 0 1px ${palette.primary}`,
  },
  invalid: {
    borderColor: palette.error,
    boxShadow: `0 0 0 1px ${palette.error}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: typography.body.fontSize,
    color: palette.text,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
