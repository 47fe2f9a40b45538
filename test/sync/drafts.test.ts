import {selectDraft, sendDraft} from '@core/sync';
import {MAX_MESSAGE_LENGTH} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {createBoard} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {waitUntil} from './support/phone';
import {listStoredTexts, openClientBoard} from './support/scenario';

const server = await startTestServer();

async function saveDraft(phone, board, text) {
  phone.typeText(board, text);
  await waitUntil(() => phone.isOnDisk(text));
}

test('a double tap during a slow write sends once and keeps what is typed meanwhile', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.device.storage.writeDelayMs = 300;

  phone.typeText(board, 'a');
  const sends = [
    sendDraft(phone.sync, board.id),
    sendDraft(phone.sync, board.id),
  ];
  phone.typeText(board, `${phone.getDraftText(board)}b`);
  await Promise.all(sends);
  phone.device.storage.writeDelayMs = 0;
  await phone.waitForEmptyQueue();

  expect(await listStoredTexts(board)).toEqual(['a']);
  expect(phone.getDraftText(board)).toBe('b');
});

test('a draft stays with its own board across a restart', async () => {
  const {board, phone} = await openClientBoard(server);
  const otherBoard = await createBoard(server, {client: board.client});
  await saveDraft(phone, board, 'About the roof');
  await phone.openBoard(otherBoard);

  await phone.restartApp();

  expect([phone.getDraftText(board), phone.getDraftText(otherBoard)]).toEqual([
    'About the roof',
    '',
  ]);
});

test('a sent draft does not return after a restart', async () => {
  const {board, phone} = await openClientBoard(server);
  await saveDraft(phone, board, 'About the roof');
  await sendDraft(phone.sync, board.id);
  await phone.waitForEmptyQueue();

  await phone.restartApp();

  expect(phone.getDraftText(board)).toBe('');
});

test('a draft survives a kill before its queue entry is written', async () => {
  const {board, phone} = await openClientBoard(server);
  await saveDraft(phone, board, 'About the roof');
  phone.device.storage.writeDelayMs = 300;
  const interruptedSend = sendDraft(phone.sync, board.id).catch(() => {});

  await phone.restartApp();
  await interruptedSend;

  expect(phone.getDraftText(board)).toBe('About the roof');
});

test('a sent draft does not return after a kill before its removal is written', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await saveDraft(phone, board, 'About the roof');
  phone.device.storage.removeMany = () => new Promise(() => {});
  await sendDraft(phone.sync, board.id);

  await phone.restartApp();

  expect([phone.getTexts(board), phone.getDraftText(board)]).toEqual([
    ['About the roof'],
    '',
  ]);
});

test('a draft that repeats a queued text survives a restart', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await phone.sendTexts(board, 'Hello?');
  phone.typeText(board, 'Hello?');
  await waitUntil(() => phone.isOnDisk(phone.select(selectDraft, board.id).id));

  await phone.restartApp();

  expect(phone.getDraftText(board)).toBe('Hello?');
});

test('the composer keeps its text when the queue entry cannot be written', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.device.storage.maxTotalBytes = 0;

  await expect(phone.sendTexts(board, 'Hello')).rejects.toMatchObject({
    code: 'storage_error',
  });

  expect(phone.getDraftText(board)).toBe('Hello');
});

test('an over-long text is refused and stays in the composer', async () => {
  const {board, phone} = await openClientBoard(server);
  const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);

  await expect(phone.sendTexts(board, text)).rejects.toMatchObject({
    code: 'message_too_long',
  });

  expect(phone.getDraftText(board)).toBe(text);
});
