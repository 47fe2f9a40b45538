import {z} from 'zod';

export const API_PREFIX = '/api/v1';

/** Who may call an endpoint: anyone, any signed-in user, or one role. */
export type EndpointAccess = 'public' | 'user' | 'agent' | 'client';

/** One HTTP route. The server spreads it into its route options, and the app passes it to its API client. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to API_PREFIX. */
  url: string;
  access: EndpointAccess;
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    /** Success responses by status code. Every error has the shape of errorResponseSchema. */
    response: Record<number, z.ZodType>;
  };
}

type RequestPart = 'params' | 'querystring' | 'body';

export type RequestParts = Partial<Record<RequestPart, unknown>>;

export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E['schema'] & RequestPart]: z.input<E['schema'][Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<
  E['schema']['response'][keyof E['schema']['response']]
>;

export const noContentResponse = {204: z.null()};

/** Returns the path and query of a request, below the server's origin. An array becomes a comma-separated value. */
export function formatEndpointPath(
  endpoint: Endpoint,
  {params = {}, querystring = {}}: RequestParts,
): string {
  const path = endpoint.url.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
  const query = Object.entries(querystring as object)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return `${API_PREFIX}${path}${query && `?${query}`}`;
}
