import {i18n} from '../i18n';
import {CodedError} from './CodedError';

export function describeErrorCode(code: string): string {
  return i18n.t(`errors.${code}`, {defaultValue: i18n.t('errors.unknown')});
}

/** Returns the user-facing message for any `error`. */
export function describeError(error: unknown): string {
  return describeErrorCode(
    error instanceof CodedError ? error.code : 'unknown',
  );
}

export function describeFieldError(code = 'unknown'): string {
  return i18n.t(`fieldErrors.${code}`, {
    defaultValue: i18n.t('fieldErrors.unknown'),
  });
}
