import {refreshNotifications} from '@core/sync';
import {runBackgroundSync} from '@store/backgroundSync';
import {expect, test} from 'vitest';
import {deleteItem, muteBoard, postMessages} from '../support/boardActions';
import {createBoard, createSession} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {startPhone, waitUntil} from './support/phone';
import {listStoredTexts} from './support/scenario';

const server = await startTestServer();

async function startWithTwoBoards() {
  const board = await createBoard(server);
  const otherBoard = await createBoard(server, {client: board.client});
  return {board, otherBoard, phone: await startPhone(server, board.client)};
}

function getDisplayedBodies(phone) {
  return phone.tray.displayed.map(({message}) => message.body);
}

async function postAndWaitForDisplay(phone, board, text) {
  const [item] = await postMessages(board.agent, board, [text]);
  await waitUntil(() => getDisplayedBodies(phone).includes(text));
  return item;
}

async function launchForBackgroundFetch(phone) {
  phone.device.lifecycle.setActive(false);
  await phone.launchApp();
  await runBackgroundSync(phone.runtime);
}

test('a push is displayed unless its board is on screen', async () => {
  const {board, otherBoard, phone} = await startWithTwoBoards();
  await phone.openBoard(board);

  await postMessages(board.agent, board, ['Focused']);
  await postAndWaitForDisplay(phone, otherBoard, 'Other');

  expect(getDisplayedBodies(phone)).toEqual(['Other']);
});

test("a second message replaces its board's notification and alerts again", async () => {
  const {board, phone} = await startWithTwoBoards();
  // In the active app, a list response that overtakes its push is displayed silently.
  phone.device.lifecycle.setActive(false);

  await postAndWaitForDisplay(phone, board, '1');
  await postAndWaitForDisplay(phone, board, '2');

  expect(getDisplayedBodies(phone)).toEqual(['2']);
  expect(phone.tray.history.filter(({isSilent}) => !isSilent)).toMatchObject([
    {message: {body: '1'}},
    {message: {body: '2'}},
  ]);
});

test("reading a board cancels only its notification, on each of the user's phones", async () => {
  const {board, otherBoard, phone} = await startWithTwoBoards();
  const otherPhone = await startPhone(
    server,
    await createSession(server, board.client),
  );
  await postAndWaitForDisplay(otherPhone, board, 'Read');
  await postAndWaitForDisplay(otherPhone, otherBoard, 'Unread');

  await phone.openBoard(board);
  await waitUntil(() => phone.getTexts(board).length === 1);
  phone.readBoard(board);

  await expect
    .poll(() => [phone, otherPhone].map(getDisplayedBodies))
    .toEqual([['Unread'], ['Unread']]);
});

test("a deleted message's text leaves the tray", async () => {
  const {board, phone} = await startWithTwoBoards();
  await postAndWaitForDisplay(phone, board, 'Kept');

  await deleteItem(
    board.agent,
    await postAndWaitForDisplay(phone, board, 'Mistake'),
  );

  await expect.poll(() => getDisplayedBodies(phone)).toEqual(['Kept']);
});

test('a muted board displays no notification', async () => {
  const {board, phone} = await startWithTwoBoards();
  await muteBoard(board.client, board);

  await postMessages(board.agent, board, ['Hello']);
  await refreshNotifications(phone.sync);

  expect(phone.tray.history).toEqual([]);
});

test('a background fetch announces a message that arrived while the app was closed', async () => {
  const {board, phone} = await startWithTwoBoards();
  phone.killApp();
  await postMessages(board.agent, board, ['Hello']);

  await launchForBackgroundFetch(phone);

  expect(phone.tray).toMatchObject({
    displayed: [{message: {body: 'Hello'}, isSilent: false}],
    badgeCount: 1,
  });
});

test('a background fetch does not bring a dismissed notification back', async () => {
  const {board, phone} = await startWithTwoBoards();
  await postAndWaitForDisplay(phone, board, 'Hello');
  phone.killApp();
  phone.tray.displayed = [];

  await launchForBackgroundFetch(phone);

  expect(phone.tray.displayed).toEqual([]);
});

test('a background fetch flushes the offline queue', async () => {
  const {board, phone} = await startWithTwoBoards();
  phone.setOnline(false);
  await phone.sendTexts(board, '1', '2');
  phone.killApp();
  phone.proxy.isDown = false;

  await launchForBackgroundFetch(phone);

  expect(await listStoredTexts(board)).toEqual(['1', '2']);
});
