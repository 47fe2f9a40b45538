import type {ReactNode} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {Banner} from './Banner';

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** Shows the error that `setFormError` could not assign to a field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: FormErrorProps<Values, Output>): ReactNode {
  const message = useFormState({control}).errors.root?.message;
  return message !== undefined && <Banner tone="error" message={message} />;
}
