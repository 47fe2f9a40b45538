import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';

/** Starts a loopback HTTP server for the current test. It records each request and gives a fixed JSON response. */
export async function startStubServer({status = 200, body = {}} = {}) {
  const requests = [];
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  server.on('request', async (request, response) => {
    requests.push(
      new Request(url + request.url, {
        method: request.method,
        headers: request.headers,
        body: request.method === 'GET' ? null : await buffer(request),
      }),
    );
    response.writeHead(status).end(JSON.stringify(body));
  });
  onTestFinished(() => server.close().closeAllConnections());
  return {url, requests};
}
