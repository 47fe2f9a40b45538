import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {collaborations} from '../../../server/src/database/schema';
import {
  deleteBoard,
  listItems,
  listNotifications,
  postItem,
} from '../../support/boardActions';
import {createBoard, updateRow} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

async function createActiveBoard() {
  const board = await createBoard(server);
  await postItem(board.agent, board);
  await postItem(board.client, board);
  return board;
}

test.each(['agent', 'client'])(
  'acceptance check 10: a deleted collaboration disappears for the %s',
  async role => {
    const board = await createActiveBoard();

    await deleteBoard(board);

    expect(
      await board[role].callEndpoint(endpoints.listCollaborations),
    ).toMatchObject({collaborations: [], totalUnreadCount: 0});
  },
);

test('acceptance check 10: clearing deleted_at restores the collaboration unchanged', async () => {
  const board = await createActiveBoard();
  const readClientState = () =>
    Promise.all([
      board.client.callEndpoint(endpoints.listCollaborations),
      listItems(board.client, board),
      listNotifications(board.client),
    ]);
  const expectedState = await readClientState();
  await deleteBoard(board);

  await updateRow(server, collaborations, board.id, {deletedAt: null});

  expect(await readClientState()).toEqual(expectedState);
});

test("a deleted board's notifications are hidden", async () => {
  const board = await createActiveBoard();

  await deleteBoard(board);

  expect(await listNotifications(board.client)).toEqual([]);
});

test('a client cannot delete a collaboration', async () => {
  const {client, params} = await createBoard(server);

  expect(
    (await client.sendRequest(endpoints.deleteCollaboration, {params})).status,
  ).toBe(403);
});
