import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  palette,
  radius,
  space,
  typography,
} from '../constants/theme.config';
import {Glyph} from './Glyph';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  style,
  ...props
}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Glyph name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color="textMuted"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.input,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.sm,
    fontSize: typography.body.fontSize,
    color: palette.text,
  },
});
