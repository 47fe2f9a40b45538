import {createPagesOptions} from '@core/api';
import {
  createHomeListRequest,
  ensureMediaFile,
  NOTIFICATION_LIST_REQUEST,
} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import {MEDIA_RETENTION_MS} from '@shared/constants/sync.config';
import {expect, test} from 'vitest';
import {deleteBoard, deleteItem, postItem} from '../support/boardActions';
import {createListing} from '../support/fixtures';
import {postMedia} from '../support/mediaActions';
import {startTestServer} from '../support/testServer';
import {waitUntil} from './support/phone';
import {
  createPageOfBoards,
  openClientBoard,
  shiftClock,
} from './support/scenario';

const server = await startTestServer();

async function downloadFile() {
  const {board, phone} = await openClientBoard(server);
  const item = await postMedia(board.agent, board);
  await waitUntil(() => phone.getTimeline(board).length === 1);
  await ensureMediaFile(phone.sync, {
    mediaKey: item.mediaKey,
    fileName: 'offer.pdf',
    variant: 'original',
  });
  phone.closeBoard(board);
  return {board, item, phone};
}

test('a board that is deleted while the app is closed leaves the disk', async () => {
  const {board, phone} = await openClientBoard(server, ['Gate code 4711']);
  phone.killApp();
  await deleteBoard(board);

  await phone.launchApp();

  await expect.poll(() => phone.isOnDisk('Gate code 4711')).toBe(false);
});

test('a deleted note leaves the persisted home and notification lists', async () => {
  const {board, phone} = await openClientBoard(server);
  const {id: listingId} = await createListing(server);
  const text = 'Gate code 4711';
  const note = await postItem(board.agent, board, {
    kind: 'note',
    listingId,
    text,
  });
  const {api, queryClient} = phone.sync;
  for (const [endpoint, request] of [
    [endpoints.listBoardHomes, createHomeListRequest(board.id)],
    [endpoints.listNotifications, NOTIFICATION_LIST_REQUEST],
  ]) {
    await queryClient.infiniteQuery(createPagesOptions(api, endpoint, request));
  }
  await waitUntil(() => phone.isOnDisk('"state":"all"'));
  await phone.restartApp();

  await deleteItem(board.agent, note);

  await expect.poll(() => phone.isOnDisk(text)).toBe(false);
});

test("a board beyond the list's loaded pages leaves the disk after a restart", async () => {
  const {board, phone} = await openClientBoard(server);
  await createPageOfBoards(server, board.client);

  await phone.restartApp();

  await expect
    .poll(() => [...phone.device.storage.values.keys()].join())
    .not.toContain(board.id);
});

test.each([
  ['item', ({board, item}) => deleteItem(board.agent, item)],
  ['board', ({board}) => deleteBoard(board)],
])(
  'a downloaded file is deleted with its %s',
  async (_description, deleteOwner) => {
    const {phone, ...owners} = await downloadFile();

    await deleteOwner(owners);

    await expect.poll(() => phone.device.files.storedFiles.size).toBe(0);
  },
);

test('a downloaded file is deleted at the first launch after its retention period', async () => {
  const {phone} = await downloadFile();
  shiftClock(MEDIA_RETENTION_MS + 1);

  await phone.restartApp();

  await expect.poll(() => phone.device.files.storedFiles.size).toBe(0);
});
