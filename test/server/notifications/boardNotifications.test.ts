import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {NOW, users} from '../../../server/src/database/schema';
import {insertBoardItem} from '../../../server/src/features/board/insertBoardItem';
import {
  createUnreadBoard,
  deleteItem,
  editItem,
  insertFeedback,
  listNotifications,
  postItem,
  postMessages,
  setReadCursor,
} from '../../support/boardActions';
import {runBehindLock} from '../../support/databaseLocks';
import {createBoard, updateRow} from '../../support/fixtures';
import {postMedia} from '../../support/mediaActions';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

function listUnread(user) {
  return listNotifications(user, {state: 'unread'});
}

describe('content', () => {
  test('a message notifies the other member', async () => {
    const board = await createUnreadBoard(server, ['Offer\nby 5?']);

    expect(await listNotifications(board.client)).toMatchObject([
      {
        type: 'board_update',
        refType: 'collaboration',
        refId: board.id,
        title: 'Ann Agent',
        body: 'Offer by 5?',
        alertCount: 1,
        isMuted: false,
        readAt: null,
      },
    ]);
  });

  test('the author is not notified', async () => {
    const {agent} = await createUnreadBoard(server, ['1']);

    expect(await listNotifications(agent)).toEqual([]);
  });

  test('a later message updates the row in place, also after it was read', async () => {
    const board = await createUnreadBoard(server, ['1']);
    const [{id}] = await listNotifications(board.client);
    await setReadCursor(board.client, board, 1);

    await postItem(board.agent, board, {text: '2'});

    expect(await listNotifications(board.client)).toMatchObject([
      {id, body: '2', alertCount: 2, readAt: null},
    ]);
  });

  test.each([0, 1])(
    'a feedback item leaves alertCount at %i',
    async alertCount => {
      const board = await createBoard(server);
      await postMessages(board.client, board, Array(alertCount).fill('Hello'));

      await insertFeedback(server, board, 'listing', 'like');

      expect(await listUnread(board.agent)).toMatchObject([
        {body: 'Liked a home', alertCount},
      ]);
    },
  );

  test('a long text is cut between characters', async () => {
    const {client} = await createUnreadBoard(server, [`a${'🏠'.repeat(200)}`]);

    expect(await listNotifications(client)).toMatchObject([
      {body: `a${'🏠'.repeat(79)}…`},
    ]);
  });

  test('a file is announced by name', async () => {
    const board = await createBoard(server);

    await postMedia(board.agent, board, {name: 'offer.pdf'});

    expect(await listNotifications(board.client)).toMatchObject([
      {body: 'Sent offer.pdf'},
    ]);
  });

  test('an edit replaces the body without an alert', async () => {
    const {agent, client, items} = await createUnreadBoard(server, ['Old']);

    await editItem(agent, items[0], 'New');

    expect(await listNotifications(client)).toMatchObject([
      {body: 'New', alertCount: 1},
    ]);
  });

  test('deleting the newest message shows the one before it', async () => {
    const {agent, client, items} = await createUnreadBoard(server, ['1', '2']);

    await deleteItem(agent, items[1]);

    expect(await listUnread(client)).toMatchObject([{body: '1'}]);
  });

  test('a member whose account is deleted gets no row', async () => {
    const board = await createBoard(server);
    await updateRow(server, users, board.client.id, {deletedAt: NOW});

    await postItem(board.agent, board);

    expect(await listNotifications(board.client)).toEqual([]);
  });
});

describe('read state', () => {
  test("reading a board marks only that board's row read", async () => {
    const board = await createUnreadBoard(server, ['1']);
    const otherBoard = await createUnreadBoard(server, ['1'], {
      client: board.client,
    });

    await setReadCursor(board.client, board, 1);

    expect(await listUnread(board.client)).toMatchObject([
      {refId: otherBoard.id},
    ]);
  });

  test('the row stays unread while an item is', async () => {
    const board = await createUnreadBoard(server, ['1', '2']);

    await setReadCursor(board.client, board, 1);

    expect(await listUnread(board.client)).toHaveLength(1);
  });

  test('deleting the last unread item marks the row read', async () => {
    const {agent, client, items} = await createUnreadBoard(server, ['1']);

    await deleteItem(agent, items[0]);

    expect(await listUnread(client)).toEqual([]);
  });

  test('a read that waited for a send leaves the row unread', async () => {
    const board = await createUnreadBoard(server, ['1']);

    await runBehindLock(
      server,
      transaction =>
        insertBoardItem(transaction, {...board.items[0], id: randomUUID()}),
      () => setReadCursor(board.client, board, 1),
    );

    expect(await listUnread(board.client)).toHaveLength(1);
  });
});
