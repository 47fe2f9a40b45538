import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {CodedError} from './CodedError';
import {describeError} from './describeError';

/** Shows a refusal beside the fields that it names, or else as the form's `root` error. */
export function setFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(
    error instanceof CodedError ? error.fieldErrors : {},
  ).filter(([name]) => form.getValues(name as Path<Values>) !== undefined);
  for (const [name, message] of fieldErrors) {
    form.setError(name as Path<Values>, {message}, {shouldFocus: true});
  }
  if (fieldErrors.length === 0) {
    form.setError('root', {message: describeError(error)});
  }
}
