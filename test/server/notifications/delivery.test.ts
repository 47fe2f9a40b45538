import {endpoints, pushMessageSchema} from '@porchnote/contracts';
import {describe, expect, test} from 'vitest';
import {sessions, users} from '../../../server/src/database/schema';
import {publishBoardChange} from '../../../server/src/features/board/events';
import {sendPushes} from '../../../server/src/features/notifications/pushes';
import {insertNotifications} from '../../../server/src/features/notifications/queries';
import {
  insertFeedback,
  listNotifications,
  muteBoard,
  postItem,
  sendItem,
} from '../../support/boardActions';
import {
  createBoard,
  createClient,
  createSession,
  enablePush,
  updateRow,
} from '../../support/fixtures';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const pushes = server.senders.push.messages;

/** Returns a board whose client has a push token. */
async function createPushBoard() {
  const board = await createBoard(server);
  await enablePush(server, board.client);
  return board;
}

function storeNotifications(user, fieldsList) {
  return insertNotifications(
    server.database,
    fieldsList.map(fields => ({
      userId: user.id,
      type: 'listing_alert',
      refType: 'listing',
      refId: 'alder',
      title: 'Ballard',
      body: 'New listing',
      ...fields,
    })),
  );
}

function turnOffSetting(user, settingName) {
  return updateRow(server, users, user.id, {
    notificationSettings: {...user.notificationSettings, [settingName]: false},
  });
}

function markRead(user, {id}) {
  return user.sendRequest(endpoints.markNotificationRead, {
    params: {notificationId: id},
  });
}

describe('pushes', () => {
  test("a message is pushed to the recipient's socket as its notification", async () => {
    const board = await createPushBoard();
    const socket = await connectSocket(server, board.client);

    await postItem(board.agent, board);

    const [notification] = await listNotifications(board.client);
    expect(await socket.getEvents('notification:push')).toEqual([
      pushMessageSchema.parse(notification),
    ]);
  });

  test('only the sessions with a push token get a push', async () => {
    const board = await createPushBoard();
    const secondPhone = await createSession(server, board.client);
    await enablePush(server, secondPhone);
    await createSession(server, board.client);

    await postItem(board.agent, board);

    expect(pushes.map(push => push.sessionId).sort()).toEqual(
      [board.client.sessionId, secondPhone.sessionId].sort(),
    );
  });

  test.each([
    [
      'an expired session',
      ({client}) =>
        updateRow(server, sessions, client.sessionId, {
          expiresAt: '2020-01-01T00:00:00Z',
        }),
    ],
    ['a muted board', board => muteBoard(board.client, board)],
    [
      'a user with boardUpdates off',
      ({client}) => turnOffSetting(client, 'boardUpdates'),
    ],
  ])('%s gets no push for a message', async (_name, prepareBoard) => {
    const board = await createPushBoard();
    await prepareBoard(board);

    await postItem(board.agent, board);

    expect(pushes).toEqual([]);
  });

  test("the author's mute setting does not stop the push", async () => {
    const board = await createPushBoard();
    await muteBoard(board.agent, board);

    await postItem(board.agent, board);

    expect(pushes).toHaveLength(1);
  });

  test('a feedback item is not pushed', async () => {
    const board = await createBoard(server);
    await enablePush(server, board.agent);

    publishBoardChange(
      server.context,
      await insertFeedback(server, board, 'alder', 'like'),
    );

    expect(pushes).toEqual([]);
  });

  test('a failing push sender does not fail the send', async () => {
    const board = await createPushBoard();
    server.senders.push.isFailing = true;

    expect((await sendItem(board.agent, board)).status).toBe(201);
  });

  test.each([
    ['listingAlerts', 'invite_joined'],
    ['inviteJoined', 'listing_alert'],
  ])('with %s off, sendPushes sends only %s', async (settingName, type) => {
    const {client} = await createPushBoard();
    await turnOffSetting(client, settingName);
    const rows = await storeNotifications(client, [
      {type: 'listing_alert'},
      {type: 'invite_joined'},
    ]);

    await sendPushes(server.context, rows);

    expect(pushes).toMatchObject([{type}]);
  });
});

describe('the list', () => {
  test('pages run from the latest update to the earliest', async () => {
    const client = await createClient(server);
    await storeNotifications(
      client,
      ['2021', '2023', '2022'].map(year => ({
        title: year,
        updatedAt: `${year}-01-01T00:00:00Z`,
      })),
    );

    const firstPage = await client.callEndpoint(endpoints.listNotifications, {
      querystring: {limit: 2},
    });
    const rest = await listNotifications(client, {
      cursor: firstPage.nextCursor,
    });

    expect(
      [...firstPage.notifications, ...rest].map(({title}) => title),
    ).toEqual(['2023', '2022', '2021']);
  });

  test("a muted board's row is listed with isMuted", async () => {
    const board = await createBoard(server);
    await postItem(board.agent, board);

    await muteBoard(board.client, board);

    expect(await listNotifications(board.client)).toMatchObject([
      {isMuted: true},
    ]);
  });

  test('an alert that is marked read leaves the unread list', async () => {
    const client = await createClient(server);
    const [readRow, unreadRow] = await storeNotifications(client, [{}, {}]);

    await markRead(client, readRow);

    expect(await listNotifications(client, {state: 'unread'})).toMatchObject([
      {id: unreadRow.id},
    ]);
  });

  test('marking a board_update read has no effect', async () => {
    const board = await createBoard(server);
    await postItem(board.agent, board);
    const [notification] = await listNotifications(board.client);

    await markRead(board.client, notification);

    expect(await listNotifications(board.client)).toEqual([notification]);
  });

  test("marking another user's notification answers 404", async () => {
    const {agent, client} = await createBoard(server);
    const [row] = await storeNotifications(client, [{}]);

    expect((await markRead(agent, row)).status).toBe(404);
  });
});
