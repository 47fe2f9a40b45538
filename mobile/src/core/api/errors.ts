import type {CrashReporter} from '@core/device';
import type {ErrorResponse} from '@porchnote/contracts';
import {CodedError} from '@shared/utils/CodedError';

/** The API answered with its error shape. */
export class ApiError extends CodedError {
  readonly statusCode: number;

  constructor(statusCode: number, {code, message, fieldErrors}: ErrorResponse) {
    super(code, message, fieldErrors);
    this.statusCode = statusCode;
  }
}

/** No response came from the API: a timeout, a lost connection, or an answer from a proxy or captive portal. */
export class NetworkError extends CodedError {
  constructor(message: string) {
    super('network_error', message);
  }
}

export function throwNetworkError(error: Error): never {
  throw new NetworkError(error.message);
}

/** Aborts work that belongs to a login session that has ended. */
export class SessionEndedError extends CodedError {
  constructor() {
    super(
      'unauthenticated',
      'The login session ended before the operation completed',
    );
  }
}

export function reportUnexpectedError(
  crashReporter: CrashReporter,
  error: unknown,
): void {
  if (!(error instanceof CodedError)) {
    crashReporter.reportError(error);
  }
}
