import {expect, test} from 'vitest';
import {
  deleteBoard,
  deleteItem,
  editItem,
  muteBoard,
  postItem,
  setReadCursor,
} from '../../support/boardActions';
import {createBoard} from '../../support/fixtures';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

/** Returns how many `collab:update` events each member gets, outside the board's room, for `changeBoard`. */
async function countUpdates(changeBoard) {
  const board = await createBoard(server);
  const item = await postItem(board.agent, board);
  const agentSocket = await connectSocket(server, board.agent);
  const clientSocket = await connectSocket(server, board.client);
  async function countEvents(socket) {
    const events = await socket.getEvents('collab:update');
    return events.filter(event => event.collaborationId === board.id).length;
  }
  await changeBoard(board, item);
  return {
    agent: await countEvents(agentSocket),
    client: await countEvents(clientSocket),
  };
}

test.each([
  ['a send', board => postItem(board.client, board)],
  ['an edit', (board, item) => editItem(board.agent, item, 'New')],
  ['an item deletion', (board, item) => deleteItem(board.agent, item)],
  ['a read', board => setReadCursor(board.client, board, 1)],
  ['a board deletion', deleteBoard],
])('%s emits collab:update to both members', async (_name, changeBoard) => {
  expect(await countUpdates(changeBoard)).toEqual({agent: 1, client: 1});
});

test('muting emits collab:update only to the member who muted', async () => {
  expect(await countUpdates(board => muteBoard(board.client, board))).toEqual({
    agent: 0,
    client: 1,
  });
});
