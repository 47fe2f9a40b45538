import {endpoints} from '@porchnote/contracts';
import {eq} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {activityEvents} from '../../../server/src/database/schema';
import {createBoard, createListing} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const {id: listingId} = await createListing(server);

let board;
beforeEach(async () => {
  board = await createBoard(server);
});

function setReaction(value, collaborationId?) {
  return board.client.callEndpoint(endpoints.setReaction, {
    params: {listingId},
    body: {value, source: 'map', collaborationId},
  });
}

async function listReactions() {
  return (await board.client.callEndpoint(endpoints.listReactions)).reactions;
}

function readBoard({agent, params}) {
  return agent.callEndpoint(endpoints.listBoardItems, {
    params,
    querystring: {},
  });
}

async function listFeedbackValues(targetBoard = board) {
  const {items} = await readBoard(targetBoard);
  return items.filter(item => !item.deletedAt).map(item => item.reactionValue);
}

test("acceptance check 6: a like on the map is stored and posted to the client's only board", async () => {
  await setReaction('like');

  expect(await listReactions()).toEqual([{listingId, value: 'like'}]);
  expect((await readBoard(board)).items).toMatchObject([
    {
      kind: 'feedback',
      listingId,
      reactionValue: 'like',
      authorId: board.client.id,
    },
  ]);
});

test('a repeated request changes nothing', async () => {
  await setReaction('like');

  await setReaction('like');

  expect(await listReactions()).toEqual([{listingId, value: 'like'}]);
  expect((await readBoard(board)).boardRevision).toBe(1);
});

test('a changed value replaces the earlier feedback item', async () => {
  await setReaction('like');

  await setReaction('dislike');

  expect(await listFeedbackValues()).toEqual(['dislike']);
});

test('a repeated clearing leaves a null value and no feedback item', async () => {
  await setReaction('like');

  await setReaction(null);
  await setReaction(null);

  expect([await listReactions(), await listFeedbackValues()]).toEqual([
    [{listingId, value: null}],
    [],
  ]);
});

test('of several boards, only the named one gets the feedback item', async () => {
  const secondBoard = await createBoard(server, {client: board.client});

  await setReaction('like', secondBoard.id);

  expect([
    await listFeedbackValues(board),
    await listFeedbackValues(secondBoard),
  ]).toEqual([[], ['like']]);
});

test('with several boards and none named, no feedback item is posted', async () => {
  const secondBoard = await createBoard(server, {client: board.client});

  await setReaction('like');

  expect([
    await listFeedbackValues(board),
    await listFeedbackValues(secondBoard),
  ]).toEqual([[], []]);
});

test('a change on a second board deletes the feedback item on the first', async () => {
  const secondBoard = await createBoard(server, {client: board.client});
  await setReaction('like', board.id);

  await setReaction('dislike', secondBoard.id);

  expect(await listFeedbackValues(board)).toEqual([]);
});

test("a reaction whose board was deleted is stored and not posted to another agent's board", async () => {
  const secondBoard = await createBoard(server, {client: board.client});
  await board.agent.callEndpoint(endpoints.deleteCollaboration, {
    params: board.params,
  });

  await setReaction('like', board.id);

  expect(await listReactions()).toEqual([{listingId, value: 'like'}]);
  expect(await listFeedbackValues(secondBoard)).toEqual([]);
});

test("naming another client's board posts nothing to it", async () => {
  const otherBoard = await createBoard(server);

  await setReaction('like', otherBoard.id);

  expect(await listFeedbackValues(otherBoard)).toEqual([]);
});

test('concurrent requests leave one feedback item, with the stored value', async () => {
  await Promise.all(
    Array.from({length: 16}, (_, index) =>
      setReaction(index % 2 ? 'like' : 'dislike'),
    ),
  );

  const [reaction] = await listReactions();
  expect(await listFeedbackValues()).toEqual([reaction.value]);
});

test("a reaction is recorded as activity of the board's contact", async () => {
  await setReaction('dislike');

  const events = await server.database
    .select()
    .from(activityEvents)
    .where(eq(activityEvents.contactId, board.contactId));
  expect(events).toMatchObject([
    {type: 'reaction', listingId, reactionValue: 'dislike'},
  ]);
});

test('a reaction to a withdrawn listing is stored', async () => {
  const {id} = await createListing(server, {isAvailable: false});

  await board.client.callEndpoint(endpoints.setReaction, {
    params: {listingId: id},
    body: {value: 'like', source: 'feed'},
  });

  expect(await listReactions()).toEqual([{listingId: id, value: 'like'}]);
});

test('a reaction to an unknown listing answers 404', async () => {
  const response = await board.client.sendRequest(endpoints.setReaction, {
    params: {listingId: 'unknown'},
    body: {value: 'like', source: 'feed'},
  });

  expect(response.status).toBe(404);
});
