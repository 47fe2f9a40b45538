import {
  API_PREFIX,
  endpoints,
  STATUS_BY_ERROR_CODE,
} from '@porchnote/contracts';
import {z} from 'zod';

const ROUTES = Object.entries(endpoints).map(([name, {method, url}]) => ({
  name,
  method,
  pattern: new RegExp(
    `^${API_PREFIX}${url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ),
}));

function parseWithContract(schema, value, description) {
  const result = schema?.safeParse(value);
  if (result?.error) {
    throw new Error(
      `${description} violates its contract:\n${z.prettifyError(result.error)}`,
    );
  }
  return result?.data;
}

/** Returns the endpoint's name and the request as a route handler receives it. */
export function parseRequest(url, {method, body}) {
  const {pathname, searchParams} = new URL(url);
  const {name, pattern} = ROUTES.find(
    route => route.method === method && route.pattern.test(pathname),
  );
  const pathParams = Object.entries(pattern.exec(pathname).groups ?? {});
  const parts = {
    params: Object.fromEntries(
      pathParams.map(([key, value]) => [key, decodeURIComponent(value)]),
    ),
    querystring: Object.fromEntries(searchParams),
    body: typeof body === 'string' ? JSON.parse(body) : undefined,
  };
  const parsedParts = Object.entries(parts).map(([part, value]) => [
    part,
    parseWithContract(
      endpoints[name].schema[part],
      value,
      `The ${part} of ${name}`,
    ),
  ]);
  return {name, request: Object.fromEntries(parsedParts)};
}

export function createResponse(name, result) {
  if (result instanceof Response) {
    return result.clone();
  }
  if (result === undefined) {
    throw new Error(`The test supplies no response for ${name}`);
  }
  if (name === 'downloadMedia') {
    return new Response(result);
  }
  const [[status, schema]] = Object.entries(endpoints[name].schema.response);
  const body = parseWithContract(schema, result, `The response of ${name}`);
  return new Response(body && JSON.stringify(body), {status: Number(status)});
}

export function buildErrorResponse(code, fieldErrors) {
  return Response.json(
    {code, message: `The test answered ${code}`, fieldErrors},
    {status: STATUS_BY_ERROR_CODE[code]},
  );
}
