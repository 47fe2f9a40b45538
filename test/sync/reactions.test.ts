import {selectReaction, setReaction} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {listItems} from '../support/boardActions';
import {createListing, createSession} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {answerWithError, dropResponse} from './support/faultProxy';
import {startPhone} from './support/phone';
import {openClientBoard} from './support/scenario';

const server = await startTestServer();
const {id: listingId} = await createListing(server);

function setReactionValue(phone, board, value) {
  return setReaction(phone.sync, {
    listingId,
    value,
    source: 'feed',
    collaborationId: board.id,
  });
}

test('a like that is cleared offline leaves no reaction although a request is repeated', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await setReactionValue(phone, board, 'like');
  await setReactionValue(phone, board, null);
  phone.proxy.injectFaults('setReaction', dropResponse);

  phone.setOnline(true);
  await phone.waitForEmptyQueue();

  expect(await board.client.callEndpoint(endpoints.listReactions)).toEqual({
    reactions: [],
  });
  expect(await listItems(board.agent, board, {kind: 'feedback'})).toMatchObject(
    {items: []},
  );
});

test('a delivered reaction removes an earlier one that failed', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.proxy.injectFaults('setReaction', async () => {
    await setReactionValue(phone, board, 'dislike');
    return answerWithError('invalid_request')();
  });

  await setReactionValue(phone, board, 'like');
  await phone.waitForEmptyQueue();

  expect(phone.select(selectReaction, listingId)).toBe('dislike');
});

test('a queued reaction shows after an offline restart', async () => {
  const {board, phone} = await openClientBoard(server);
  phone.setOnline(false);
  await setReactionValue(phone, board, 'dislike');

  await phone.restartApp();

  expect(phone.select(selectReaction, listingId)).toBe('dislike');
});

test("a reaction reaches the user's other phone", async () => {
  const {board, phone} = await openClientBoard(server);
  const otherPhone = await startPhone(
    server,
    await createSession(server, board.client),
  );

  await setReactionValue(phone, board, 'like');

  await expect
    .poll(() => otherPhone.select(selectReaction, listingId))
    .toBe('like');
});
