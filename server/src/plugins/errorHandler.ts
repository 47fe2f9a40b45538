import type {ErrorCode} from '@porchnote/contracts';
import type {
  FastifyBaseLogger,
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import {isDatabaseUnavailable} from '../database/databaseErrors';
import {ApiError} from '../errors';

const MAX_REPORTED_FIELD_COUNT = 20;
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  413: 'too_large',
  416: 'range_not_satisfiable',
};

function createValidationError({
  validation = [],
  validationContext = 'body',
}: FastifyError): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const {instancePath, message = 'invalid'} of validation.slice(
    0,
    MAX_REPORTED_FIELD_COUNT,
  )) {
    const fieldPath =
      instancePath.slice(1).replaceAll('/', '.') || validationContext;
    fieldErrors[fieldPath] ??= message;
  }
  const details = Object.entries(fieldErrors).map(
    ([fieldPath, message]) => `${fieldPath}: ${message}`,
  );
  return new ApiError(
    'invalid_request',
    `Invalid ${validationContext}. ${details.join('; ')}`,
    fieldErrors,
  );
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {validation, statusCode = 500, message} = error as FastifyError;
  if (validation) {
    return createValidationError(error as FastifyError);
  }
  if (statusCode < 500) {
    return new ApiError(
      ERROR_CODE_BY_STATUS[statusCode] ?? 'invalid_request',
      message,
    );
  }
  return isDatabaseUnavailable(error)
    ? new ApiError(
        'unavailable',
        'The database is unavailable; repeat the request',
      )
    : new ApiError('internal_error', 'The server failed to handle the request');
}

/** Logs a server fault, and maps any error to one that is safe to send to a client. */
export function reportError(
  logger: FastifyBaseLogger,
  error: unknown,
): ApiError {
  const apiError = toApiError(error);
  if (apiError.statusCode >= 500) {
    logger.error({err: error}, 'Request failed');
  }
  return apiError;
}

export function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = reportError(request.log, error);
  // A download that fails has already set its own type.
  reply
    .status(apiError.statusCode)
    .type('application/json')
    .send(apiError.toResponse());
}

export function registerErrorHandler(server: FastifyInstance): void {
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(request => {
    throw new ApiError('not_found', `No ${request.method} route has this path`);
  });
}
