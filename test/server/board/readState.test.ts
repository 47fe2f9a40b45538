import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {
  createUnreadBoard,
  deleteItem,
  editItem,
  getCollaboration,
  postItem,
  postMessages,
  setReadCursor,
} from '../../support/boardActions';
import {
  createAgent,
  createBoard,
  createClient,
  createInvitedBoard,
} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const TEXTS = ['1', '2', '3'];

const server = await startTestServer();

async function getUnreadCount(user, board) {
  return (await getCollaboration(user, board)).unreadCount;
}

test("each member's unreadCount holds only the other member's items", async () => {
  const board = await createUnreadBoard(server, TEXTS);

  await postItem(board.client, board);

  expect([
    await getUnreadCount(board.agent, board),
    await getUnreadCount(board.client, board),
  ]).toEqual([1, 3]);
});

test("the other member's items after the cursor stay unread", async () => {
  const board = await createUnreadBoard(server, TEXTS);
  await postItem(board.client, board);
  await postItem(board.agent, board);

  await setReadCursor(board.client, board, 3);

  expect(await getUnreadCount(board.client, board)).toBe(1);
});

test('the cursor does not move back', async () => {
  const board = await createUnreadBoard(server, TEXTS);
  await setReadCursor(board.client, board, 2);

  await setReadCursor(board.client, board, 1);

  expect(await getCollaboration(board.client, board)).toMatchObject({
    lastReadSequenceNumber: 2,
    unreadCount: 1,
  });
});

test('the cursor stops at the last item', async () => {
  const board = await createUnreadBoard(server, TEXTS);

  await setReadCursor(board.client, board, 99);

  expect(await getCollaboration(board.client, board)).toMatchObject({
    lastReadSequenceNumber: 3,
    unreadCount: 0,
  });
});

test("a member sees the other member's cursor", async () => {
  const board = await createUnreadBoard(server, TEXTS);

  await setReadCursor(board.client, board, 2);

  const {otherMember} = await getCollaboration(board.agent, board);
  expect(otherMember.lastReadSequenceNumber).toBe(2);
});

test.each([
  ['a read', 0, 2],
  ['an unread', 2, 1],
])(
  'deleting %s item (index %i) leaves %i unread',
  async (_name, index, expectedCount) => {
    const board = await createUnreadBoard(server, TEXTS);
    await setReadCursor(board.client, board, 1);

    await deleteItem(board.agent, board.items[index]);

    expect(await getUnreadCount(board.client, board)).toBe(expectedCount);
  },
);

test('an edit does not make an item unread again', async () => {
  const board = await createUnreadBoard(server, TEXTS);
  await setReadCursor(board.client, board, 3);

  await editItem(board.agent, board.items[0], 'New');

  expect(await getUnreadCount(board.client, board)).toBe(0);
});

test('unreadCount is exact after concurrent sends and reads', async () => {
  const board = await createBoard(server);

  await Promise.all(
    Array.from({length: 30}, (_value, index) => [
      postItem(board.client, board),
      setReadCursor(board.agent, board, index),
    ]).flat(),
  );

  const {unreadCount, lastReadSequenceNumber} = await getCollaboration(
    board.agent,
    board,
  );
  expect(unreadCount).toBe(30 - lastReadSequenceNumber);
});

test('undeleted items from before the client joined are unread', async () => {
  const board = await createInvitedBoard(server, await createAgent(server));
  const [item] = await postMessages(board.agent, board, ['1', '2', '3']);
  await deleteItem(board.agent, item);
  const client = await createClient(server);

  const {unreadCount} = await client.callEndpoint(endpoints.joinInvite, {
    params: {inviteToken: board.inviteToken},
  });

  expect(unreadCount).toBe(2);
});
