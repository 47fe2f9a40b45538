import {createPagesOptions} from '@core/api';
import {
  COLLABORATION_LIST_REQUEST,
  refreshCollaborations,
  refreshNotifications,
  selectBoardErrorCode,
} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import {InfiniteQueryObserver} from '@tanstack/react-query';
import {expect, test, vi} from 'vitest';
import {deleteBoard, postMessages} from '../support/boardActions';
import {createBoard} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {dropRequest, holdResponse} from './support/faultProxy';
import {startPhone} from './support/phone';
import {createPageOfBoards, openClientBoard} from './support/scenario';

const server = await startTestServer();

function refreshLists({sync}) {
  return Promise.all([refreshCollaborations(sync), refreshNotifications(sync)]);
}

async function startIdlePhone(user) {
  const phone = await startPhone(server, user);
  await refreshLists(phone);
  return phone;
}

test('a message reaches the badge and the tray while only the socket is blocked', async () => {
  const board = await createBoard(server);
  const phone = await startIdlePhone(board.client);
  phone.proxy.chooseFault = routeName =>
    routeName === 'socket' ? dropRequest : undefined;
  await phone.restartApp();

  await postMessages(board.agent, board, ['Hello']);

  await expect
    .poll(() => phone.tray)
    .toMatchObject({badgeCount: 1, displayed: [{message: {body: 'Hello'}}]});
});

test('a refresh is not lost when the next page is requested during it', async () => {
  const board = await createBoard(server);
  await createPageOfBoards(server, board.client);
  const phone = await startIdlePhone(board.client);
  const {api, queryClient} = phone.sync;
  const observer = new InfiniteQueryObserver(
    queryClient,
    createPagesOptions(
      api,
      endpoints.listCollaborations,
      COLLABORATION_LIST_REQUEST,
    ),
  );
  const refresh = holdResponse();
  phone.proxy.injectFaults('listCollaborations', refresh);
  await postMessages(board.agent, board, ['Hello']);
  await refresh.held;

  await observer.fetchNextPage();
  refresh.release();

  await expect.poll(() => phone.getUnreadCount()).toBe(1);
});

test("an open board beyond the list's first page is removed when it is deleted", async () => {
  const {board, phone} = await openClientBoard(server);
  await createPageOfBoards(server, board.client);
  await createBoard(server, {client: board.client});

  await deleteBoard(board);

  await expect
    .poll(() => phone.select(selectBoardErrorCode, board.id))
    .toBe('not_found');
});

test('a single new item of a closed board is taken from the list without a request', async () => {
  const board = await createBoard(server);
  const phone = await startIdlePhone(board.client);

  await postMessages(board.agent, board, ['Hello']);

  await expect.poll(() => phone.getTexts(board)).toEqual(['Hello']);
  expect(phone.proxy.countRequests('listBoardChanges')).toBe(0);
});

test('a refresh that changes nothing writes nothing', async () => {
  const board = await createBoard(server);
  await postMessages(board.client, board, ['Hello']);
  const phone = await startIdlePhone(board.agent);
  const writes = vi.spyOn(phone.device.storage, 'setItem');

  await refreshLists(phone);

  expect(writes).not.toHaveBeenCalled();
});
