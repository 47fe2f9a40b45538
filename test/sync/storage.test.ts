import {catchUpBoard} from '@core/sync';
import {expect, test} from 'vitest';
import {postMessages} from '../support/boardActions';
import {createBoard} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {waitUntil} from './support/phone';
import {openClientBoard} from './support/scenario';

const MEGABYTE = 1024 * 1024;
// 30 kB as UTF-8.
const LONGEST_TEXT = '家'.repeat(10_000);

const server = await startTestServer();

test('the offline queue survives 10 MB of history on a 6 MB disk', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.device.storage.maxTotalBytes = 6 * MEGABYTE;
  phone.setOnline(false);
  const largeBoards = await Promise.all(
    Array.from({length: 12}, () => createBoard(server, {client: board.client})),
  );
  await Promise.all(
    largeBoards.map(largeBoard =>
      postMessages(largeBoard.agent, largeBoard, Array(30).fill(LONGEST_TEXT)),
    ),
  );
  phone.setOnline(true);
  for (const largeBoard of largeBoards) {
    await phone.openBoard(largeBoard);
  }
  phone.setOnline(false);

  // These exceed one board's size, the most that unevicted caches would leave free.
  await phone.sendTexts(board, ...Array(32).fill(LONGEST_TEXT));
  await phone.restartApp();

  expect(phone.queue).toHaveLength(32);
});

test('caches are evicted to make room for a queue entry', async () => {
  const {board, phone} = await openClientBoard(server, [LONGEST_TEXT]);
  await waitUntil(() => phone.isOnDisk(LONGEST_TEXT));
  phone.setOnline(false);
  phone.device.storage.maxTotalBytes = 10_000;

  await phone.sendTexts(board, 'Queued');
  await phone.restartApp();

  expect(phone.queue).toMatchObject([{content: {text: 'Queued'}}]);
});

test('a queue larger than the limit of one stored value is restored whole', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await phone.sendTexts(board, ...Array(100).fill(LONGEST_TEXT));

  await phone.restartApp();

  expect(phone.queue).toHaveLength(100);
});

test('a board too large for one stored value caches its newest items', async () => {
  const {board, phone} = await openClientBoard(
    server,
    Array(50).fill(LONGEST_TEXT),
  );
  await postMessages(board.agent, board, Array(30).fill(LONGEST_TEXT));
  await phone.sendTexts(board, 'Newest');
  await phone.waitForEmptyQueue();

  phone.setOnline(false);
  await phone.restartApp();
  await phone.openBoard(board);

  expect(phone.getTexts(board).at(-1)).toBe('Newest');
});

test('a board catches up while the disk fails', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.device.storage.isFailing = true;
  await postMessages(board.agent, board, ['Hello']);

  await catchUpBoard(phone.sync, board.id);

  expect(phone.getTexts(board)).toEqual(['Hello']);
});

test('the app starts on a disk that refuses removals', async () => {
  const {board, phone} = await openClientBoard(server, ['Hello']);
  phone.setOnline(false);
  phone.killApp();
  phone.device.storage.removeMany = () =>
    Promise.reject(new Error('SQLITE_FULL'));

  await phone.launchApp();
  await phone.openBoard(board);

  expect(phone.getTexts(board)).toEqual(['Hello']);
});
