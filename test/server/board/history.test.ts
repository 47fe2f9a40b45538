import {endpoints, MAX_CATCH_UP_REVISIONS} from '@porchnote/contracts';
import {describe, expect, test} from 'vitest';
import {collaborations} from '../../../server/src/database/schema';
import {
  deleteItem,
  editItem,
  getItemParams,
  listItems,
  postItem,
  postMessages,
} from '../../support/boardActions';
import {createBoard, updateRow} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

function requestChanges({client, params}, afterRevision) {
  return client.sendRequest(endpoints.listBoardChanges, {
    params,
    querystring: {afterRevision},
  });
}

describe('pages', async () => {
  const fullBoard = await createBoard(server);
  await postMessages(fullBoard.agent, fullBoard, ['1', '2', '3', '4', '5']);

  test.each([
    [{limit: 2}, ['4', '5'], true],
    [{limit: 5}, ['1', '2', '3', '4', '5'], false],
    [{limit: 2, beforeSequenceNumber: 4}, ['2', '3'], true],
    [{limit: 2, beforeSequenceNumber: 3}, ['1', '2'], false],
    [{limit: 2, beforeSequenceNumber: 2 ** 31 - 1}, ['4', '5'], true],
    [{beforeSequenceNumber: 0}, [], false],
  ])('%j returns %j with hasMore %s', async (querystring, texts, hasMore) => {
    expect(
      await listItems(fullBoard.client, fullBoard, querystring),
    ).toMatchObject({
      items: texts.map(text => ({text})),
      boardRevision: 5,
      hasMore,
    });
  });

  test('an empty board is at revision 0', async () => {
    const board = await createBoard(server);

    expect(await listItems(board.agent, board)).toEqual({
      items: [],
      boardRevision: 0,
      hasMore: false,
    });
  });

  test('an unfiltered page includes deleted items', async () => {
    const board = await createBoard(server);
    const {body} = await deleteItem(
      board.agent,
      await postItem(board.agent, board),
    );

    expect((await listItems(board.client, board)).items).toEqual([body]);
  });

  test('items and boardRevision come from one snapshot during concurrent sends', async () => {
    const board = await createBoard(server);

    const pages = await Promise.all(
      Array.from({length: 40}, async () => {
        await postItem(board.agent, board);
        return listItems(board.client, board);
      }),
    );

    expect(pages.map(page => page.items.length)).toEqual(
      pages.map(page => page.boardRevision),
    );
  });
});

describe('changes', () => {
  test('120 missed items arrive in one response, in order', async () => {
    const board = await createBoard(server);
    const items = await postMessages(
      board.agent,
      board,
      Array(121).fill('Hello'),
    );

    expect((await requestChanges(board, 1)).body).toEqual({
      items: items.slice(1),
      boardRevision: 121,
    });
  });

  test('edited and deleted older items arrive once, in their latest state', async () => {
    const board = await createBoard(server);
    const [first, second] = await postMessages(board.agent, board, [
      '1',
      '2',
      '3',
    ]);
    await editItem(board.agent, first, 'Draft');
    const deletion = await deleteItem(board.agent, second);
    const edit = await editItem(board.agent, first, 'Final');

    expect((await requestChanges(board, 3)).body).toEqual({
      items: [edit.body, deletion.body],
      boardRevision: 6,
    });
  });

  test.each([
    [0, 200],
    [MAX_CATCH_UP_REVISIONS, 200],
    [MAX_CATCH_UP_REVISIONS + 1, 409],
    [-1, 409],
  ])(
    'a client that is %i revisions behind gets %i',
    async (revisionGap, status) => {
      const board = await createBoard(server);
      await updateRow(server, collaborations, board.id, {boardRevision: 1000});

      expect((await requestChanges(board, 1000 - revisionGap)).status).toBe(
        status,
      );
    },
  );
});

describe('one item', () => {
  test('the other member gets an item by id', async () => {
    const board = await createBoard(server);
    const item = await postItem(board.agent, board);

    expect(
      await board.client.callEndpoint(endpoints.getBoardItem, {
        params: getItemParams(item),
      }),
    ).toEqual(item);
  });
});

test('a batch holds only the requested items of its own board', async () => {
  const board = await createBoard(server);
  const otherBoard = await createBoard(server);
  const [first, , third] = await postMessages(board.agent, board, [
    '1',
    '2',
    '3',
  ]);
  const otherItem = await postItem(otherBoard.agent, otherBoard);

  const {items} = await board.client.callEndpoint(endpoints.getBoardItemBatch, {
    params: board.params,
    querystring: {itemIds: [third.id, otherItem.id, first.id]},
  });

  expect(items).toEqual([first, third]);
});
