/** An expected failure. Its `message` is technical; the app translates `code` and `fieldErrors` into user-facing text. */
export class CodedError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(
    code: string,
    message: string,
    fieldErrors: Record<string, string> = {},
  ) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof CodedError && error.code === code;
}

/** Returns a rejection handler that turns the error with `code` into null and rethrows any other. */
export function ignoreErrorCode(code: string): (error: unknown) => null {
  return error => {
    if (!hasErrorCode(error, code)) {
      throw error;
    }
    return null;
  };
}
