import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer({integrations: {smsSender: null}});

test('GET /health answers 200 while the database is reachable', async () => {
  const response = await fetch(`${server.url}/health`);

  expect([response.status, await response.json()]).toEqual([
    200,
    {status: 'ok'},
  ]);
});

test('GET /config reports which senders are configured', async () => {
  const config = await server.anonymous.callEndpoint(endpoints.getServerConfig);

  expect(config).toMatchObject({isEmailAvailable: true, isSmsAvailable: false});
});

test('the OpenAPI document marks a public route as needing no session', async () => {
  const document = await (
    await fetch(`${server.url}/api/v1/openapi.json`)
  ).json();

  expect(document.paths['/api/v1/config'].get.security).toEqual([]);
});

test('an API response forbids HTTP caching', async () => {
  const {headers} = await fetch(`${server.url}/api/v1/config`);

  expect(headers.get('Cache-Control')).toBe('no-store');
});
