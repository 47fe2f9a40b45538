import type {TransferResponse} from '@core/device';
import {
  errorResponseSchema,
  STATUS_BY_ERROR_CODE,
  type ErrorCode,
  type Endpoint,
  type EndpointResponse,
} from '@porchnote/contracts';
import {ApiError, NetworkError} from './errors';

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Returns the endpoint's result, or throws an ApiError. A response that matches no contract is a NetworkError. */
export function parseResponse<E extends Endpoint>(
  endpoint: E,
  {statusCode, body}: TransferResponse,
): EndpointResponse<E> {
  const json = parseJson(body);
  const result = endpoint.schema.response[statusCode]?.safeParse(json);
  if (result?.success) {
    return result.data as EndpointResponse<E>;
  }
  const errorResult = errorResponseSchema.safeParse(json);
  if (
    errorResult.success &&
    STATUS_BY_ERROR_CODE[errorResult.data.code as ErrorCode] === statusCode
  ) {
    throw new ApiError(statusCode, errorResult.data);
  }
  throw new NetworkError(
    `${endpoint.method} ${endpoint.url} got status ${statusCode} with a body that is not the API's`,
  );
}
