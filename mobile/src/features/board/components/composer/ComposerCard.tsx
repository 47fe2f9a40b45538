import {IconButton} from '@shared/components';
import {
  boxShadow,
  MIN_TOUCH_SIZE,
  palette,
  radius,
  space,
  typography,
} from '@shared/constants/theme.config';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

const MAX_INPUT_HEIGHT = 132;

interface ComposerCardProps {
  inputRef?: Ref<TextInput>;
  label: string;
  text: string;
  canSubmit: boolean;
  isEditing?: boolean;
  /** A button before the input. */
  leading?: ReactNode;
  /** Lines above the input. */
  children?: ReactNode;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function ComposerCard({
  inputRef,
  label,
  text,
  canSubmit,
  isEditing = false,
  leading,
  children,
  onChangeText,
  onSubmit,
}: ComposerCardProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.card}>
      {children}
      <View style={styles.inputRow}>
        {leading}
        <TextInput
          ref={inputRef}
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.textMuted}
          value={text}
          style={[styles.input, !leading && styles.indented]}
          onChangeText={onChangeText}
        />
        <IconButton
          icon={isEditing ? 'check' : 'arrow-up'}
          color="onPrimary"
          label={t(isEditing ? 'common.save' : 'board.composer.send')}
          disabled={!canSubmit}
          style={styles.submitButton}
          onPress={() => onSubmit()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 2,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.input,
    backgroundColor: palette.surface,
    boxShadow: boxShadow.card,
  },
  inputRow: {flexDirection: 'row', alignItems: 'flex-end'},
  // A multiline input without a fixed height grows with its text.
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.sm,
    fontSize: typography.body.fontSize,
    color: palette.text,
  },
  indented: {paddingLeft: space.md},
  submitButton: {borderRadius: radius.pill, backgroundColor: palette.primary},
});
