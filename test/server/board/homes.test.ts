import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {deleteItem, insertFeedback, postItem} from '../../support/boardActions';
import {createBoard, createListing} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
await Promise.all(
  ['alder', 'birch', 'cedar', 'dogwood'].map(id => createListing(server, {id})),
);

function shareListing(board, listingId) {
  return postItem(board.agent, board, {kind: 'listing', listingId});
}

function getHomePage({agent, params}, querystring = {}) {
  return agent.callEndpoint(endpoints.listBoardHomes, {params, querystring});
}

async function listHomes(board, querystring) {
  return (await getHomePage(board, querystring)).homes;
}

async function createBoardWithHomes() {
  const board = await createBoard(server);
  await shareListing(board, 'alder');
  await insertFeedback(server, board, 'alder', 'like');
  await shareListing(board, 'birch');
  await shareListing(board, 'cedar');
  await insertFeedback(server, board, 'dogwood', 'dislike');
  return board;
}

test('a home is listed once, with its reaction and its notes in order', async () => {
  const board = await createBoard(server);
  const note = {kind: 'note', listingId: 'alder'};
  await shareListing(board, 'alder');
  const notes = [
    await postItem(board.agent, board, {...note, text: 'New roof'}),
    await postItem(board.client, board, {...note, text: 'Small yard'}),
  ];
  await insertFeedback(server, board, 'alder', 'like');

  expect(await listHomes(board)).toEqual([
    {listingId: 'alder', reactionValue: 'like', notes},
  ]);
});

test('homes are ordered by reaction, then by latest mention', async () => {
  const board = await createBoardWithHomes();

  expect((await listHomes(board)).map(home => home.listingId)).toEqual([
    'alder',
    'cedar',
    'birch',
    'dogwood',
  ]);
});

test('nextCursor continues after the last home of a page', async () => {
  const board = await createBoardWithHomes();
  const {nextCursor: cursor} = await getHomePage(board, {limit: 2});

  expect(await getHomePage(board, {limit: 2, cursor})).toMatchObject({
    homes: [{listingId: 'birch'}, {listingId: 'dogwood'}],
    nextCursor: null,
  });
});

test('the counts cover all pages', async () => {
  const board = await createBoardWithHomes();

  expect(await getHomePage(board, {limit: 1})).toMatchObject({
    homes: [{listingId: 'alder'}],
    homeCount: 4,
    likedCount: 1,
  });
});

test('listingIds selects homes with their reactions', async () => {
  const board = await createBoardWithHomes();

  expect(
    await listHomes(board, {listingIds: ['dogwood', 'birch', 'unknown']}),
  ).toMatchObject([
    {listingId: 'birch', reactionValue: null},
    {listingId: 'dogwood', reactionValue: 'dislike'},
  ]);
});

test('a home whose items are all deleted is not listed', async () => {
  const board = await createBoard(server);

  await deleteItem(board.agent, await shareListing(board, 'alder'));

  expect(await listHomes(board)).toEqual([]);
});

test('deleting the latest mention restores the earlier order', async () => {
  const board = await createBoard(server);
  await shareListing(board, 'alder');
  await shareListing(board, 'birch');

  await deleteItem(board.agent, await shareListing(board, 'alder'));

  expect(await listHomes(board)).toMatchObject([
    {listingId: 'birch'},
    {listingId: 'alder'},
  ]);
});

test.each(['dislike', null] as const)(
  'a home shows a reaction that changes from like to %s',
  async reactionValue => {
    const board = await createBoard(server);
    await shareListing(board, 'alder');

    for (const value of ['like', reactionValue] as const) {
      await board.client.callEndpoint(endpoints.setReaction, {
        params: {listingId: 'alder'},
        body: {value, source: 'board'},
      });
    }

    expect(await listHomes(board)).toMatchObject([{reactionValue}]);
  },
);

test("a reaction on another agent's board is not shown", async () => {
  const board = await createBoard(server);
  const otherBoard = await createBoard(server, {client: board.client});
  await shareListing(board, 'alder');

  await insertFeedback(server, otherBoard, 'alder', 'like');

  expect(await listHomes(board)).toMatchObject([{reactionValue: null}]);
});
