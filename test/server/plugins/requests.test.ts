import {randomUUID} from 'node:crypto';
import {
  boardEndpoints,
  collaborationEndpoints,
  endpoints,
  formatEndpointPath,
  notificationEndpoints,
} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {sessions} from '../../../server/src/database/schema';
import {sendItem} from '../../support/boardActions';
import {waitForBlockedQuery} from '../../support/databaseLocks';
import {createBoard, createClient, updateRow} from '../../support/fixtures';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const board = await createBoard(server);
const {agent} = board;
const itemsPath = formatEndpointPath(endpoints.listBoardItems, board);

async function getErrorCode(path, {headers, ...options} = {}) {
  const response = await fetch(server.url + path, {
    ...options,
    headers: {...agent.headers, ...headers},
  });
  return (await response.json()).code;
}

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Ends the database connection on which `startOperation` looks up its session. */
function failSessionQuery(startOperation) {
  return server.database.transaction(async transaction => {
    await transaction.execute(sql`lock table sessions`);
    const result = startOperation().catch(error => error);
    await waitForBlockedQuery(server);
    await transaction.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))`,
    );
    return result;
  });
}

describe('authentication', () => {
  test.each(['', 'Bearer', 'Bearer unknown', 'Basic YTpi'])(
    'Authorization %j answers unauthenticated',
    async Authorization => {
      expect(await getErrorCode(itemsPath, {headers: {Authorization}})).toBe(
        'unauthenticated',
      );
    },
  );

  test('an expired session answers unauthenticated', async () => {
    const {sessionId, headers} = await createClient(server);
    await updateRow(server, sessions, sessionId, {
      expiresAt: '2020-01-01T00:00:00Z',
    });

    expect(await getErrorCode(itemsPath, {headers})).toBe('unauthenticated');
  });

  test('a dropped database connection answers 503, not 401', async () => {
    const {status} = await failSessionQuery(() => sendItem(agent, board));

    expect(status).toBe(503);
  });

  test('a send succeeds after a dropped database connection', async () => {
    await failSessionQuery(() => sendItem(agent, board));

    expect((await sendItem(agent, board)).status).toBe(201);
  });
});

describe('socket handshake', () => {
  test.each(['polling', 'websocket'])(
    'a %s-only client connects',
    async transport => {
      const socket = await connectSocket(server, agent, {
        transports: [transport],
      });

      expect(socket.connected).toBe(true);
    },
  );

  test('a handshake without a session is refused as unauthenticated', async () => {
    await expect(connectSocket(server, server.anonymous)).rejects.toMatchObject(
      {data: {code: 'unauthenticated'}},
    );
  });

  test('a database error during the handshake is reported as unavailable', async () => {
    const error = await failSessionQuery(() => connectSocket(server, agent));

    expect(error.data.code).toBe('unavailable');
  });

  test('a socket whose session ends during the handshake is closed', async () => {
    const client = await createClient(server);
    server.context.sockets.use(async (_socket, next) => {
      await server.database.execute(
        sql`delete from sessions where id = ${client.sessionId}`,
      );
      next();
    });

    const socket = await connectSocket(server, client);

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('malformed input', () => {
  const endpointsWithBody = Object.entries({
    ...boardEndpoints,
    ...collaborationEndpoints,
    ...notificationEndpoints,
  }).filter(([, endpoint]) => endpoint.schema.body);

  describe.each(endpointsWithBody)('%s', (_name, endpoint) => {
    test.each([
      '',
      '{',
      'null',
      '[]',
      '"text"',
      '{}',
      '{"__proto__":{}}',
      '{"text":1,"isMuted":1,"lastReadSequenceNumber":1e30}',
    ])('body %j answers invalid_request', async body => {
      const path = formatEndpointPath(endpoint, {
        params: {...board.params, itemId: randomUUID()},
      });

      expect(
        await getErrorCode(path, {
          method: endpoint.method,
          headers: {'Content-Type': 'application/json'},
          body,
        }),
      ).toBe('invalid_request');
    });
  });

  test.each([
    'limit=0',
    'limit=201',
    'limit=1.5',
    'limit=x',
    'beforeSequenceNumber=-1',
    'beforeSequenceNumber=1e12',
    'kind=video',
  ])('query string %s answers invalid_request', async queryString => {
    expect(await getErrorCode(`${itemsPath}?${queryString}`)).toBe(
      'invalid_request',
    );
  });

  test.each(['limit=&kind=', 'query=%00', 'query=%E0%A4', 'limit=1&limit=2'])(
    'query string %s is accepted',
    async queryString => {
      expect(await getErrorCode(`${itemsPath}?${queryString}`)).toBeUndefined();
    },
  );

  test.each([
    'collaborations/1',
    'collaborations/%00/items',
    'collaborations/%E0%A4',
    'media/..%2Fstaging',
  ])('path %s answers invalid_request', async path => {
    expect(await getErrorCode(`/api/v1/${path}`)).toBe('invalid_request');
  });

  describe.each(['collaborations', 'notifications'])('GET /%s', path => {
    test.each([
      ['is not JSON', 'x'],
      ['has the wrong types', encodeCursor([1, 2])],
      [
        'has a year that PostgreSQL refuses',
        encodeCursor(['0000-01-01T00:00:00.000Z', board.id]),
      ],
    ])('a cursor that %s answers invalid_request', async (_name, cursor) => {
      expect(await getErrorCode(`/api/v1/${path}?cursor=${cursor}`)).toBe(
        'invalid_request',
      );
    });
  });

  test.each([
    ['application/xml', 10, 'invalid_request'],
    ['application/json', 1024 * 1024 + 1, 'too_large'],
  ])(
    'a %s body of %i bytes answers %s',
    async (contentType, byteCount, code) => {
      expect(
        await getErrorCode(itemsPath, {
          method: 'POST',
          headers: {'Content-Type': contentType},
          body: ' '.repeat(byteCount),
        }),
      ).toBe(code);
    },
  );

  test('an unknown path answers not_found', async () => {
    expect(await getErrorCode('/api/v1/unknown')).toBe('not_found');
  });
});
