import {
  deleteItem,
  discardEntry,
  editItem,
  retryEntry,
  selectFailedEntries,
} from '@core/sync';
import {expect, test} from 'vitest';
import {deleteBoard} from '../support/boardActions';
import {startTestServer} from '../support/testServer';
import {
  answerWithError,
  answerWithHtml,
  dropRequest,
  dropResponse,
} from './support/faultProxy';
import {startPhone, waitUntil} from './support/phone';
import {listStoredTexts, openClientBoard, shiftClock} from './support/scenario';

const HOUR_MS = 3_600_000;
const server = await startTestServer();

function waitForFailedEntry(phone) {
  return waitUntil(() => phone.select(selectFailedEntries)[0]);
}

async function sendRefusedText(phone, board, text) {
  phone.proxy.injectFaults(
    'createBoardItem',
    answerWithError('invalid_request'),
  );
  await phone.sendTexts(board, text);
  return waitForFailedEntry(phone);
}

/** The server stores the text, and the phone goes offline before it learns of that. */
async function sendUnconfirmedText(phone, board, text) {
  phone.proxy.injectFaults('createBoardItem', forwardRequest => {
    phone.setOnline(false);
    return dropResponse(forwardRequest);
  });
  await phone.sendTexts(board, text);
  await waitUntil(async () => (await listStoredTexts(board)).includes(text));
}

test('a send whose response and event are lost is stored and pushed once after a relaunch a week later', async () => {
  const {board, phone} = await openClientBoard(server);
  await startPhone(server, board.agent);
  await sendUnconfirmedText(phone, board, 'Offer by 5?');

  phone.killApp();
  shiftClock(7 * 24 * HOUR_MS);
  await phone.launchApp();
  phone.setOnline(true);
  await phone.waitForEmptyQueue();

  expect(phone.proxy.countRequests('createBoardItem')).toBe(2);
  expect(await listStoredTexts(board)).toEqual(['Offer by 5?']);
  expect(phone.getTexts(board)).toEqual(['Offer by 5?']);
  expect(server.senders.push.messages).toHaveLength(1);
});

test('a refused send fails alone, and the others post in order whatever the clock says', async () => {
  const {board, phone} = await openClientBoard(server, ['older']);
  phone.setOnline(false);
  shiftClock(-HOUR_MS);
  await phone.sendTexts(board, '1', '2', '3');
  await phone.restartApp();
  phone.proxy.injectFaults(
    'createBoardItem',
    undefined,
    answerWithError('invalid_request'),
  );

  phone.setOnline(true);
  await waitUntil(() => phone.queue.length === 1);

  expect(
    phone
      .getTimeline(board)
      .map(item => [item.text, item.queueEntry?.failureCode]),
  ).toEqual([
    ['older', undefined],
    ['1', undefined],
    ['3', undefined],
    ['2', 'invalid_request'],
  ]);
});

test.each([
  ['a dropped request', dropRequest],
  ['a captive portal that answers 200', answerWithHtml(200)],
  ['a proxy that answers 401', answerWithHtml(401)],
  ['a gateway that answers 502', answerWithHtml(502)],
  ['status 429', answerWithError('rate_limited')],
  ['status 503', answerWithError('unavailable')],
])(
  'a send is retried, ahead of later ones, after %s',
  async (_description, fault) => {
    const {board, phone} = await openClientBoard(server);
    phone.proxy.injectFaults('createBoardItem', fault);

    await phone.sendTexts(board, '1', '2');
    await phone.waitForEmptyQueue();

    expect(await listStoredTexts(board)).toEqual(['1', '2']);
  },
);

test('an entry fails after five 500s', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.proxy.injectFaults(
    'createBoardItem',
    ...Array(9).fill(answerWithError('internal_error')),
  );

  await phone.sendTexts(board, 'Hello');

  expect(await waitForFailedEntry(phone)).toMatchObject({
    attemptCount: 5,
    failureCode: 'internal_error',
  });
});

