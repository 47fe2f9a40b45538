import {selectReaction, setReaction} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {reactions} from '../../server/src/database/schema';
import {listItems} from '../support/boardActions';
import {createBoard, createListing, createSession} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {
  answerWithError,
  dropResponse,
  holdResponse,
} from './support/faultProxy';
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

function setServerReaction({client}, value) {
  return client.callEndpoint(endpoints.setReaction, {
    params: {listingId},
    body: {value, source: 'feed'},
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
    revision: 0,
    hasMore: false,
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

test('a reaction that was cleared while the phone was offline is cleared on connect', async () => {
  const {board, phone} = await openClientBoard(server);
  await setServerReaction(board, 'like');
  await expect.poll(() => phone.select(selectReaction, listingId)).toBe('like');
  phone.setOnline(false);
  await setServerReaction(board, null);

  phone.setOnline(true);

  await expect.poll(() => phone.select(selectReaction, listingId)).toBeNull();
});

test("another phone's change is fetched again after a delayed response overwrote it", async () => {
  const {board, phone} = await openClientBoard(server);
  const fault = holdResponse();
  phone.proxy.injectFaults('setReaction', fault);
  await setReactionValue(phone, board, 'like');
  await fault.held;
  await setServerReaction(board, 'dislike');
  await expect.poll(() => phone.sync.getState().reactions.revision).toBe(2);
  fault.release();
  await phone.waitForEmptyQueue();

  await phone.restartApp();

  await expect
    .poll(() => phone.select(selectReaction, listingId))
    .toBe('dislike');
});

test('a new phone loads every page of reactions', async () => {
  const {client} = await createBoard(server);
  const listings = await Promise.all(
    Array.from({length: 201}, () => createListing(server)),
  );
  await server.database.insert(reactions).values(
    listings.map(({id}, index) => ({
      userId: client.id,
      listingId: id,
      value: 'like' as const,
      source: 'feed' as const,
      revision: index + 1,
    })),
  );

  const phone = await startPhone(server, client);

  await expect
    .poll(() => listings.map(({id}) => phone.select(selectReaction, id)))
    .toEqual(listings.map(() => 'like'));
});
