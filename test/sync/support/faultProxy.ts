import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  API_PREFIX,
  endpoints,
  STATUS_BY_ERROR_CODE,
} from '@porchnote/contracts';

const FAULT_DELAY_MS = 150;

// A fault receives `forwardRequest` and returns the response for the app. If it throws, the connection is reset.

export function dropRequest() {
  throw new Error('The proxy dropped the request');
}

export async function dropResponse(forwardRequest) {
  await forwardRequest();
  throw new Error('The proxy dropped the response');
}

export function delayRequest(forwardRequest) {
  return sleep(FAULT_DELAY_MS).then(forwardRequest);
}

export async function delayResponse(forwardRequest) {
  return sleep(FAULT_DELAY_MS, await forwardRequest());
}

export function answerWithHtml(statusCode) {
  return () => ({statusCode, headers: {}, body: '<html>Guest Wi-Fi</html>'});
}

export function answerWithError(code) {
  return () => ({
    statusCode: STATUS_BY_ERROR_CODE[code],
    headers: {},
    body: JSON.stringify({code, message: 'Injected by the proxy'}),
  });
}

/** Returns a fault that forwards the request and keeps its response until `release` is called. */
export function holdResponse() {
  const eventTarget = new EventTarget();
  const held = once(eventTarget, 'held');
  const released = once(eventTarget, 'released');
  async function applyFault(forwardRequest) {
    const response = await forwardRequest();
    eventTarget.dispatchEvent(new Event('held'));
    await released;
    return response;
  }
  return Object.assign(applyFault, {
    held,
    release: () => eventTarget.dispatchEvent(new Event('released')),
  });
}

const ROUTE_PATTERNS = Object.entries(endpoints).map(
  ([name, {method, url}]) => ({
    name,
    pattern: new RegExp(
      `^${method} ${API_PREFIX}${url.replace(/:\w+/g, '[^/]+')}(\\?|$)`,
    ),
  }),
);

function getRouteName({method, url}) {
  return (
    ROUTE_PATTERNS.find(({pattern}) => pattern.test(`${method} ${url}`))
      ?.name ?? 'socket'
  );
}

async function sendUpstream(serverUrl, {method, url, headers}, body) {
  const [response] = await once(
    http.request(serverUrl + url, {method, headers}).end(body),
    'response',
  );
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    body: await buffer(response),
  };
}

/** The network between one phone and the server. */
export async function startFaultProxy(serverUrl) {
  const connections = new Set();
  const tunnels = new Set();
  const queuedFaults = new Map();

  const listener = http.createServer(async (request, response) => {
    try {
      const routeName = getRouteName(request);
      const body = await buffer(request);
      proxy.requestedRoutes.push(routeName);
      const fault =
        queuedFaults.get(routeName)?.shift() ?? proxy.chooseFault(routeName);
      const forwardRequest = () => sendUpstream(serverUrl, request, body);
      const result = await (fault ? fault(forwardRequest) : forwardRequest());
      response.writeHead(result.statusCode, result.headers).end(result.body);
    } catch {
      response.destroy();
    }
  });

  listener.on('connection', connection => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
    if (proxy.isDown) {
      connection.destroy();
    }
  });

  listener.on('upgrade', ({url, headers}, connection) => {
    const upstream = net.connect(new URL(serverUrl).port, '127.0.0.1');
    const headerLines = Object.entries(headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    const tunnel = {isSilenced: false};
    tunnels.add(tunnel);
    Promise.all([
      pipeline(connection, upstream),
      pipeline(
        upstream.filter(() => !tunnel.isSilenced),
        connection,
      ),
    ])
      .catch(() => connection.destroy())
      .finally(() => tunnels.delete(tunnel));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${listener.address().port}`,
    isDown: false,
    /** Endpoint names, or `socket`, in order of arrival. */
    requestedRoutes: [],
    chooseFault: () => undefined,
    countRequests: routeName =>
      proxy.requestedRoutes.filter(name => name === routeName).length,
    /** Applies `faults` to the route's next requests, one each. An undefined fault passes its request on. */
    injectFaults: (routeName, ...faults) => queuedFaults.set(routeName, faults),
    resetConnections: () =>
      connections.forEach(connection => connection.destroy()),
    /** Open WebSockets stop delivering, with no close event. */
    silenceWebSockets: () =>
      tunnels.forEach(tunnel => (tunnel.isSilenced = true)),
    stop() {
      listener.close();
      proxy.resetConnections();
    },
  };
  return proxy;
}
