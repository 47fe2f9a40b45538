import {markBoardRead, restoreBoard, selectBoard} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import {runBackgroundSync} from '@store/backgroundSync';
import {selectStartupState} from '@store/startupState';
import {expect, test} from 'vitest';
import {postMessages} from '../support/boardActions';
import {createClient, createSession} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {dropRequest, holdResponse} from './support/faultProxy';
import {getPushToken, waitUntil} from './support/phone';
import {listStoredTexts, openClientBoard} from './support/scenario';

const server = await startTestServer();

async function queueTextsAndDraftOffline() {
  const {board, phone} = await openClientBoard(server, ['Older']);
  phone.setOnline(false);
  await phone.sendTexts(board, '1', '2');
  phone.typeText(board, 'Draft');
  await waitUntil(() => phone.isOnDisk('Draft'));
  return {board, phone};
}

async function expireSession(phone, user) {
  await user.callEndpoint(endpoints.signOut);
  phone.setOnline(true);
  await waitUntil(() => phone.select(selectStartupState) === 'signedOut');
}

async function isSessionValid(user) {
  return (await user.sendRequest(endpoints.getCurrentUser)).status === 200;
}

test('an offline sign-out is retried, across a restart, until the server ends the session', async () => {
  const {board, phone} = await queueTextsAndDraftOffline();
  phone.signOut();
  await waitUntil(
    () => !phone.device.keychain.secret.includes(board.client.id),
  );
  await phone.restartApp();
  phone.proxy.injectFaults('signOut', dropRequest);

  phone.setOnline(true);

  await expect.poll(() => isSessionValid(board.client)).toBe(false);
});

test('no notification is displayed after a sign-out that the server has not confirmed', async () => {
  const {board, phone} = await queueTextsAndDraftOffline();
  phone.signOut();
  phone.proxy.chooseFault = routeName =>
    routeName === 'signOut' ? dropRequest : undefined;
  phone.setOnline(true);

  await postMessages(board.agent, board, ['Hello']);
  await runBackgroundSync(phone.runtime);

  expect(phone.tray.displayed).toEqual([]);
});

test("sign-out erases the user's records, caches and files", async () => {
  const {board, phone} = await queueTextsAndDraftOffline();
  await phone.sendFile(board);

  phone.signOut();

  await expect.poll(() => phone.device.files.storedFiles.size).toBe(0);
  expect([...phone.device.storage.values.keys()]).toEqual(['isInstalled']);
});

test.each([
  ['signed out', phone => phone.signOut()],
  ['expired', expireSession],
])(
  'the next user neither sees nor sends the data of a user who %s',
  async (_description, endSession) => {
    const {board, phone} = await queueTextsAndDraftOffline();
    await endSession(phone, board.client);

    await phone.signIn(await createClient(server));
    phone.setOnline(true);
    await runBackgroundSync(phone.runtime);

    expect([
      phone.queue,
      phone.getTimeline(board),
      phone.getDraftText(board),
    ]).toEqual([[], [], '']);
    expect(await listStoredTexts(board)).toEqual(['Older']);
  },
);

test("after a change of user only the new user's session has a push token", async () => {
  const {board, phone} = await openClientBoard(server);
  const nextUser = await createClient(server);

  phone.signOut();
  await phone.signIn(nextUser);

  await expect
    .poll(() =>
      Promise.all(
        [board.client, nextUser].map(user => getPushToken(server, user)),
      ),
    )
    .toEqual([undefined, expect.any(String)]);
});

test('a response that arrives after sign-out is dropped', async () => {
  const {board, phone} = await openClientBoard(server);
  const response = holdResponse();
  phone.proxy.injectFaults('getCollaboration', response);
  const request = phone.sync.api.callEndpoint(endpoints.getCollaboration, {
    params: board.params,
  });
  await response.held;

  phone.signOut();
  response.release();

  await expect(request).rejects.toMatchObject({code: 'unauthenticated'});
});

test('markBoardRead does not throw after the session has ended', async () => {
  const {board, phone} = await openClientBoard(server, ['Hello']);
  const {sync} = phone;

  phone.signOut();

  expect(() => markBoardRead(sync, board.id, 1)).not.toThrow();
});

test('the queue and the draft survive an expired session', async () => {
  const {board, phone} = await queueTextsAndDraftOffline();
  await expireSession(phone, board.client);

  await phone.signIn(await createSession(server, board.client));
  await phone.waitForEmptyQueue();

  expect(await listStoredTexts(board)).toEqual(['Older', '1', '2']);
  expect(phone.getDraftText(board)).toBe('Draft');
});

test('sign-in starts with empty caches', async () => {
  const {board, phone} = await queueTextsAndDraftOffline();
  await expireSession(phone, board.client);
  phone.setOnline(false);

  await phone.signIn(await createSession(server, board.client));
  await restoreBoard(phone.sync, board.id);

  expect(phone.select(selectBoard, board.id)).toBeUndefined();
});

test('a launch on a locked phone resumes the session and its queue on unlock', async () => {
  const {board, phone} = await queueTextsAndDraftOffline();
  phone.killApp();
  phone.device.keychain.isLocked = true;
  phone.device.lifecycle.setActive(false);
  phone.setOnline(true);
  await phone.launchApp();
  await runBackgroundSync(phone.runtime);

  phone.device.keychain.isLocked = false;
  phone.device.lifecycle.setActive(true);

  await expect.poll(() => listStoredTexts(board)).toEqual(['Older', '1', '2']);
});

test('a keychain entry that outlived an uninstall signs nobody in', async () => {
  const {phone} = await openClientBoard(server);
  phone.killApp();
  phone.device.storage.values.clear();

  await phone.launchApp();

  expect(phone.select(selectStartupState)).toBe('signedOut');
});
