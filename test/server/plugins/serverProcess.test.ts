import {once} from 'node:events';
import net from 'node:net';
import {endpoints} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import {io} from 'socket.io-client';
import {beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {lockCollaboration} from '../../../server/src/features/collaborations/membership';
import {listItems, sendItem} from '../../support/boardActions';
import {waitForBlockedQuery} from '../../support/databaseLocks';
import {createBoard} from '../../support/fixtures';
import {
  runServerProgram,
  startServerProcess,
} from '../../support/serverProgram';
import {startTestServer} from '../../support/testServer';

const testServer = await startTestServer();
const {database} = testServer;

describe('start-up', () => {
  test('a missing variable stops it with one sentence', async () => {
    expect(
      await runServerProgram(testServer, 'main', {
        variables: {PUBLIC_URL: undefined},
      }),
    ).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'Environment variable PUBLIC_URL is not set.\n',
    });
  });

  test('an unreachable database stops it with one sentence', async () => {
    const closingServer = net.createServer(socket => socket.destroy());
    await once(closingServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => {
      closingServer.close();
    });
    const DATABASE_URL = `postgres://user:secret@127.0.0.1:${closingServer.address().port}/porchnote`;

    expect(
      await runServerProgram(testServer, 'main', {variables: {DATABASE_URL}}),
    ).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(
        /^Cannot connect to the database in DATABASE_URL: [\w ]+\.\n$/,
      ),
    });
  });
});

describe('SIGTERM during a send', () => {
  let result;

  beforeAll(async () => {
    const server = await startServerProcess(testServer);
    const board = await createBoard(server);
    const socket = io(server.url, {
      extraHeaders: board.client.headers,
      reconnection: false,
    });
    await new Promise(resolve => socket.once('connect', resolve));
    const disconnection = new Promise(resolve =>
      socket.once('disconnect', resolve),
    );

    const pending = await database.transaction(async transaction => {
      await lockCollaboration(transaction, board.id);
      const response = sendItem(board.agent, board);
      await waitForBlockedQuery(server);
      const exit = server.sendSignal('SIGTERM');
      return {response, exit, disconnectReason: await disconnection};
    });
    result = {
      ...pending,
      response: await pending.response,
      ...(await pending.exit),
    };
  });

  test('the send completes', () => {
    expect(result.response.status).toBe(201);
  });

  test('a socket is closed with a reason after which the client reconnects', () => {
    expect(result.disconnectReason).toMatch(/^transport (close|error)$/);
  });

  test('the process exits with status 0', () => {
    expect(result.exitCode).toBe(0);
  });
});

describe('the log', () => {
  const secrets = {
    messageText: 'Lockbox 4711',
    failedMessageText: 'Alarm 0815',
    searchText: 'mortgage',
    password: 'correct-horse-battery',
  };
  let output;

  beforeAll(async () => {
    const server = await startServerProcess(testServer);
    const board = await createBoard(server);
    const {agent, inviteToken} = board;
    Object.assign(secrets, {inviteToken, sessionToken: agent.sessionToken});
    await database.execute(
      sql`alter table board_items add check (text not like 'Alarm%')`,
    );

    await sendItem(agent, board, {text: secrets.messageText});
    await sendItem(agent, board, {text: secrets.failedMessageText});
    await listItems(agent, board, {query: secrets.searchText});
    await agent.sendRequest(endpoints.signIn, {
      body: {email: agent.email, password: secrets.password},
    });
    for (const path of [
      `/invite/${inviteToken}`,
      `/unknown/${inviteToken}`,
      `/invite/${inviteToken}%E0`,
    ]) {
      await fetch(server.url + path).then(response => response.text());
    }
    const {stdout, stderr} = await server.sendSignal('SIGTERM');
    output = stdout + stderr;
  });

  test('is JSON and names the cause of a failed request', () => {
    const entries = output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));

    expect(entries.filter(entry => entry.err)).toMatchObject([
      {err: {message: expect.stringContaining('violates check constraint')}},
    ]);
  });

  test.each([...Object.keys(secrets), 'inviteToken', 'sessionToken'])(
    'holds no %s',
    name => {
      expect(output).not.toContain(secrets[name]);
    },
  );
});
