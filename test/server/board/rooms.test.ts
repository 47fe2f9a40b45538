import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {sessions} from '../../../server/src/database/schema';
import {getBoardRoom} from '../../../server/src/plugins/sockets';
import {
  deleteBoard,
  deleteItem,
  editItem,
  postItem,
  sendItem,
  setReadCursor,
} from '../../support/boardActions';
import {createAgent, createBoard, updateRow} from '../../support/fixtures';
import {connectSocket, connectToBoard} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

async function countRoomSockets(board) {
  const room = server.context.sockets.in(getBoardRoom(board.id));
  return (await room.fetchSockets()).length;
}

/** Returns a board and a socket of its client that has joined the room. */
async function openBoard() {
  const board = await createBoard(server);
  return {board, socket: await connectToBoard(server, board.client, board)};
}

async function emitTyping(socket, board) {
  await socket.emit('board:typing', board.params).completeRoundTrip();
}

describe('joining', () => {
  test('a join is acknowledged with the board revision', async () => {
    const {board, socket} = await openBoard();
    await postItem(board.agent, board);

    expect(await socket.emitWithAck('collab:join', board.params)).toEqual({
      boardRevision: 1,
    });
  });

  test("a non-member's join is refused", async () => {
    const {socket} = await openBoard();
    const otherBoard = await createBoard(server);

    expect(
      await socket.emitWithAck('collab:join', otherBoard.params),
    ).toMatchObject({code: 'not_found'});
  });

  test('a join is refused after the session expires', async () => {
    const {board, socket} = await openBoard();
    await updateRow(server, sessions, board.client.sessionId, {
      expiresAt: sql`now() - interval '1 second'`,
    });

    expect(await socket.emitWithAck('collab:join', board.params)).toMatchObject(
      {code: 'unauthenticated'},
    );
  });

  test('a join without an acknowledgement callback joins the room', async () => {
    const board = await createBoard(server);
    const socket = await connectSocket(server, board.client);

    await socket.emit('collab:join', board.params).completeRoundTrip();

    expect(await countRoomSockets(board)).toBe(1);
  });

  test('a leave that directly follows a join takes effect', async () => {
    const board = await createBoard(server);
    const socket = await connectSocket(server, board.agent);

    await socket
      .emit('collab:join', board.params)
      .emit('collab:leave', board.params)
      .completeRoundTrip();

    expect(await countRoomSockets(board)).toBe(0);
  });

  test.each(['collab:join', 'collab:leave', 'board:typing'])(
    'malformed %s payloads leave the socket working',
    async eventName => {
      const {board, socket} = await openBoard();

      socket.emit(eventName);
      for (const payload of [null, 7, 'text', [], {collaborationId: {}}]) {
        socket.emit(eventName, payload, 'not a callback');
      }

      expect(await socket.emitWithAck('collab:join', board.params)).toEqual({
        boardRevision: 0,
      });
    },
  );

  test('deleting a board empties its room', async () => {
    const {board} = await openBoard();

    await deleteBoard(board);

    expect(await countRoomSockets(board)).toBe(0);
  });

  test('joins that race a deletion leave no socket in the room', async () => {
    const board = await createBoard(server);
    const sockets = await Promise.all(
      Array.from({length: 10}, () => connectSocket(server, board.client)),
    );
    async function joinUntilRefused(socket) {
      while (!(await socket.emitWithAck('collab:join', board.params)).code) {}
    }

    await Promise.all([...sockets.map(joinUntilRefused), deleteBoard(board)]);

    expect(await countRoomSockets(board)).toBe(0);
  });
});

describe('events', () => {
  test('a send, an edit and a deletion each emit the item', async () => {
    const {board, socket} = await openBoard();

    const item = await postItem(board.agent, board);
    const edit = await editItem(board.agent, item, 'New');
    const deletion = await deleteItem(board.agent, item);

    expect(await socket.getEvents('board:item')).toEqual([
      item,
      edit.body,
      deletion.body,
    ]);
  });

  test('a repeated send emits nothing', async () => {
    const {board, socket} = await openBoard();

    await sendItem(board.agent, board, await postItem(board.agent, board));

    expect(await socket.getEvents('board:item')).toHaveLength(1);
  });

  test('board:read is emitted only when the cursor advances', async () => {
    const {board, socket} = await openBoard();
    await postItem(board.client, board);

    await setReadCursor(board.agent, board, 5);
    await setReadCursor(board.agent, board, 1);

    expect(await socket.getEvents('board:read')).toEqual([
      {...board.params, userId: board.agent.id, lastReadSequenceNumber: 1},
    ]);
  });

  test.each(['board:item', 'board:read', 'board:typing', 'collab:update'])(
    'a non-member who tried to join gets no %s',
    async eventName => {
      const {board, socket} = await openBoard();
      const nonMemberSocket = await connectToBoard(
        server,
        await createAgent(server),
        board,
      );

      await postItem(board.agent, board);
      await setReadCursor(board.client, board, 1);
      await emitTyping(socket, board);

      expect(await nonMemberSocket.getEvents(eventName)).toEqual([]);
    },
  );
});

describe('typing', () => {
  test('typing reaches the other member', async () => {
    const {board, socket} = await openBoard();

    await emitTyping(await connectToBoard(server, board.agent, board), board);

    expect(await socket.getEvents('board:typing')).toEqual([board.params]);
  });

  test("typing does not reach the sender's other device", async () => {
    const {board, socket} = await openBoard();

    await emitTyping(await connectToBoard(server, board.client, board), board);

    expect(await socket.getEvents('board:typing')).toEqual([]);
  });

  test('typing from a socket outside the room is dropped', async () => {
    const {board, socket} = await openBoard();

    await emitTyping(await connectSocket(server, board.agent), board);

    expect(await socket.getEvents('board:typing')).toEqual([]);
  });
});