test('Retry moves a failed send to the tail', async () => {
  const {board, phone} = await openClientBoard(server);
  const failedEntry = await sendRefusedText(phone, board, '1');
  phone.setOnline(false);
  await phone.sendTexts(board, '2');

  await retryEntry(phone.sync, failedEntry);
  phone.setOnline(true);
  await phone.waitForEmptyQueue();

  expect(await listStoredTexts(board)).toEqual(['2', '1']);
});

test('an edit of a failed send is posted with its Retry', async () => {
  const {board, phone} = await openClientBoard(server);
  const failedEntry = await sendRefusedText(phone, board, 'Helo');
  await editItem(phone.sync, failedEntry, 'Hello');

  await retryEntry(phone.sync, failedEntry);
  await phone.waitForEmptyQueue();

  expect(await listStoredTexts(board)).toEqual(['Hello']);
});

test('a delivered edit removes an earlier edit that failed', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await phone.sendTexts(board, 'At 4');
  await editItem(phone.sync, phone.getLastItemReference(board), 'At 5');
  await editItem(phone.sync, phone.getLastItemReference(board), 'At 6');
  phone.proxy.injectFaults('editBoardItem', answerWithError('invalid_request'));

  phone.setOnline(true);
  await phone.waitForEmptyQueue();

  expect(phone.getTexts(board)).toEqual(['At 6']);
});

test('Delete removes a failed send from the queue and the timeline', async () => {
  const {board, phone} = await openClientBoard(server);

  await discardEntry(phone.sync, await sendRefusedText(phone, board, 'Hello'));
  await phone.waitForEmptyQueue();

  expect(phone.getTimeline(board)).toEqual([]);
});

test('a failed send leaves the queue when its item turns out to be stored', async () => {
  const {board, phone} = await openClientBoard(server);
  await sendUnconfirmedText(phone, board, 'Hello');
  phone.proxy.injectFaults(
    'createBoardItem',
    answerWithError('invalid_request'),
  );

  phone.setOnline(true);
  await phone.waitForEmptyQueue();

  expect(phone.getTexts(board)).toEqual(['Hello']);
});

test('a send to a deleted board fails and keeps its text', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await phone.sendTexts(board, 'Hello');
  await deleteBoard(board);

  phone.setOnline(true);

  expect(await waitForFailedEntry(phone)).toMatchObject({
    failureCode: 'not_found',
    content: {text: 'Hello'},
  });
});

test('a send that is deleted before any attempt never leaves the phone', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await phone.sendTexts(board, 'Kept', 'Mistake');

  await deleteItem(phone.sync, phone.getLastItemReference(board));
  phone.setOnline(true);
  await phone.waitForEmptyQueue();

  expect(await listStoredTexts(board)).toEqual(['Kept']);
});

test('deleting a send that was attempted before a restart deletes the stored item', async () => {
  const {board, phone} = await openClientBoard(server);
  await sendUnconfirmedText(phone, board, 'Mistake');
  await phone.restartApp();

  await deleteItem(phone.sync, phone.getLastItemReference(board));
  phone.setOnline(true);
  await phone.waitForEmptyQueue();

  expect(await listStoredTexts(board)).toEqual([null]);
});

test('an edit of a pending send shows at once', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await phone.sendTexts(board, 'Helo');

  await editItem(phone.sync, phone.getLastItemReference(board), 'Hello');

  expect(phone.getTimeline(board)).toMatchObject([
    {text: 'Hello', sequenceNumber: null},
  ]);
});

test('a sent message is on the board after an offline restart', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.device.storage.writeDelayMs = 20;
  await phone.sendTexts(board, 'Hello');
  await phone.waitForEmptyQueue();

  phone.setOnline(false);
  await phone.restartApp();
  await phone.openBoard(board);

  expect(phone.getTimeline(board)).toMatchObject([
    {text: 'Hello', sequenceNumber: 1},
  ]);
});
