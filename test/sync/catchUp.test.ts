import {once} from 'node:events';
import {loadOlderItems, selectBoard, selectBoardErrorCode} from '@core/sync';
import {MAX_CATCH_UP_REVISIONS} from '@porchnote/contracts';
import {BOARD_POLL_INTERVAL_MS} from '@shared/constants/sync.config';
import {expect, onTestFinished, test, vi} from 'vitest';
import {collaborations} from '../../server/src/database/schema';
import {getBoardRoom} from '../../server/src/plugins/sockets';
import {
  deleteBoard,
  deleteItem,
  editItem,
  postMessages,
} from '../support/boardActions';
import {createBoard, updateRow} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {delayResponse, dropRequest, holdResponse} from './support/faultProxy';
import {startPhone, waitUntil} from './support/phone';
import {createTexts, openClientBoard} from './support/scenario';

const server = await startTestServer();
const {sockets} = server.context;

function listRoomSockets(board) {
  return sockets.in(getBoardRoom(board.id)).fetchSockets();
}

function waitForUpgradedRoomSocket(board) {
  return waitUntil(async () =>
    (await listRoomSockets(board)).find(socket => socket.conn.upgraded),
  );
}

/** Without the collaboration list, only the board's own events and requests can bring an item. */
function blockCollaborationList(phone) {
  phone.proxy.chooseFault = routeName =>
    routeName === 'listCollaborations' ? dropRequest : undefined;
}

test('120 missed items and one that arrives during catch-up show once, in order', async () => {
  const {board, phone} = await openClientBoard(server);
  const texts = createTexts(121);
  phone.setOnline(false);
  await postMessages(board.agent, board, texts.slice(0, 120));
  const catchUp = holdResponse();
  phone.proxy.injectFaults('listBoardChanges', catchUp);

  phone.setOnline(true);
  await catchUp.held;
  await postMessages(board.agent, board, texts.slice(120));
  catchUp.release();

  await expect.poll(() => phone.getTexts(board)).toEqual(texts);
});

test('an event beyond the next revision fetches the missed item', async () => {
  const {board, phone} = await openClientBoard(server);
  const roomSocket = await waitForUpgradedRoomSocket(board);
  blockCollaborationList(phone);
  roomSocket.leave(getBoardRoom(board.id));
  await postMessages(board.agent, board, ['Missed']);
  roomSocket.join(getBoardRoom(board.id));

  await postMessages(board.agent, board, ['Received']);

  await expect
    .poll(() => phone.getTexts(board))
    .toEqual(['Missed', 'Received']);
});

test('the poll of an open board fetches an item whose events were lost', async () => {
  const {board, phone} = await openClientBoard(server);
  // Before the upgrade, Socket.IO sets timers with the poll's delay too.
  await waitForUpgradedRoomSocket(board);
  phone.proxy.silenceWebSockets();
  blockCollaborationList(phone);
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  await phone.openBoard(board);
  const [endPollInterval] = await waitUntil(() =>
    timers.mock.calls.find(([, delayMs]) => delayMs === BOARD_POLL_INTERVAL_MS),
  );
  await postMessages(board.agent, board, ['Missed']);

  endPollInterval();

  await expect.poll(() => phone.getTexts(board)).toEqual(['Missed']);
});

test('a return to the foreground replaces a socket that died without a close event', async () => {
  const {board, phone} = await openClientBoard(server);
  await waitForUpgradedRoomSocket(board);
  blockCollaborationList(phone);
  phone.device.lifecycle.setActive(false);
  phone.proxy.silenceWebSockets();
  await postMessages(board.agent, board, ['Meanwhile']);

  phone.device.lifecycle.setActive(true);
  await waitUntil(() => phone.getTexts(board).length === 1);
  await postMessages(board.agent, board, ['Afterwards']);

  await expect
    .poll(() => phone.getTexts(board))
    .toEqual(['Meanwhile', 'Afterwards']);
});

test('a WebSocket that breaks during the upgrade is replaced by a new connection', async () => {
  const {board, phone} = await openClientBoard(server);
  await waitForUpgradedRoomSocket(board);
  // The upgrade cannot complete before the running poll is answered.
  phone.proxy.chooseFault = () => delayResponse;
  const connection = once(sockets.engine, 'connection');
  phone.device.lifecycle.setActive(false);
  phone.device.lifecycle.setActive(true);
  const [brokenConnection] = await connection;
  const [transport] = await once(brokenConnection, 'upgrading');

  transport.close();

  const {conn} = await waitForUpgradedRoomSocket(board);
  expect(conn.id).not.toBe(brokenConnection.id);
});

