import {selectReadCursors, sendReadCursors} from '@core/sync';
import {expect, test} from 'vitest';
import {
  getCollaboration,
  postMessages,
  setReadCursor,
} from '../support/boardActions';
import {startTestServer} from '../support/testServer';
import {waitUntil} from './support/phone';
import {createTexts, openClientBoard} from './support/scenario';

const server = await startTestServer();

test('an item that arrives on a locked phone stays unread', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.device.lifecycle.setActive(false);
  await postMessages(board.agent, board, ['Hello']);
  await waitUntil(() => phone.getTexts(board).length === 1);

  phone.readBoard(board);
  await sendReadCursors(phone.sync);

  expect(await getCollaboration(board.client, board)).toMatchObject({
    unreadCount: 1,
  });
});

test('reading offline acknowledges only the cached items, after a restart too', async () => {
  const {board, phone} = await openClientBoard(server, createTexts(3));
  phone.setOnline(false);
  phone.readBoard(board);
  phone.closeBoard(board);
  await postMessages(board.agent, board, ['4']);
  await phone.restartApp();

  phone.setOnline(true);

  await expect
    .poll(() => getCollaboration(board.client, board))
    .toMatchObject({lastReadSequenceNumber: 3, unreadCount: 1});
  await expect.poll(() => phone.getUnreadCount()).toBe(1);
});

test('reading offline clears the unread count and the app badge', async () => {
  const {board, phone} = await openClientBoard(server, createTexts(3));
  await waitUntil(() => phone.tray.badgeCount === 3);
  phone.setOnline(false);

  phone.readBoard(board);

  expect([phone.getUnreadCount(), phone.tray.badgeCount]).toEqual([0, 0]);
});

test("the other member's read cursor arrives on the open board", async () => {
  const {board, phone} = await openClientBoard(server);
  await waitUntil(() =>
    server.context.sockets.of('/').adapter.rooms.has(`collab:${board.id}`),
  );
  await phone.sendTexts(board, 'Hello');
  await phone.waitForEmptyQueue();

  await setReadCursor(board.agent, board, 1);

  await expect
    .poll(() => phone.select(selectReadCursors).otherMember[board.id])
    .toBe(1);
});
