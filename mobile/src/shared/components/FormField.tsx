import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type {TextInputProps} from 'react-native';
import {describeFieldError} from '../utils/describeError';
import {TextField, type TextFieldProps} from './TextField';

/** Keyboard settings by kind of value. Add `autoComplete` only where the value is the user's own. */
export const keyboardPresets = {
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  link: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
} as const satisfies Record<string, TextInputProps>;

export interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** A field whose error a change of this one can resolve. */
  dependentName?: Path<Values>;
}

/** A TextField bound to a react-hook-form value. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field,
    fieldState: {error},
  } = useController({control, name, rules: {deps: dependentName}});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={error && describeFieldError(error.message)}
      {...props}
    />
  );
}
