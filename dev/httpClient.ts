import {deepStrictEqual} from 'node:assert';
import {
  errorResponseSchema,
  formatEndpointPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '@porchnote/contracts';

interface HttpResponse {
  status: number;
  body: unknown;
}

export interface HttpClient {
  headers: Record<string, string>;
  /** Resolves for any status. `request` is not checked, so that a test can send an invalid one. */
  sendRequest(
    endpoint: Endpoint,
    request?: {
      params?: unknown;
      querystring?: unknown;
      body?: unknown;
      headers?: Record<string, string>;
    },
  ): Promise<HttpResponse>;
  /** Resolves the body, and rejects for an error status. */
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    request?: EndpointRequest<E>,
  ): Promise<EndpointResponse<E>>;
}

/** Throws if `body` lacks a field of its contract or has one that the contract does not list. */
function assertContract(
  endpoint: Endpoint,
  {status, body}: HttpResponse,
): void {
  const schema =
    status >= 400 ? errorResponseSchema : endpoint.schema.response[status];
  if (!schema) {
    throw new Error(
      `${endpoint.method} ${endpoint.url} declares no response for status ${status}`,
    );
  }
  deepStrictEqual(body, schema.parse(body));
}

/** An API client for seeding and tests, which checks each JSON response against its contract. */
export function createHttpClient(
  serverUrl: string,
  sessionToken?: string,
): HttpClient {
  const client: HttpClient = {
    headers: sessionToken ? {Authorization: `Bearer ${sessionToken}`} : {},

    async sendRequest(endpoint, {body, headers, ...urlParts} = {}) {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(
        serverUrl + formatEndpointPath(endpoint, urlParts),
        {
          method: endpoint.method,
          headers: {
            ...client.headers,
            ...(isJson && {'Content-Type': 'application/json'}),
            ...headers,
          },
          body: isJson ? JSON.stringify(body) : body,
        },
      );
      const result = {
        status: response.status,
        body: response.status === 204 ? null : await response.json(),
      };
      assertContract(endpoint, result);
      return result;
    },

    async callEndpoint<E extends Endpoint>(
      endpoint: E,
      request?: EndpointRequest<E>,
    ) {
      const {status, body} = await client.sendRequest(endpoint, request);
      if (status >= 400) {
        throw new Error(
          `${endpoint.method} ${endpoint.url} answered ${status}: ${JSON.stringify(body)}`,
        );
      }
      return body as EndpointResponse<E>;
    },
  };
  return client;
}
