import {
  STATUS_BY_ERROR_CODE,
  type ErrorCode,
  type ErrorResponse,
} from '@porchnote/contracts';

/** A refusal that the client receives in the API's error shape. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }

  toResponse(): ErrorResponse {
    return {
      code: this.code,
      message: this.message,
      fieldErrors: this.fieldErrors,
    };
  }
}

/** Returns `row`, or throws the 404 that a missing row and another user's row share. */
export function requireRow<Row>(
  row: Row | undefined,
  description: string,
): Row {
  if (row === undefined) {
    throw new ApiError('not_found', `${description} was not found`);
  }
  return row;
}

/** A fault in the operator's settings. Its message is one sentence and is printed without a stack trace. */
export class StartupError extends Error {}

/** Returns `integration`, or throws the 501 that names the variable which configures it. */
export function requireIntegration<Integration>(
  integration: Integration | null,
  variableName: string,
): Integration {
  if (integration === null) {
    throw new ApiError('not_configured', `${variableName} is not set`);
  }
  return integration;
}
