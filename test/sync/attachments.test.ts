import {deleteItem, ensureMediaFile, selectFailedEntries} from '@core/sync';
import {MAX_UPLOAD_BYTES} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {SAMPLE_PHOTO} from '../../dev/fakes/device';
import {listItems} from '../support/boardActions';
import {postMedia} from '../support/mediaActions';
import {startTestServer} from '../support/testServer';
import {answerWithError, dropRequest, holdResponse} from './support/faultProxy';
import {waitUntil} from './support/phone';
import {listStoredTexts, openClientBoard} from './support/scenario';

const server = await startTestServer();

async function startStalledUpload(phone, board) {
  const upload = holdResponse();
  phone.proxy.injectFaults('uploadMedia', upload);
  await phone.sendFile(board, {
    content: new Blob([new Uint8Array(MAX_UPLOAD_BYTES)]),
  });
  await upload.held;
}

async function listStoredItems(phone, board) {
  await phone.waitForEmptyQueue();
  return (await listItems(board.agent, board)).items;
}

test('a text posts while an earlier 25 MB upload is stalled', async () => {
  const {board, phone} = await openClientBoard(server);
  await startStalledUpload(phone, board);
  phone.proxy.injectFaults('createBoardItem', dropRequest);

  await phone.sendTexts(board, 'Offer by 5?');

  await expect.poll(() => listStoredTexts(board)).toEqual(['Offer by 5?']);
});

test('cancelling a stalled upload lets the next attachment go', async () => {
  const {board, phone} = await openClientBoard(server);
  await startStalledUpload(phone, board);
  const stalledItem = phone.getLastItemReference(board);
  await phone.sendFile(board, {fileName: 'next.pdf'});

  await deleteItem(phone.sync, stalledItem);

  expect(await listStoredItems(phone, board)).toMatchObject([
    {media: {fileName: 'next.pdf'}},
  ]);
});

test('an upload fails after five resets while the API is reachable', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.proxy.injectFaults('uploadMedia', ...Array(9).fill(dropRequest));

  await phone.sendFile(board);

  await expect
    .poll(() => phone.select(selectFailedEntries))
    .toMatchObject([{attemptCount: 5, failureCode: 'upload_interrupted'}]);
});

test('an upload error is not counted while the API is unreachable', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.proxy.chooseFault = () => dropRequest;

  await phone.sendFile(board);
  await waitUntil(() => phone.queue[0].attemptCount > 1);

  expect(phone.queue[0].errorCount).toBe(0);
});

test("a queued photo uploads after the picker's file is gone and the app directory has moved", async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await phone.sendFile(board, {
    kind: 'photo',
    fileName: 'porch.png',
    content: SAMPLE_PHOTO.content,
  });

  await phone.restartApp();
  phone.setOnline(true);

  expect(await listStoredItems(phone, board)).toMatchObject([
    {kind: 'photo', media: {width: SAMPLE_PHOTO.width}},
  ]);
});

test('a photo that the server cannot decode is sent as a file', async () => {
  const {board, phone} = await openClientBoard(server);

  await phone.sendFile(board, {kind: 'photo', fileName: 'porch.heic'});

  expect(await listStoredItems(phone, board)).toMatchObject([
    {kind: 'file', media: {fileName: 'porch.heic'}},
  ]);
});

test('an entry uploads again when the server has removed its upload', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.proxy.injectFaults('createBoardItem', answerWithError('media_missing'));

  await phone.sendFile(board);

  expect(await listStoredItems(phone, board)).toHaveLength(1);
  expect(phone.proxy.countRequests('uploadMedia')).toBe(2);
});

test.each([
  ['known', undefined],
  ['unknown', null],
])(
  'an oversized file of %s size is refused and leaves nothing behind',
  async (_description, byteCount) => {
    const {board, phone} = await openClientBoard(server);
    const content = new Blob([new Uint8Array(MAX_UPLOAD_BYTES + 1)]);

    await expect(
      phone.sendFile(board, {content, byteCount}),
    ).rejects.toMatchObject({code: 'too_large'});

    expect([phone.queue.length, phone.device.files.storedFiles.size]).toEqual([
      0, 0,
    ]);
  },
);

test('a file name with reserved and non-ASCII characters arrives unchanged', async () => {
  const {board, phone} = await openClientBoard(server);
  const fileName = 'Offre n°2 & 100% "finale" #1 家.pdf';

  await phone.sendFile(board, {fileName});

  expect(await listStoredItems(phone, board)).toMatchObject([
    {media: {fileName}},
  ]);
});

test('a downloaded file opens offline after a restart', async () => {
  const {board, phone} = await openClientBoard(server);
  const {mediaKey} = await postMedia(board.agent, board, {
    bytes: 'Inspection report',
  });
  const media = {mediaKey, fileName: 'report.pdf', variant: 'original'};
  await ensureMediaFile(phone.sync, media);
  phone.setOnline(false);
  await phone.restartApp();

  const relativePath = await ensureMediaFile(phone.sync, media);

  expect(await phone.device.files.storedFiles.get(relativePath).text()).toBe(
    'Inspection report',
  );
});

test('a file whose queue entry cannot be written leaves nothing behind', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.device.storage.maxTotalBytes = 0;

  await expect(phone.sendFile(board)).rejects.toMatchObject({
    code: 'storage_error',
  });

  expect(phone.device.files.storedFiles.size).toBe(0);
});

test('a sent file keeps no local copy that a full disk has truncated', async () => {
  const {board, phone} = await openClientBoard(server);
  const {files} = phone.device;
  phone.setOnline(false);
  await phone.sendFile(board);
  files.importFile = async (_sourceUri, relativePath) => {
    files.storedFiles.set(relativePath, new Blob(['con']));
    throw new Error('ENOSPC');
  };

  phone.setOnline(true);
  await phone.waitForEmptyQueue();

  expect(files.storedFiles.size).toBe(0);
});
