import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {
  activityEvents,
  listings,
  savedSearches,
} from '../../../server/src/database/schema';
import {
  deleteBoard,
  deleteItem,
  postItem,
  sendItem,
} from '../../support/boardActions';
import {createBoard, createListing, insertRow} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

/** Stores a saved search and returns the fields of an item that shares it. */
async function createSearchFields(owner, columns = {}) {
  const {id} = await insertRow(server, savedSearches, {
    ownerId: owner.id,
    name: 'Ballard',
    filters: {minBeds: 3},
    alertsOn: true,
    ...columns,
  });
  return {kind: 'search', savedSearchId: id};
}

async function createListingFields(columns) {
  const {id} = await createListing(server, columns);
  return {kind: 'listing', listingId: id};
}

function listCopies(board) {
  return server.database
    .select()
    .from(savedSearches)
    .where(eq(savedSearches.collaborationId, board.id));
}

function listActivity(user) {
  return server.database
    .select()
    .from(activityEvents)
    .where(eq(activityEvents.userId, user.id));
}

describe('replies', () => {
  test('a reply to a deleted item is stored with its target', async () => {
    const board = await createBoard(server);
    const target = await postItem(board.agent, board);
    await deleteItem(board.agent, target);

    const reply = await postItem(board.client, board, {
      replyToItemId: target.id,
    });

    expect(reply.replyToItemId).toBe(target.id);
  });

  test("a reply to another board's item answers 404", async () => {
    const board = await createBoard(server);
    const otherBoard = await createBoard(server, {agent: board.agent});
    const target = await postItem(board.agent, otherBoard);

    const {status} = await sendItem(board.agent, board, {
      replyToItemId: target.id,
    });

    expect(status).toBe(404);
  });
});

describe('listings', () => {
  test.each(['listing', 'note'])(
    'a %s item with an unknown listing answers 404',
    async kind => {
      const board = await createBoard(server);

      const {status} = await sendItem(board.agent, board, {
        kind,
        text: 'Roof',
        listingId: 'unknown',
      });

      expect(status).toBe(404);
    },
  );

  test('a withdrawn listing can still be posted', async () => {
    const board = await createBoard(server);
    const fields = await createListingFields({isAvailable: false});

    expect(await postItem(board.agent, board, fields)).toMatchObject(fields);
  });

  test('a repeat answers 200 after its listing is removed', async () => {
    const board = await createBoard(server);
    const item = await postItem(
      board.agent,
      board,
      await createListingFields(),
    );
    await server.database
      .delete(listings)
      .where(eq(listings.id, item.listingId));

    expect(await sendItem(board.agent, board, item)).toEqual({
      status: 200,
      body: item,
    });
  });
});

describe('saved searches', () => {
  test('a search item refers to a copy on the board', async () => {
    const board = await createBoard(server);

    const item = await postItem(
      board.agent,
      board,
      await createSearchFields(board.agent),
    );

    expect(await listCopies(board)).toMatchObject([
      {
        id: item.savedSearchId,
        name: 'Ballard',
        filters: {minBeds: 3},
        alertsOn: true,
      },
    ]);
  });

  test('concurrent repeats make one copy', async () => {
    const board = await createBoard(server);
    const fields = {
      ...(await createSearchFields(board.agent)),
      id: randomUUID(),
    };

    await Promise.all(
      [1, 2, 3, 4].map(() => sendItem(board.agent, board, fields)),
    );

    expect(await listCopies(board)).toHaveLength(1);
  });

  test('sharing an unchanged search again reuses its copy', async () => {
    const board = await createBoard(server);
    const fields = await createSearchFields(board.agent);
    const {savedSearchId} = await postItem(board.agent, board, fields);

    expect(await postItem(board.agent, board, fields)).toMatchObject({
      savedSearchId,
    });
  });

  test('a repeat answers 200 after its search is deleted', async () => {
    const board = await createBoard(server);
    const fields = await createSearchFields(board.agent);
    const {id} = await postItem(board.agent, board, fields);
    await server.database
      .delete(savedSearches)
      .where(eq(savedSearches.ownerId, board.agent.id));

    expect((await sendItem(board.agent, board, {...fields, id})).status).toBe(
      200,
    );
  });

  test("the other member's private search answers 404", async () => {
    const board = await createBoard(server);
    const fields = await createSearchFields(board.client);

    expect((await sendItem(board.agent, board, fields)).status).toBe(404);
  });

  test("a deleted board's search answers 404", async () => {
    const board = await createBoard(server);
    const deletedBoard = await createBoard(server, {agent: board.agent});
    const fields = await createSearchFields(board.agent, deletedBoard.params);
    await deleteBoard(deletedBoard);

    expect((await sendItem(board.agent, board, fields)).status).toBe(404);
  });
});

describe('share activity', () => {
  test("a client's listing is recorded for that board only", async () => {
    const board = await createBoard(server);
    await createBoard(server, {client: board.client});

    const {listingId} = await postItem(
      board.client,
      board,
      await createListingFields(),
    );

    expect(await listActivity(board.client)).toMatchObject([
      {type: 'share', contactId: board.contactId, listingId},
    ]);
  });

  test("a client's repeated search is recorded once", async () => {
    const board = await createBoard(server);
    const item = await postItem(
      board.client,
      board,
      await createSearchFields(board.client),
    );

    await sendItem(board.client, board, item);

    expect(await listActivity(board.client)).toMatchObject([
      {type: 'share', listingId: null},
    ]);
  });

  test("an agent's listing is not recorded", async () => {
    const board = await createBoard(server);

    await postItem(board.agent, board, await createListingFields());

    expect(await listActivity(board.agent)).toEqual([]);
  });
});