test('a handshake that fails with a database error is retried without a sign-out', async () => {
  const {board, phone} = await openClientBoard(server);
  const refusals = [
    Object.assign(new Error('Injected'), {data: {code: 'unavailable'}}),
  ];
  sockets.use((_socket, next) => next(refusals.shift()));
  blockCollaborationList(phone);

  phone.proxy.resetConnections();
  await waitUntil(() => refusals.length === 0);
  await phone.waitForConnection();
  await postMessages(board.agent, board, ['Hello']);

  await expect.poll(() => phone.getTexts(board)).toEqual(['Hello']);
});

test('an edit and a deletion that were missed offline reach the cache', async () => {
  const {board, items, phone} = await openClientBoard(server, ['1', '2']);
  phone.setOnline(false);
  await editItem(board.agent, items[0], 'Edited');
  await deleteItem(board.agent, items[1]);
  phone.setOnline(true);
  await waitUntil(
    () => phone.select(selectBoard, board.id).boardRevision === 4,
  );

  phone.setOnline(false);
  await phone.restartApp();
  await phone.openBoard(board);

  expect(phone.getTexts(board)).toEqual(['Edited', null]);
});

test('a board beyond the catch-up limit is replaced by its newest page', async () => {
  const {board, phone} = await openClientBoard(server, ['Old']);
  const texts = createTexts(MAX_CATCH_UP_REVISIONS + 1);
  phone.setOnline(false);
  await postMessages(board.agent, board, texts);

  phone.setOnline(true);

  await expect.poll(() => phone.getTexts(board)).toEqual(texts.slice(-50));
});

test('an older page that predates an edit of one of its items is requested again', async () => {
  const {board, items, phone} = await openClientBoard(server, createTexts(60));
  const stalePage = holdResponse();
  phone.proxy.injectFaults('listBoardItems', stalePage);
  const loading = loadOlderItems(phone.sync, board.id);
  await stalePage.held;
  await editItem(board.agent, items[0], 'Edited');
  await waitUntil(
    () => phone.select(selectBoard, board.id).boardRevision === 61,
  );

  stalePage.release();
  await loading;

  expect(phone.getTexts(board)[0]).toBe('Edited');
});

test('two concurrent requests for the same older page add it once', async () => {
  const texts = createTexts(60);
  const {board, phone} = await openClientBoard(server, texts);

  await Promise.all([
    loadOlderItems(phone.sync, board.id),
    loadOlderItems(phone.sync, board.id),
  ]);

  expect(
    phone.select(selectBoard, board.id).items.map(item => item.text),
  ).toEqual(texts);
});

test('a recently active board that was never opened can be read offline', async () => {
  const board = await createBoard(server);
  const phone = await startPhone(server, board.client);
  await postMessages(board.agent, board, ['Hello']);
  await waitUntil(
    () => phone.select(selectBoard, board.id)?.boardRevision === 1,
  );

  phone.setOnline(false);
  await phone.restartApp();
  await phone.openBoard(board);

  expect(phone.getTexts(board)).toEqual(['Hello']);
});

test('an open board is removed when its collaboration is deleted', async () => {
  const {board, phone} = await openClientBoard(server, ['Hello']);

  await deleteBoard(board);

  await expect
    .poll(() => phone.select(selectBoardErrorCode, board.id))
    .toBe('not_found');
  expect(phone.getTimeline(board)).toEqual([]);
});

test('a deleted board returns with its history once it is restored', async () => {
  const {board, phone} = await openClientBoard(server, ['Hello']);
  await deleteBoard(board);
  await waitUntil(() => phone.select(selectBoardErrorCode, board.id));
  phone.closeBoard(board);
  await updateRow(server, collaborations, board.id, {deletedAt: null});

  await phone.openBoard(board);

  expect([
    phone.getTexts(board),
    phone.select(selectBoardErrorCode, board.id),
  ]).toEqual([['Hello'], undefined]);
});

test('closing a board leaves its room', async () => {
  const {board, phone} = await openClientBoard(server);
  await waitForUpgradedRoomSocket(board);

  phone.closeBoard(board);

  await expect.poll(async () => (await listRoomSockets(board)).length).toBe(0);
});
